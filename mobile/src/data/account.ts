import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { getErrorMessage, hasStatus } from '../api/apiError';
import { downloadBytes } from '../api/fileTransfers';
import type { ChooseRoleRequest, SendCodeRequest, SignInResult, User, VerifyCodeRequest } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import { useApi, useSession } from '../context/SessionContext';

export function useSendCode(): UseMutationResult<unknown, Error, SendCodeRequest> {
  const api = useApi();
  return useMutation({ mutationFn: (request) => api.post('/auth/code', request), meta: { isErrorHandled: true } });
}

export function useVerifyCode(): UseMutationResult<void, Error, VerifyCodeRequest> {
  const { api, saveSession } = useSession();
  return useMutation({
    mutationFn: async (request) => saveSession((await api.post<SignInResult>('/auth/verify', request)).data),
    meta: { isErrorHandled: true },
  });
}

export function useChooseRole(): UseMutationResult<User, Error, ChooseRoleRequest> {
  const { api, session, saveSession } = useSession();
  const { snackbar } = useServices();
  return useMutation({
    async mutationFn(request) {
      try {
        return (await api.put<User>('/account/role', request)).data;
      } catch (error) {
        if (!hasStatus(error, HttpStatusCode.Conflict)) {
          throw error;
        }
        // The role was fixed on another phone, or by a request whose response was lost.
        snackbar.showMessage({ text: getErrorMessage(error) });
        return (await api.get<User>('/account')).data;
      }
    },
    onSuccess: (user) => session && saveSession({ ...session, user }),
  });
}

export function useSignOut(): UseMutationResult<unknown, Error, void> {
  const { api, endSession } = useSession();
  return useMutation({ mutationFn: () => api.delete('/auth/session'), onSuccess: endSession });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const { api, endSession } = useSession();
  const { snackbar } = useServices();
  return useMutation({
    mutationFn: () => api.delete('/account'),
    onSuccess() {
      endSession();
      snackbar.showMessage({ text: 'Your account has been deleted.' });
    },
  });
}

export function useExportAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const bytes = await downloadBytes(api, '/account/export');
      await sharing.shareFile({ name: 'mauka-data.json', mimeType: 'application/json', bytes });
    },
  });
}
