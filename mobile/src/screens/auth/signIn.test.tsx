import { screen } from '@testing-library/react-native';
import { createBlankProfile, createUser } from '../../../test/fixtures';
import { enterText, pressControl } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies } from '../../../test/requests';
import { advanceTime, api, renderApp, renderSignedInApp, restartApp } from '../../../test/testApp';

const EMAIL = 'asha@example.com';
const RESEND_DELAY_MS = 30_000;

async function submitEmail(email = EMAIL) {
  await renderApp();
  await enterText('E-mail address', email);
  await pressControl('Send code');
}

async function submitCode(code = '123456') {
  await submitEmail();
  await enterText('Sign-in code', code);
}

beforeEach(() => {
  api.onPost('/auth/code').reply(204);
  api.onPost('/auth/verify').reply(200, { token: 'new-token', user: createUser() });
});

describe('requesting a code', () => {
  it('shows a refusal until the address is edited', async () => {
    api.onPost('/auth/code').reply(400, { message: 'Enter a valid e-mail address.' });
    await submitEmail('asha');
    await screen.findByText('Enter a valid e-mail address.');

    await enterText('E-mail address', EMAIL);
    await advanceTime();

    expect(screen.queryByText('Enter a valid e-mail address.')).toBeNull();
  });

  it('keeps the address when the server is unreachable', async () => {
    api.onPost('/auth/code').networkError();

    await submitEmail();

    expect(await screen.findByText("Couldn't reach Mauka. Check your connection.")).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  it('ignores a second tap while the request is pending', async () => {
    api.onPost('/auth/code').reply(createDeferredReply().handleRequest);
    await submitEmail();
    await screen.findByRole('button', { name: 'Send code', busy: true });

    await pressControl('Send code');

    expect(getRequestBodies('post', '/auth/code')).toHaveLength(1);
  });

  it('offers a retry after a timeout of 15 seconds', async () => {
    api.onPost('/auth/code').timeout();
    await submitEmail();
    await screen.findByText('This is taking longer than usual.');
    api.onPost('/auth/code').reply(204);

    await pressControl('Retry');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
    expect(api.history.post[0].timeout).toBe(15_000);
  });

  it('allows one resend every 30 seconds', async () => {
    await submitEmail();
    await screen.findByRole('button', { name: /Resend in/, disabled: true });
    await advanceTime(RESEND_DELAY_MS);

    await pressControl('Resend code');

    expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Resend in/ })).toBeDisabled();
  });
});

describe('entering the code', () => {
  it('submits a pasted code without its spaces', async () => {
    await submitCode(' 123 456 ');

    expect(await screen.findByText('Jobs for you')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/auth/verify')).toEqual([{ email: EMAIL, code: '123456' }]);
  });

  it('stays signed in after a restart', async () => {
    await submitCode();

    await restartApp();

    expect(await screen.findByText('Jobs for you')).toBeOnTheScreen();
    expect(api.history.get.at(-1).headers.Authorization).toBe('Bearer new-token');
  });

  it.each([
    [400, 'That code is wrong.'],
    [400, 'This code has expired.'],
    [429, 'There were too many wrong codes.'],
  ])('clears the field and shows the message after %i "%s"', async (status, message) => {
    api.onPost('/auth/verify').reply(status, { message });

    await submitCode();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('retries the same code after a lost connection', async () => {
    api.onPost('/auth/verify').networkError();
    await submitCode('123456');

    await pressControl('Retry');

    expect(getRequestBodies('post', '/auth/verify').map(({ code }) => code)).toEqual(['123456', '123456']);
  });

  it('keeps showing the code that is being verified', async () => {
    api.onPost('/auth/verify').reply(createDeferredReply().handleRequest);
    await submitCode('123456');
    await screen.findByRole('button', { name: 'Sign in', busy: true });

    await enterText('Sign-in code', '654321');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
  });
});

describe('choosing a role', () => {
  it('opens onboarding at step 1 for a new seeker', async () => {
    api.onPost('/auth/verify').reply(200, { token: 'new-token', user: createUser({ role: null }) });
    api.onPut('/account/role', { role: 'seeker' }).reply(200, createUser());
    api.onGet('/profile').reply(200, createBlankProfile());
    await submitCode();

    await pressControl('Continue');

    expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('sends the role that is selected', async () => {
    api.onPut('/account/role').reply(200, createUser({ role: 'recruiter' }));
    await renderSignedInApp({ role: null });

    await pressControl("I'm hiring", 'radio');
    await pressControl('Continue');

    expect(getRequestBodies('put', '/account/role')).toEqual([{ role: 'recruiter' }]);
  });

  it('adopts the role that was already chosen on another phone', async () => {
    api.onPut('/account/role').reply(409, { message: 'Your type of account is already set.' });
    api.onGet('/account').reply(200, createUser({ role: 'recruiter' }));
    await renderSignedInApp({ role: null });

    await pressControl('Continue');

    expect(await screen.findByLabelText('Company')).toBeOnTheScreen();
  });
});
