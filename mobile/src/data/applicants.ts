import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { sumBy } from 'es-toolkit';
import { isRefusal } from '../api/apiError';
import { downloadBytes } from '../api/fileTransfers';
import type {
  Applicant,
  ApplicantDetail,
  ApplicantPage,
  ApplicationState,
  ApplicationStatus,
  BulkStatusChangeRequest,
  BulkStatusChangeResult,
  StatusChangeRequest,
} from '../api/generated';
import { mapItems, type PagedData, type PagedQuery } from '../api/pages';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import type { JobFilter } from '../lib/jobFilter';
import { invalidateQueries, updateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';
import { usePagedQuery } from './client/useApiQuery';
import { downloadResume } from './resume';

const PAGE_SIZE = 50;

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
    params: { ...filter, limit: PAGE_SIZE },
    keepsPreviousResults: true,
    hasStableOrder: true,
    meta: { subject: 'the applicants' },
  });
}

/** A null `status` counts every applicant. */
export function countApplicants({ statusCounts }: ApplicantPage, status: ApplicationStatus | null): number {
  return sumBy(statusCounts, (entry) => (status === null || entry.status === status ? entry.count : 0));
}

/**
 * Loading an applicant sets the status to "viewed", so only the applicant's own screen may use this hook.
 * `listedApplicant` is shown until the request succeeds.
 */
export function useViewedApplicant(
  applicationId: string,
  listedApplicant: Applicant | undefined,
): UseQueryResult<ApplicantDetail> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.applicant, applicationId],
    async queryFn({ signal }) {
      const applicant = await viewApplicant(api, applicationId, signal);
      updateListedApplicant(queryClient, applicant);
      return applicant;
    },
    // The default mode would queue the request while offline, and send it after the recruiter has left this applicant.
    networkMode: 'always',
    refetchOnReconnect: true,
    initialData: listedApplicant && {
      ...listedApplicant,
      history: [],
      profile: listedApplicant.profile && { ...listedApplicant.profile, resumeUrl: null },
    },
    initialDataUpdatedAt: 0,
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
    async onSuccess(state) {
      // A view request that is still running would write the previous status into the lists.
      await queryClient.cancelQueries({ queryKey });
      updateQueries<ApplicantDetail>(queryClient, queryKey, (applicant) => ({ ...applicant, ...state }));
      updateListedApplicant(queryClient, state);
    },
    onError: (error) => isRefusal(error) && invalidateQueries(queryClient, queryKey),
    meta: { isErrorHandled: true },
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
    onSuccess(_result, { applicationIds, status }) {
      queryClient.removeQueries({ queryKey: queryKeys.applicant, type: 'inactive' });
      updateLists(queryClient, (applicant) =>
        applicationIds.includes(applicant.id) && applicant.allowedStatuses.includes(status)
          ? { ...applicant, status }
          : applicant,
      );
      invalidateQueries(queryClient, queryKeys.applicants, queryKeys.companyJobs);
    },
    meta: { isErrorHandled: true },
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

/** The lists reload when their screens regain focus. Those of other filters are dropped with their outdated counts. */
export function markListsStale(queryClient: QueryClient): void {
  queryClient.removeQueries({ queryKey: queryKeys.applicants, type: 'inactive' });
  for (const queryKey of [queryKeys.applicants, queryKeys.companyJobs]) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

async function viewApplicant(
  api: AxiosInstance,
  applicationId: string,
  signal?: AbortSignal,
): Promise<ApplicantDetail> {
  return (await api.post<ApplicantDetail>(`/applications/${applicationId}/view`, undefined, { signal })).data;
}

function updateListedApplicant(queryClient: QueryClient, state: ApplicationState): void {
  updateLists(queryClient, (applicant) => (applicant.id === state.id ? { ...applicant, ...state } : applicant));
}

function updateLists(queryClient: QueryClient, updateApplicant: (applicant: Applicant) => Applicant): void {
  updateQueries<PagedData<Applicant>>(queryClient, queryKeys.applicants, (data) => mapItems(data, updateApplicant));
  markListsStale(queryClient);
}
