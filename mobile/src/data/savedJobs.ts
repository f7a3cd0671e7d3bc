import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { SavedJobPage } from '../api/generated';
import type { PagedQuery } from '../api/pages';
import { useApi } from '../context/SessionContext';
import { playLightHaptic } from '../lib/haptics';
import { invalidateQueries, queryKeys } from './client/queryKeys';
import { usePagedQuery } from './client/useApiQuery';
import { updateCachedJob } from './jobCache';

interface SavedStateChange {
  jobId: string;
  isSaved: boolean;
}

export function useSavedJobs(): PagedQuery<SavedJobPage> {
  return usePagedQuery({
    queryKey: queryKeys.savedJobs,
    path: '/saved-jobs',
    meta: { subject: 'your saved jobs', isAvailableOffline: true },
  });
}

/** Shows the change in every list at once, and reverts it if the request fails. */
export function useSetJobSaved(): UseMutationResult<unknown, Error, SavedStateChange> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // One scope sends quick taps in order.
    scope: { id: 'savedJobs' },
    mutationFn: ({ jobId, isSaved }: SavedStateChange) =>
      api.request({ method: isSaved ? 'PUT' : 'DELETE', url: `/saved-jobs/${jobId}` }),
    onMutate({ jobId, isSaved }) {
      playLightHaptic();
      updateCachedJob(queryClient, jobId, { isSaved });
    },
    onError: (_error, { jobId, isSaved }) => updateCachedJob(queryClient, jobId, { isSaved: !isSaved }),
    onSuccess(_response, { jobId, isSaved }) {
      // A refresh that was in flight during the tap may have restored the old value.
      updateCachedJob(queryClient, jobId, { isSaved });
      invalidateQueries(queryClient, queryKeys.savedJobs);
    },
  });
}
