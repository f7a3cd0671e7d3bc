import { without } from 'es-toolkit';
import type { Alert } from '../api/generated';
import { formatExperienceRange, formatLocations, REMOTE_LABEL } from './jobFormats';
import { DOMAIN_LABELS } from './options';
import { formatList, joinFacts } from './text';

/** The fields that a search and an alert share. */
export type JobFilter = Omit<Alert, 'id' | 'seekerId' | 'channel' | 'active'>;

export type SearchFilter = JobFilter & { postedWithinDays: number | null };

export const EMPTY_JOB_FILTER: JobFilter = {
  keyword: null,
  companyName: null,
  cities: [],
  remote: false,
  domains: [],
  skills: [],
  minExpYears: null,
  maxExpYears: null,
  minSalaryLpa: null,
};

export const EMPTY_SEARCH_FILTER: SearchFilter = { ...EMPTY_JOB_FILTER, postedWithinDays: null };

/** Drops the other fields of an alert or a search. */
export function toJobFilter(source: JobFilter): JobFilter {
  const { keyword, companyName, cities, remote, domains, skills, minExpYears, maxExpYears, minSalaryLpa } = source;
  return { keyword, companyName, cities, remote, domains, skills, minExpYears, maxExpYears, minSalaryLpa };
}

export function formatPostedWithin(days: number): string {
  return days === 1 ? 'Last 24 hours' : `Last ${days} days`;
}

export function formatMinSalary(minSalaryLpa: number): string {
  return `₹${minSalaryLpa}+ LPA`;
}

function formatExperienceFilter({ minExpYears, maxExpYears }: JobFilter): string | null {
  if (maxExpYears === null) {
    return minExpYears === null ? null : `${minExpYears}+ yrs`;
  }
  return formatExperienceRange({ minExpYears: minExpYears ?? 0, maxExpYears });
}

/** Lists each value of `filter` other than the keyword, with the change that removes it. */
export function listActiveFilters(filter: SearchFilter): { label: string; removal: Partial<SearchFilter> }[] {
  const { cities, domains, skills, minSalaryLpa, postedWithinDays } = filter;
  const entries = [
    ...cities.map((city) => ({ label: city, removal: { cities: without(cities, city) } })),
    { label: filter.remote && REMOTE_LABEL, removal: { remote: false } },
    { label: formatExperienceFilter(filter), removal: { minExpYears: null, maxExpYears: null } },
    ...domains.map((domain) => ({ label: DOMAIN_LABELS[domain], removal: { domains: without(domains, domain) } })),
    ...skills.map((skill) => ({ label: skill, removal: { skills: without(skills, skill) } })),
    { label: filter.companyName?.trim(), removal: { companyName: null } },
    { label: minSalaryLpa !== null && formatMinSalary(minSalaryLpa), removal: { minSalaryLpa: null } },
    { label: postedWithinDays !== null && formatPostedWithin(postedWithinDays), removal: { postedWithinDays: null } },
  ];
  return entries.flatMap(({ label, removal }) => (label ? [{ label, removal }] : []));
}

/** The most specific field becomes the title, and the rest the summary. */
export function describeJobFilter(filter: JobFilter): { title: string; summary: string } {
  const domainLabels = filter.domains.map((domain) => DOMAIN_LABELS[domain]);
  const [title, ...otherSubjects] = [
    filter.keyword,
    formatList(domainLabels),
    formatList(filter.skills),
    filter.companyName,
  ].filter(Boolean);

  return {
    title: title ?? 'All new jobs',
    summary: joinFacts(
      formatLocations(filter) || 'Any location',
      ...otherSubjects,
      formatExperienceFilter(filter),
      filter.minSalaryLpa !== null && formatMinSalary(filter.minSalaryLpa),
    ),
  };
}
