import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createClient, createNewSeeker } from '../support/factories.js';
import { createPdf, uploadResume } from '../support/files.js';
import { runQueuedTasks } from '../support/tasks.js';
import { startTestApplication } from '../support/test-server.js';

/** Starts a loopback stand-in for S3's object requests. It does not check signatures. */
async function startObjectStore() {
  const objectsByPath = new Map();
  const server = createServer(async (request, response) => {
    const [path] = request.url.split('?');
    if (request.method === 'PUT') {
      objectsByPath.set(path, await buffer(request));
      response.end();
    } else if (request.method === 'DELETE') {
      objectsByPath.delete(path);
      response.writeHead(204).end();
    } else {
      response.writeHead(objectsByPath.has(path) ? 200 : 404).end(objectsByPath.get(path));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { objectsByPath, url: `http://127.0.0.1:${server.address().port}` };
}

async function storeResume() {
  const { objectsByPath, url } = await startObjectStore();
  const instance = await startTestApplication({
    variables: {
      STORAGE_DIRECTORY: '',
      S3_BUCKET: 'mauka',
      S3_ENDPOINT: url,
      S3_ACCESS_KEY_ID: 'key',
      S3_SECRET_ACCESS_KEY: 'secret',
    },
  });
  const client = createClient((await createNewSeeker()).token, instance);
  const bytes = await createPdf();
  const { body } = await uploadResume({ client }, { bytes });
  return { objectsByPath, instance, client, bytes, resumeUrl: body.resumeUrl };
}

describe('S3 storage', () => {
  it('keeps a résumé in the bucket and serves it through the API', async () => {
    const { objectsByPath, client, bytes, resumeUrl } = await storeResume();

    const download = await client.get(resumeUrl);

    expect([...objectsByPath.keys()]).toEqual([expect.stringMatching(/^\/mauka\/resumes\//)]);
    expect(download.body).toEqual(bytes);
  });

  it('deletes the object of a removed résumé', async () => {
    const { objectsByPath, instance, client } = await storeResume();
    expect(objectsByPath.size).toBe(1);

    await client.delete('/profile/resume');
    await runQueuedTasks(instance);

    expect(objectsByPath.size).toBe(0);
  });

  it('returns 404 when the object is missing', async () => {
    const { objectsByPath, client, resumeUrl } = await storeResume();
    objectsByPath.clear();

    await client.get(resumeUrl).expect(404, /This file is no longer available/);
  });
});
