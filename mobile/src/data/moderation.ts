import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  AdminCompany,
  AdminCompanyPage,
  AdminJob,
  AdminJobPage,
  CompanyReview,
  JobReview,
  ModerateCompanyRequest,
  ModerateJobRequest,
} from '../api/generated';
import type { PagedQuery } from '../api/pages';
import { useApi } from '../context/SessionContext';
import { getCachedItems, invalidateQueries, updateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';
import { useApiQuery, usePagedQuery } from './client/useApiQuery';

export function useAdminCompanies(query: string): PagedQuery<AdminCompanyPage> {
  return usePagedQuery({
    queryKey: queryKeys.adminCompanies,
    path: '/admin/companies',
    params: { query },
    keepsPreviousResults: true,
    meta: { subject: 'the companies' },
  });
}

export function useAdminJobs(params: { query?: string; companyId?: string }): PagedQuery<AdminJobPage> {
  return usePagedQuery({
    queryKey: queryKeys.adminJobs,
    path: '/admin/jobs',
    params,
    keepsPreviousResults: true,
    meta: { subject: 'the posts' },
  });
}

export function useCompanyReview(companyId: string): UseQueryResult<CompanyReview> {
  const queryClient = useQueryClient();
  return useApiQuery<CompanyReview>({
    queryKey: [...queryKeys.adminCompany, companyId],
    path: `/admin/companies/${companyId}`,
    findCachedData: () =>
      findPartialReview(getCachedItems<AdminCompany>(queryClient, queryKeys.adminCompanies), companyId),
    meta: { subject: 'this company' },
  });
}

export function useJobReview(jobId: string): UseQueryResult<JobReview> {
  const queryClient = useQueryClient();
  return useApiQuery<JobReview>({
    queryKey: [...queryKeys.adminJob, jobId],
    path: `/admin/jobs/${jobId}`,
    findCachedData: () => findPartialReview(getCachedItems<AdminJob>(queryClient, queryKeys.adminJobs), jobId),
    meta: { subject: 'this post' },
  });
}

export function useModerateCompany(companyId: string): UseMutationResult<CompanyReview, Error, ModerateCompanyRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes) => (await api.patch<CompanyReview>(`/admin/companies/${companyId}`, changes)).data,
    onSuccess(review) {
      updateQueries(queryClient, [...queryKeys.adminCompany, companyId], () => review);
      invalidateQueries(queryClient, queryKeys.adminCompanies, queryKeys.adminJobs, queryKeys.adminJob);
    },
    meta: { isErrorHandled: true },
  });
}

export function useModerateJob(jobId: string): UseMutationResult<JobReview, Error, ModerateJobRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (decision) => (await api.patch<JobReview>(`/admin/jobs/${jobId}`, decision)).data,
    onSuccess: (review) => cacheJobReview(queryClient, review),
    meta: { isErrorHandled: true },
  });
}

export function useDismissReports(jobId: string): UseMutationResult<JobReview, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await api.post<JobReview>(`/admin/jobs/${jobId}/dismiss-reports`)).data,
    onSuccess: (review) => cacheJobReview(queryClient, review),
  });
}

/** A list item has every field of its review except the history. */
function findPartialReview<Item extends { id: string }>(
  items: Item[],
  id: string,
): (Item & Pick<JobReview, 'reports' | 'actions'>) | undefined {
  const item = items.find((candidate) => candidate.id === id);
  return item && { ...item, reports: [], actions: [] };
}

function cacheJobReview(queryClient: QueryClient, review: JobReview): void {
  updateQueries(queryClient, [...queryKeys.adminJob, review.id], () => review);
  invalidateQueries(queryClient, queryKeys.adminJobs, queryKeys.adminCompanies, queryKeys.adminCompany);
}
