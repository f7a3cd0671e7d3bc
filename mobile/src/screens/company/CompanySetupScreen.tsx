import { Button } from '../../components/base/Button';
import { PageHeading } from '../../components/base/Section';
import { ActionBar } from '../../components/screen/ActionBar';
import { HeaderBar } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useSaveCompany } from '../../data/companies';
import { SignOutButton } from '../account/SignOutButton';
import { CompanyFields } from './CompanyFields';
import { useCompanyForm } from './useCompanyForm';

export function CompanySetupScreen(): React.JSX.Element {
  const saveCompany = useSaveCompany();
  const form = useCompanyForm(null, saveCompany.error);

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
        <CompanyFields form={form} savedLogoUrl={null} />
      </ScrollContent>
      <ActionBar>
        <Button
          label="Create company"
          offlineLabel="Connect to continue"
          isBusy={saveCompany.isPending}
          isFlexible
          onPress={form.handleSubmit((fields) => saveCompany.mutate(fields))}
        />
      </ActionBar>
    </Screen>
  );
}
