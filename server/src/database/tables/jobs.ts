import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './auth.js';
import { domainEnum } from './catalog.js';
import { salaryLpa, timestampMs, tsvector } from './column-types.js';
import { companies } from './companies.js';

export const jobStatusEnum = pgEnum('job_status', ['draft', 'open', 'closed']);
export type JobStatus = (typeof jobStatusEnum.enumValues)[number];

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** The recruiter's choice. Removal and suspension leave it unchanged, so that they can be undone. */
    status: jobStatusEnum().notNull(),
    removed: boolean().notNull().default(false),
    domain: domainEnum().notNull(),
    remote: boolean().notNull(),
    minExpYears: integer().notNull(),
    maxExpYears: integer().notNull(),
    applicantCount: integer().notNull().default(0),
    openReportCount: integer().notNull().default(0),
    createdAt: timestampMs().notNull(),
    /** Set once, at first publication. */
    postedAt: timestampMs(),
    alertsMatchedAt: timestampMs(),
    /** `skillIds[i]` identifies `skills[i]`. */
    skillIds: integer().array().notNull(),
    cities: text().array().notNull(),
    salaryMinLpa: salaryLpa(),
    salaryMaxLpa: salaryLpa(),
    title: text().notNull(),
    skills: text().array().notNull(),
    removalReason: text(),
    idempotencyKey: text(),
    description: text().notNull(),
    searchVector: tsvector().notNull(),
  },
  (table) => {
    const isOpen = sql`${table.status} = 'open' and not ${table.removed}`;
    return [
      // The last three columns give a company's counts in an index-only scan.
      index('jobs_company_index').on(table.companyId, table.id, table.status, table.removed, table.openReportCount),
      index().on(table.idempotencyKey),
      index('jobs_newest_index').on(table.postedAt, table.id).where(isOpen),
      index().on(table.domain).where(isOpen),
      index('jobs_skill_count_index').on(sql`cardinality(${table.skillIds})`),
      index().using('gin', table.cities).where(isOpen).with({ fastupdate: false }),
      index().using('gin', table.skillIds.op('gin__int_ops')).where(isOpen).with({ fastupdate: false }),
      index().using('gin', table.searchVector).with({ fastupdate: false }),
      index('jobs_review_index').on(table.openReportCount, table.postedAt, table.id),
      index('jobs_pending_alerts_index')
        .on(table.postedAt)
        .where(sql`${table.alertsMatchedAt} is null`),
    ];
  },
);
export type JobRow = typeof jobs.$inferSelect;

export const savedJobs = pgTable(
  'saved_jobs',
  {
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    savedAt: timestampMs().notNull(),
  },
  (table) => [primaryKey({ columns: [table.seekerId, table.jobId] })],
);
