import { z } from 'zod';
import { createCityListSchema, domainListSchema, skillListSchema } from '../catalog/catalog.schemas.js';
import { InvalidFieldsException } from '../common/error-response.js';
import {
  allowBlank,
  allowNumericString,
  createTextSchema,
  experienceYearsSchema,
  queryBooleanSchema,
  salaryLpaSchema,
} from '../common/field-schemas.js';

const MAX_KEYWORD_LENGTH = 100;
const MAX_FILTER_CITY_COUNT = 15;
const MAX_QUERY_VALUE_COUNT = 100;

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
    cities: createQueryListSchema(cityListSchema),
    remote: queryBooleanSchema,
    domains: createQueryListSchema(domainListSchema),
    skills: createQueryListSchema(skillListSchema),
    minExpYears: allowNumericString(experienceYearsSchema),
    maxExpYears: allowNumericString(experienceYearsSchema),
    minSalaryLpa: allowNumericString(salaryLpaSchema),
  })
  .partial();

/** A query string holds a single value as a string and a repeated key as an array. */
function createQueryListSchema<Output>(listSchema: z.ZodType<Output>): z.ZodType<Output> {
  return z.preprocess((value, context) => {
    // Counts repeated values too, because the query parser silently drops every parameter after the first 1,000.
    if (Array.isArray(value) && value.length > MAX_QUERY_VALUE_COUNT) {
      context.addIssue('This filter has too many values.');
    }
    return typeof value === 'string' ? [value] : value;
  }, listSchema);
}

export function assertExperienceRange({
  minExpYears,
  maxExpYears,
}: Pick<JobFilter, 'minExpYears' | 'maxExpYears'>): void {
  if ((minExpYears ?? 0) > (maxExpYears ?? Infinity)) {
    throw new InvalidFieldsException({ maxExpYears: 'Maximum experience cannot be less than the minimum.' });
  }
}
