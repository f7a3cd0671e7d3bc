import { useMutation, type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { isRefusal } from '../api/apiError';
import type { Application, ApplicationPage, ApplicationState, SaveNoteRequest } from '../api/generated';
import type { PagedQuery } from '../api/pages';
import { useApi } from '../context/SessionContext';
import { getCachedItems, invalidateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';
import { useApiQuery, usePagedQuery } from './client/useApiQuery';
import { updateCachedApplication, updateCachedJob } from './jobCache';

const POLL_INTERVAL_MS = 30_000;

/** With no stale time, the list and the timeline refresh as they come into view, so neither lags behind the other. */
const POLLING_OPTIONS = { refetchInterval: POLL_INTERVAL_MS, staleTime: 0 };

export type ApplicationStage = keyof ApplicationPage['stageCounts'];

export function useApplications(stage: ApplicationStage, { isPolling = false } = {}): PagedQuery<ApplicationPage> {
  return usePagedQuery({
    queryKey: queryKeys.applications,
    path: '/applications',
    params: stage === 'all' ? {} : { stage },
    ...(isPolling && POLLING_OPTIONS),
    meta: { subject: 'your applications', isAvailableOffline: stage === 'all' },
  });
}

export function useApplication(
  applicationId: string,
  { isPolling }: { isPolling: boolean },
): UseQueryResult<Application> {
  const queryClient = useQueryClient();
  return useApiQuery({
    queryKey: [...queryKeys.application, applicationId],
    path: `/applications/${applicationId}`,
    findCachedData: () =>
      getCachedItems<Application>(queryClient, queryKeys.applications).find(({ id }) => id === applicationId),
    ...(isPolling && POLLING_OPTIONS),
    meta: { subject: 'this application' },
  });
}

export function useApplyToJob(jobId: string): UseMutationResult<Application, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await api.post<Application>(`/jobs/${jobId}/apply`)).data,
    onSuccess(application) {
      queryClient.setQueryData([...queryKeys.application, application.id], application);
      updateCachedJob(queryClient, jobId, {
        applicationId: application.id,
        applicantCount: application.job.applicantCount,
      });
      invalidateQueries(
        queryClient,
        queryKeys.applications,
        queryKeys.insights,
        [...queryKeys.job, jobId],
        [...queryKeys.feed, { excludeApplied: true }],
      );
    },
    onError(error) {
      // The job has closed, or an earlier attempt succeeded without its response arriving.
      if (isRefusal(error)) {
        invalidateQueries(queryClient, queryKeys.job, queryKeys.jobLists, queryKeys.applications, queryKeys.profile);
      }
    },
  });
}

export function useWithdrawApplication(applicationId: string): UseMutationResult<ApplicationState, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () =>
      (await api.patch<ApplicationState>(`/applications/${applicationId}/status`, { status: 'withdrawn' })).data,
    onSuccess: (state) => updateCachedApplication(queryClient, applicationId, { ...state, isStale: false }),
    onSettled(_state, error) {
      // A refusal means that the status has changed. After any other failure, a refresh would fail too.
      if (!error || isRefusal(error)) {
        invalidateQueries(queryClient, queryKeys.application, queryKeys.applications, queryKeys.insights);
      }
    },
  });
}

export function useSaveNote(applicationId: string): UseMutationResult<Application, Error, SaveNoteRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (request) => (await api.put<Application>(`/applications/${applicationId}/note`, request)).data,
    onSuccess: ({ note }) => updateCachedApplication(queryClient, applicationId, { note }),
    meta: { isErrorHandled: true },
  });
}
