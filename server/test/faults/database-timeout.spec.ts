import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Database } from '../../src/database/database.js';
import { profiles } from '../../src/database/tables/index.js';
import { createClient, createNewSeeker } from '../support/factories.js';
import { waitForBlockedConnections } from '../support/tasks.js';
import { database, databaseUrl, startTestApplication, stopTestApplication } from '../support/test-server.js';
import { startDatabaseProxy } from './database-proxy.js';

async function startInstance(url) {
  const instance = await startTestApplication({ variables: { DATABASE_URL: url, DATABASE_QUERY_TIMEOUT_MS: '500' } });
  onTestFinished(() => stopTestApplication(instance));
  return instance;
}

/** Returns an instance whose only pooled connection is open but gets no answers. */
async function startInstanceWithHungConnection() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const instance = await startInstance(proxy.url);
  const client = await instance.get(Database).pool.connect();
  client.release();
  proxy.pauseConnections();
  return instance;
}

describe('a database that stops answering without closing its sockets', () => {
  it.each(['/health', '/account'])('gives 503 for %s', async (path) => {
    const instance = await startInstanceWithHungConnection();

    await createClient('any-token', instance).get(path).expect(503);
  });

  it('fails a transaction and removes its connection from the pool', async () => {
    const hungDatabase = (await startInstanceWithHungConnection()).get(Database);

    await expect(hungDatabase.transaction((transaction) => transaction.execute('select 1'))).rejects.toThrow('begin');

    expect(hungDatabase.pool.totalCount).toBe(0);
  });
});

describe('a statement that waits for a lock beyond the timeout', () => {
  it('gives 503 and is cancelled in PostgreSQL', async () => {
    const { token } = await createNewSeeker();
    const client = createClient(token, await startInstance(databaseUrl));

    await database.transaction(async (transaction) => {
      await transaction.execute(sql`lock table ${profiles}`);

      await client.put('/profile').send({ name: 'Asha' }).expect(503);
      await waitForBlockedConnections(0);
    });
  });
});
