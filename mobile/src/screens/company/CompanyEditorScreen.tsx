import { EditorLayout } from '../../components/forms/EditorLayout';
import { useServices } from '../../context/ServicesContext';
import { useSubmit } from '../../data/client/useSubmit';
import { useOwnedCompany, useSaveCompany } from '../../data/companies';
import { useEditorExit } from '../../hooks/useEditorExit';
import type { ScreenProps } from '../../navigation/routes';
import type { Confirmation } from '../../services/services';
import { CompanyFields } from './CompanyFields';
import { useCompanyForm } from './useCompanyForm';

const PREMIUM_LOSS_CONFIRMATION: Confirmation = {
  title: 'Lose the Premium badge?',
  message: 'A new name or website removes the badge from your company and its jobs until we approve it again.',
  confirmLabel: 'Save anyway',
  isDestructive: true,
};

export function CompanyEditorScreen({ route }: ScreenProps<'CompanyEditor'>): React.JSX.Element {
  // An admin may have granted premium since the previous screen loaded.
  const company = useOwnedCompany().data ?? route.params.company;
  const saveCompany = useSaveCompany();
  const { dialogs } = useServices();
  const form = useCompanyForm(company, saveCompany.error);
  useEditorExit({ isDirty: form.formState.isDirty, isSaved: saveCompany.isSuccess });

  const submitCompany = useSubmit(
    form.handleSubmit(async (fields) => {
      const isIdentityChanged = fields.name !== company.name || fields.website !== (company.website ?? '');
      const losesPremium = company.premium && isIdentityChanged;
      if (!losesPremium || (await dialogs.requestConfirmation(PREMIUM_LOSS_CONFIRMATION))) {
        await saveCompany.mutateAsync(fields);
      }
    }),
    { hasInlineFieldErrors: true },
  );

  return (
    <EditorLayout title="Edit company" isSaving={saveCompany.isPending} onSave={submitCompany}>
      <CompanyFields form={form} savedLogoUrl={company.logoUrl} />
    </EditorLayout>
  );
}
