import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createProfile } from '../../../test/fixtures';
import { pressControl } from '../../../test/interactions';
import { api, renderApp, renderSignedInApp, services } from '../../../test/testApp';

describe('starting the app', () => {
  it('discards a token that outlived a reinstall', async () => {
    await services.tokenStorage.setToken('old-token');

    await renderApp();

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it('opens sign-in when the keystore cannot be read', async () => {
    services.tokenStorage.getToken.mockRejectedValue(new Error('Keystore is unavailable'));

    await renderSignedInApp();

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('retries a profile that failed to load', async () => {
    api.onGet('/profile').reply(503);
    await renderSignedInApp();
    await screen.findByText("That didn't load");
    api.onGet('/profile').reply(200, createProfile());

    await pressControl('Retry');

    expect(await screen.findByText('Jobs for you')).toBeOnTheScreen();
  });

  it('allows signing out when the profile is forbidden', async () => {
    api.onGet('/profile').reply(403, { message: 'This is not available for your type of account.' });
    api.onDelete('/auth/session').reply(204);
    await renderSignedInApp();

    await pressControl('Sign out');

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('offers Retry for a forbidden profile, because there is no previous screen', async () => {
    api.onGet('/profile').reply(403, { message: 'This is not available for your type of account.' });

    await renderSignedInApp();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('recovers from a render error with the session intact', async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(noop);
    api.onGet('/profile').reply(200, createProfile({ onboardingCompletedAt: null, skills: null }));
    await renderSignedInApp();
    await screen.findByText('Something went wrong');
    api.onGet('/profile').reply(200, createProfile());

    await pressControl('Restart Mauka');

    expect(await screen.findByText('Jobs for you')).toBeOnTheScreen();
  });
});
