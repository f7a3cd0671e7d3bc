import { z } from 'zod';
import { allowBlank, createTextSchema, webUrlSchema } from '../common/field-schemas.js';
import { companySizeEnum } from '../database/tables/index.js';

const MAX_NAME_LENGTH = 100;
/** Excludes spaces and a user name: `brand.com@other.com` leads to other.com, and could mislead a reviewing admin. */
const WEBSITE_PATTERN = /^https?:\/\/[^\s/?#@]+([/?#]\S*)?$/i;

const websiteSchema = webUrlSchema.refine((url) => WEBSITE_PATTERN.test(url), 'Enter a website such as example.com.');

const companySizeSchema = z.enum(companySizeEnum.enumValues, 'Choose the company size.').meta({ id: 'CompanySize' });

export const saveCompanyRequestSchema = z
  .object({
    name: createTextSchema('The company name', MAX_NAME_LENGTH)
      .min(1)
      .refine((name) => /[\p{L}\p{N}]/u.test(name), 'The company name needs at least one letter or digit.'),
    website: allowBlank(websiteSchema).optional(),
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
