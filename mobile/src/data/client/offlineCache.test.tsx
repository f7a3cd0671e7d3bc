import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import {
  createApplication,
  createApplicationPage,
  createJob,
  createJobs,
  createPage,
  createProfile,
} from '../../../test/fixtures';
import { openTab, pressControl, pullToRefresh } from '../../../test/interactions';
import { createDeferredReply, getRequestParams } from '../../../test/requests';
import { advanceTime, api, getLastSnackbar, renderSignedInApp, services, setOnline } from '../../../test/testApp';
import { APP_VERSION } from '../../lib/appVersion';

/** Runs the app once, so that it stores what it has loaded. */
async function populateCache() {
  await renderSignedInApp();
  await screen.findByText('Jobs for you');
  await advanceTime();
  screen.unmount();
  expect(await AsyncStorage.getItem('queryCache')).toContain('Platform Engineer');
}

async function startOffline(userFields = {}) {
  services.connectivity.subscribe.mockImplementation((listener) => {
    listener(false);
    return jest.fn();
  });
  api.resetHistory();
  await renderSignedInApp(userFields);
  await advanceTime();
}

let testIndex = 0;

beforeEach(() => {
  // The persister's throttle outlives a test, so the clock must not go back between two of them.
  jest.setSystemTime(addDays(Date.now(), testIndex++));
  api.onGet('/feed').reply(200, createPage([createJob()]));
});

it('draws the cached feed before any response on a warm start', async () => {
  await populateCache();
  api.reset();
  api.onAny().reply(createDeferredReply().handleRequest);

  await renderSignedInApp();

  expect(await screen.findByText('Platform Engineer')).toBeOnTheScreen();
  expect(getRequestParams('/feed')).toHaveLength(1);
});

it('retries every failed refresh of a warm start from the last snackbar', async () => {
  await populateCache();
  ['/profile', '/feed', '/saved-jobs'].forEach((url) => api.onGet(url).reply(503));
  await renderSignedInApp();
  await advanceTime();
  const { text, action } = getLastSnackbar();
  api.onGet('/feed').reply(200, createPage(createJobs(2)));
  api.onGet('/profile').reply(200, createProfile({ preferredCities: ['Indore'] }));

  await act(async () => action.onPress());

  expect(text).toBe("Couldn't refresh.");
  expect(await screen.findByText('Job 2')).toBeOnTheScreen();
  expect(await screen.findByText('Indore')).toBeOnTheScreen();
});

describe('an offline start', () => {
  it('shows the feed under the banner without a request', async () => {
    await populateCache();

    await startOffline();

    expect(screen.getByText("You're offline. Showing jobs from today, 11:30 am.")).toBeOnTheScreen();
    expect(screen.getByText('Platform Engineer')).toBeOnTheScreen();
    expect(api.history.get).toHaveLength(0);
  });

  it('opens a saved job with Apply and Save disabled', async () => {
    api
      .onGet('/saved-jobs')
      .reply(200, createPage([createJob({ id: 'job-2', title: 'Job 2', isSaved: true })], { totalCount: 1 }));
    await populateCache();
    await startOffline();

    await openTab('Applications');
    await pressControl('Saved · 1', 'tab');
    await pressControl('Job 2');

    expect(await screen.findByText('Run the platform.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect to apply' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  it('opens an application with Withdraw disabled', async () => {
    api.onGet('/applications').reply(200, createApplicationPage([createApplication()]));
    await populateCache();
    await startOffline();

    await openTab('Applications');
    await pressControl('Platform Engineer');

    expect(await screen.findByText('4 Jan, 9:12 am')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect to withdraw' })).toBeDisabled();
  });

  it('explains a tap on Save and does not queue it', async () => {
    await populateCache();
    await startOffline();

    await pressControl('Save Platform Engineer');
    await setOnline(true);
    await advanceTime();

    expect(getLastSnackbar()).toEqual({ text: 'Connect to apply' });
    expect(api.history.put.map(({ url }) => url)).not.toContain('/saved-jobs/job-1');
  });

  it('refreshes by itself on reconnecting', async () => {
    await populateCache();
    await startOffline();
    api.onGet('/feed').reply(200, createPage(createJobs(2)));

    await setOnline(true);

    expect(await screen.findByText('Job 2')).toBeOnTheScreen();
    expect(screen.queryByText(/You're offline/)).toBeNull();
  });
});

describe('the stored cache', () => {
  it('keeps only the leading pages of a large list', async () => {
    api.onGet('/feed').reply(({ params }) => {
      const pageNumber = Number(params.cursor ?? 1);
      const jobs = createJobs(1, pageNumber).map((job) => ({ ...job, description: 'x'.repeat(90_000) }));
      return [200, createPage(jobs, { nextCursor: pageNumber < 3 ? String(pageNumber + 1) : null })];
    });
    await renderSignedInApp();
    await screen.findByText('Job 3');
    await advanceTime();
    screen.unmount();

    await startOffline();

    expect(screen.getByText('Job 2')).toBeOnTheScreen();
    expect(screen.queryByText('Job 3')).toBeNull();
    expect(screen.getByText('Connect to see more.')).toBeOnTheScreen();
  });

  it.each([
    ['truncated', (storedText) => storedText.slice(0, -10)],
    ['of an unknown structure', (storedText) => JSON.stringify({ ...JSON.parse(storedText), clientState: null })],
    ['from another version', (storedText) => storedText.replace(`"${APP_VERSION}:`, '"0.0.1:')],
  ])('is discarded when it is %s', async (_description, modifyText) => {
    await populateCache();
    await AsyncStorage.setItem('queryCache', modifyText(await AsyncStorage.getItem('queryCache')));
    // Outside a production build, the persister logs a cache that it cannot read.
    const consoleSpies = ['warn', 'error'].map((method) => jest.spyOn(console, method).mockImplementation());

    await startOffline();
    consoleSpies.forEach((spy) => spy.mockRestore());

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(String(await AsyncStorage.getItem('queryCache'))).not.toContain('Platform Engineer');
  });

  it('is discarded when it belongs to another account', async () => {
    await populateCache();

    await startOffline({ id: 'user-2' });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(String(await AsyncStorage.getItem('queryCache'))).not.toContain('Platform Engineer');
  });

  it('is erased when the session ends', async () => {
    await renderSignedInApp();
    await advanceTime();
    api.onGet('/feed').reply(401, { message: 'Sign in again.' });

    await pullToRefresh();

    expect(await AsyncStorage.getItem('queryCache')).toBeNull();
  });
});
