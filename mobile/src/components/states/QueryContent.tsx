import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isResourceUnavailable } from '../../api/apiError';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { ScrollContent } from '../screen/ScrollContent';
import { QueryFallback } from './QueryFallback';
import { DetailSkeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
  /** Drawn below the scrolling area once the data is there. */
  renderFooter?: (data: Data) => ReactNode;
  skeleton?: ReactNode;
}

/** The scrolling body of a screen that shows one resource, in each of its states. */
export function QueryContent<Data>({
  query,
  children,
  renderFooter,
  skeleton = <DetailSkeleton />,
}: QueryContentProps<Data>): React.JSX.Element {
  const refreshControl = useRefreshControl(query);
  const data = isResourceUnavailable(query.error) ? undefined : query.data;

  return (
    <>
      <ScrollContent refreshControl={refreshControl}>
        {data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data)}
      </ScrollContent>
      {data !== undefined && renderFooter?.(data)}
    </>
  );
}

/** The body of a screen whose resource heads a list, until that resource has loaded. */
export function DetailFallback({ query }: { query: UseQueryResult }): React.JSX.Element {
  return (
    <ScrollContent>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    </ScrollContent>
  );
}
