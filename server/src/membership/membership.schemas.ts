import { z } from 'zod';
import { createTextSchema, timestampSchema } from '../common/field-schemas.js';

const MAX_RECEIPT_ID_LENGTH = 500;

export const redeemReceiptRequestSchema = z
  .object({ storeReceiptId: createTextSchema('The receipt', MAX_RECEIPT_ID_LENGTH).min(1) })
  .meta({ id: 'RedeemReceiptRequest' });
export type RedeemReceiptRequest = z.output<typeof redeemReceiptRequestSchema>;

export const membershipSchema = z
  .object({
    seekerId: z.string(),
    status: z.enum(['none', 'active', 'cancelled', 'expired']).meta({ id: 'MembershipStatus' }),
    startAt: timestampSchema.nullable(),
    expiresAt: timestampSchema.nullable(),
    storeReceiptId: z.string().nullable(),
  })
  .meta({ id: 'Membership' });
export type Membership = z.input<typeof membershipSchema>;
