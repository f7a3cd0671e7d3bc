import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type AxiosInstance, HttpStatusCode } from 'axios';
import { ApiError, getErrorMessage, hasStatus, isRefusal } from '../api/apiError';
import { uploadFile } from '../api/fileTransfers';
import type { Company, OwnedCompany, SaveCompanyRequest } from '../api/generated';
import { useApi } from '../context/SessionContext';
import type { PickedFile } from '../services/filePicker';
import { invalidateQueries, updateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';
import { useApiQuery } from './client/useApiQuery';

/** `logo` is a new file, null to remove the current one, or undefined to keep it. */
type CompanyChanges = SaveCompanyRequest & { logo?: PickedFile | null };

export function useCompany(companyId: string): UseQueryResult<Company> {
  return useApiQuery({
    queryKey: [...queryKeys.company, companyId],
    path: `/companies/${companyId}`,
    meta: { subject: 'this company' },
  });
}

/** The data is null until the recruiter has set up a company. */
export function useOwnedCompany(): UseQueryResult<OwnedCompany | null> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.ownedCompany,
    async queryFn({ signal }) {
      try {
        return (await api.get<OwnedCompany>('/company', { signal })).data;
      } catch (error) {
        if (hasStatus(error, HttpStatusCode.NotFound)) {
          return null;
        }
        throw error;
      }
    },
    meta: { subject: 'your company', isAvailableOffline: true },
  });
}

export function useSaveCompany(): UseMutationResult<void, Error, CompanyChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ logo, ...fields }) {
      let { data: company } = await api.put<OwnedCompany>('/company', fields);
      try {
        if (logo !== undefined) {
          company = await saveLogo(api, logo);
        }
      } finally {
        // The fields are saved even when the logo fails.
        updateQueries(queryClient, queryKeys.ownedCompany, () => company);
        invalidateQueries(queryClient, queryKeys.companyJobs, queryKeys.jobPost);
      }
    },
    meta: { isErrorHandled: true },
  });
}

async function saveLogo(api: AxiosInstance, logo: PickedFile | null): Promise<OwnedCompany> {
  try {
    return logo
      ? await uploadFile<OwnedCompany>(api, '/company/logo', logo)
      : (await api.delete<OwnedCompany>('/company/logo')).data;
  } catch (error) {
    const message = `Your details are saved, but not the logo. ${getErrorMessage(error)}`;
    throw new ApiError(message, isRefusal(error) ? 'refused' : 'server');
  }
}
