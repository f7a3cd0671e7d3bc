import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createUser } from '../../../test/fixtures';
import { enterText, openTab, pressControl } from '../../../test/interactions';
import { createDeferredReply } from '../../../test/requests';
import { advanceTime, api, getLastSnackbar, renderSignedInApp, services } from '../../../test/testApp';

async function runAccountAction(title) {
  await renderSignedInApp();
  await openTab('Profile');
  await pressControl('Privacy and account');
  services.sharing.deleteFiles.mockClear();
  await pressControl(title);
  await advanceTime();
}

async function expectErasedSession() {
  await advanceTime();
  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(services.sharing.deleteFiles).toHaveBeenCalled();
}

beforeEach(() => {
  api.onDelete('/auth/session').reply(204);
  api.onDelete('/account').reply(204);
});

describe('the session', () => {
  it('is erased from the phone by signing out', async () => {
    await runAccountAction('Sign out');

    await expectErasedSession();
  });

  it('is erased from the phone by a 401', async () => {
    api.onGet('/account/export').reply(401);

    await runAccountAction('Export my data');

    await expectErasedSession();
  });

  it.each([403, 429, 500])('survives a %i', async (status) => {
    api.onGet('/account/export').reply(status);

    await runAccountAction('Export my data');

    expect(screen.getByText('asha@example.com')).toBeOnTheScreen();
  });

  it('ends even if the keystore cannot delete the token', async () => {
    services.tokenStorage.deleteToken.mockRejectedValue(new Error('Keystore is unavailable'));

    await runAccountAction('Sign out');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('survives a late 401 for the previous session', async () => {
    const exportRequest = createDeferredReply();
    api.onGet('/account/export').reply(exportRequest.handleRequest);
    api.onPost('/auth/code').reply(204);
    api.onPost('/auth/verify').reply(200, { token: 'second-token', user: createUser({ id: 'user-2' }) });
    await runAccountAction('Export my data');
    await pressControl('Sign out');
    await enterText('E-mail address', 'ravi@example.com');
    await pressControl('Send code');
    await enterText('Sign-in code', '123456');
    await screen.findByText('Jobs for you');

    await exportRequest.sendResponse(401);

    expect(screen.getByText('Jobs for you')).toBeOnTheScreen();
    expect(await services.tokenStorage.getToken()).toBe('second-token');
  });
});

describe('exporting', () => {
  it('shares one JSON file', async () => {
    api.onGet('/account/export').reply(200, new ArrayBuffer(2));

    await runAccountAction('Export my data');

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: 'mauka-data.json',
      mimeType: 'application/json',
      bytes: new Uint8Array(2),
    });
  });

  it("decodes the server's message from a refused download", async () => {
    const { buffer } = Uint8Array.from(Buffer.from(JSON.stringify({ message: 'Try again in a minute.' })));
    api.onGet('/account/export').reply(429, buffer, { 'content-type': 'application/json' });

    await runAccountAction('Export my data');

    expect(getLastSnackbar()).toEqual({ text: 'Try again in a minute.' });
  });
});

describe('deleting the account', () => {
  it('erases the session from the phone', async () => {
    await runAccountAction('Delete my account');

    await expectErasedSession();
    expect(getLastSnackbar()).toEqual({ text: 'Your account has been deleted.' });
  });

  it('sends nothing when the warning about the membership is declined', async () => {
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await runAccountAction('Delete my account');

    expect(services.dialogs.requestConfirmation.mock.lastCall[0].message).toContain('Any membership ends now');
    expect(api.history.delete).toEqual([]);
  });

  it('stays signed in and offers Retry when the request fails', async () => {
    api.onDelete('/account').reply(503);

    await runAccountAction('Delete my account');

    expect(screen.getByText('asha@example.com')).toBeOnTheScreen();
    expect(getLastSnackbar().action.label).toBe('Retry');
  });
});
