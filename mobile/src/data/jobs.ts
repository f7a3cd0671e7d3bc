import { useMutation, type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import { isResourceUnavailable } from '../api/apiError';
import type { MatchedJobPage, ReportJobRequest, SearchJobsData, SearchPage } from '../api/generated';
import type { PagedQuery } from '../api/pages';
import { useApi } from '../context/SessionContext';
import type { JobFilter, SearchFilter } from '../lib/jobFilter';
import { invalidateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';
import { useApiQuery, usePagedQuery } from './client/useApiQuery';
import { type CachedJob, findCachedJob, updateCachedJob } from './jobCache';

export type FeedFilter = Pick<JobFilter, 'cities' | 'remote' | 'domains'> & { excludeApplied: boolean };

export const EMPTY_FEED_FILTER: FeedFilter = { cities: [], remote: false, domains: [], excludeApplied: false };

type SearchParams = NonNullable<SearchJobsData['query']>;
export type SortOrder = NonNullable<SearchParams['sortBy']>;

export function useFeed(filter: FeedFilter): PagedQuery<MatchedJobPage> {
  return usePagedQuery({
    queryKey: queryKeys.feed,
    path: '/feed',
    params: filter,
    meta: { subject: 'your jobs', isAvailableOffline: isEqual(filter, EMPTY_FEED_FILTER) },
  });
}

export function useJobSearch(
  params: Partial<SearchFilter> & Pick<SearchParams, 'sortBy' | 'companyId' | 'limit'>,
): PagedQuery<SearchPage> {
  return usePagedQuery({
    queryKey: queryKeys.search,
    path: '/jobs',
    params,
    keepsPreviousResults: true,
    meta: { subject: 'these jobs' },
  });
}

export function useDigestJobs(notificationId: string): PagedQuery<MatchedJobPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.digestJobs, notificationId],
    path: `/notifications/${notificationId}/jobs`,
    meta: { subject: 'these jobs' },
  });
}

export function useJob(jobId: string): UseQueryResult<CachedJob> {
  const queryClient = useQueryClient();
  const jobQuery = useApiQuery<CachedJob>({
    queryKey: [...queryKeys.job, jobId],
    path: `/jobs/${jobId}`,
    findCachedData: () => findCachedJob(queryClient, jobId),
    meta: { subject: 'this job' },
  });

  const isUnavailable = isResourceUnavailable(jobQuery.error);
  useEffect(() => {
    if (isUnavailable) {
      invalidateQueries(queryClient, queryKeys.jobLists);
    }
  }, [isUnavailable, queryClient]);

  return jobQuery;
}

export function useReportJob(jobId: string): UseMutationResult<unknown, Error, ReportJobRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report) => api.post(`/jobs/${jobId}/reports`, report),
    onSuccess: () => updateCachedJob(queryClient, jobId, { isReported: true }),
    meta: { isErrorHandled: true },
  });
}
