import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { AccountStorageKey } from '../../lib/accountStorage';
import { APP_VERSION } from '../../lib/appVersion';

const STORAGE_KEY: AccountStorageKey = 'queryCache';
const MAX_AGE_MS = 30 * millisecondsInDay;
/** Keeps the three lists below the 2 MB that Android can read from one storage row. */
const MAX_LIST_LENGTH_CHARACTERS = 200_000;

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

export const cachePersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: STORAGE_KEY,
  serialize: serializeCache,
});

export function createPersistOptions(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: cachePersister,
    // A cache that was written by another version or for another account is discarded.
    buster: `${APP_VERSION}:${userId}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isAvailableOffline === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map(({ state, ...query }) => ({
    ...query,
    // Restored data is shown at once and always refreshed, whatever became of its last refresh.
    state: { ...state, data: truncatePages(state.data), status: 'success', error: null, isInvalidated: true },
  }));
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

/** Keeps the first page of a list, and as many more as fit. */
function truncatePages(data: unknown): unknown {
  const { data: list } = pagedDataSchema.safeParse(data);
  if (!list) {
    return data;
  }

  let totalLength = 0;
  const pages = list.pages.filter((page, index) => {
    totalLength += JSON.stringify(page).length;
    return index === 0 || totalLength <= MAX_LIST_LENGTH_CHARACTERS;
  });
  return { pages, pageParams: list.pageParams.slice(0, pages.length) };
}
