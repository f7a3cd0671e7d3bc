import { and, getTableColumns, getTableName, type SQL, sql, type Subquery } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { alerts, jobs } from '../database/tables/index.js';
import { buildFilterCondition, IS_JOB_LISTED } from '../matching/job-filter.js';

/**
 * Selects the listed jobs that satisfy `condition`, under the name of their table so that conditions on `jobs` apply.
 *
 * PostgreSQL stores a search vector outside its row, and would fetch it again for each alert. `strip` returns an equal
 * vector in memory, and the ORDER BY stops the planner from merging this subquery into the join.
 */
export function selectJobsToMatch(transaction: Transaction, condition: SQL | undefined): Subquery {
  return transaction
    .select({ ...getTableColumns(jobs), searchVector: sql`strip(${jobs.searchVector})`.as('search_vector') })
    .from(jobs)
    .where(and(IS_JOB_LISTED, condition))
    .orderBy(jobs.postedAt)
    .as(getTableName(jobs));
}

/** Joins `alerts` to `selectJobsToMatch` with the condition that search uses. */
export const ALERT_MATCHES_JOB = and(alerts.active, buildFilterCondition(alerts));

/** Aggregates the channels of a seeker's matching alerts. */
export const REQUESTED_CHANNELS = {
  push: sql<boolean>`bool_or(${alerts.channel} <> 'email')`,
  email: sql<boolean>`bool_or(${alerts.channel} <> 'push')`,
};
