import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';
import type { JobStatus } from '../../api/generated';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { SuspensionNotice } from '../../components/companies/SuspensionNotice';
import { Fieldset } from '../../components/forms/Fieldset';
import { ActionBar } from '../../components/screen/ActionBar';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useSubmit } from '../../data/client/useSubmit';
import { useOwnedCompany } from '../../data/companies';
import { useSaveJob } from '../../data/jobPosts';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useServerErrors } from '../../hooks/useServerErrors';
import type { ScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme';
import { JobFields } from './JobFields';
import { draftJobSchema, type JobForm, publishedJobSchema, toJobValues } from './jobForm';

export function JobEditorScreen({ navigation, route }: ScreenProps<'JobEditor'>): React.JSX.Element {
  const { job, template } = route.params;
  const { snackbar } = useServices();
  const { data: company } = useOwnedCompany();
  const saveJob = useSaveJob(job?.id);
  // The button that was pressed last decides which fields are required.
  const schemaRef = useRef(draftJobSchema);
  const form: JobForm = useForm({
    defaultValues: toJobValues(job ?? template),
    resolver: (values, context, options) => zodResolver(schemaRef.current)(values, context, options),
    errors: useServerErrors(saveJob.error),
  });
  const pendingStatus = saveJob.isPending ? saveJob.variables.status : undefined;
  const { isDirty } = form.formState;

  const openJobList = (): void =>
    navigation.popTo('Tabs', { screen: 'Jobs', params: { status: saveJob.data?.status ?? 'open' } });
  useEditorExit({ isDirty, isSaved: saveJob.isSuccess, onSaved: job?.postedAt ? navigation.goBack : openJobList });

  // The form is longer than the screen, so its first error is also shown where it cannot be missed.
  const showFirstError = (errors: FieldErrors): void =>
    snackbar.showMessage({ text: String(Object.values(errors)[0]?.message) });
  const submitJob = useSubmit((status: JobStatus | undefined, successMessage: string) => {
    schemaRef.current = status === 'draft' ? draftJobSchema : publishedJobSchema;
    return form.handleSubmit(async (fields) => {
      await saveJob.mutateAsync({ ...fields, status });
      snackbar.showMessage({ text: successMessage, bottomOffset: sizes.control });
    }, showFirstError)();
  });

  const openPreview = (): void => {
    schemaRef.current = draftJobSchema;
    void form.handleSubmit(
      (fields) =>
        company &&
        navigation.navigate('JobPreview', { job: { postedAt: null, applicantCount: 0, ...job, ...fields, company } }),
      showFirstError,
    )();
  };

  return (
    <Screen
      header={
        <BackHeader title={job ? 'Edit job' : 'Post a job'}>
          <IconButton icon="eye-outline" label="Preview" onPress={openPreview} />
        </BackHeader>
      }
    >
      <ScrollContent gap="lg">
        {company?.suspended && <SuspensionNotice />}
        <Fieldset isSaving={saveJob.isPending}>
          <JobFields form={form} />
        </Fieldset>
      </ScrollContent>
      {job?.postedAt ? (
        <ActionBar>
          <Button
            label="Save changes"
            offlineLabel="Connect to save"
            isBusy={saveJob.isPending}
            isFlexible
            onPress={() => submitJob(undefined, 'Changes saved.')}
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
            onPress={() => submitJob('draft', 'Draft saved.')}
          />
          <Button
            label="Publish"
            offlineLabel="Connect to publish"
            isBusy={pendingStatus === 'open'}
            isDisabled={pendingStatus === 'draft'}
            isFlexible
            onPress={() => submitJob('open', 'Your job is live.')}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
