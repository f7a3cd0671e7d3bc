import { intersection, union } from 'es-toolkit';
import type { Company, SearchPage } from '../api/generated';
import type { Job } from '../api/job';
import { formatCount, formatList } from './text';

export const REMOTE_LABEL = 'Work from home';

export type Locations = Pick<Job, 'cities' | 'remote'>;

function listLocations({ cities, remote }: Locations): string[] {
  return remote ? [...cities, REMOTE_LABEL] : cities;
}

export function formatLocations(locations: Locations, maxCount?: number): string {
  return formatList(listLocations(locations), maxCount);
}

/** "Pune +2". It names one of `selectedLocations` if it can, so that a filtered list shows why the job is in it. */
export function formatLocationSummary(job: Locations, selectedLocations: Locations = job): string {
  const locations = listLocations(job);
  return formatList(union(intersection(locations, listLocations(selectedLocations)), locations), 1);
}

export function formatExperienceRange({ minExpYears, maxExpYears }: Pick<Job, 'minExpYears' | 'maxExpYears'>): string {
  if (maxExpYears === 0) {
    return 'Fresher';
  }
  return minExpYears === maxExpYears
    ? formatCount(maxExpYears, 'yr')
    : `${minExpYears}–${formatCount(maxExpYears, 'yr')}`;
}

export function formatSalaryRange({
  salaryMinLpa,
  salaryMaxLpa,
}: Pick<Job, 'salaryMinLpa' | 'salaryMaxLpa'>): string | null {
  if (salaryMinLpa === null) {
    return salaryMaxLpa === null ? null : `Up to ₹${salaryMaxLpa} LPA`;
  }
  if (salaryMaxLpa === null) {
    return `From ₹${salaryMinLpa} LPA`;
  }
  return salaryMinLpa === salaryMaxLpa ? `₹${salaryMaxLpa} LPA` : `₹${salaryMinLpa}–${salaryMaxLpa} LPA`;
}

export function formatResponseTime(medianResponseDays: number): string {
  return formatCount(Math.max(1, Math.round(medianResponseDays)), 'day');
}

export function formatResponseRate({
  responseRate = null,
  medianResponseDays = null,
}: Partial<Company>): string | null {
  if (responseRate === null) {
    return null;
  }
  const detail =
    medianResponseDays === null ? ' of applicants' : `, usually in ${formatResponseTime(medianResponseDays)}`;
  return `Responds to ${responseRate}%${detail}`;
}

export function formatJobCount({ totalCount, isTotalCountCapped }: SearchPage): string {
  return isTotalCountCapped ? `${totalCount.toLocaleString('en-IN')}+ jobs` : formatCount(totalCount, 'job');
}

export function formatShareText(job: Job, shareUrl: string): string {
  return `${job.title} at ${job.company.name}\n${shareUrl}`;
}
