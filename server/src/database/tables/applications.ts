import { bigint, index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './auth.js';
import { timestampMs } from './column-types.js';
import { companies } from './companies.js';
import { jobs } from './jobs.js';

export const applicationStatusEnum = pgEnum('application_status', [
  'applied',
  'viewed',
  'shortlisted',
  'interview',
  'offered',
  'rejected',
  'withdrawn',
]);
export type ApplicationStatus = (typeof applicationStatusEnum.enumValues)[number];

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Null after the seeker deletes the account. */
    seekerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: applicationStatusEnum().notNull(),
    /** The score at the time of applying. */
    matchScore: integer().notNull(),
    createdAt: timestampMs().notNull(),
    statusChangedAt: timestampMs().notNull(),
    /** When the company first moved the application past `viewed`. */
    respondedAt: timestampMs(),
    /** Private to the seeker. */
    note: text(),
  },
  (table) => [
    uniqueIndex().on(table.seekerId, table.jobId),
    index().on(table.seekerId, table.createdAt, table.id),
    index().on(table.jobId, table.matchScore.desc().nullsFirst(), table.createdAt, table.id),
    index().on(table.jobId, table.status),
    index().on(table.companyId, table.createdAt, table.respondedAt),
  ],
);
export type ApplicationRow = typeof applications.$inferSelect;

export const applicationEvents = pgTable(
  'application_events',
  {
    /** Orders the history, because two events can share a timestamp. */
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id),
    status: applicationStatusEnum().notNull(),
    at: timestampMs().notNull(),
    message: text(),
  },
  (table) => [index().on(table.applicationId)],
);
