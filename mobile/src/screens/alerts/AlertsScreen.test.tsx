import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Linking } from 'react-native';
import { createAlert, createAlertList, createJob, createPage } from '../../../test/fixtures';
import { enterText, openTab, pressControl, pressSnackbarAction, pullToRefresh } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies, getRequestParams } from '../../../test/requests';
import {
  advanceTime,
  api,
  getLastSnackbar,
  renderSignedInApp,
  returnToForeground,
  services,
  setOnline,
} from '../../../test/testApp';

beforeEach(() => {
  api.onPost('/alerts').reply(({ data }) => [201, createAlert({ id: 'alert-2', ...JSON.parse(data) })]);
});

async function openAlerts(alerts = [createAlert()]) {
  api.onGet('/alerts').reply(200, createAlertList(alerts));
  for (const alert of alerts) {
    api.onPatch(`/alerts/${alert.id}`).reply(({ data }) => [200, { ...alert, ...JSON.parse(data) }]);
  }
  await renderSignedInApp();
  await openTab('Alerts');
  await screen.findByText('Your alerts');
}

async function draftPythonAlert() {
  await pressControl('New alert');
  await enterText('Keyword', 'Python');
}

describe('the list', () => {
  it('invites a seeker without alerts to create one', async () => {
    await openAlerts([]);

    await pressControl(/Create your first alert/);

    expect(await screen.findByRole('heading', { name: 'New alert' })).toBeOnTheScreen();
  });

  it('offers no new alert at the limit of 10', async () => {
    await openAlerts(range(10).map((index) => createAlert({ id: `alert-${index}` })));

    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New alert' })).toBeNull();
  });

  it('pauses an alert', async () => {
    await openAlerts();

    await pressControl('Java alert', 'switch');

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/alerts/alert-1')).toEqual([{ active: false }]);
  });

  it('turns the switch back on when pausing fails', async () => {
    await openAlerts();
    api.onPatch('/alerts/alert-1').reply(500);

    await pressControl('Java alert', 'switch');
    await advanceTime();

    expect(screen.getByRole('switch', { name: 'Java alert' })).toBeChecked();
    expect(getLastSnackbar().action.label).toBe('Retry');
  });

  it('announces its switch as disabled while offline', async () => {
    await openAlerts();

    await setOnline(false);

    expect(await screen.findByRole('switch', { name: 'Java alert' })).toBeDisabled();
  });

  it('sends no change while offline, and says why', async () => {
    await openAlerts();
    await setOnline(false);

    await pressControl('Java alert', 'switch');

    expect(getLastSnackbar()).toEqual({ text: 'Connect to change this alert' });
    expect(api.history.patch).toEqual([]);
  });

  it('runs the search of an alert from "View jobs"', async () => {
    api.onGet('/jobs').reply(200, createPage([createJob()], { totalCount: 1 }));
    await openAlerts([createAlert({ cities: ['Pune'] })]);

    await pressControl('View jobs for Java');

    expect(await screen.findByText('Platform Engineer')).toBeOnTheScreen();
    expect(getRequestParams('/jobs')[0]).toMatchObject({ cities: ['Pune'] });
  });

  it('warns when a setting blocks the channel of an active alert', async () => {
    api
      .onGet('/account/notification-settings')
      .reply(200, { statusPushes: true, alertPushes: false, alertEmails: false });

    await openAlerts([
      createAlert({ channel: 'email' }),
      createAlert({ id: 'alert-2', channel: 'push', active: false }),
    ]);

    expect(await screen.findByText('Alert e-mails are turned off')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('adds a new alert for push and e-mail to the list', async () => {
    await openAlerts();
    await draftPythonAlert();

    await pressControl('Save alert');

    expect(await screen.findByRole('switch', { name: 'Python alert' })).toBeChecked();
    expect(getRequestBodies('post', '/alerts')).toMatchObject([{ keyword: 'Python', channel: 'both' }]);
  });

  it('keeps a new alert when an earlier refresh responds after the save', async () => {
    await openAlerts([]);
    const refreshReply = createDeferredReply();
    api.onGet('/alerts').reply(refreshReply.handleRequest);
    await pullToRefresh();
    await draftPythonAlert();

    await pressControl('Save alert');
    await refreshReply.sendResponse(200, createAlertList());

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('includes later edits when a failed save is retried', async () => {
    api.onPost('/alerts').reply(503);
    await openAlerts();
    await draftPythonAlert();
    await pressControl('Save alert');
    await advanceTime();

    await enterText('Keyword', 'Rust');
    await pressSnackbarAction();

    expect(getRequestBodies('post', '/alerts').map(({ keyword }) => keyword)).toEqual(['Python', 'Rust']);
  });

  it('changes the channel of an alert', async () => {
    await openAlerts();
    await pressControl('Edit Java');

    await pressControl('Push', 'radio');
    await pressControl('Save alert');

    await screen.findByText('Your alerts');
    expect(screen.getByText('Push')).toBeOnTheScreen();
  });

  it("keeps the input and shows the server's message after a refusal", async () => {
    api.onPost('/alerts').reply(409, { message: 'You can have up to 10 alerts.' });
    await openAlerts();
    await draftPythonAlert();

    await pressControl('Save alert');

    await waitFor(() => expect(getLastSnackbar()).toEqual({ text: 'You can have up to 10 alerts.' }));
    expect(screen.getByLabelText('Keyword')).toHaveDisplayValue('Python');
  });

  it('stays open when the seeker declines to discard changes', async () => {
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await openAlerts();
    await draftPythonAlert();

    await pressControl('Back');

    expect(screen.getByLabelText('Keyword')).toHaveDisplayValue('Python');
  });

  it('deletes an alert after a confirmation', async () => {
    api.onDelete('/alerts/alert-1').reply(204);
    await openAlerts();
    await pressControl('Edit Java');

    await pressControl('Delete');

    expect(await screen.findByText('Create your first alert')).toBeOnTheScreen();
    expect(services.dialogs.requestConfirmation.mock.calls).toMatchObject([[{ title: 'Delete this alert?' }]]);
  });
});

describe('without notification permission', () => {
  it('shows "Notifications off; e-mail only" and moves every alert to e-mail', async () => {
    services.pushGateway.getPermission.mockResolvedValue('denied');

    await openAlerts([createAlert(), createAlert({ id: 'alert-2', channel: 'push' })]);

    expect(screen.getByText('Notifications off; e-mail only')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getAllByText('E-mail')).toHaveLength(2));
  });

  it("links to the phone's settings", async () => {
    services.pushGateway.getPermission.mockResolvedValue('denied');
    await openAlerts([]);

    await pressControl('Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('removes the notice on returning from settings with permission', async () => {
    services.pushGateway.getPermission.mockResolvedValue('denied');
    await openAlerts([]);
    services.pushGateway.getPermission.mockResolvedValue('granted');

    await returnToForeground();

    await waitFor(() => expect(screen.queryByText('Notifications off; e-mail only')).toBeNull());
  });

  it('saves a new alert for e-mail when the prompt is refused, and says so', async () => {
    services.pushGateway.getPermission.mockResolvedValue('undetermined');
    services.pushGateway.requestPermission.mockResolvedValue('denied');
    await openAlerts([]);
    await draftPythonAlert();

    await pressControl('Save alert');

    await waitFor(() => expect(getLastSnackbar()?.text).toContain('it will come by e-mail'));
    expect(getRequestBodies('post', '/alerts')).toMatchObject([{ channel: 'email' }]);
  });

  it('shows no prompt for an e-mail alert', async () => {
    services.pushGateway.getPermission.mockResolvedValue('undetermined');
    await openAlerts([]);
    await draftPythonAlert();

    await pressControl('E-mail', 'radio');
    await pressControl('Save alert');

    await screen.findByText('1 of 10');
    expect(services.pushGateway.requestPermission).not.toHaveBeenCalled();
  });
});
