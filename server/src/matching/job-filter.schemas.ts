import { z } from 'zod';
import { createCityListSchema, domainListSchema, skillListSchema } from '../catalog/catalog.schemas.js';
import { InvalidFieldsException } from '../common/error-response.js';
import {
  allowBlank,
  allowNumericString,
  allowSingleValue,
  createTextSchema,
  experienceYearsSchema,
  queryBooleanSchema,
  salaryLpaSchema,
} from '../common/field-schemas.js';

const MAX_KEYWORD_LENGTH = 100;
const MAX_FILTER_CITY_COUNT = 15;

export const keywordSchema = createTextSchema('The keyword', MAX_KEYWORD_LENGTH);
const companyNameSchema = createTextSchema('The company name', MAX_KEYWORD_LENGTH);
const cityListSchema = createCityListSchema(MAX_FILTER_CITY_COUNT);

/** The job filter in a JSON body, where null clears a field. */
export const jobFilterBodySchema = z
  .object({
    keyword: allowBlank(keywordSchema),
    companyName: allowBlank(companyNameSchema),
    cities: cityListSchema,
    remote: z.boolean(),
    domains: domainListSchema,
    skills: skillListSchema,
    minExpYears: experienceYearsSchema.nullable(),
    maxExpYears: experienceYearsSchema.nullable(),
    minSalaryLpa: salaryLpaSchema.nullable(),
  })
  .partial();
export type JobFilter = z.output<typeof jobFilterBodySchema>;

/** The job filter in a query string. */
export const jobFilterQuerySchema = z
  .object({
    keyword: keywordSchema,
    companyName: companyNameSchema,
    cities: allowSingleValue(cityListSchema),
    remote: queryBooleanSchema,
    domains: allowSingleValue(domainListSchema),
    skills: allowSingleValue(skillListSchema),
    minExpYears: allowNumericString(experienceYearsSchema),
    maxExpYears: allowNumericString(experienceYearsSchema),
    minSalaryLpa: allowNumericString(salaryLpaSchema),
  })
  .partial();

export function assertExperienceRange({
  minExpYears,
  maxExpYears,
}: Pick<JobFilter, 'minExpYears' | 'maxExpYears'>): void {
  if ((minExpYears ?? 0) > (maxExpYears ?? Infinity)) {
    throw new InvalidFieldsException({ maxExpYears: 'Maximum experience cannot be less than the minimum.' });
  }
}
