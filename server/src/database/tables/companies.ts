import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './auth.js';
import { timestampMs } from './column-types.js';

export const companySizeEnum = pgEnum('company_size', ['1-10', '11-50', '51-200', '201-1000', '1001-5000', '5001+']);

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null after the owner deletes the account. */
    ownerUserId: uuid()
      .unique('companies_owner_user_id_unique')
      .references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    logoKey: text(),
    website: text(),
    size: companySizeEnum().notNull(),
    premium: boolean().notNull().default(false),
    suspended: boolean().notNull().default(false),
    createdAt: timestampMs().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index('companies_suspended_index')
      .on(table.id)
      .where(sql`${table.suspended}`),
  ],
);
export type CompanyRow = typeof companies.$inferSelect;
