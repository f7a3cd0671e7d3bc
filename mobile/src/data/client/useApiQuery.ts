import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, PagedQuery } from '../../api/pages';
import { useApi } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';

interface RequestOptions {
  queryKey: QueryKey;
  path: string;
  meta?: QueryMeta;
  refetchInterval?: number | false;
  staleTime?: number;
}

interface ApiQueryOptions<Data> extends RequestOptions {
  /** Returns what a list already holds of the resource. It is shown while the request runs, and if that fails. */
  findCachedData?: () => Data | undefined;
}

interface PagedQueryOptions extends RequestOptions {
  params?: object;
  /** Keeps showing the previous results while those for new `params` load, unless offline, when none will. */
  keepsPreviousResults?: boolean;
  /** Leaves refreshing to the list's screen, so that other screens that read the list see a stable order. */
  hasStableOrder?: boolean;
}

export function useApiQuery<Data>({ path, findCachedData, ...options }: ApiQueryOptions<Data>): UseQueryResult<Data> {
  const api = useApi();
  return useQuery({
    ...options,
    ...getRetention(options.meta),
    queryFn: async ({ signal }) => (await api.get<Data>(path, { signal })).data,
    initialData: findCachedData,
    initialDataUpdatedAt: 0,
  });
}

export function usePagedQuery<PageData extends Page<unknown>>({
  queryKey,
  path,
  params = {},
  keepsPreviousResults,
  hasStableOrder,
  ...options
}: PagedQueryOptions): PagedQuery<PageData> {
  const api = useApi();
  const isOnline = useIsOnline();
  return useInfiniteQuery<PageData, Error, InfiniteData<PageData>, QueryKey, string | null>({
    ...options,
    ...getRetention(options.meta),
    ...(hasStableOrder && { refetchOnMount: false, refetchOnWindowFocus: false }),
    queryKey: [...queryKey, params],
    queryFn: async ({ pageParam, signal }) =>
      (await api.get<PageData>(path, { params: { ...params, cursor: pageParam }, signal })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousResults && isOnline ? keepPreviousData : undefined,
  });
}

/** The offline cache mirrors the queries in memory, so garbage collection would also remove them from the phone. */
function getRetention(meta: QueryMeta | undefined): { gcTime?: number } {
  return meta?.isAvailableOffline ? { gcTime: Infinity } : {};
}
