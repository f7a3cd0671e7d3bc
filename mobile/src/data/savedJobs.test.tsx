import { screen } from '@testing-library/react-native';
import { createJob, createJobs, createPage } from '../../test/fixtures';
import { openTab, pressControl, pressSnackbarAction, pullToRefresh } from '../../test/interactions';
import { createDeferredReply } from '../../test/requests';
import { advanceTime, api, renderSignedInApp } from '../../test/testApp';
import * as cardHeadingModule from '../components/base/CardHeading';

/** Every render of a card renders its heading. */
const cardHeadingSpy = jest.spyOn(cardHeadingModule, 'CardHeading');

let saveReply;

async function openHome(jobs = createJobs(1)) {
  api.onGet('/feed').reply(200, createPage(jobs));
  await renderSignedInApp();
  await advanceTime();
}

beforeEach(() => {
  saveReply = createDeferredReply();
  api.onPut('/saved-jobs/job-1').reply(saveReply.handleRequest);
  api.onDelete('/saved-jobs/job-1').reply(saveReply.handleRequest);
});

it('shows a job as saved before the response', async () => {
  await openHome();

  await pressControl('Save Job 1');

  expect(await screen.findByLabelText('Unsave Job 1')).toBeOnTheScreen();
});

it('renders only the card of the saved job again', async () => {
  await openHome(createJobs(4));
  cardHeadingSpy.mockClear();

  await pressControl('Save Job 1');
  await saveReply.sendResponse(204);

  expect(new Set(cardHeadingSpy.mock.calls.map(([{ title }]) => title))).toEqual(new Set(['Job 1']));
});

it('rolls a failed save back', async () => {
  await openHome();
  await pressControl('Save Job 1');

  await saveReply.sendResponse(500);
  expect(screen.getByLabelText('Save Job 1')).toBeOnTheScreen();
});

it('saves on Retry after a failure', async () => {
  await openHome();
  await pressControl('Save Job 1');
  await saveReply.sendResponse(500);

  await pressSnackbarAction();
  await saveReply.sendResponse(204);
  expect(screen.getByLabelText('Unsave Job 1')).toBeOnTheScreen();
});

it.each([
  [204, 204, 'Save Job 1'],
  [204, 500, 'Unsave Job 1'],
  [500, 204, 'Save Job 1'],
  [500, 500, 'Save Job 1'],
])(
  "ends in the server's state when a quick save and unsave get %i and %i",
  async (saveStatus, unsaveStatus, expectedLabel) => {
    await openHome();
    await pressControl('Save Job 1');
    await pressControl('Unsave Job 1');

    await saveReply.sendResponse(saveStatus);
    expect(screen.getByLabelText('Save Job 1')).toBeOnTheScreen();

    await saveReply.sendResponse(unsaveStatus);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it('keeps a save when an older refresh arrives after it', async () => {
  await openHome();
  const feedReply = createDeferredReply();
  api.onGet('/feed').reply(feedReply.handleRequest);
  await pullToRefresh();
  await pressControl('Save Job 1');
  await saveReply.sendResponse(204);

  await feedReply.sendResponse(200, createPage(createJobs(1)));

  expect(screen.getByLabelText('Unsave Job 1')).toBeOnTheScreen();
});

it('does not save the job that a recycled card shows next', async () => {
  await openHome();
  await pressControl('Save Job 1');
  api.onGet('/feed').reply(200, createPage(createJobs(1, 2)));
  await pullToRefresh();

  await saveReply.sendResponse(204);

  expect(screen.getByLabelText('Save Job 2')).toBeOnTheScreen();
});

it('keeps a save on the card and the job screen when that screen is left before it has loaded', async () => {
  await openHome();
  api.onGet('/jobs/job-1').reply(createDeferredReply().handleRequest);
  await pressControl('Job 1');
  await pressControl('Save');
  await saveReply.sendResponse(204);

  await pressControl('Back');
  expect(await screen.findByLabelText('Unsave Job 1')).toBeOnTheScreen();

  await pressControl('Job 1');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

it('removes an unsaved job from the Saved list and unmarks it in the feed', async () => {
  const job = createJob({ isSaved: true });
  api.onGet('/saved-jobs').reply(200, createPage([job], { totalCount: 1 }));
  await openHome([job]);
  await openTab('Applications');
  await pressControl('Saved · 1', 'tab');
  api.onGet('/saved-jobs').reply(200, createPage([], { totalCount: 0 }));

  await pressControl('Unsave Platform Engineer');
  await saveReply.sendResponse(204);

  expect(screen.getByText('No saved jobs yet')).toBeOnTheScreen();
  expect(screen.getByText('Saved · 0')).toBeOnTheScreen();
  await pressControl('Find jobs');
  expect(await screen.findByLabelText('Save Platform Engineer')).toBeOnTheScreen();
});

it('marks a saved job that has closed', async () => {
  api.onGet('/saved-jobs').reply(200, createPage([createJob({ status: 'closed' })], { totalCount: 1 }));
  await openHome([]);

  await openTab('Applications');
  await pressControl('Saved · 1', 'tab');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});
