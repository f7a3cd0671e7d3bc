import { useOwnedCompany } from '../data/companies';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ApplicantScreen } from '../screens/applicants/ApplicantScreen';
import { ApplicantsScreen } from '../screens/applicants/ApplicantsScreen';
import { CompanyEditorScreen } from '../screens/company/CompanyEditorScreen';
import { CompanySetupScreen } from '../screens/company/CompanySetupScreen';
import { OwnedCompanyScreen } from '../screens/company/OwnedCompanyScreen';
import { JobEditorScreen } from '../screens/jobPosts/JobEditorScreen';
import { JobPostsScreen } from '../screens/jobPosts/JobPostsScreen';
import { JobPreviewScreen } from '../screens/jobPosts/JobPreviewScreen';
import { StartupScreen } from '../screens/startup/StartupScreen';
import { Stack, STACK_OPTIONS } from './Stack';
import { type TabDefinition, TabNavigator } from './TabNavigator';

const TABS: TabDefinition[] = [
  { name: 'Jobs', label: 'Jobs', icon: 'briefcase', component: JobPostsScreen },
  { name: 'OwnedCompany', label: 'Company', icon: 'business', component: OwnedCompanyScreen },
  { name: 'Account', label: 'Account', icon: 'person', component: AccountScreen },
];

export function RecruiterNavigator(): React.JSX.Element {
  const companyQuery = useOwnedCompany();
  if (companyQuery.data === undefined) {
    return <StartupScreen query={companyQuery} />;
  }
  if (companyQuery.data === null) {
    return <CompanySetupScreen />;
  }

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs">{() => <TabNavigator tabs={TABS} />}</Stack.Screen>
      <Stack.Screen name="CompanyEditor" component={CompanyEditorScreen} />
      <Stack.Screen name="JobEditor" component={JobEditorScreen} />
      <Stack.Screen name="JobPreview" component={JobPreviewScreen} />
      <Stack.Screen name="Applicants" component={ApplicantsScreen} />
      <Stack.Screen name="Applicant" component={ApplicantScreen} />
    </Stack.Navigator>
  );
}
