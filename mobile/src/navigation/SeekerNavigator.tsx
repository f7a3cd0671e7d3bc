import { useProfile } from '../data/profile';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { AlertEditorScreen } from '../screens/alerts/AlertEditorScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { ApplicationScreen } from '../screens/applications/ApplicationScreen';
import { ApplicationsScreen } from '../screens/applications/ApplicationsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { CompanyScreen } from '../screens/job/CompanyScreen';
import { JobScreen } from '../screens/job/JobScreen';
import { DigestScreen } from '../screens/notifications/DigestScreen';
import { InboxScreen } from '../screens/notifications/InboxScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { OnboardingScreen } from '../screens/profile/OnboardingScreen';
import { ProfileEditorScreen } from '../screens/profile/ProfileEditorScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ResumeScreen } from '../screens/profile/ResumeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { StartupScreen } from '../screens/startup/StartupScreen';
import { SeekerSubscriptions } from './SeekerSubscriptions';
import { Stack, STACK_OPTIONS } from './Stack';
import { type TabDefinition, TabNavigator } from './TabNavigator';

const TABS: TabDefinition[] = [
  { name: 'Home', label: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Applications', label: 'Applications', icon: 'briefcase', component: ApplicationsScreen },
  { name: 'Insights', label: 'Insights', icon: 'stats-chart', component: InsightsScreen },
  { name: 'Alerts', label: 'Alerts', icon: 'flash', component: AlertsScreen },
  { name: 'Profile', label: 'Profile', icon: 'person', component: ProfileScreen },
];

export function SeekerNavigator(): React.JSX.Element {
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  if (!profile) {
    return <StartupScreen query={profileQuery} />;
  }
  if (!profile.onboardingCompletedAt) {
    return <OnboardingScreen profile={profile} />;
  }

  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs">{() => <TabNavigator tabs={TABS} />}</Stack.Screen>
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Job" component={JobScreen} />
        <Stack.Screen name="Company" component={CompanyScreen} />
        <Stack.Screen name="Application" component={ApplicationScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="Digest" component={DigestScreen} />
        <Stack.Screen name="AlertEditor" component={AlertEditorScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="Resume" component={ResumeScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
      {/* Must follow the navigator, whose mount effect overwrites any navigation dispatched by an earlier effect. */}
      <SeekerSubscriptions />
    </>
  );
}
