import { and, sql } from 'drizzle-orm';
import { alerts } from '../database/tables/index.js';
import { buildFilterCondition, IS_JOB_LISTED } from '../matching/job-filter.js';

/** Joins `alerts` to `jobs` with the condition that search uses. */
export const ALERT_MATCHES_JOB = and(alerts.active, IS_JOB_LISTED, buildFilterCondition(alerts));

/** Aggregates the channels of a seeker's matching alerts. */
export const REQUESTED_CHANNELS = {
  push: sql<boolean>`bool_or(${alerts.channel} <> 'email')`,
  email: sql<boolean>`bool_or(${alerts.channel} <> 'push')`,
};
