import { countBy } from 'es-toolkit';

/** Follows `nextCursor` to the end of the list. */
export async function listAllItems(user, path, query = {}) {
  const { body } = await user.client.get(path).query(query).expect(200);
  const laterItems = body.nextCursor ? await listAllItems(user, path, { ...query, cursor: body.nextCursor }) : [];
  return [...body.items, ...laterItems];
}

export async function listItemIds(user, path, query = {}) {
  const items = await listAllItems(user, path, query);
  return items.map(({ id }) => id);
}

/** Sends `requestCount` requests concurrently and returns the number of responses for each status. */
export async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  return countBy(responses, ({ status }) => status);
}
