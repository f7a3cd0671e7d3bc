import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { Fieldset } from '../../components/forms/Fieldset';
import { ActionBar } from '../../components/screen/ActionBar';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useProfile, useUpdateProfile } from '../../data/profile';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useServerErrors } from '../../hooks/useServerErrors';
import type { ScreenProps } from '../../navigation/routes';
import { toProfileChanges, toProfileValues } from './profileForm';
import { PROFILE_SECTIONS } from './profileSections';
import { ContactFields } from './sections/ContactFields';

export function ProfileEditorScreen({ route }: ScreenProps<'ProfileEditor'>): React.JSX.Element {
  const { section } = route.params;
  const { title, schema, Fields } = PROFILE_SECTIONS[section];
  const { data: profile } = useProfile();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    defaultValues: profile && toProfileValues(profile),
    resolver: zodResolver(schema),
    errors: useServerErrors(updateProfile.error),
  });
  useEditorExit({ isDirty: form.formState.isDirty, isSaved: updateProfile.isSuccess });

  const saveSection = form.handleSubmit(() =>
    updateProfile.mutate({ getChanges: () => toProfileChanges(schema, form.getValues()) }),
  );

  return (
    <Screen header={<BackHeader title={title} />}>
      <ScrollContent>
        <Fieldset isSaving={updateProfile.isPending}>
          <Fields form={form} />
          {section === 'basics' && <ContactFields form={form} />}
        </Fieldset>
      </ScrollContent>
      <ActionBar>
        <Button
          label="Save"
          offlineLabel="Connect to save"
          isBusy={updateProfile.isPending}
          isFlexible
          onPress={saveSection}
        />
      </ActionBar>
    </Screen>
  );
}
