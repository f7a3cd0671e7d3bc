import { type Environment, parseEnvironment } from '../src/config/environment.js';
import { getDevDatabaseUrl } from './database-server.js';

/** Fills in every required variable with a value for local use. `variables` overrides them. */
export function createDevEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseEnvironment({
    DATABASE_URL: getDevDatabaseUrl(),
    PUBLIC_URL: `http://localhost:${variables.PORT ?? 3000}`,
    SIGNING_SECRET: 'signing-secret-for-local-development-only',
    SMTP_URL: 'smtp://localhost:1025',
    MAIL_FROM: 'Mauka <no-reply@mauka.example>',
    STORAGE_DIRECTORY: variables.S3_BUCKET ? undefined : '.storage',
    ...variables,
  });
}
