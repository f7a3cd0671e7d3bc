import type { AxiosInstance } from 'axios';
import { noop } from 'es-toolkit';
import { createContext, type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import { createApiClient } from '../api/apiClient';
import { Role, type SignInResult, type User } from '../api/generated';
import { readAccountValue, writeAccountValue } from '../lib/accountStorage';
import type { TokenStorage } from '../services/services';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface SessionContextValue {
  session: SignInResult | null;
  /** Sends the session's token, and ends the session on a 401. */
  api: AxiosInstance;
  saveSession: (session: SignInResult) => Promise<void>;
  endSession: () => void;
}

const SessionContext = createContext<SessionContextValue | null>(null);

const storedUserSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(Role).nullable(),
  createdAt: z.string(),
});

/** Restores the stored session without a request, so that the app opens offline. */
export function SessionProvider({ children }: PropsWithChildren): React.JSX.Element | null {
  const { apiUrl, tokenStorage } = useServices();
  const [session, setSession] = useState<SignInResult | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // A keystore that cannot be read counts as signed out.
    void restoreSession(tokenStorage)
      .then(setSession, () => setSession(null))
      .finally(() => setIsRestored(true));
  }, [tokenStorage]);

  // A token that cannot be deleted is harmless, because it is never restored without the stored user.
  useEffect(() => {
    if (isRestored && !session) {
      tokenStorage.deleteToken().catch(noop);
    }
  }, [isRestored, session, tokenStorage]);

  const value = useMemo((): SessionContextValue => {
    // A late 401 for an earlier session must not end the current one.
    const endSession = (): void => setSession((current) => (current?.token === session?.token ? null : current));

    return {
      session,
      api: createApiClient(apiUrl, session ? { token: session.token, onUnauthorized: endSession } : undefined),
      async saveSession(nextSession) {
        await tokenStorage.setToken(nextSession.token);
        await writeAccountValue('user', nextSession.user);
        setSession(nextSession);
      },
      endSession,
    };
  }, [apiUrl, session, tokenStorage]);

  return isRestored ? <SessionContext value={value}>{children}</SessionContext> : null;
}

async function restoreSession(tokenStorage: TokenStorage): Promise<SignInResult | null> {
  const [token, user] = await Promise.all([tokenStorage.getToken(), readAccountValue('user', storedUserSchema)]);
  // The iOS keychain outlives a reinstall but the stored user does not, so a first launch discards the token.
  return token && user ? { token, user } : null;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useApi(): AxiosInstance {
  return useSession().api;
}
