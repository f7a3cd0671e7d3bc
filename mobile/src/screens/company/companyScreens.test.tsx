import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createCompany } from '../../../test/fixtures';
import {
  advanceTime,
  api,
  enterText,
  getLastSnackbar,
  getRequestBodies,
  pressControl,
  renderSignedInApp,
  services,
} from '../../../test/testApp';

async function openSetup() {
  api.onGet('/company').reply(404, { message: 'Set up your company first.' });
  await renderSignedInApp({ role: 'recruiter' });
}

/** Chooses the first size in the picker. */
async function fillRequiredFields() {
  await enterText('Company name', 'Kestrel Cloud');
  if (Platform.OS === 'ios') {
    await pressControl(/^Company size/);
  }
  await act(async () => fireEvent(screen.getByLabelText('Company size'), 'valueChange', '', 1));
  if (Platform.OS === 'ios') {
    await pressControl('Done');
  }
}

async function openEditor(fields = {}) {
  api.onGet('/company').reply(200, createCompany(fields));
  api.onPut('/company').reply(({ data }) => [200, createCompany(JSON.parse(data))]);
  await renderSignedInApp({ role: 'recruiter' });
  await pressControl('Company', Platform.OS === 'ios' ? 'button' : 'tab');
  await pressControl('Edit company');
}

describe('setup', () => {
  it('opens the jobs once the company is created', async () => {
    api.onPut('/company').reply(200, createCompany());
    await openSetup();

    await fillRequiredFields();
    await pressControl('Create company');

    expect(await screen.findByText('No open jobs')).toBeOnTheScreen();
  });

  it('offers the smallest size first', async () => {
    api.onPut('/company').reply(200, createCompany());
    await openSetup();

    await fillRequiredFields();
    await pressControl('Create company');

    expect(getRequestBodies('put', '/company')).toEqual([{ name: 'Kestrel Cloud', website: '', size: '1-10' }]);
  });

  it('requires a name and a size', async () => {
    await openSetup();

    await pressControl('Create company');

    expect(await screen.findByText('Enter the company name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the company size.')).toBeOnTheScreen();
  });

  it("shows the server's error beside the website", async () => {
    const message = 'Enter a website such as example.com.';
    api.onPut('/company').reply(400, { message, fieldErrors: { website: message } });
    await openSetup();

    await fillRequiredFields();
    await pressControl('Create company');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('lets a user who chose the wrong role delete the account', async () => {
    api.onDelete('/account').reply(204);
    await openSetup();

    await pressControl('Not hiring? Start again');

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it.each(['Company name', 'Website'])('asks a premium company before changing "%s"', async (label) => {
    await openEditor({ premium: true });
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await enterText(label, 'falcon.example.com');
    await pressControl('Save');
    await advanceTime();

    expect(services.dialogs.requestConfirmation.mock.lastCall[0].title).toBe('Lose the Premium badge?');
    expect(getRequestBodies('put', '/company')).toEqual([]);
  });

  it('does not ask a premium company about a trailing space', async () => {
    await openEditor({ premium: true });

    await enterText('Company name', 'Kestrel Cloud ');
    await pressControl('Save');

    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
    expect(getRequestBodies('put', '/company')).toHaveLength(1);
  });

  it('shows the saved details and the reason when only the logo is refused', async () => {
    await openEditor();
    services.filePicker.pickImage.mockResolvedValue({ name: 'logo.png', uri: 'file:///logo.png', uploadPart: 'bytes' });
    api
      .onPut('/company/logo')
      .reply(400, { message: 'Choose a JPG or PNG.', fieldErrors: { file: 'Choose a JPG or PNG.' } });

    await enterText('Company name', 'Falcon Cloud');
    await pressControl('Add a logo');
    await pressControl('Save');
    await advanceTime();
    await pressControl('Back');

    expect(getLastSnackbar()).toEqual({ text: 'Your details are saved, but not the logo. Choose a JPG or PNG.' });
    expect(await screen.findByRole('heading', { name: 'Falcon Cloud' })).toBeOnTheScreen();
  });
});
