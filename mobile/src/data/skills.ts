import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { SkillSuggestions } from '../api/generated';
import { useApi } from '../context/SessionContext';
import { queryKeys } from './client/queryKeys';

/** An empty `query` gives the most requested skills. */
export function useSkillSuggestions(query: string): UseQueryResult<SkillSuggestions> {
  return useQuery({ ...createSuggestionsQuery(useApi(), query), placeholderData: keepPreviousData });
}

/** Returns a function that gives the catalog's name for a typed skill. */
export function useSkillNameResolver(): (spelling: string) => Promise<string> {
  const api = useApi();
  const queryClient = useQueryClient();

  return (spelling) =>
    queryClient.fetchQuery({ ...createSuggestionsQuery(api, spelling), networkMode: 'always', retry: false }).then(
      ({ exactMatch }) => exactMatch ?? spelling,
      // The server resolves the name again when the skill is saved, so a failed lookup loses nothing.
      () => spelling,
    );
}

function createSuggestionsQuery(
  api: AxiosInstance,
  query: string,
): { queryKey: string[]; queryFn: () => Promise<SkillSuggestions> } {
  return {
    queryKey: [...queryKeys.skills, query],
    queryFn: async () => (await api.get<SkillSuggestions>('/skills', { params: { query } })).data,
  };
}
