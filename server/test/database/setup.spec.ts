import { randomBytes } from 'node:crypto';
import { Logger } from '@nestjs/common';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase, dropDatabase, getSiblingDatabaseUrl } from '../../dev/database-server.js';
import { checkDatabase } from '../../src/database/check-database.js';
import { isDatabaseUnavailableError } from '../../src/database/database-errors.js';
import { createPool, Database } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { startDatabaseProxy } from '../faults/database-proxy.js';

function createDatabaseUrl() {
  return getSiblingDatabaseUrl(`test_${randomBytes(6).toString('hex')}`);
}

async function createEmptyDatabase() {
  const databaseUrl = createDatabaseUrl();
  await createDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

function openDatabase(databaseUrl) {
  const database = new Database(createPool(databaseUrl));
  onTestFinished(() => database.pool.end());
  return database;
}

function checkDatabaseAt(databaseUrl) {
  return checkDatabase(openDatabase(databaseUrl), databaseUrl);
}

describe('migrateDatabase', () => {
  it('prepares an empty database when four calls run concurrently', async () => {
    const databaseUrl = await createEmptyDatabase();

    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)));

    await expect(checkDatabaseAt(databaseUrl)).resolves.toBeUndefined();
  });
});

describe('checkDatabase', () => {
  it('names the migration command when the database is empty', async () => {
    await expect(checkDatabaseAt(await createEmptyDatabase())).rejects.toThrow('run `npm run db:migrate`');
  });

  it('names the migration command when only the task queue is missing', async () => {
    const databaseUrl = await createEmptyDatabase();
    await migrateDatabase(databaseUrl);
    await openDatabase(databaseUrl).execute('drop schema graphile_worker cascade');

    await expect(checkDatabaseAt(databaseUrl)).rejects.toThrow('run `npm run db:migrate`');
  });
});

describe.each([
  ['migrateDatabase', migrateDatabase],
  ['checkDatabase', checkDatabaseAt],
])('a connection failure in %s', (_name, connectTo) => {
  it('names an unreachable server and DATABASE_URL', async () => {
    const proxy = await startDatabaseProxy(createDatabaseUrl());
    proxy.stop();

    await expect(connectTo(proxy.url)).rejects.toThrow(/^PostgreSQL is unreachable .+ DATABASE_URL/);
  });

  it('names a missing database and DATABASE_URL', async () => {
    await expect(connectTo(createDatabaseUrl())).rejects.toThrow(/^The database does not exist .+ DATABASE_URL/);
  });
});

describe('Database.transaction', () => {
  it('frees the pool slot of each connection that PostgreSQL terminates', async () => {
    const database = openDatabase(await createEmptyDatabase());
    const warnSpy = vi.spyOn(Logger.prototype, 'warn').mockReturnValue();

    const results = await Promise.allSettled(
      Array.from({ length: database.pool.options.max + 1 }, () =>
        database.transaction((transaction) => transaction.execute('select pg_terminate_backend(pg_backend_pid())')),
      ),
    );

    expect(results.filter(({ reason }) => !isDatabaseUnavailableError(reason))).toEqual([]);
    expect((await database.execute('select 1')).rowCount).toBe(1);
    expect(warnSpy).toHaveBeenCalledWith(expect.stringContaining('Connection lost'));
  });
});
