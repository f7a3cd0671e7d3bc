import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/field-schemas.js';
import { createPageSchema } from '../common/pagination.js';
import { applicationStatusEnum, notificationKindEnum } from '../database/tables/index.js';

const MAX_PUSH_TOKEN_LENGTH = 1_024;
const MAX_READ_ID_COUNT = 100;

export const registerDeviceRequestSchema = z
  .object({
    pushToken: z
      .string()
      .max(MAX_PUSH_TOKEN_LENGTH)
      .regex(/^[!-~]+$/),
    platform: z.string().regex(/^[a-z]{1,20}$/),
  })
  .meta({ id: 'RegisterDeviceRequest' });
export type RegisterDeviceRequest = z.output<typeof registerDeviceRequestSchema>;

const notificationSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    kind: z.enum(notificationKindEnum.enumValues).meta({ id: 'NotificationKind' }),
    title: z.string(),
    body: z.string(),
    jobId: z.string().nullable(),
    applicationId: z.string().nullable(),
    applicationStatus: z.enum(applicationStatusEnum.enumValues).nullable(),
    sentAt: timestampSchema,
    read: z.boolean(),
  })
  .meta({ id: 'InboxNotification' });

export const notificationPageSchema = createPageSchema(notificationSchema)
  .extend({ unreadCount: z.int() })
  .meta({ id: 'NotificationPage' });
export type NotificationPage = z.input<typeof notificationPageSchema>;

export const markReadRequestSchema = z
  .object({ notificationIds: z.array(idSchema).max(MAX_READ_ID_COUNT).optional().describe('All, when omitted.') })
  .meta({ id: 'MarkReadRequest' })
  .default({});
export type MarkReadRequest = z.output<typeof markReadRequestSchema>;

export const notificationSettingsSchema = z
  .object({ statusPushes: z.boolean(), alertPushes: z.boolean(), alertEmails: z.boolean() })
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

export const updateNotificationSettingsRequestSchema = notificationSettingsSchema
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Name at least one setting to change.')
  .meta({ id: 'UpdateNotificationSettingsRequest' });
