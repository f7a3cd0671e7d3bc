import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { AppState } from 'react-native';
import { App } from '../src/App';
import { writeAccountValue } from '../src/lib/accountStorage';
import { createFakeServices } from './fakeServices';
import {
  createApplicationPage,
  createCompany,
  createMembership,
  createPage,
  createProfile,
  createUser,
  NOTIFICATION_SETTINGS,
} from './fixtures';

/** Longer than the app's debounces, its one retry and the throttle of the offline cache. */
const SETTLE_DURATION_MS = 2_000;

/** Answers the app's requests. A test overrides a default reply by declaring the same route again. */
export const api = new MockAdapter(axios, { onNoMatch: 'throwException' });

export const services = createFakeServices();

beforeEach(() => {
  Object.assign(services, createFakeServices());
  api.reset();
  api.onGet('/profile').reply(200, createProfile());
  api.onGet('/feed').reply(200, createPage());
  api.onGet('/applications').reply(200, createApplicationPage());
  api.onGet('/saved-jobs').reply(200, createPage([], { totalCount: 0 }));
  api.onGet('/notifications').reply(200, createPage([], { unreadCount: 0 }));
  api.onGet('/skills').reply(200, createPage([], { exactMatch: null }));
  api.onGet('/membership').reply(200, createMembership('none', null));
  api.onGet('/account/notification-settings').reply(200, NOTIFICATION_SETTINGS);
  api.onGet('/company').reply(200, createCompany());
  api.onGet('/company/jobs').reply(200, createPage([], { statusCounts: { open: 0, draft: 0, closed: 0 } }));
  api.onPut('/devices').reply(204);
});

afterEach(() => advanceTime());

/** Starts the app signed in as a user with `userFields`, by default a seeker. */
export async function renderSignedInApp(userFields = {}) {
  await services.tokenStorage.setToken('session-token');
  await writeAccountValue('user', createUser(userFields));
  await renderApp();
}

/** Starts the app with whatever the phone has stored. */
export async function renderApp() {
  render(<App services={services} />);
  await advanceTime(0);
}

export async function restartApp() {
  await advanceTime();
  screen.unmount();
  await renderApp();
}

/** Runs the timers and requests that fall due. Use it before asserting that something did not happen. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setOnline(isOnline) {
  const [listener] = services.connectivity.subscribe.mock.lastCall;
  await act(async () => listener(isOnline));
}

export async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  for (const state of ['background', 'active']) {
    await act(async () => listeners.forEach((listener) => listener(state)));
  }
  await advanceTime(0);
}

export function getLastSnackbar() {
  return services.snackbar.getMessage();
}
