import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { getItems, type PagedData } from '../../api/pages';

/** Returns the items of every cached list under `queryKey`, those of the most recently loaded list first. */
export function getCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  const getLoadTime = (key: QueryKey): number => queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
  return queryClient
    .getQueriesData<PagedData<Item>>({ queryKey })
    .sort(([leftKey], [rightKey]) => getLoadTime(rightKey) - getLoadTime(leftKey))
    .flatMap(([, data]) => getItems(data));
}

/**
 * Writes a change into every loaded query under `keyPrefix`, without making it count as newly loaded.
 * `updateData` must be idempotent, because it runs again when a request that is in flight settles.
 */
export function updateQueries<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  updateData: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    const updateQuery = (): void => {
      const data = queryClient.getQueryData<Data>(query.queryKey);
      if (data !== undefined) {
        query.setState({ data: updateData(data) });
      }
    };

    updateQuery();
    // A request in flight writes data from before the change, whether it completes or is cancelled.
    query.promise?.then(updateQuery, updateQuery);
  }
}

export function invalidateQueries(queryClient: QueryClient, ...keyPrefixes: QueryKey[]): void {
  for (const queryKey of keyPrefixes) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
