import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/base/Button';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { cachePersister } from '../../data/client/offlineCache';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): React.JSX.Element {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  const restartApp = async (): Promise<void> => {
    // Cached data may have caused the error, and would cause it again.
    await cachePersister.removeClient();
    resetErrorBoundary();
  };

  return (
    <Screen>
      <EmptyState
        icon="construct"
        tone="error"
        title="Something went wrong"
        message="Sorry about that. Everything you saved is safe."
      >
        <Button label="Restart Mauka" icon="refresh" onPress={restartApp} />
      </EmptyState>
    </Screen>
  );
}
