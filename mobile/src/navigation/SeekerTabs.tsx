import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useJobLink } from '../context/JobLinkContext';
import { useApplications } from '../data/applications';
import { useMembership } from '../data/membership';
import { useDeviceRegistration, usePushListener } from '../data/push';
import { useSavedJobs } from '../data/savedJobs';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { ApplicationsScreen } from '../screens/applications/ApplicationsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { useOpenNotification } from '../screens/notifications/useOpenNotification';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { type TabDefinition, TabNavigator } from './TabNavigator';

const TABS: TabDefinition[] = [
  { name: 'Home', label: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Applications', label: 'Applications', icon: 'briefcase', component: ApplicationsScreen },
  { name: 'Insights', label: 'Insights', icon: 'stats-chart', component: InsightsScreen },
  { name: 'Alerts', label: 'Alerts', icon: 'flash', component: AlertsScreen },
  { name: 'Profile', label: 'Profile', icon: 'person', component: ProfileScreen },
];

export function SeekerTabs(): React.JSX.Element {
  return (
    <>
      <TabNavigator tabs={TABS} />
      <SeekerSubscriptions />
    </>
  );
}

/** The work that goes on whichever screen is open. It is a component of its own so that it renders nothing else. */
function SeekerSubscriptions(): null {
  const navigation = useNavigation();
  const { linkedJobId, clearLinkedJobId } = useJobLink();

  // Loaded before their tab is first opened, so that they are there offline.
  useApplications('all');
  useSavedJobs();
  // Loading the membership completes a purchase that was interrupted.
  useMembership();

  useDeviceRegistration();
  usePushListener(useOpenNotification());

  useEffect(() => {
    if (linkedJobId) {
      navigation.dispatch(StackActions.push('Job', { jobId: linkedJobId }));
      clearLinkedJobId();
    }
  }, [clearLinkedJobId, linkedJobId, navigation]);

  return null;
}
