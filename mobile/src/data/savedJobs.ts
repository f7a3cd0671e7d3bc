import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { SavedJobPage } from '../api/generated';
import type { PagedQuery } from '../api/pages';
import { useApi } from '../context/SessionContext';
import { playLightHaptic } from '../lib/haptics';
import { invalidateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';
import { usePagedQuery } from './client/useApiQuery';
import { updateCachedJob } from './jobCache';

/** The value of `isSaved` that the server last confirmed, for each job that has requests pending. */
const confirmedStatesByJobId = new Map<string, boolean>();

export function useSavedJobs(): PagedQuery<SavedJobPage> {
  return usePagedQuery({
    queryKey: queryKeys.savedJobs,
    path: '/saved-jobs',
    meta: { subject: 'your saved jobs', isAvailableOffline: true },
  });
}

/** Shows the change in every list at once, and reverts it if the request fails. */
export function useSetJobSaved(jobId: string): UseMutationResult<unknown, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  const url = `/saved-jobs/${jobId}`;
  const isOnlyPendingRequest = (): boolean => queryClient.isMutating({ mutationKey: [url] }) === 1;

  return useMutation({
    // The key also keeps a pending request on its own job when the list recycles the card.
    mutationKey: [url],
    // One scope sends quick taps in order.
    scope: { id: url },
    mutationFn: (isSaved: boolean) => api.request({ method: isSaved ? 'PUT' : 'DELETE', url }),
    onMutate(isSaved) {
      if (isOnlyPendingRequest()) {
        confirmedStatesByJobId.set(jobId, !isSaved);
      }
      playLightHaptic();
      updateCachedJob(queryClient, jobId, { isSaved });
    },
    onSuccess(_response, isSaved) {
      confirmedStatesByJobId.set(jobId, isSaved);
      invalidateQueries(queryClient, queryKeys.savedJobs);
    },
    onSettled() {
      if (isOnlyPendingRequest()) {
        updateCachedJob(queryClient, jobId, { isSaved: confirmedStatesByJobId.get(jobId) });
        confirmedStatesByJobId.delete(jobId);
      }
    },
  });
}
