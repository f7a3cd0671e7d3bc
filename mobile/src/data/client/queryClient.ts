import { MutationCache, onlineManager, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { ApiError, getErrorMessage, isRefusal } from '../../api/apiError';
import type { Snackbar } from '../../services/services';

const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Completes "Couldn't refresh …". A query without it fails a refresh silently. */
      subject?: string;
      isAvailableOffline?: boolean;
    };
    mutationMeta: {
      /** The errors that the screen shows itself instead of the snackbar. */
      inlineErrors?: 'all' | 'fields';
    };
  }
}

/** A screen shows the failure of its first load, and a list's footer that of its next page. */
const FAILED_REFRESHES: QueryFilters = {
  type: 'active',
  predicate: ({ meta, state }) =>
    meta?.subject !== undefined && state.status === 'error' && state.data !== undefined && !state.fetchMeta?.fetchMore,
};

/** Every failure is reported here: a refusal shows the server's message, and anything else offers Retry. */
export function createQueryClient(snackbar: Snackbar): QueryClient {
  const showFailure = (error: Error, text: string, retry: () => Promise<unknown>): void => {
    // A failed retry comes back through the cache's `onError`.
    const action = { label: 'Retry', onPress: () => void retry().catch(noop) };
    snackbar.showMessage(isRefusal(error) ? { text: error.message } : { text, action });
  };

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The one retry gives the connectivity service time to report a lost connection, which pauses the query.
        retry: (failureCount, error) => failureCount === 0 && error instanceof ApiError && error.kind === 'unreachable',
      },
      // The default mode would queue a write while offline and send it later unnoticed.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        const failedQueries = queryClient.getQueryCache().findAll(FAILED_REFRESHES);
        if (!onlineManager.isOnline() || !failedQueries.some(({ queryHash }) => queryHash === query.queryHash)) {
          return;
        }

        // Each message replaces the one before it, so it speaks for every failed refresh and retries them all.
        const hasOneSubject = failedQueries.every(({ meta }) => meta?.subject === query.meta?.subject);
        const text = hasOneSubject ? `Couldn't refresh ${query.meta?.subject}.` : "Couldn't refresh.";
        showFailure(error, text, () => queryClient.refetchQueries(FAILED_REFRESHES));
      },
    }),
    mutationCache: new MutationCache({
      onError(error, variables, _onMutateResult, mutation) {
        const inlineErrors = mutation.meta?.inlineErrors;
        const isInline = inlineErrors === 'all' || (inlineErrors === 'fields' && isRefusal(error) && error.fieldErrors);
        if (!isInline) {
          showFailure(error, getErrorMessage(error), () => mutation.execute(variables));
        }
      },
    }),
  });
  return queryClient;
}
