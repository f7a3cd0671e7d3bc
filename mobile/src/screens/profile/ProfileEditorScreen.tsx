import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { EditorLayout } from '../../components/forms/EditorLayout';
import { useSubmit } from '../../data/client/useSubmit';
import { useProfile, useUpdateProfile } from '../../data/profile';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useServerErrors } from '../../hooks/useServerErrors';
import type { ScreenProps } from '../../navigation/routes';
import { toProfileValues } from './profileForm';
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

  const saveSection = useSubmit(
    form.handleSubmit((changes) => updateProfile.mutateAsync(changes)),
    { hasInlineFieldErrors: true },
  );

  return (
    <EditorLayout title={title} isSaving={updateProfile.isPending} onSave={saveSection}>
      <Fields form={form} />
      {section === 'basics' && <ContactFields form={form} />}
    </EditorLayout>
  );
}
