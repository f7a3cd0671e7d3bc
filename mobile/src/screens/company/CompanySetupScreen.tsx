import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/Layout';
import { PageHeading } from '../../components/base/PageHeading';
import { TextButton } from '../../components/base/TextButton';
import { Fieldset } from '../../components/forms/Fieldset';
import { ActionBar } from '../../components/screen/ActionBar';
import { HeaderBar } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useDeleteAccount } from '../../data/account';
import { useSubmit } from '../../data/client/useSubmit';
import { useSaveCompany } from '../../data/companies';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { Confirmation } from '../../services/services';
import { SignOutButton } from '../account/SignOutButton';
import { CompanyFields } from './CompanyFields';
import { useCompanyForm } from './useCompanyForm';

/** A role is fixed once chosen, so the way back from a wrong choice is a new account. */
const RESTART_CONFIRMATION: Confirmation = {
  title: 'Delete this recruiter account?',
  message: 'You can then sign up again with the same e-mail address, as a job seeker.',
  confirmLabel: 'Delete account',
  isDestructive: true,
};

export function CompanySetupScreen(): React.JSX.Element {
  const saveCompany = useSaveCompany();
  const deleteAccount = useDeleteAccount();
  const confirmAction = useConfirmedAction();
  const form = useCompanyForm(null, saveCompany.error);
  const submitCompany = useSubmit(
    form.handleSubmit((fields) => saveCompany.mutateAsync(fields)),
    { hasInlineFieldErrors: true },
  );

  return (
    <Screen
      header={
        <HeaderBar>
          <SignOutButton />
        </HeaderBar>
      }
    >
      <ScrollContent gap="lg">
        <PageHeading title="Set up your company" subtitle="Job seekers see this with every job you post." />
        <Fieldset isSaving={saveCompany.isPending}>
          <CompanyFields form={form} savedLogoUrl={null} />
        </Fieldset>
        <Row>
          <TextButton
            label="Not hiring? Start again"
            offlineMessage="Connect to start again"
            disabled={deleteAccount.isPending}
            onPress={() => confirmAction(RESTART_CONFIRMATION, deleteAccount.mutate)}
          />
        </Row>
      </ScrollContent>
      <ActionBar>
        <Button
          label="Create company"
          offlineLabel="Connect to continue"
          isBusy={saveCompany.isPending}
          isFlexible
          onPress={submitCompany}
        />
      </ActionBar>
    </Screen>
  );
}
