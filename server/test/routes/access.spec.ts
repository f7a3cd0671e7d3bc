import { describe, expect, it } from 'vitest';
import { createRecruiter, createSeeker } from '../support/factories.js';
import { operations } from './openapi-operations.js';
import { createRouteFixtures, prepareRoute } from './route-fixtures.js';
import { ANYONE, ROUTE_TABLE } from './route-table.js';

function getExpectedStatus(operation, route, caller) {
  if (route.callers.includes(caller)) {
    return route.statusOverrides?.[caller] ?? operation.successStatus;
  }
  return caller === 'noSession' ? 401 : 403;
}

/** Returns a function that sends the route's valid request as the fixtures' `caller`, or as another `user`. */
async function createRequestSender(operation, route) {
  const fixtures = await createRouteFixtures();
  const path = await prepareRoute(operation, route, fixtures);

  return async (caller, user = fixtures[caller]) => {
    const body = await route.getBody?.(fixtures, caller);
    const request = user.client[operation.method](path);
    return route.file ? request.attach('file', route.file, 'upload') : request.send(body);
  };
}

describe('the route table', () => {
  it('has exactly the routes of openapi.json', () => {
    expect(Object.keys(ROUTE_TABLE).toSorted()).toEqual(operations.map(({ routeName }) => routeName).toSorted());
  });
});

describe.each(Object.entries(ROUTE_TABLE))('%s', (routeName, route) => {
  const operation = operations.find((candidate) => candidate.routeName === routeName);

  it(`gives its documented response only to ${route.callers.join(', ')}`, async () => {
    const sendRequest = await createRequestSender(operation, route);
    const [documentedType = ''] = Object.keys(operation.responses[operation.successStatus].content ?? {});

    for (const caller of ANYONE) {
      const response = await sendRequest(caller);

      expect(response.status, caller).toBe(getExpectedStatus(operation, route, caller));
      expect(response.type, caller).toBe(response.ok ? documentedType : 'application/json');
    }
  });

  if (route.isOwnerOnly) {
    it.each(route.callers)('answers 404 to another %s', async (caller) => {
      const sendRequest = await createRequestSender(operation, route);
      const otherUser = caller === 'seeker' ? await createSeeker() : await createRecruiter();

      const response = await sendRequest(caller, otherUser);

      expect(response.status).toBe(404);
    });
  }
});
