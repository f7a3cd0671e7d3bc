import { describe, expect, it } from 'vitest';
import { AuthCleanupService } from '../../src/auth/auth-cleanup.service.js';
import { devices, sessions, signInCodeRequests, signInCodes } from '../../src/database/tables/index.js';
import { findTablesContaining } from '../account/find-tables.js';
import { createClient } from '../support/factories.js';
import { application, clock, database, startTestApplication } from '../support/test-server.js';
import { receiveCode, signIn } from './sign-in-requests.js';

describe('sessions', () => {
  it.each([undefined, 'unknown-token'])('returns 401 for the token %s', async (token) => {
    await createClient(token).get('/account').expect(401, { statusCode: 401, message: 'Please sign in to continue.' });
  });

  it('does not store the token', async () => {
    const { token } = await signIn();

    expect(await findTablesContaining(token)).toEqual([]);
  });

  it('accepts the token on another instance', async () => {
    const { token } = await signIn();

    await createClient(token, await startTestApplication())
      .get('/account')
      .expect(200);
  });

  it('expires after 90 days', async () => {
    const { client } = await signIn();

    clock.advanceTime({ days: 89, hours: 23 });
    await client.get('/account').expect(200);
    clock.advanceTime({ hours: 1 });
    await client.get('/account').expect(401);
  });

  it('deletes only expired sessions, codes and code requests in the scheduled cleanup', async () => {
    await signIn();
    await receiveCode();
    clock.advanceTime({ days: 90 });
    await signIn('ravi@example.com');
    await receiveCode('ravi@example.com');

    await application.get(AuthCleanupService).deleteExpiredRows();

    const rowCounts = await Promise.all(
      [sessions, signInCodes, signInCodeRequests].map((table) => database.$count(table)),
    );
    expect(rowCounts).toEqual([1, 1, 3]);
  });
});

describe('DELETE /auth/session', () => {
  it('ends only the current session', async () => {
    const [phone, tablet] = [await signIn(), await signIn()];

    await phone.client.delete('/auth/session').expect(204);

    await phone.client.get('/account').expect(401);
    await tablet.client.get('/account').expect(200);
  });

  it("removes only that device's push token", async () => {
    const [phone, tablet] = [await signIn(), await signIn()];
    await phone.client.put('/devices').send({ pushToken: 'phone-token', platform: 'android' });
    await tablet.client.put('/devices').send({ pushToken: 'tablet-token', platform: 'ios' });

    await phone.client.delete('/auth/session');

    expect(await database.select().from(devices)).toMatchObject([{ pushToken: 'tablet-token' }]);
  });
});
