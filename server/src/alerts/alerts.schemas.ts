import { z } from 'zod';
import { domainSchema } from '../catalog/catalog.schemas.js';
import { createPageSchema } from '../common/pagination.js';
import { alertChannelEnum } from '../database/tables/index.js';
import { jobFilterBodySchema } from '../matching/job-filter.schemas.js';

const alertChannelSchema = z.enum(alertChannelEnum.enumValues).meta({ id: 'AlertChannel' });

export const saveAlertRequestSchema = jobFilterBodySchema
  .extend({ channel: alertChannelSchema.optional(), active: z.boolean().optional() })
  .meta({ id: 'SaveAlertRequest' });
export type SaveAlertRequest = z.output<typeof saveAlertRequestSchema>;

export const alertSchema = z
  .object({
    id: z.string(),
    seekerId: z.string(),
    keyword: z.string().nullable(),
    companyName: z.string().nullable(),
    cities: z.array(z.string()),
    remote: z.boolean(),
    domains: z.array(domainSchema),
    skills: z.array(z.string()),
    minExpYears: z.int().nullable(),
    maxExpYears: z.int().nullable(),
    minSalaryLpa: z.number().nullable(),
    channel: alertChannelSchema,
    active: z.boolean(),
  })
  .meta({ id: 'Alert' });
export type Alert = z.input<typeof alertSchema>;

export const alertListSchema = createPageSchema(alertSchema).extend({ maxCount: z.int() }).meta({ id: 'AlertList' });
export type AlertList = z.input<typeof alertListSchema>;
