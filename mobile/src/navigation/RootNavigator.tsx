import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ComponentType, useEffect } from 'react';
import type { Role } from '../api/generated';
import { SheetProvider } from '../components/screen/SheetProvider';
import { useSession } from '../context/SessionContext';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { RoleScreen } from '../screens/auth/RoleScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { useTheme } from '../theme';
import { AdminNavigator } from './AdminNavigator';
import { RecruiterNavigator } from './RecruiterNavigator';
import { SeekerNavigator } from './SeekerNavigator';
import { Stack, STACK_OPTIONS } from './Stack';

const NAVIGATORS_BY_ROLE: Record<Role, ComponentType> = {
  seeker: SeekerNavigator,
  recruiter: RecruiterNavigator,
  admin: AdminNavigator,
};

export function RootNavigator(): React.JSX.Element | null {
  const { colors, isDark } = useTheme();
  const user = useSession().session?.user;
  const isRestoringCache = useIsRestoring();

  useEffect(() => {
    if (!isRestoringCache) {
      hideSplashScreen();
    }
  }, [isRestoringCache]);

  if (isRestoringCache) {
    return null;
  }

  const theme = { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } };
  const SignedInContent = user?.role ? NAVIGATORS_BY_ROLE[user.role] : RoleScreen;
  return (
    <NavigationContainer theme={theme}>
      <SheetProvider>{user ? <SignedInContent /> : <SignInNavigator />}</SheetProvider>
    </NavigationContainer>
  );
}

function SignInNavigator(): React.JSX.Element {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
