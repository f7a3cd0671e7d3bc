import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { applicationEvents, applications, deliveries, jobs, notifications } from '../../src/database/tables/index.js';
import { createApplicationWithDevice, createMember, createSubscriber } from '../notifications/fixtures.js';
import { startPushRelay } from '../notifications/push-relay.js';
import { createJob, createJobApplication, createSeeker } from '../support/factories.js';
import { countQueuedTasks, waitForBlockedConnections, waitUntil } from '../support/tasks.js';
import { database, databaseUrl, inbox } from '../support/test-server.js';
import { startDatabaseProxy } from './database-proxy.js';
import { startServerProcess } from './server-process.js';

function waitUntilQueueIsEmpty() {
  return waitUntil(async () => expect(await countQueuedTasks()).toBe(0));
}

function shortlistApplication(server, { id, recruiter }) {
  return server.createClient(recruiter).patch(`/applications/${id}/status`).send({ status: 'shortlisted' }).expect(200);
}

/** Returns the response to an apply request that waited inside its transaction while `causeFault` ran. */
async function applyDuringFault(client, job, causeFault) {
  await waitUntilQueueIsEmpty();

  let pendingResponse;
  await database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${applicationEvents}`);
    pendingResponse = client.post(`/jobs/${job.id}/apply`).catch((error) => error);
    await waitForBlockedConnections(1);
    await causeFault();
  });
  return pendingResponse;
}

describe('start-up', () => {
  it('logs no warning by the time that the workers have run a push task', async () => {
    await createJobApplication({ status: 'shortlisted' });

    const server = await startServerProcess();
    await waitUntilQueueIsEmpty();

    expect(server.logLines.filter((line) => JSON.parse(line).level !== 'log')).toEqual([]);
  });
});

describe('two instances', () => {
  it('deliver each notification once on each channel', async () => {
    const relay = await startPushRelay();
    await Promise.all([1, 2].map(() => startServerProcess({ PUSH_RELAY_URL: relay.url })));
    await Promise.all([createMember(), createMember(), createMember()]);

    await Promise.all(Array.from({ length: 4 }, () => createJob()));
    await waitUntilQueueIsEmpty();

    expect(await database.$count(notifications)).toBe(12);
    expect(relay.requests).toHaveLength(12);
    expect(inbox.mails).toHaveLength(12);
  });
});

describe('SIGKILL during a burst of applies and status changes', () => {
  it('loses no acknowledged write and no pending push', async () => {
    const relay = await startPushRelay();
    const server = await startServerProcess({ PUSH_RELAY_URL: relay.url });
    const job = await createJob();
    const seekers = await Promise.all(Array.from({ length: 20 }, () => createSubscriber()));
    const acknowledged = { appliedIds: [], shortlistedIds: [] };
    // The first push kills the process, which leaves that task locked.
    relay.sendResponse = () => server.stop('SIGKILL');

    await Promise.allSettled(
      seekers.map(async (seeker) => {
        const { body } = await server.createClient(seeker).post(`/jobs/${job.id}/apply`).expect(201);
        acknowledged.appliedIds.push(body.id);
        await shortlistApplication(server, { id: body.id, recruiter: job.recruiter });
        acknowledged.shortlistedIds.push(body.id);
      }),
    );
    await waitUntil(() => expect(relay.requests).not.toEqual([]));
    await server.stop('SIGKILL');
    // Stands in for the wait until the killed process's locks count as stale.
    await database.execute(sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '90 seconds'`);
    const restartedRelay = await startPushRelay();
    await startServerProcess({ PUSH_RELAY_URL: restartedRelay.url });
    await waitUntilQueueIsEmpty();

    const rows = await database.select().from(applications);
    const shortlistedIds = rows.filter(({ status }) => status === 'shortlisted').map(({ id }) => id);
    expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged.appliedIds));
    expect(shortlistedIds).toEqual(expect.arrayContaining(acknowledged.shortlistedIds));
    expect(await database.select().from(jobs)).toMatchObject([{ applicantCount: rows.length }]);
    expect(await database.$count(applicationEvents)).toBe(rows.length + shortlistedIds.length);
    expect(restartedRelay.requests.map(({ body }) => body.data.applicationId).toSorted()).toEqual(
      shortlistedIds.toSorted(),
    );
  });
});

describe('SIGTERM', () => {
  it('finishes a request in flight after it stops accepting connections', async () => {
    const [server, seeker, job] = await Promise.all([startServerProcess(), createSeeker(), createJob()]);
    const client = server.createClient(seeker);
    let pendingExit;

    const response = await applyDuringFault(client, job, async () => {
      pendingExit = server.stop('SIGTERM');
      await waitUntil(() => expect(client.get('/health')).rejects.toThrow('ECONNREFUSED'));
    });
    await pendingExit;

    expect(response.status).toBe(201);
  });

  it('finishes a push in flight and leaves no task locked', async () => {
    const relay = await startPushRelay();
    const server = await startServerProcess({ PUSH_RELAY_URL: relay.url });
    const jobApplication = await createApplicationWithDevice();
    const pendingRelayResponse = new Promise((resolve) => (relay.sendResponse = resolve));
    await shortlistApplication(server, jobApplication);
    const relayResponse = await pendingRelayResponse;

    const pendingExit = server.stop('SIGTERM');
    const client = server.createClient(jobApplication.seeker);
    await waitUntil(() => client.get('/health').set('Connection', 'keep-alive').expect('Connection', 'close'));
    relayResponse.end();
    await pendingExit;

    expect(await database.$count(deliveries, eq(deliveries.status, 'sent'))).toBe(1);
    expect(await database.$count(sql`graphile_worker.jobs`, sql`locked_at is not null`)).toBe(0);
  });
});

describe('a database outage', () => {
  it('gives 503 to running and new requests, after which the server and its workers recover', async () => {
    const [relay, proxy] = await Promise.all([startPushRelay(), startDatabaseProxy(databaseUrl)]);
    const server = await startServerProcess({ PUSH_RELAY_URL: relay.url, DATABASE_URL: proxy.url });
    const [seeker, job] = await Promise.all([createSubscriber(), createJob()]);
    const client = server.createClient(seeker);

    const interruptedResponse = await applyDuringFault(client, job, proxy.stop);
    expect(interruptedResponse.status).toBe(503);
    await client.get('/health').expect(503);

    await proxy.restart();
    const { body } = await client.post(`/jobs/${job.id}/apply`).expect(201);
    await shortlistApplication(server, { id: body.id, recruiter: job.recruiter });

    await waitUntil(() => expect(relay.requests).toHaveLength(1));
  });
});
