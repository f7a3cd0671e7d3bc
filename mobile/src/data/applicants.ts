import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { isRefusal } from '../api/apiError';
import { downloadBytes } from '../api/fileTransfers';
import type {
  ApplicantDetail,
  ApplicantPage,
  ApplicationState,
  ApplicationStatus,
  BulkStatusChangeRequest,
  BulkStatusChangeResult,
  StatusChangeRequest,
} from '../api/generated';
import type { PagedQuery } from '../api/pages';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import type { JobFilter } from '../lib/jobFilter';
import { invalidateQueries, queryKeys } from './client/queryKeys';
import { usePagedQuery } from './client/useApiQuery';
import { downloadResume } from './resume';

export interface ApplicantFilter extends Pick<JobFilter, 'skills' | 'cities' | 'minExpYears' | 'maxExpYears'> {
  status: ApplicationStatus | null;
  maxNoticePeriodDays: number | null;
}

export const EMPTY_APPLICANT_FILTER: ApplicantFilter = {
  status: null,
  skills: [],
  cities: [],
  minExpYears: null,
  maxExpYears: null,
  maxNoticePeriodDays: null,
};

export function useApplicants(jobId: string, filter: ApplicantFilter): PagedQuery<ApplicantPage> {
  return usePagedQuery({
    queryKey: [...queryKeys.applicants, jobId],
    path: `/jobs/${jobId}/applicants`,
    params: filter,
    keepsPreviousResults: true,
    hasStableOrder: true,
    meta: { subject: 'the applicants' },
  });
}

/** Loading an applicant sets the status to "viewed", so only the applicant's own screen may use this hook. */
export function useViewedApplicant(applicationId: string): UseQueryResult<ApplicantDetail> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.applicant, applicationId],
    async queryFn() {
      const applicant = await viewApplicant(api, applicationId);
      markListsStale(queryClient);
      return applicant;
    },
    meta: { subject: 'this applicant' },
  });
}

export function useChangeApplicantStatus(
  applicationId: string,
): UseMutationResult<ApplicationState, Error, StatusChangeRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = [...queryKeys.applicant, applicationId];
  return useMutation({
    mutationFn: async (change) =>
      (await api.patch<ApplicationState>(`/applications/${applicationId}/status`, change)).data,
    onSuccess(state) {
      queryClient.setQueryData<ApplicantDetail>(queryKey, (applicant) => applicant && { ...applicant, ...state });
      markListsStale(queryClient);
    },
    onError: (error) => isRefusal(error) && invalidateQueries(queryClient, queryKey),
    meta: { inlineErrors: 'fields' },
  });
}

export function useChangeApplicantStatuses(): UseMutationResult<
  BulkStatusChangeResult,
  Error,
  BulkStatusChangeRequest
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (change) => (await api.patch<BulkStatusChangeResult>('/applications/status', change)).data,
    onSuccess: () => invalidateQueries(queryClient, queryKeys.applicants, queryKeys.applicant, queryKeys.companyJobs),
    meta: { inlineErrors: 'fields' },
  });
}

export function useOpenApplicantResume(applicationId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const { profile } = await viewApplicant(api, applicationId);
      await sharing.openFile(await downloadResume(api, profile));
    },
  });
}

export function useExportApplicants(jobId: string): UseMutationResult<void, Error, ApplicantFilter> {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn(filter) {
      const bytes = await downloadBytes(api, `/jobs/${jobId}/applicants.csv`, filter);
      await sharing.shareFile({ name: 'applicants.csv', mimeType: 'text/csv', bytes });
    },
  });
}

async function viewApplicant(api: AxiosInstance, applicationId: string): Promise<ApplicantDetail> {
  return (await api.post<ApplicantDetail>(`/applications/${applicationId}/view`)).data;
}

/** The lists reload when their screens regain focus. Until then "next" and "previous" follow an unchanged order. */
function markListsStale(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.applicants, queryKeys.companyJobs]) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}
