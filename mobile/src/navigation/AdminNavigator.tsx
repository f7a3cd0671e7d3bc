import { AccountScreen } from '../screens/account/AccountScreen';
import { CompaniesScreen } from '../screens/admin/CompaniesScreen';
import { CompanyReviewScreen } from '../screens/admin/CompanyReviewScreen';
import { PostReviewScreen } from '../screens/admin/PostReviewScreen';
import { PostsScreen } from '../screens/admin/PostsScreen';
import { Stack, STACK_OPTIONS } from './Stack';
import { type TabDefinition, TabNavigator } from './TabNavigator';

const TABS: TabDefinition[] = [
  { name: 'Companies', label: 'Companies', icon: 'business', component: CompaniesScreen },
  { name: 'Posts', label: 'Posts', icon: 'flag', component: PostsScreen },
  { name: 'Account', label: 'Account', icon: 'person', component: AccountScreen },
];

export function AdminNavigator(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs">{() => <TabNavigator tabs={TABS} />}</Stack.Screen>
      <Stack.Screen name="CompanyReview" component={CompanyReviewScreen} />
      <Stack.Screen name="PostReview" component={PostReviewScreen} />
    </Stack.Navigator>
  );
}
