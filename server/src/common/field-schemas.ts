import { z } from 'zod';

const MAX_URL_LENGTH = 300;
const MAX_SALARY_LPA = 999;
const MAX_EXPERIENCE_YEARS = 30;

/** Control characters other than tab and line feed. PostgreSQL cannot store NUL. */
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\n]/u;
/** A colon that is followed by a digit starts a port, as in `example.com:8080`. */
const URL_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
/** Excludes spaces and a user name: `brand.com@other.com` leads to other.com, which would mislead its reader. */
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#@]+([/?#]\S*)?$/i;

/** Text that keeps its line breaks. `label` starts the error messages. */
export function createMultilineTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} is required.`)
    .overwrite((text) => text.toWellFormed().replace(/\r\n?|[\v\f]/g, '\n'))
    .trim()
    .max(maxLength, `${label} can have up to ${maxLength.toLocaleString('en-IN')} characters.`)
    .refine((text) => !CONTROL_CHARACTER_PATTERN.test(text), `${label} contains a character that cannot be saved.`);
}

/** Single-line text, with each run of whitespace reduced to one space. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return createMultilineTextSchema(label, maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** Single-line text that cannot be blank, invisible or only punctuation. */
export function createNameSchema(label: string, maxLength: number): z.ZodString {
  return createTextSchema(label, maxLength)
    .min(1)
    .refine((text) => /[\p{L}\p{N}]/u.test(text), `${label} needs at least one letter or digit.`);
}

/** Accepts null, and reads a blank string as null. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(schema.nullable());
}

/** Reads a number from a query string. */
export function allowNumericString(numberSchema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), numberSchema);
}

export const idSchema = z.uuid('That id is not valid.').toLowerCase();

/** A `Date` in a service's result, and an ISO 8601 string in the response. */
export const timestampSchema = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);

export const webUrlSchema = createTextSchema('The web address', MAX_URL_LENGTH)
  .overwrite((url) => (URL_SCHEME_PATTERN.test(url) ? url : `https://${url}`))
  .pipe(z.httpUrl('Enter a web address such as example.com.').regex(WEB_URL_PATTERN));

export const experienceYearsSchema = z
  .int(`Experience must be a whole number of years from 0 to ${MAX_EXPERIENCE_YEARS}.`)
  .min(0)
  .max(MAX_EXPERIENCE_YEARS);

export const salaryLpaSchema = z
  .number('Enter the salary in lakhs a year, such as 12 for ₹12,00,000.')
  .min(0)
  .max(MAX_SALARY_LPA);
