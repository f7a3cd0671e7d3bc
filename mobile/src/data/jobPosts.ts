import { useMutation, type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { CompanyJob, CompanyJobPage, JobPost, JobStatus, UpdateJobRequest } from '../api/generated';
import type { PagedQuery } from '../api/pages';
import { useApi } from '../context/SessionContext';
import { invalidateQueries, queryKeys } from './client/queryKeys';
import { useApiQuery, usePagedQuery } from './client/useApiQuery';
import { getCachedItems } from './jobCache';

/** `shareUrl` is absent until the job's detail has loaded. */
export type OwnedJob = Omit<JobPost, 'createdAt'> & { shareUrl?: string };

export function useCompanyJobs(status: JobStatus): PagedQuery<CompanyJobPage> {
  return usePagedQuery({
    queryKey: queryKeys.companyJobs,
    path: '/company/jobs',
    params: { status },
    meta: { subject: 'your jobs' },
  });
}

export function useOwnedJob(jobId: string): UseQueryResult<OwnedJob> {
  const queryClient = useQueryClient();
  return useApiQuery<OwnedJob>({
    queryKey: [...queryKeys.jobPost, jobId],
    path: `/jobs/${jobId}`,
    findCachedData: () => getCachedItems<CompanyJob>(queryClient, queryKeys.companyJobs).find(({ id }) => id === jobId),
    meta: { subject: 'this job' },
  });
}

/** Creates a job when `jobId` is undefined. */
export function useSaveJob(jobId: string | undefined): UseMutationResult<JobPost, Error, UpdateJobRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (fields) =>
      (await (jobId ? api.patch<JobPost>(`/jobs/${jobId}`, fields) : api.post<JobPost>('/jobs', fields))).data,
    onSuccess(job) {
      queryClient.setQueryData<OwnedJob>(
        [...queryKeys.jobPost, job.id],
        (cachedJob) => cachedJob && { ...cachedJob, ...job },
      );
      invalidateQueries(queryClient, queryKeys.companyJobs, queryKeys.applicants);
    },
    meta: { inlineErrors: 'fields' },
  });
}

export function useDeleteDraft(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (jobId) => api.delete(`/jobs/${jobId}`),
    onSuccess: () => invalidateQueries(queryClient, queryKeys.companyJobs),
  });
}
