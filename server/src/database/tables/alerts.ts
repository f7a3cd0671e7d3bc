import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './auth.js';
import { domainEnum } from './catalog.js';
import { salaryLpa, timestampMs, tsquery } from './column-types.js';

export const alertChannelEnum = pgEnum('alert_channel', ['push', 'email', 'both']);

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    seekerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    channel: alertChannelEnum().notNull().default('both'),
    active: boolean().notNull().default(true),
    createdAt: timestampMs().notNull(),
    keyword: text(),
    companyName: text(),
    cities: text().array().notNull().default([]),
    remote: boolean().notNull().default(false),
    domains: domainEnum().array().notNull().default([]),
    skills: text().array().notNull().default([]),
    minExpYears: integer(),
    maxExpYears: integer(),
    minSalaryLpa: salaryLpa(),
    /** Derived from `keyword` and `companyName`. */
    textQuery: tsquery(),
    /** Derived from `skills`; null when that is empty. */
    skillIds: integer().array(),
  },
  (table) => [index().on(table.seekerId)],
);
export type AlertRow = typeof alerts.$inferSelect;
