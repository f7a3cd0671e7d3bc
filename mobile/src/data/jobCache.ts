import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Application, Company, MatchedJob, MatchedJobDetail } from '../api/generated';
import { getItems, mapItems, type PagedData } from '../api/pages';
import { queryKeys } from './client/queryKeys';

/** A job from a list, with the fields of its detail once those have loaded. */
export type CachedJob = MatchedJob & Partial<Omit<MatchedJobDetail, 'company'>> & { company: Partial<Company> };

/** Returns the items of every cached list under `queryKey`, those of the most recently loaded list first. */
export function getCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  const getLoadTime = (key: QueryKey): number => queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
  return queryClient
    .getQueriesData<PagedData<Item>>({ queryKey })
    .sort(([leftKey], [rightKey]) => getLoadTime(rightKey) - getLoadTime(leftKey))
    .flatMap(([, data]) => getItems(data));
}

export function findCachedJob(queryClient: QueryClient, jobId: string): MatchedJob | undefined {
  const appliedJobs = getCachedItems<Application>(queryClient, queryKeys.applications).map(({ job }) => job);
  return [...getCachedItems<MatchedJob>(queryClient, queryKeys.jobLists), ...appliedJobs].find(
    ({ id }) => id === jobId,
  );
}

/** Applies `changes` to every cached copy of the job. */
export function updateCachedJob(
  queryClient: QueryClient,
  jobId: string,
  changes: Partial<Omit<CachedJob, 'company'>>,
): void {
  const updateJob = (job: CachedJob): CachedJob => (job.id === jobId ? { ...job, ...changes } : job);

  updateQueries<CachedJob>(queryClient, [...queryKeys.job, jobId], (job) => job && updateJob(job));
  updateQueries<PagedData<CachedJob>>(queryClient, queryKeys.jobLists, (data) => mapItems(data, updateJob));
  updateQueries<PagedData<Application>>(queryClient, queryKeys.applications, (data) =>
    mapItems(data, (application) =>
      application.jobId === jobId ? { ...application, job: updateJob(application.job) } : application,
    ),
  );
}

/** Applies `changes` to every cached copy of the application. */
export function updateCachedApplication(
  queryClient: QueryClient,
  applicationId: string,
  changes: Partial<Application>,
): void {
  const updateApplication = (application: Application): Application =>
    application.id === applicationId ? { ...application, ...changes } : application;

  updateQueries<Application>(
    queryClient,
    [...queryKeys.application, applicationId],
    (application) => application && updateApplication(application),
  );
  updateQueries<PagedData<Application>>(queryClient, queryKeys.applications, (data) =>
    mapItems(data, updateApplication),
  );
}

/** Unlike `setQueriesData`, this does not make a query count as newly loaded. */
function updateQueries<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  updateData: (data?: Data) => Data | undefined,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    const updateQuery = (): void =>
      query.setState({ data: updateData(queryClient.getQueryData<Data>(query.queryKey)) });

    updateQuery();
    // A request in flight writes data from before the update, whether it completes or is cancelled.
    query.promise?.then(updateQuery, updateQuery);
  }
}
