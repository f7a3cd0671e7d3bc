import { describe, expect, it } from 'vitest';
import { signInCodes } from '../../src/database/tables/index.js';
import { findTablesContaining } from '../account/find-tables.js';
import { createUser } from '../support/factories.js';
import { countStatuses } from '../support/requests.js';
import { application, clock, database, inbox, startTestApplication } from '../support/test-server.js';
import { EMAIL, receiveCode, requestCode, signIn, verifyCode } from './sign-in-requests.js';

const secondInstance = await startTestApplication();
const instances = [application, secondInstance];

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

function sendWrongCodes(code, attemptCount) {
  return countStatuses(attemptCount, (index) => verifyCode(getWrongCode(code), EMAIL, instances[index % 2]));
}

describe('POST /auth/code', () => {
  it('e-mails a 6-digit code to the trimmed, lower-cased address', async () => {
    await requestCode('  Asha@Example.COM ').expect(204);

    expect(inbox.mails).toMatchObject([{ to: { text: EMAIL }, subject: expect.stringMatching(/^\d{6} is your/) }]);
  });

  it('answers the same whether or not an account exists', async () => {
    await createUser({ email: EMAIL });

    const responses = [await requestCode(EMAIL), await requestCode('new@example.com')];

    expect(responses).toMatchObject(Array(2).fill({ status: 204, text: '' }));
  });

  it.each([
    '',
    'asha',
    'asha@example',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
    42,
    null,
    `${'a'.repeat(250)}@example.com`,
  ])('refuses the address %j', async (email) => {
    const response = await requestCode(email);

    expect(response.body).toMatchObject({ statusCode: 400, fieldErrors: { email: 'Enter a valid e-mail address.' } });
    expect(inbox.mails).toEqual([]);
  });

  it('stores neither the code nor the address', async () => {
    const code = await receiveCode();

    expect(JSON.stringify(await database.select().from(signInCodes))).not.toContain(code);
    expect(await findTablesContaining(EMAIL)).toEqual([]);
  });

  it('returns 503 and keeps the previous code valid when the mail server refuses', async () => {
    const code = await receiveCode();
    inbox.isRefusingMail = true;

    const response = await requestCode();

    expect(response.body).toEqual({ statusCode: 503, message: "We couldn't send the e-mail just now." });
    await verifyCode(code).expect(200);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account without a role at the first sign-in', async () => {
    const { client, id } = await signIn();

    const response = await client.get('/account');

    expect(response.body).toEqual({ id, email: EMAIL, role: null, createdAt: clock.now().toISOString() });
  });

  it('returns the same account whatever the case of the address', async () => {
    const user = await createUser({ email: EMAIL, role: 'recruiter' });

    expect(await signIn(' ASHA@example.com')).toMatchObject({ id: user.id, role: 'recruiter' });
  });

  it('accepts a code that was pasted with spaces', async () => {
    const code = await receiveCode();

    await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)} `).expect(200);
  });

  it('accepts a code once among concurrent requests to two instances', async () => {
    const code = await receiveCode();

    const statusCounts = await countStatuses(10, (index) => verifyCode(code, EMAIL, instances[index % 2]));

    expect(statusCounts).toEqual({ 200: 1, 400: 9 });
  });

  it('accepts only the latest code', async () => {
    const firstCode = await receiveCode();
    const secondCode = await receiveCode();

    await verifyCode(firstCode).expect(400);
    await verifyCode(secondCode).expect(200);
  });

  it('refuses the code of another address', async () => {
    await receiveCode();

    await verifyCode(await receiveCode('ravi@example.com'), EMAIL).expect(400);
  });

  it('refuses the code under another SIGNING_SECRET', async () => {
    const instance = await startTestApplication({ variables: { SIGNING_SECRET: 'x'.repeat(32) } });

    await verifyCode(await receiveCode(), EMAIL, instance).expect(400);
  });

  it.each([
    [599, 200],
    [600, 400],
  ])('answers a code that is %i seconds old with %i', async (seconds, expectedStatus) => {
    const code = await receiveCode();
    clock.advanceTime({ seconds });

    await verifyCode(code).expect(expectedStatus);
  });
});

describe('lockout', () => {
  it('accepts the right code after four wrong ones', async () => {
    const code = await receiveCode();
    await sendWrongCodes(code, 4);

    await verifyCode(code).expect(200);
  });

  it('refuses the right code and a new code after five wrong ones', async () => {
    const code = await receiveCode();
    await sendWrongCodes(code, 5);

    const expectedBody = {
      statusCode: 429,
      message: 'There were too many wrong codes, so please try again in 15 minutes.',
    };
    await verifyCode(code).expect(429, expectedBody);
    await requestCode().expect(429, expectedBody);
  });

  it('counts concurrent wrong codes exactly across two instances', async () => {
    expect(await sendWrongCodes(await receiveCode(), 20)).toEqual({ 400: 4, 429: 16 });
  });

  it('keeps the count when a new code is sent', async () => {
    await sendWrongCodes(await receiveCode(), 4);

    expect(await sendWrongCodes(await receiveCode(), 1)).toEqual({ 429: 1 });
  });

  it('resets the count at sign-in', async () => {
    await sendWrongCodes(await receiveCode(), 4);
    await signIn();

    expect(await sendWrongCodes(await receiveCode(), 4)).toEqual({ 400: 4 });
  });

  it('does not count a code of the wrong length', async () => {
    const code = await receiveCode();
    await countStatuses(5, () => verifyCode('123').expect(/Enter the 6-digit code/));

    await verifyCode(code).expect(200);
  });

  it('ends after 15 minutes', async () => {
    await sendWrongCodes(await receiveCode(), 5);

    clock.advanceTime({ minutes: 14, seconds: 59 });
    await requestCode().expect(429, /try again in 1 minute\./);
    clock.advanceTime({ seconds: 1 });
    expect(await signIn()).toMatchObject({ email: EMAIL });
  });

  it('leaves existing sessions valid', async () => {
    const { client } = await signIn();
    await sendWrongCodes(await receiveCode(), 5);

    await client.get('/account').expect(200);
  });
});
