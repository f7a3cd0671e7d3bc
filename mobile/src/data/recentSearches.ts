import { useQuery, useQueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { readAccountValue, writeAccountValue } from '../lib/accountStorage';
import { queryKeys } from './client/queryKeys';

const MAX_RECENT_SEARCH_COUNT = 6;

interface RecentSearches {
  keywords: string[];
  addKeyword: (keyword: string) => void;
  clearKeywords: () => void;
}

export function useRecentSearches(): RecentSearches {
  const queryClient = useQueryClient();
  const { data: keywords = [] } = useQuery({
    queryKey: queryKeys.recentSearches,
    queryFn: async () => (await readAccountValue('recentSearches', z.array(z.string()))) ?? [],
    networkMode: 'always',
    staleTime: Infinity,
  });

  const saveKeywords = (nextKeywords: string[]): void => {
    queryClient.setQueryData(queryKeys.recentSearches, nextKeywords);
    void writeAccountValue('recentSearches', nextKeywords);
  };

  return {
    keywords,
    addKeyword(keyword) {
      const uniqueKeywords = uniqBy([keyword.trim(), ...keywords].filter(Boolean), (text) => text.toLowerCase());
      saveKeywords(uniqueKeywords.slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    clearKeywords: () => saveKeywords([]),
  };
}
