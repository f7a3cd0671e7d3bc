import { Client, escapeIdentifier } from 'pg';
import { getErrorCode } from '../src/common/errors.js';
import { parseDatabaseUrl } from '../src/config/environment.js';
import { throwDatabaseSetupError, UNDEFINED_DATABASE } from '../src/database/database-errors.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/mauka';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 5_000;

export function getDevDatabaseUrl(): string {
  return parseDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL });
}

/** Returns the URL of another database on the dev database's server, named after it with `suffix`. */
export function getSiblingDatabaseUrl(suffix: string): string {
  const devDatabaseUrl = getDevDatabaseUrl();
  return replaceDatabaseName(devDatabaseUrl, `${getDatabaseName(devDatabaseUrl)}_${suffix}`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (getErrorCode(error) !== UNDEFINED_DATABASE) {
      throwDatabaseSetupError(error, databaseUrl);
    }
    await createDatabase(databaseUrl);
  }
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const templateName = escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  await executeOnServer(databaseUrl, `create database ${name} template ${templateName} encoding 'UTF8'`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeOnServer(
    databaseUrl,
    `drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}

async function executeOnServer(databaseUrl: string, statement: string): Promise<void> {
  await executeStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), statement).catch(
    (error: unknown) => throwDatabaseSetupError(error, databaseUrl),
  );
}

async function executeStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = encodeURIComponent(name);
  return url.href;
}
