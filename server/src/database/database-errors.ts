import { getErrorCode, getRootCause } from '../common/errors.js';
import { ConfigurationError } from '../config/configuration-error.js';

/** Socket errors, and the SQLSTATEs for a broken connection, too many connections, a timeout and a shutdown. */
const UNAVAILABLE_CODE_PATTERN = /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|0800.|53300|57014|57P0.)$/;
/** node-postgres raises these without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^Connection terminated|^Query read timeout|timeout exceeded when trying to connect|is not queryable$/;
const MISSING_PASSWORD_MESSAGE_PATTERN = /client password must be a/;

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';
export const UNDEFINED_DATABASE = '3D000';

const SETUP_FAULTS_BY_SQLSTATE: Record<string, string> = {
  '28000': 'PostgreSQL refused the login',
  '28P01': 'PostgreSQL refused the user name or password',
  '42501': 'The PostgreSQL user lacks a required privilege',
  '42P01': 'The database is not migrated; run `npm run db:migrate`',
  [UNDEFINED_DATABASE]: 'The database does not exist',
};

export function isDatabaseUnavailableError(error: unknown): boolean {
  return (
    UNAVAILABLE_CODE_PATTERN.test(getErrorCode(error) ?? '') || UNAVAILABLE_MESSAGE_PATTERN.test(getCauseMessage(error))
  );
}

/** True when another transaction deleted a referenced row or won a deadlock. */
export function isConcurrentChangeError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === FOREIGN_KEY_VIOLATION || code === DEADLOCK_DETECTED;
}

/** Rethrows a failure to open or prepare the database as one message for the operator. */
export function throwDatabaseSetupError(error: unknown, databaseUrl: string): never {
  const fault = describeSetupFault(error);
  const detail = getCauseMessage(error) || getErrorCode(error);
  const { protocol, username, host, pathname } = new URL(databaseUrl);

  const redactedUrl = `${protocol}//${username}@${host}${pathname}`;
  throw new ConfigurationError(`${fault} (${detail}). Check DATABASE_URL: ${redactedUrl}`, { cause: error });
}

function describeSetupFault(error: unknown): string {
  if (isDatabaseUnavailableError(error)) {
    return 'PostgreSQL is unreachable';
  }
  if (MISSING_PASSWORD_MESSAGE_PATTERN.test(getCauseMessage(error))) {
    return 'PostgreSQL requires a password';
  }
  return SETUP_FAULTS_BY_SQLSTATE[getErrorCode(error) ?? ''] ?? 'The database could not be prepared';
}

function getCauseMessage(error: unknown): string {
  const cause = getRootCause(error);
  return cause instanceof Error ? cause.message : '';
}
