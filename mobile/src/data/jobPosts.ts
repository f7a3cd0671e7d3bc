import { useMutation, type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { CompanyJob, CompanyJobPage, JobDetail, JobPost, JobStatus, UpdateJobRequest } from '../api/generated';
import { mapItems, type PagedData, type PagedQuery } from '../api/pages';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { formatShareText } from '../lib/jobFormats';
import { getCachedItems, invalidateQueries, updateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';
import { useApiQuery, usePagedQuery } from './client/useApiQuery';

/** The fields that a recruiter's job has both in the list and in its detail. */
export type OwnedJob = Omit<JobPost, 'createdAt'>;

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
  // Every attempt from one editor has the same key, so that a retry after a lost response creates no second job.
  const [idempotencyKey] = useState(() => `${Date.now()}-${Math.random()}`);
  return useMutation({
    async mutationFn(fields) {
      const request = jobId
        ? api.patch<JobPost>(`/jobs/${jobId}`, fields)
        : api.post<JobPost>('/jobs', { ...fields, idempotencyKey });
      return (await request).data;
    },
    onSuccess(job) {
      updateQueries<OwnedJob>(queryClient, [...queryKeys.jobPost, job.id], () => job);
      updateQueries<PagedData<CompanyJob>>(queryClient, queryKeys.companyJobs, (data) =>
        mapItems(data, (listedJob) => (listedJob.id === job.id ? { ...listedJob, ...job } : listedJob)),
      );
      invalidateQueries(queryClient, queryKeys.companyJobs, queryKeys.jobPost, queryKeys.applicants);
    },
    meta: { isErrorHandled: true },
  });
}

export function useDeleteDraft(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (jobId) => api.delete(`/jobs/${jobId}`),
    // The mutation stays pending until the draft has left the list.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.companyJobs }),
  });
}

export function useShareJob(jobId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const { data: job } = await api.get<JobDetail>(`/jobs/${jobId}`);
      await sharing.shareText(formatShareText(job, job.shareUrl));
    },
  });
}
