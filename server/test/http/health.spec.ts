import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, it, onTestFinished } from 'vitest';
import { getSiblingDatabaseUrl } from '../../dev/database-server.js';
import { createClient } from '../support/factories.js';
import { startTestApplication } from '../support/test-server.js';

describe('health', () => {
  it('returns 200 without a session', async () => {
    await createClient().get('/health').expect(200, { status: 'ok' });
  });

  it('returns 503 when the database does not exist', async () => {
    const instance = await startTestApplication({ variables: { DATABASE_URL: getSiblingDatabaseUrl('test_missing') } });

    await createClient(undefined, instance).get('/health').expect(503);
  });

  it.each(['/health', '/account'])(
    'answers %s with 503, not 401, when the database drops connections',
    async (path) => {
      const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
      onTestFinished(() => void server.close());
      await once(server, 'listening');
      const databaseUrl = `postgres://127.0.0.1:${server.address().port}/mauka`;
      const instance = await startTestApplication({ variables: { DATABASE_URL: databaseUrl } });

      await createClient('any-token', instance).get(path).expect(503);
    },
  );
});
