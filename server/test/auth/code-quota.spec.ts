import { describe, expect, it } from 'vitest';
import { countStatuses } from '../support/requests.js';
import { application, clock, inbox, startTestApplication } from '../support/test-server.js';
import { EMAIL, requestCode, signIn } from './sign-in-requests.js';

const directInstance = await startTestApplication({ variables: { AUTH_CODES_PER_IP_PER_HOUR: '2' } });
const proxiedInstance = await startTestApplication({
  variables: { AUTH_CODES_PER_IP_PER_HOUR: '2', TRUST_PROXY: '1' },
});

function requestFourCodes(instance, getForwardedFor) {
  return countStatuses(4, (index) =>
    requestCode(`user${index}@example.com`, instance).set('X-Forwarded-For', getForwardedFor(index)),
  );
}

describe('codes for one e-mail address', () => {
  it('sends five of twelve that are requested concurrently from two instances', async () => {
    const instances = [application, await startTestApplication()];

    const statusCounts = await countStatuses(12, (index) => requestCode(EMAIL, instances[index % 2]));

    expect(statusCounts).toEqual({ 204: 5, 429: 7 });
    expect(inbox.mails).toHaveLength(5);
  });

  it('sends another after 15 minutes', async () => {
    await countStatuses(5, () => requestCode());

    clock.advanceTime({ minutes: 10 });
    await requestCode().expect(429, /too many codes, so please try again in 5 minutes/);
    clock.advanceTime({ minutes: 5 });
    await requestCode().expect(204);
  });

  it('resets the count at sign-in', async () => {
    await countStatuses(4, () => requestCode());
    await signIn();

    expect(await countStatuses(5, () => requestCode())).toEqual({ 204: 5 });
  });

  it('does not count codes that the mail server refused', async () => {
    inbox.isRefusingMail = true;
    await countStatuses(5, () => requestCode());
    inbox.isRefusingMail = false;

    await requestCode().expect(204);
  });
});

describe('codes for one IP address', () => {
  it('shares the count between instances for an hour', async () => {
    await countStatuses(2, (index) => requestCode(`user${index}@example.com`, directInstance));

    clock.advanceTime({ minutes: 59 });
    await requestCode(EMAIL, proxiedInstance).expect(429);
    clock.advanceTime({ minutes: 1 });
    await requestCode(EMAIL, proxiedInstance).expect(204);
  });

  it('keeps the count at sign-in', async () => {
    await signIn();
    await signIn();

    await requestCode(EMAIL, directInstance).expect(429);
  });

  it('ignores X-Forwarded-For by default', async () => {
    expect(await requestFourCodes(directInstance, (index) => `203.0.113.${index}`)).toEqual({ 204: 2, 429: 2 });
  });

  it('counts each forwarded address separately with TRUST_PROXY', async () => {
    expect(await requestFourCodes(proxiedInstance, (index) => `203.0.113.${index}`)).toEqual({ 204: 4 });
  });

  it('ignores forwarded addresses beyond the trusted hops', async () => {
    const statusCounts = await requestFourCodes(proxiedInstance, (index) => `198.51.100.${index}, 203.0.113.1`);

    expect(statusCounts).toEqual({ 204: 2, 429: 2 });
  });

  it('counts the addresses of one IPv6 subnet together', async () => {
    expect(await requestFourCodes(proxiedInstance, (index) => `2001:db8::${index + 1}`)).toEqual({ 204: 2, 429: 2 });
  });
});
