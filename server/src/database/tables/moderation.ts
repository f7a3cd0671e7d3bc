import { bigint, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './auth.js';
import { timestampMs } from './column-types.js';
import { companies } from './companies.js';
import { jobs } from './jobs.js';

export const reportReasonEnum = pgEnum('report_reason', [
  'asksForMoney',
  'fake',
  'offensive',
  'alreadyFilled',
  'other',
]);

export const jobReports = pgTable(
  'job_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: reportReasonEnum().notNull(),
    details: text(),
    createdAt: timestampMs().notNull(),
    resolvedAt: timestampMs(),
  },
  (table) => [uniqueIndex().on(table.jobId, table.reporterId), index().on(table.reporterId)],
);

export const moderationActionKindEnum = pgEnum('moderation_action_kind', [
  'grantPremium',
  'revokePremium',
  'suspendCompany',
  'restoreCompany',
  'removeJob',
  'restoreJob',
  'dismissReports',
]);

export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    kind: moderationActionKindEnum().notNull(),
    adminId: uuid()
      .notNull()
      .references(() => users.id),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    jobId: uuid().references(() => jobs.id),
    reason: text(),
    createdAt: timestampMs().notNull(),
  },
  (table) => [index().on(table.companyId), index().on(table.jobId)],
);
