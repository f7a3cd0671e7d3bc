import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampMs } from './column-types.js';

export const roleEnum = pgEnum('user_role', ['seeker', 'recruiter', 'admin']);
export type Role = (typeof roleEnum.enumValues)[number];

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  role: roleEnum(),
  statusPushes: boolean().notNull().default(true),
  alertPushes: boolean().notNull().default(true),
  alertEmails: boolean().notNull().default(true),
  createdAt: timestampMs().notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: timestampMs().notNull(),
    expiresAt: timestampMs().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Keyed by a hash, so that no e-mail address is stored for someone who has no account. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: timestampMs().notNull(),
  failedAttemptCount: integer().notNull().default(0),
  lockedUntil: timestampMs(),
});

/** One row for each code that was requested by a subject: an e-mail address or an IP address. */
export const signInCodeRequests = pgTable(
  'sign_in_code_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    subjectHash: text().notNull(),
    expiresAt: timestampMs().notNull(),
  },
  (table) => [index().on(table.subjectHash, table.expiresAt)],
);
