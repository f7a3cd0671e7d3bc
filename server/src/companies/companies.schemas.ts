import { z } from 'zod';
import { allowBlank, createNameSchema, webUrlSchema } from '../common/field-schemas.js';
import { companySizeEnum } from '../database/tables/index.js';

const MAX_NAME_LENGTH = 100;

const companySizeSchema = z.enum(companySizeEnum.enumValues, 'Choose the company size.').meta({ id: 'CompanySize' });

export const saveCompanyRequestSchema = z
  .object({
    name: createNameSchema('The company name', MAX_NAME_LENGTH),
    website: allowBlank(webUrlSchema).optional(),
    size: companySizeSchema,
  })
  .meta({ id: 'SaveCompanyRequest' });
export type SaveCompanyRequest = z.output<typeof saveCompanyRequestSchema>;

export const companySummarySchema = z
  .object({ id: z.string(), name: z.string(), logoUrl: z.string().nullable(), premium: z.boolean() })
  .meta({ id: 'CompanySummary' });

export const companySchema = companySummarySchema
  .extend({
    website: z.string().nullable(),
    size: companySizeSchema,
    responseRate: z.int().nullable().describe('A percentage. Null when too few applications are old enough.'),
    medianResponseDays: z.number().nullable(),
  })
  .meta({ id: 'Company' });
export type Company = z.input<typeof companySchema>;

export const ownedCompanySchema = companySchema
  .extend({ ownerUserId: z.string().nullable(), suspended: z.boolean() })
  .meta({ id: 'OwnedCompany' });
export type OwnedCompany = z.input<typeof ownedCompanySchema>;
