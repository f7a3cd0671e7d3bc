import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { applications, applicationStatusEnum } from './applications.js';
import { sessions, users } from './auth.js';
import { timestampMs } from './column-types.js';
import { jobs } from './jobs.js';

/** A device belongs to the session that registered it, so signing out removes its push token. */
export const devices = pgTable('devices', {
  pushToken: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique('devices_session_id_unique')
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: text().notNull(),
  updatedAt: timestampMs().notNull(),
});

export const notificationKindEnum = pgEnum('notification_kind', ['newJob', 'status', 'digest']);

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: notificationKindEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    jobId: uuid().references(() => jobs.id),
    applicationId: uuid().references(() => applications.id),
    /** The status that a `status` notification announces. */
    applicationStatus: applicationStatusEnum(),
    /** The IST date on which the digest's window ends. */
    digestDate: date(),
    /** Best match first. */
    digestJobIds: uuid().array().notNull().default([]),
    sentAt: timestampMs().notNull(),
    read: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId, table.sentAt, table.id),
    index().on(table.jobId),
    uniqueIndex('notifications_new_job_index')
      .on(table.userId, table.jobId)
      .where(sql`${table.kind} = 'newJob'`),
    uniqueIndex('notifications_digest_index')
      .on(table.userId, table.digestDate)
      .where(sql`${table.kind} = 'digest'`),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;

export const deliveryChannelEnum = pgEnum('delivery_channel', ['push', 'email']);
export type DeliveryChannel = (typeof deliveryChannelEnum.enumValues)[number];

/** `unsent`: every attempt failed or there was no route. `skipped`: turned off by the user, or the job has closed. */
export const deliveryStatusEnum = pgEnum('delivery_status', ['pending', 'sent', 'unsent', 'skipped']);
export type DeliveryStatus = (typeof deliveryStatusEnum.enumValues)[number];

export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    channel: deliveryChannelEnum().notNull(),
    status: deliveryStatusEnum().notNull().default('pending'),
    attemptCount: integer().notNull().default(0),
    /** The sessions whose device already has this push, so that a retry does not repeat it there. */
    deliveredSessionIds: uuid().array().notNull().default([]),
  },
  (table) => [uniqueIndex().on(table.notificationId, table.channel)],
);
export type DeliveryRow = typeof deliveries.$inferSelect;
