import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage, isResourceUnavailable } from '../../api/apiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../base/Button';
import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
  skeleton: ReactNode;
}

/** Fills the place of a query that has nothing to show: because it is unavailable, offline, failed or loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const errorMessage = query.error ? getErrorMessage(query.error) : '';
  useAnnouncement(errorMessage);

  const retryButton = <Button label="Retry" icon="refresh" isBusy={query.isFetching} onPress={query.refetch} />;
  if (isResourceUnavailable(query.error)) {
    return (
      <EmptyState icon="eye-off" tone="neutral" title="Not available" message={errorMessage}>
        {navigation.canGoBack() ? <Button label="Go back" onPress={navigation.goBack} /> : retryButton}
      </EmptyState>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState icon="cloud-offline" tone="warning" title="No connection" message="This loads once you're online." />
    );
  }
  if (query.error) {
    return (
      <EmptyState icon="alert-circle" tone="error" title="That didn't load" message={errorMessage}>
        {retryButton}
      </EmptyState>
    );
  }
  return skeleton;
}
