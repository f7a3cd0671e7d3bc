import { createClient } from '../support/factories.js';
import { application, inbox } from '../support/test-server.js';

export const EMAIL = 'asha@example.com';

export function requestCode(email = EMAIL, instance = application) {
  return createClient(undefined, instance).post('/auth/code').send({ email });
}

export function verifyCode(code, email = EMAIL, instance = application) {
  return createClient(undefined, instance).post('/auth/verify').send({ email, code });
}

/** Requests a code and reads it from the e-mail. */
export async function receiveCode(email = EMAIL) {
  await requestCode(email).expect(204);
  return inbox.mails.at(-1).text.match(/\d{6}/)[0];
}

export async function signIn(email = EMAIL) {
  const { body } = await verifyCode(await receiveCode(email), email).expect(200);
  return { ...body.user, token: body.token, client: createClient(body.token) };
}
