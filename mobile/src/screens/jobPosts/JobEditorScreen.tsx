import { zodResolver } from '@hookform/resolvers/zod';
import { type FieldErrors, useForm } from 'react-hook-form';
import { isRefusal } from '../../api/apiError';
import type { JobStatus } from '../../api/generated';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { ActionBar } from '../../components/screen/ActionBar';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useOwnedCompany } from '../../data/companies';
import { useSaveJob } from '../../data/jobPosts';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useServerErrors } from '../../hooks/useServerErrors';
import type { ScreenProps } from '../../navigation/routes';
import { JobFields } from './JobFields';
import { jobFormSchema, toJobValues } from './jobForm';

export function JobEditorScreen({ navigation, route }: ScreenProps<'JobEditor'>): React.JSX.Element {
  const { job, template } = route.params;
  const { snackbar } = useServices();
  const { data: company } = useOwnedCompany();
  const saveJob = useSaveJob(job?.id);
  const form = useForm({
    defaultValues: toJobValues(job ?? template),
    resolver: zodResolver(jobFormSchema),
    errors: useServerErrors(saveJob.error),
  });
  const pendingStatus = saveJob.isPending ? saveJob.variables.status : undefined;

  useEditorExit({
    isDirty: form.formState.isDirty,
    isSaved: saveJob.isSuccess,
    onSaved: () => navigation.popTo('Tabs', { screen: 'Jobs', params: { status: saveJob.data?.status ?? 'open' } }),
  });

  // The form is longer than the screen, so its first error is also shown where it cannot be missed.
  const showFirstError = (errors: FieldErrors): void =>
    snackbar.showMessage({ text: String(Object.values(errors)[0]?.message) });
  const createSubmitHandler = (status: JobStatus | undefined, confirmation: string): (() => void) =>
    form.handleSubmit(
      (fields) =>
        saveJob.mutate(
          { ...fields, status },
          {
            onSuccess: () => snackbar.showMessage({ text: confirmation }),
            onError: (error) => isRefusal(error) && error.fieldErrors && snackbar.showMessage({ text: error.message }),
          },
        ),
      showFirstError,
    );
  const openPreview = form.handleSubmit(
    (fields) =>
      company &&
      navigation.navigate('JobPreview', { job: { postedAt: null, applicantCount: 0, ...job, ...fields, company } }),
    showFirstError,
  );

  return (
    <Screen
      header={
        <BackHeader title={job ? 'Edit job' : 'Post a job'}>
          <IconButton icon="eye-outline" label="Preview" onPress={openPreview} />
        </BackHeader>
      }
    >
      <ScrollContent gap="lg">
        <JobFields form={form} />
      </ScrollContent>
      {job?.postedAt ? (
        <ActionBar>
          <Button
            label="Save changes"
            offlineLabel="Connect to save"
            isBusy={saveJob.isPending}
            isFlexible
            onPress={createSubmitHandler(undefined, 'Changes saved.')}
          />
        </ActionBar>
      ) : (
        <ActionBar>
          <Button
            variant="secondary"
            label="Save draft"
            offlineLabel="Save draft"
            isBusy={pendingStatus === 'draft'}
            isDisabled={pendingStatus === 'open'}
            onPress={createSubmitHandler('draft', 'Draft saved.')}
          />
          <Button
            label="Publish"
            offlineLabel="Connect to publish"
            isBusy={pendingStatus === 'open'}
            isDisabled={pendingStatus === 'draft'}
            isFlexible
            onPress={createSubmitHandler('open', 'Your job is live.')}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
