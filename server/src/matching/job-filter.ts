import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { bindValue } from '../database/query-helpers.js';
import { companies, jobs } from '../database/tables/index.js';
import type { JobFilter } from './job-filter.schemas.js';
import { isInLocations } from './match-score.js';
import { buildTextQuery } from './text-search.js';

const SUSPENDED_COMPANY_IDS = sql`array(select ${companies.id} from ${companies} where ${companies.suspended})`;

/** True for a job that seekers can find and apply to. */
export const IS_JOB_LISTED = sql<boolean>`(
  ${jobs.status} = 'open' and not ${jobs.removed} and ${jobs.companyId} <> all(${SUSPENDED_COMPANY_IDS}))`;

/** The values of a filter: bound parameters for the feed and search, or the columns of `alerts`. */
type FilterOperands = Record<
  'textQuery' | 'cities' | 'remote' | 'domains' | 'skillIds' | 'minExpYears' | 'maxExpYears' | 'minSalaryLpa',
  SQLWrapper
>;

/** `skillIds` is null when `filter` names no skills, and empty when no job has ever had one of them. */
export function bindFilter(filter: JobFilter, skillIds: number[] | null): FilterOperands {
  return {
    textQuery: bindValue(buildTextQuery(filter.keyword ?? '', filter.companyName ?? ''), 'tsquery'),
    cities: bindValue(filter.cities ?? [], 'text[]'),
    remote: bindValue(filter.remote ?? false, 'boolean'),
    domains: bindValue(filter.domains ?? [], 'job_domain[]'),
    skillIds: bindValue(skillIds, 'integer[]'),
    minExpYears: bindValue(filter.minExpYears, 'integer'),
    maxExpYears: bindValue(filter.maxExpYears, 'integer'),
    minSalaryLpa: bindValue(filter.minSalaryLpa, 'numeric'),
  };
}

/**
 * Fields combine with AND, the values of one field with OR, and an empty field matches every job. With bound
 * parameters, PostgreSQL removes the conditions of empty fields while planning.
 */
export function buildFilterCondition(filter: FilterOperands): SQL {
  const highestSalaryLpa = sql`coalesce(${jobs.salaryMaxLpa}, ${jobs.salaryMinLpa})`;
  return sql`(
    (${filter.minExpYears} is null or ${jobs.maxExpYears} >= ${filter.minExpYears})
    and (${filter.maxExpYears} is null or ${jobs.minExpYears} <= ${filter.maxExpYears})
    and (${filter.minSalaryLpa} is null or ${highestSalaryLpa} >= ${filter.minSalaryLpa})
    and (cardinality(${filter.domains}) = 0 or ${jobs.domain} = any(${filter.domains}))
    and ((cardinality(${filter.cities}) = 0 and not ${filter.remote}) or ${isInLocations(filter.cities, filter.remote)})
    and (${filter.skillIds} is null or ${jobs.skillIds} && ${filter.skillIds})
    and (${filter.textQuery} is null or ${matchesTextQuery(filter.textQuery)}))`;
}

export function matchesTextQuery(textQuery: SQLWrapper): SQL {
  return sql`${jobs.searchVector} @@ ${textQuery}`;
}
