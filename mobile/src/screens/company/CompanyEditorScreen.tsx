import { Button } from '../../components/base/Button';
import { Fieldset } from '../../components/forms/Fieldset';
import { ActionBar } from '../../components/screen/ActionBar';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useOwnedCompany, useSaveCompany } from '../../data/companies';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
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
  const confirmAction = useConfirmedAction();
  const form = useCompanyForm(company, saveCompany.error);
  useEditorExit({ isDirty: form.formState.isDirty, isSaved: saveCompany.isSuccess });

  const submitCompany = form.handleSubmit((fields) => {
    const isIdentityChanged = fields.name !== company.name || fields.website !== (company.website ?? '');
    if (company.premium && isIdentityChanged) {
      confirmAction(PREMIUM_LOSS_CONFIRMATION, () => saveCompany.mutate(fields));
    } else {
      saveCompany.mutate(fields);
    }
  });

  return (
    <Screen header={<BackHeader title="Edit company" />}>
      <ScrollContent gap="lg">
        <Fieldset isSaving={saveCompany.isPending}>
          <CompanyFields form={form} savedLogoUrl={company.logoUrl} />
        </Fieldset>
      </ScrollContent>
      <ActionBar>
        <Button
          label="Save"
          offlineLabel="Connect to save"
          isBusy={saveCompany.isPending}
          isFlexible
          onPress={submitCompany}
        />
      </ActionBar>
    </Screen>
  );
}
