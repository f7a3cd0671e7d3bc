import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { JobLinkProvider } from './context/JobLinkContext';
import { ServicesContext } from './context/ServicesContext';
import { SessionProvider } from './context/SessionContext';
import { DataProvider } from './data/client/DataProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/startup/RecoveryScreen';
import type { Services } from './services/services';
import { fontAssets } from './theme';

// The splash screen stays until the first screen is ready.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): React.JSX.Element | null {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="auto" />
            <JobLinkProvider>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <SessionProvider>
                  <DataProvider>
                    <RootNavigator />
                  </DataProvider>
                </SessionProvider>
              </ErrorBoundary>
            </JobLinkProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
