import { act, fireEvent, screen } from '@testing-library/react-native';
import { createJob, createPage } from './fixtures';
import { advanceTime, api } from './testApp';

/** React Navigation gives a bottom tab the button role on iOS. */
export const TAB_ROLE = /^(tab|button)$/;

/** Jobs with the ids `job-1`, `job-2`, … and the titles "Job 1", "Job 2", … */
export function createJobs(count, firstNumber = 1) {
  return Array.from({ length: count }, (_, index) =>
    createJob({ id: `job-${firstNumber + index}`, title: `Job ${firstNumber + index}` }),
  );
}

export function createSearchPage(jobs = [], fields = {}) {
  return createPage(jobs, { totalCount: jobs.length, isTotalCountCapped: false, correctedKeyword: null, ...fields });
}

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

export function getRequestParams(url) {
  return api.history.get.filter((request) => request.url === url).map(({ params }) => params);
}

/** Scrolls the list that shows `text`. */
export async function scrollToEnd(text) {
  const row = await screen.findByText(text);
  await act(async () => void fireEvent(row, 'endReached'));
  await advanceTime();
}
