import type { UseQueryResult } from '@tanstack/react-query';
import type { Insights } from '../api/generated';
import { queryKeys } from './client/queryKeys';
import { useApiQuery } from './client/useApiQuery';

export function useInsights(): UseQueryResult<Insights> {
  return useApiQuery({ queryKey: queryKeys.insights, path: '/insights', meta: { subject: 'your insights' } });
}
