import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/base/Icon';
import { createStylesHook, fontFamilies, sizes, spacing, useTheme } from '../theme';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export interface TabDefinition {
  name: keyof TabParamList;
  label: string;
  icon: 'home' | 'briefcase' | 'stats-chart' | 'flash' | 'person' | 'business' | 'flag';
  component: ComponentType;
}

export function TabNavigator({ tabs }: { tabs: TabDefinition[] }): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
      }}
    >
      {tabs.map(({ name, label, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarLabel: label,
            tabBarAccessibilityLabel: label,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'primary' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { paddingTop: 2, backgroundColor: colors.card, borderColor: colors.divider, elevation: 0 },
  // The negative margin uses the tab's padding, so that "Applications" fits on a 320 pt screen.
  label: { maxWidth: 80, marginHorizontal: -spacing.sm, fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
}));
