import { z } from 'zod';
import { ConfigurationError } from './configuration-error.js';

const MIN_SIGNING_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
/** A hung statement and its ROLLBACK then both time out within the app's request timeout of 15 s. */
const DEFAULT_QUERY_TIMEOUT_MS = 7_000;

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
const positiveIntegerSchema = z.coerce.number('must be a positive integer').int().positive();

const databaseVariablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

const environmentSchema = databaseVariablesSchema
  .extend({
    DATABASE_QUERY_TIMEOUT_MS: z.coerce
      .number('must be a number of milliseconds, or 0 for no timeout')
      .int()
      .min(0)
      .default(DEFAULT_QUERY_TIMEOUT_MS),
    PORT: z.coerce.number(`must be an integer from 0 to ${MAX_PORT}`).int().min(0).max(MAX_PORT).default(3000),
    PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
    SIGNING_SECRET: z
      .string(`must have at least ${MIN_SIGNING_SECRET_LENGTH} characters`)
      .min(MIN_SIGNING_SECRET_LENGTH),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string('must contain an e-mail address').includes('@'),
    STORAGE_DIRECTORY: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default('ap-south-1'),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    PUSH_RELAY_URL: httpUrlSchema.optional(),
    RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(300),
    AUTH_CODES_PER_IP_PER_HOUR: positiveIntegerSchema.default(60),
    TRUST_PROXY: z.coerce.number('must be a count of proxy hops').int().min(0).default(0),
  })
  .refine((variables) => !variables.STORAGE_DIRECTORY !== !variables.S3_BUCKET, {
    path: ['STORAGE_DIRECTORY'],
    error: 'or S3_BUCKET must be set, but not both',
    when: () => true,
  })
  .refine((variables) => !variables.S3_ACCESS_KEY_ID === !variables.S3_SECRET_ACCESS_KEY, {
    path: ['S3_ACCESS_KEY_ID'],
    error: 'and S3_SECRET_ACCESS_KEY must be set together',
    when: () => true,
  });

export type Environment = z.output<typeof environmentSchema>;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseVariables(environmentSchema, variables);
}

export function parseDatabaseUrl(variables: NodeJS.ProcessEnv): string {
  return parseVariables(databaseVariablesSchema, variables).DATABASE_URL;
}

function parseVariables<Output>(schema: z.ZodType<Output>, variables: NodeJS.ProcessEnv): Output {
  const nonEmptyVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ''));
  const result = schema.safeParse(nonEmptyVariables);
  if (result.success) {
    return result.data;
  }

  // Values are left out because several of them contain credentials.
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
  throw new ConfigurationError(['Missing or invalid environment variables:', ...lines].join('\n'));
}
