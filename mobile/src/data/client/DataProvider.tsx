import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { clearAccountStorage } from '../../lib/accountStorage';
import { cachePersister, createPersistOptions } from './offlineCache';
import { createQueryClient } from './queryClient';

/** Gives each account a cache of its own, and erases it from the phone when the session ends. */
export function DataProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { connectivity, sharing } = useServices();
  const userId = useSession().session?.user.id;

  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!userId) {
      // This also cancels the persister's pending write.
      void cachePersister.removeClient();
      void clearAccountStorage();
      sharing.deleteFiles();
    }
  }, [sharing, userId]);

  return (
    <AccountCacheProvider key={userId} userId={userId}>
      {children}
    </AccountCacheProvider>
  );
}

function AccountCacheProvider({ userId, children }: PropsWithChildren<{ userId?: string }>): React.JSX.Element {
  const { snackbar } = useServices();
  const [queryClient] = useState(() => createQueryClient(snackbar));

  if (!userId) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={createPersistOptions(userId)}>
      {children}
    </PersistQueryClientProvider>
  );
}
