import { screen } from '@testing-library/react-native';
import { createCompany, createPickedFile } from '../../../test/fixtures';
import {
  enterText,
  openPicker,
  openTab,
  pressControl,
  pressSnackbarAction,
  selectOption,
} from '../../../test/interactions';
import { getRequestBodies } from '../../../test/requests';
import { advanceTime, api, getLastSnackbar, renderSignedInApp, services } from '../../../test/testApp';

async function openSetup() {
  api.onGet('/company').reply(404, { message: 'Set up your company first.' });
  await renderSignedInApp({ role: 'recruiter' });
}

async function fillRequiredFields() {
  await enterText('Company name', 'Kestrel Cloud');
  await selectOption('Company size', '1–10 employees');
}

async function openEditor(fields = {}) {
  api.onGet('/company').reply(200, createCompany(fields));
  api.onPut('/company').reply(({ data }) => [200, createCompany(JSON.parse(data))]);
  await renderSignedInApp({ role: 'recruiter' });
  await openTab('Company');
  await pressControl('Edit company');
}

describe('setup', () => {
  it('creates the company from its name and size, and opens the jobs', async () => {
    api.onPut('/company').reply(200, createCompany());
    await openSetup();

    await fillRequiredFields();
    await pressControl('Create company');

    expect(await screen.findByText('No open jobs')).toBeOnTheScreen();
    expect(getRequestBodies('put', '/company')).toEqual([{ name: 'Kestrel Cloud', website: '', size: '1-10' }]);
  });

  it('offers the sizes from the smallest to the largest', async () => {
    await openSetup();

    const labels = (await openPicker('Company size')).props.items.map(({ label }) => label);

    expect([labels[1], labels.at(-1)]).toEqual(['1–10 employees', '5001+ employees']);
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

  it('includes later edits when a failed save is retried', async () => {
    await openEditor();
    api.onPut('/company').reply(503);
    await pressControl('Save');
    await advanceTime();

    await enterText('Company name', 'Falcon Cloud');
    await pressSnackbarAction();

    expect(getRequestBodies('put', '/company').map(({ name }) => name)).toEqual(['Kestrel Cloud', 'Falcon Cloud']);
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
    services.filePicker.pickImage.mockResolvedValue(createPickedFile('logo.png'));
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
