import { describe, expect, it, vi } from 'vitest';
import { ProfilesService } from '../../src/profiles/profiles.service.js';
import { createNewSeeker } from '../support/factories.js';
import { application } from '../support/test-server.js';

const MALFORMED_MESSAGE = 'The request could not be read, because its address or JSON body is malformed.';
const CURSOR_MESSAGE = 'The field "cursor" is not valid.';
const NESTED_ARRAY = '['.repeat(40_000) + ']'.repeat(40_000);

async function sendProfileJson(json) {
  const { client } = await createNewSeeker();
  return client.put('/profile').type('json').send(json);
}

describe('error responses', () => {
  it.each([
    ['/unknown?token=secret', 404, 'There is nothing at this address.'],
    ['/jobs/42', 400, 'That id is not valid.'],
    ['/jobs/%00', 400, 'That id is not valid.'],
    ['/jobs/%FF', 400, MALFORMED_MESSAGE],
    ['/images/..%2Fresumes%2Fa.webp', 400, 'That id is not valid.'],
    ['/applications?cursor=abc', 400, CURSOR_MESSAGE],
    ['/applications?cursor=', 400, CURSOR_MESSAGE],
    [`/applications?cursor=${btoa('1,2')}`, 400, CURSOR_MESSAGE],
    [`/feed?cursor=${btoa('1e99,1e99,a3bb189e-8bf9-4888-9912-ace4e6543002')}`, 400, CURSOR_MESSAGE],
    ['/applications?limit=51', 400, 'A page holds 1 to 50 rows.'],
    ['/applications?limit=many', 400, 'A page holds 1 to 50 rows.'],
    ['/skills?query=a%00', 400, 'A skill contains a character that cannot be saved.'],
  ])('answers GET %s with %i', async (path, statusCode, message) => {
    const { client } = await createNewSeeker();

    const response = await client.get(path).expect(statusCode);

    expect(response.body).toMatchObject({ statusCode, message });
  });

  it.each([
    ['malformed JSON', 400, '{"name": Asha', MALFORMED_MESSAGE],
    ['an array', 400, '[]', 'The request body is not valid.'],
    ['a field of the wrong type', 400, '{"remoteOk":"yes"}', 'The field "remoteOk" is not valid.'],
    ['NUL in text', 400, '{"name":"A\\u0000"}', 'Your name contains a character that cannot be saved.'],
    ['deeply nested JSON', 400, `{"currentCity":${NESTED_ARRAY}}`, 'The city is required.'],
    ['a body over 100 kB', 413, '{}'.padEnd(102_401), 'That is too much to send at once.'],
  ])('answers %s with %i', async (_description, statusCode, json, message) => {
    const response = await sendProfileJson(json);

    expect(response).toMatchObject({ status: statusCode, body: { statusCode, message } });
  });

  it('accepts a body of exactly 100 kB', async () => {
    expect((await sendProfileJson('{}'.padEnd(102_400))).status).toBe(200);
  });

  it('replaces an unpaired surrogate in text', async () => {
    expect((await sendProfileJson('{"name":"A\\ud800"}')).body.name).toBe('A\ufffd');
  });

  it('lists every invalid field and uses the first as the message', async () => {
    const response = await sendProfileJson('{"name":"","skills":[]}');

    expect(response.body).toEqual({
      statusCode: 400,
      message: 'Your name is required.',
      fieldErrors: { name: 'Your name is required.', skills: 'Add at least one skill.' },
    });
  });

  it('hides the details of an unexpected error', async () => {
    const { client } = await createNewSeeker();
    vi.spyOn(application.get(ProfilesService), 'getProfile').mockRejectedValue(new Error('Internal detail'));

    await client.get('/profile').expect(500, { statusCode: 500, message: 'Something went wrong on our side.' });
  });
});
