import { MutationCache, onlineManager, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { ApiError } from '../../api/apiError';
import type { Snackbar } from '../../services/services';
import { createFailureMessage } from './failureMessage';

const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Completes "Couldn't refresh …". A query without it fails a refresh silently. */
      subject?: string;
      isAvailableOffline?: boolean;
    };
    mutationMeta: {
      /** The caller reports a failure itself, on its screen or through `useSubmit`. */
      isErrorHandled?: boolean;
    };
  }
}

/** A screen shows the failure of its first load, and a list's footer that of its next page. */
const FAILED_REFRESHES: QueryFilters = {
  type: 'active',
  predicate: ({ meta, state }) =>
    meta?.subject !== undefined && state.status === 'error' && state.data !== undefined && !state.fetchMeta?.fetchMore,
};

/** Reports failed refreshes and mutations in the snackbar. */
export function createQueryClient(snackbar: Snackbar): QueryClient {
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
        snackbar.showMessage(
          createFailureMessage(error, () => void queryClient.refetchQueries(FAILED_REFRESHES), text),
        );
      },
    }),
    mutationCache: new MutationCache({
      // An earlier failure's Retry could repeat or undo the write that is starting.
      onMutate: () => snackbar.dismissAction(),
      onError(error, variables, _onMutateResult, mutation) {
        if (!mutation.meta?.isErrorHandled) {
          // A failed retry comes back to this handler.
          snackbar.showMessage(createFailureMessage(error, () => void mutation.execute(variables).catch(noop)));
        }
      },
    }),
  });
  return queryClient;
}
