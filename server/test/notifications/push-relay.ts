import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Starts a push relay on a free loopback port for the current test. Replace `sendResponse` to make it fail or hang. */
export async function startPushRelay() {
  const relay = { requests: [], sendResponse: (response) => response.end() };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    relay.requests.push({ method, url, headers, body: JSON.parse((await text(request)) || 'null') });
    relay.sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}/send` });
}
