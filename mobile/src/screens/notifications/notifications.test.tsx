import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createApplication,
  createApplicationPage,
  createJob,
  createPage,
  NOTIFICATION_SETTINGS,
  TIMESTAMP,
} from '../../../test/fixtures';
import { enterText, openTab, pressControl, pullToRefresh } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies } from '../../../test/requests';
import {
  advanceTime,
  api,
  getLastSnackbar,
  renderSignedInApp,
  returnToForeground,
  services,
} from '../../../test/testApp';

const STATUS_PUSH = {
  kind: 'status',
  notificationId: 'notification-1',
  jobId: 'job-1',
  applicationId: 'application-1',
};
const JOB_PUSH = { kind: 'newJob', notificationId: 'notification-1', jobId: 'job-1' };
const DIGEST_PUSH = { kind: 'digest', notificationId: 'notification-1' };
const DESTINATIONS = [
  ['application', STATUS_PUSH, /^Withdraw/],
  ['job', JOB_PUSH, 'About the role'],
  ['digest', DIGEST_PUSH, 'Data Analyst'],
];

beforeEach(() => {
  api.onGet('/applications/application-1').reply(200, createApplication());
  api.onGet('/jobs/job-1').reply(200, createJob());
  api.onGet('/notifications/notification-1/jobs').reply(200, createPage([createJob({ title: 'Data Analyst' })]));
  api.onPost('/notifications/read').reply(204);
});

function mockInbox({ kind, jobId = null, applicationId = null }, read = false) {
  const notification = {
    id: 'notification-1',
    title: 'An update',
    body: 'From Kestrel Cloud',
    sentAt: TIMESTAMP,
    kind,
    jobId,
    applicationId,
    read,
  };
  api.onGet('/notifications').reply(200, createPage([notification], { unreadCount: read ? 0 : 1 }));
}

async function receivePush(push) {
  await waitFor(() => expect(services.pushGateway.onReceive).toHaveBeenCalled());
  const [handler] = services.pushGateway.onReceive.mock.lastCall;
  await act(async () => handler(push));
}

describe('the inbox', () => {
  it.each(DESTINATIONS)('opens the %s of an entry and marks the entry as read', async (_name, data, expectedText) => {
    mockInbox(data);
    await renderSignedInApp();
    await pressControl('Inbox, 1 unread');

    await pressControl(/An update/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(getRequestBodies('post', '/notifications/read')).toEqual([{ notificationIds: ['notification-1'] }]);
  });

  it('marks all entries as read', async () => {
    mockInbox(JOB_PUSH);
    await renderSignedInApp();
    await pressControl('Inbox, 1 unread');
    await screen.findByLabelText('Unread');
    mockInbox(JOB_PUSH, true);

    await pressControl('Mark all as read');

    await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
    expect(getRequestBodies('post', '/notifications/read')).toEqual([{}]);
  });

  it('leads to a new alert when it is empty', async () => {
    await renderSignedInApp();
    await pressControl('Inbox');

    await pressControl('Create an alert');

    expect(await screen.findByRole('heading', { name: 'New alert' })).toBeOnTheScreen();
  });

  it('leads to the feed from a digest whose jobs have closed', async () => {
    api.onGet('/notifications/notification-1/jobs').reply(200, createPage());
    await renderSignedInApp();
    await receivePush({ data: DIGEST_PUSH, wasTapped: true });

    await pressControl('See jobs for you');

    expect(await screen.findByText('Jobs for you')).toBeOnTheScreen();
  });
});

describe('a push', () => {
  it.each(DESTINATIONS)('opens its %s when tapped', async (_name, data, expectedText) => {
    await renderSignedInApp();

    await receivePush({ data, wasTapped: true });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens its job above Home when its tap launches the app', async () => {
    services.pushGateway.onReceive.mockImplementation((handler) => {
      handler({ data: JOB_PUSH, wasTapped: true });
      return jest.fn();
    });

    await renderSignedInApp();
    await screen.findByText('About the role');
    await pressControl('Back');

    expect(await screen.findByText('Jobs for you')).toBeOnTheScreen();
  });

  it('only updates the unread count when it is not tapped', async () => {
    await renderSignedInApp();
    await advanceTime();
    mockInbox(JOB_PUSH);

    await receivePush({ data: JOB_PUSH, wasTapped: false });

    expect(await screen.findByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });

  it('refreshes the list of applications after a status change', async () => {
    await renderSignedInApp();
    await openTab('Applications');
    await advanceTime();
    api.onGet('/applications').reply(200, createApplicationPage([createApplication({ status: 'shortlisted' })]));

    await receivePush({ data: STATUS_PUSH, wasTapped: false });

    expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
  });

  it('hides an open sheet until the seeker returns to its screen', async () => {
    await renderSignedInApp();
    await receivePush({ data: JOB_PUSH, wasTapped: true });
    await pressControl('Report job');
    await enterText(/^Details/, 'Asks for a fee');

    await receivePush({ data: STATUS_PUSH, wasTapped: true });
    await waitFor(() => expect(screen.queryByText('Report this job')).toBeNull());
    await pressControl('Back');

    expect(await screen.findByDisplayValue('Asks for a fee')).toBeOnTheScreen();
  });
});

describe('device registration', () => {
  it('sends the token and the platform', async () => {
    await renderSignedInApp();
    await advanceTime();

    await waitFor(() =>
      expect(getRequestBodies('put', '/devices')).toEqual([{ pushToken: 'push-token', platform: Platform.OS }]),
    );
  });

  it('neither prompts nor registers at launch without permission', async () => {
    services.pushGateway.getPermission.mockResolvedValue('undetermined');

    await renderSignedInApp();
    await screen.findByText('Jobs for you');
    await advanceTime();

    expect(services.pushGateway.requestPermission).not.toHaveBeenCalled();
    expect(services.pushGateway.register).not.toHaveBeenCalled();
  });

  it('sends a token that the system has replaced', async () => {
    await renderSignedInApp();
    await screen.findByText('Jobs for you');
    const [handler] = services.pushGateway.onTokenChange.mock.lastCall;

    await act(async () => handler('push-token-2'));

    await waitFor(() => expect(getRequestBodies('put', '/devices').at(-1)?.pushToken).toBe('push-token-2'));
  });

  it('is repeated in the foreground after a failure', async () => {
    api.onPut('/devices').reply(500);
    await renderSignedInApp();
    await waitFor(() => expect(getRequestBodies('put', '/devices')).toHaveLength(1));
    await advanceTime();

    await returnToForeground();

    expect(getRequestBodies('put', '/devices')).toHaveLength(2);
  });
});

describe('notification settings', () => {
  async function openSettings() {
    await renderSignedInApp();
    await openTab('Profile');
    await pressControl(/^Notifications/);
  }

  it.each([
    ['Application pushes', 'statusPushes'],
    ['Alert pushes', 'alertPushes'],
    ['Alert e-mails', 'alertEmails'],
  ])('turns off "%s" alone', async (name, field) => {
    api.onPut('/account/notification-settings').reply(200);
    await openSettings();

    await pressControl(name, 'switch');
    await advanceTime();

    expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(name);
    expect(getRequestBodies('put', '/account/notification-settings')).toEqual([{ [field]: false }]);
  });

  it('keeps a change when an older refresh arrives after it', async () => {
    api.onPut('/account/notification-settings').reply(200);
    await openSettings();
    await screen.findByText('Alert pushes');
    const refreshReply = createDeferredReply();
    api.onGet('/account/notification-settings').reply(refreshReply.handleRequest);
    await pullToRefresh();

    await pressControl('Alert pushes', 'switch');
    await refreshReply.sendResponse(200, NOTIFICATION_SETTINGS);

    expect(screen.getByRole('switch', { name: 'Alert pushes' })).not.toBeChecked();
  });

  it('restores a switch whose change fails', async () => {
    api.onPut('/account/notification-settings').reply(500);
    await openSettings();

    await pressControl('Alert pushes', 'switch');
    await advanceTime();

    expect(screen.getByRole('switch', { name: 'Alert pushes' })).toBeChecked();
    expect(getLastSnackbar().action.label).toBe('Retry');
  });
});
