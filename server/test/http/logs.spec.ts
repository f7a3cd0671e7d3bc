import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { Logger } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { ProfilesService } from '../../src/profiles/profiles.service.js';
import { createClient, createNewSeeker } from '../support/factories.js';
import { application, database, startTestApplication } from '../support/test-server.js';

const requestLog = new PassThrough({ encoding: 'utf8' });
const loggingInstance = await startTestApplication({ requestLog });

describe('request log', () => {
  it.each([
    ['/skills', 200, (client) => client.get('/skills?query=personal')],
    ['/resumes/:token', 404, (client) => client.get('/resumes/personal')],
    ['/auth/code', 204, (client) => client.post('/auth/code').send({ email: 'personal@example.com' })],
    [undefined, 404, (client) => client.get('/personal')],
    [undefined, 400, (client) => client.put('/profile').type('json').send('{personal')],
  ])('records the route %s and status %i without personal data', async (route, statusCode, sendRequest) => {
    const { token } = await createNewSeeker();

    const [[line]] = await Promise.all([once(requestLog, 'data'), sendRequest(createClient(token, loggingInstance))]);

    const entry = JSON.parse(line);
    expect([entry.route, entry.statusCode]).toEqual([route, statusCode]);
    expect([token, 'personal', '127.0.0.1'].filter((value) => line.includes(value))).toEqual([]);
  });
});

describe('error log', () => {
  it("records a failed query's SQLSTATE without its parameters", async () => {
    const { client, email } = await createNewSeeker();
    const errorSpy = vi.spyOn(Logger.prototype, 'error');
    vi.spyOn(application.get(ProfilesService), 'getProfile').mockImplementation(async () =>
      database.execute(sql`select ${email}::integer`),
    );

    await client.get('/profile').expect(500);

    expect(errorSpy).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('22P02'));
    expect(errorSpy.mock.calls.join()).not.toContain(email);
  });
});
