import type { QueryClient } from '@tanstack/react-query';
import type { Application, Company, MatchedJob, MatchedJobDetail } from '../api/generated';
import { mapItems, type PagedData } from '../api/pages';
import { getCachedItems, updateQueries } from './client/queryCache';
import { queryKeys } from './client/queryKeys';

/** A job from a list, with the fields of its detail once those have loaded. */
export type CachedJob = MatchedJob & Partial<Omit<MatchedJobDetail, 'company'>> & { company: Partial<Company> };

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

  updateQueries<CachedJob>(queryClient, [...queryKeys.job, jobId], updateJob);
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

  updateQueries<Application>(queryClient, [...queryKeys.application, applicationId], updateApplication);
  updateQueries<PagedData<Application>>(queryClient, queryKeys.applications, (data) =>
    mapItems(data, updateApplication),
  );
}
