import { describe, expect, it } from 'vitest';
import { ConfigurationError } from '../config/configuration-error.js';
import { isDatabaseUnavailableError, throwDatabaseSetupError } from './database-errors.js';

function createQueryError(code, message = 'driver message') {
  return new Error('Failed query', { cause: Object.assign(new Error(message), { code }) });
}

describe('throwDatabaseSetupError', () => {
  it.each([
    ['ECONNREFUSED', 'PostgreSQL is unreachable'],
    ['28P01', 'PostgreSQL refused the user name or password'],
    ['42501', 'The PostgreSQL user lacks a required privilege'],
  ])('names the cause of %s and DATABASE_URL, without the password', (code, fault) => {
    const databaseUrl = 'postgres://mauka:secret@localhost:5432/mauka?password=secret';

    expect(() => throwDatabaseSetupError(createQueryError(code), databaseUrl)).toThrow(
      new ConfigurationError(`${fault} (driver message). Check DATABASE_URL: postgres://mauka@localhost:5432/mauka`),
    );
  });

  it('names a missing password, which node-postgres reports without a code', () => {
    const error = new Error('SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string');

    expect(() => throwDatabaseSetupError(error, 'postgres://mauka@localhost/mauka')).toThrow(
      'PostgreSQL requires a password',
    );
  });
});

describe('isDatabaseUnavailableError', () => {
  it.each(['ECONNRESET', '57P01', '57P03', '53300', '57014', '08006'])('is true for %s', (code) => {
    expect(isDatabaseUnavailableError(createQueryError(code))).toBe(true);
  });

  it.each(['23505', '42601', undefined])('is false for %s', (code) => {
    expect(isDatabaseUnavailableError(createQueryError(code))).toBe(false);
  });
});
