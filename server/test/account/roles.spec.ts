import { describe, expect, it } from 'vitest';
import { createAdmin } from '../../src/account/create-admin.js';
import { signIn } from '../auth/sign-in-requests.js';
import { createNewSeeker, createSeeker, createUser } from '../support/factories.js';
import { countStatuses } from '../support/requests.js';
import { database } from '../support/test-server.js';

function chooseRole(user, role) {
  return user.client.put('/account/role').send({ role });
}

describe('PUT /account/role', () => {
  it.each(['seeker', 'recruiter'])('sets the role %s', async (role) => {
    const user = await createUser();

    await chooseRole(user, role).expect(200);

    expect((await user.client.get('/account')).body.role).toBe(role);
  });

  it('refuses the admin role', async () => {
    await chooseRole(await createUser(), 'admin').expect(400, /Choose job seeker or recruiter/);
  });

  it.each(['recruiter', 'admin'])('returns 409 when the role is already %s', async (role) => {
    await chooseRole(await createUser({ role }), 'seeker').expect(409);
  });

  it('keeps the profile when the same choice is repeated', async () => {
    const seeker = await createSeeker({ name: 'Meera Nair' });

    await chooseRole(seeker, 'seeker').expect(200);

    expect((await seeker.client.get('/profile')).body.name).toBe('Meera Nair');
  });

  it('accepts one of two concurrent choices', async () => {
    const user = await createUser();

    const statusCounts = await countStatuses(2, (index) => chooseRole(user, ['seeker', 'recruiter'][index]));

    expect(statusCounts).toEqual({ 200: 1, 409: 1 });
  });
});

describe('createAdmin', () => {
  it('creates an admin who signs in with an e-mailed code', async () => {
    await createAdmin(database, ' Admin@Example.com ');

    const { client } = await signIn('admin@example.com');

    await client.get('/admin/companies').expect(200);
  });

  it.each([null, 'admin'])('keeps an existing account whose role is %s', async (role) => {
    const user = await createUser({ role });

    expect(await createAdmin(database, user.email)).toMatchObject({ id: user.id, role: 'admin' });
  });

  it("refuses a seeker's address", async () => {
    const seeker = await createNewSeeker();

    await expect(createAdmin(database, seeker.email)).rejects.toThrow('EMAIL already belongs to a seeker');
  });

  it('names a malformed address', async () => {
    await expect(createAdmin(database, 'admin')).rejects.toThrow('EMAIL is not an e-mail address: "admin"');
  });
});
