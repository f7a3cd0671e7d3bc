import { Controller, Get } from '@nestjs/common';
import { describe, expect, it, vi } from 'vitest';
import { HealthModule } from '../../src/health/health.module.js';
import { createClient, createUser } from '../support/factories.js';
import { countStatuses } from '../support/requests.js';
import { startTestApplication } from '../support/test-server.js';

function startLimitedApplication(variables = {}) {
  return startTestApplication({ variables: { RATE_LIMIT_PER_MINUTE: '2', ...variables } });
}

describe('access rules', () => {
  it.each([
    [null, '/profile'],
    ['recruiter', '/profile'],
    ['recruiter', '/profile/resume/skills'],
    ['admin', '/insights'],
    ['seeker', '/company'],
    ['recruiter', '/admin/companies'],
  ])('returns 403 when the role %s requests %s', async (role, path) => {
    const { client } = await createUser({ role });

    await client.get(path).expect(403, { statusCode: 403, message: 'This is not available for your type of account.' });
  });

  it('does not run a route that declares no rule', async () => {
    const handleRequest = vi.fn();
    class UnguardedController {
      getData() {
        handleRequest();
      }
    }
    // Called as functions, because tsconfig.json enables the decorator syntax only for source files.
    const { prototype } = UnguardedController;
    Get('unguarded')(prototype, 'getData', Object.getOwnPropertyDescriptor(prototype, 'getData'));
    Controller()(UnguardedController);
    const instance = await startTestApplication({
      extraModules: [{ module: HealthModule, controllers: [UnguardedController] }],
    });
    const admin = await createUser({ role: 'admin' });

    await createClient(admin.token, instance).get('/unguarded').expect(500);

    expect(handleRequest).not.toHaveBeenCalled();
  });
});

describe('rate limit', () => {
  it('counts all routes together for one user', async () => {
    const client = createClient((await createUser()).token, await startLimitedApplication());
    await client.get('/account').expect(200);
    await client.get('/skills').expect(200);

    const response = await client.get('/notifications').expect('Retry-After', /^\d+$/);

    expect(response.body).toEqual({ statusCode: 429, message: 'That was a lot of requests, so please wait a minute.' });
  });

  it('counts users behind one IP address separately', async () => {
    const instance = await startLimitedApplication();
    const users = [await createUser(), await createUser()];

    const statusCounts = await countStatuses(6, (index) =>
      createClient(users[index % 2].token, instance).get('/account'),
    );

    expect(statusCounts).toEqual({ 200: 4, 429: 2 });
  });

  it.each([
    ['0', { 401: 2, 429: 2 }],
    ['1', { 401: 4 }],
  ])(
    'counts requests with invalid tokens by client address when TRUST_PROXY is %s',
    async (hopCount, expectedCounts) => {
      const instance = await startLimitedApplication({ TRUST_PROXY: hopCount });

      const statusCounts = await countStatuses(4, (index) =>
        createClient(`invalid-${index}`, instance).get('/account').set('X-Forwarded-For', `203.0.113.${index}`),
      );

      expect(statusCounts).toEqual(expectedCounts);
    },
  );

  it('does not limit /health', async () => {
    const client = createClient(undefined, await startLimitedApplication());

    expect(await countStatuses(4, () => client.get('/health'))).toEqual({ 200: 4 });
  });
});
