import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './auth.js';
import { timestampMs } from './column-types.js';

/** The status is derived from `expiresAt` and `cancelled` when it is read. */
export const memberships = pgTable('memberships', {
  seekerId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  startAt: timestampMs().notNull(),
  expiresAt: timestampMs().notNull(),
  cancelled: boolean().notNull(),
  storeReceiptId: text().notNull(),
});
export type MembershipRow = typeof memberships.$inferSelect;

/** Outlives the account, so that a receipt cannot be redeemed again after deletion. */
export const redeemedReceipts = pgTable(
  'redeemed_receipts',
  {
    storeReceiptId: text().primaryKey(),
    seekerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    redeemedAt: timestampMs().notNull(),
  },
  (table) => [index().on(table.seekerId)],
);
