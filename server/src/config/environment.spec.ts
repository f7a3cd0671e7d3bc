import { describe, expect, it } from 'vitest';
import { parseEnvironment } from './environment.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://mauka:password@localhost/mauka',
  PUBLIC_URL: 'https://api.mauka.example/',
  SIGNING_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost:1025',
  MAIL_FROM: 'Mauka <no-reply@mauka.example>',
  STORAGE_DIRECTORY: 'storage',
};

describe('parseEnvironment', () => {
  it('applies the defaults to unset and empty variables', () => {
    expect(parseEnvironment({ ...REQUIRED_VARIABLES, PORT: '' })).toMatchObject({
      PORT: 3000,
      DATABASE_QUERY_TIMEOUT_MS: 7_000,
      RATE_LIMIT_PER_MINUTE: 300,
      AUTH_CODES_PER_IP_PER_HOUR: 60,
      TRUST_PROXY: 0,
    });
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseEnvironment(REQUIRED_VARIABLES).PUBLIC_URL).toBe('https://api.mauka.example');
  });

  it.each([...Object.keys(REQUIRED_VARIABLES), 'S3_SECRET_ACCESS_KEY'])(
    'names %s among several missing variables',
    (name) => {
      expect(() => parseEnvironment({ S3_ACCESS_KEY_ID: 'key' })).toThrow(name);
    },
  );

  it.each([
    ['DATABASE_URL', 'mysql://localhost/mauka', 'must be a postgres:// URL'],
    ['PORT', '70000', 'must be an integer from 0 to 65535'],
    ['PUBLIC_URL', 'mauka.example', 'must be an http:// or https:// URL'],
    ['SIGNING_SECRET', 's'.repeat(31), 'must have at least 32 characters'],
    ['SMTP_URL', 'https://localhost', 'must be an smtp:// or smtps:// URL'],
    ['MAIL_FROM', 'Mauka', 'must contain an e-mail address'],
    ['RATE_LIMIT_PER_MINUTE', '0', 'must be a positive integer'],
    ['TRUST_PROXY', 'true', 'must be a count of proxy hops'],
  ])('states the rule for %s without quoting the value %s', (name, value, expectedRule) => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
      expect.objectContaining({ message: `Missing or invalid environment variables:\n  ${name} ${expectedRule}` }),
    );
  });

  it('refuses STORAGE_DIRECTORY together with S3_BUCKET', () => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, S3_BUCKET: 'mauka' })).toThrow('but not both');
  });
});
