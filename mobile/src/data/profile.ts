import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { uploadFile } from '../api/fileTransfers';
import type { Profile, UpdateProfileRequest } from '../api/generated';
import { useApi } from '../context/SessionContext';
import { deleteAccountValue } from '../lib/accountStorage';
import type { PickedFile } from '../services/filePicker';
import { invalidateQueries, updateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';
import { useApiQuery } from './client/useApiQuery';

export function useProfile(): UseQueryResult<Profile> {
  return useApiQuery({
    queryKey: queryKeys.profile,
    path: '/profile',
    meta: { subject: 'your profile', isAvailableOffline: true },
  });
}

export function useUpdateProfile(): UseMutationResult<
  Profile,
  Error,
  UpdateProfileRequest & { completesOnboarding?: boolean }
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ completesOnboarding, ...changes }) {
      const { data: profile } = await api.put<Profile>('/profile', changes);
      return completesOnboarding ? (await api.post<Profile>('/profile/complete-onboarding')).data : profile;
    },
    onSuccess(profile, { completesOnboarding }) {
      if (completesOnboarding) {
        void deleteAccountValue('onboardingDraft');
      }
      cacheProfile(queryClient, profile);
      invalidateQueries(queryClient, queryKeys.jobLists, queryKeys.job, queryKeys.applications);
    },
    meta: { isErrorHandled: true },
  });
}

/** Null removes the photo. */
export function useSetPhoto(): UseMutationResult<Profile, Error, PickedFile | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (file) =>
      file ? uploadFile<Profile>(api, '/profile/photo', file) : (await api.delete<Profile>('/profile/photo')).data,
    onSuccess: (profile) => cacheProfile(queryClient, profile),
  });
}

export function cacheProfile(queryClient: QueryClient, profile: Profile): void {
  updateQueries(queryClient, queryKeys.profile, () => profile);
  invalidateQueries(queryClient, queryKeys.insights);
}
