import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { jobs } from './jobs.js';

/** The feed's index: one row for each skill of an open job. `canReachScore` states the invariant. */
export const jobSkills = pgTable(
  'job_skills',
  {
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    skillId: integer().notNull(),
    maxSkillPoints: integer().notNull(),
    // Copies of the job's columns, so that an index-only scan gives its skill and experience points.
    minExpYears: integer().notNull(),
    maxExpYears: integer().notNull(),
    jobSkillIds: integer().array().notNull(),
  },
  (table) => [
    index().on(table.jobId),
    index('job_skills_bound_index').on(
      table.skillId,
      table.maxSkillPoints,
      table.jobId,
      table.minExpYears,
      table.maxExpYears,
      table.jobSkillIds,
    ),
  ],
);

/** The words of published titles, skills, company names and locations. Typos are corrected to one of these. */
export const searchTerms = pgTable('search_terms', { term: text().primaryKey() }, (table) => [
  index().using('gist', table.term.op('gist_trgm_ops')),
]);
