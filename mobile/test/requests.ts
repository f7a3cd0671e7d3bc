import { countBy } from 'es-toolkit';
import { createPage } from './fixtures';
import { advanceTime, api } from './testApp';

/** `handleRequest` leaves each request pending, and `sendResponse` answers the oldest one. */
export function createDeferredReply() {
  const resolvers = [];
  return {
    handleRequest: () => new Promise((resolve) => resolvers.push(resolve)),
    async sendResponse(status, body) {
      await advanceTime(0);
      resolvers.shift()([status, body]);
      await advanceTime();
    },
  };
}

export function mockCompanyJobs(jobs) {
  const statusCounts = { open: 0, draft: 0, closed: 0, ...countBy(jobs, ({ status }) => status) };
  api.onGet('/company/jobs').reply(({ params }) => {
    const items = jobs.filter(({ status }) => status === params.status);
    return [200, createPage(items, { statusCounts })];
  });
  for (const job of jobs) {
    api.onGet(`/jobs/${job.id}`).reply(200, job);
  }
}

/** Returns the parsed JSON bodies of the requests to one route. */
export function getRequestBodies(method, url) {
  return api.history[method].filter((request) => request.url === url).map(({ data }) => data && JSON.parse(data));
}

export function getRequestParams(url) {
  return api.history.get.filter((request) => request.url === url).map(({ params }) => params);
}
