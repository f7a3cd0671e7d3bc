import { z } from 'zod';
import { userSchema } from '../auth/auth.schemas.js';
import { timestampSchema } from '../common/field-schemas.js';
import { notificationSettingsSchema } from '../notifications/notifications.schemas.js';

export const chooseRoleRequestSchema = z
  .object({ role: z.enum(['seeker', 'recruiter'], 'Choose job seeker or recruiter.') })
  .meta({ id: 'ChooseRoleRequest' });
export type ChooseRoleRequest = z.output<typeof chooseRoleRequestSchema>;

/** The other sections hold whole rows, so that a new column is exported without a change here. */
export const accountExportSchema = z
  .looseObject({ exportedAt: timestampSchema, account: userSchema, notificationSettings: notificationSettingsSchema })
  .meta({ id: 'AccountExport' });
export type AccountExport = z.input<typeof accountExportSchema>;
