import { describe, expect, it, vi } from 'vitest';
import { RelayPushSender } from '../../src/notifications/relay-push-sender.js';
import { startPushRelay } from './push-relay.js';

const PUSH = { token: 'token-1', title: 'नई नौकरी', body: '₹12 LPA', data: { kind: 'newJob', jobId: 'job-1' } };

function sendPush(relayUrl) {
  return new RelayPushSender(relayUrl).send(PUSH.token, PUSH.title, PUSH.body, PUSH.data);
}

describe('RelayPushSender', () => {
  it('posts the token, title, body and data as JSON', async () => {
    const relay = await startPushRelay();

    await sendPush(relay.url);

    expect(relay.requests).toMatchObject([
      { method: 'POST', url: '/send', headers: { 'content-type': 'application/json' }, body: PUSH },
    ]);
  });

  it("sends the URL's credentials as Basic authentication", async () => {
    const relay = await startPushRelay();

    await sendPush(relay.url.replace('//', '//mauka:p%40ss@'));

    expect(relay.requests).toMatchObject([{ headers: { authorization: `Basic ${btoa('mauka:p@ss')}` } }]);
  });

  it.each([302, 400, 503])('rejects when the relay responds with %i', async (status) => {
    const relay = await startPushRelay();
    relay.sendResponse = (response) => response.writeHead(status, { Location: '/login' }).end();

    await expect(sendPush(relay.url)).rejects.toThrow(`PUSH_RELAY_URL responded with status ${status}`);
  });

  it('rejects when the timeout passes without a response', async () => {
    const relay = await startPushRelay();
    const timeoutController = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
    relay.sendResponse = () => timeoutController.abort(new Error('Timed out'));

    await expect(sendPush(relay.url)).rejects.toThrow('Timed out');
  });
});
