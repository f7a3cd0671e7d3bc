import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { ApplicationsScreen } from '../screens/applications/ApplicationsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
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
  return <TabNavigator tabs={TABS} />;
}
