import { act, screen } from '@testing-library/react-native';
import { createPickedFile, createProfile } from '../../../test/fixtures';
import { enterText, openTab, pressControl, pressSnackbarAction } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies } from '../../../test/requests';
import { advanceTime, api, getLastSnackbar, renderSignedInApp, services, setOnline } from '../../../test/testApp';

async function openSection(title) {
  await renderSignedInApp();
  await openTab('Profile');
  await pressControl(title);
}

async function submitFailingSave() {
  api.onPut('/profile').reply(503);
  await openSection('Basic details');
  await enterText('Full name', 'Asha R');
  await pressControl('Save');
  await advanceTime();
  api.onPut('/profile').reply(200, createProfile());
}

describe('editing a section', () => {
  it('returns to the updated profile without a confirmation', async () => {
    api.onPut('/profile').reply(200, createProfile({ name: 'Asha Rao' }));
    await openSection('Basic details');
    await enterText('Full name', 'Asha Rao');

    await pressControl('Save');

    expect(await screen.findByText('Asha Rao')).toBeOnTheScreen();
    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it('refreshes the feed after a save', async () => {
    api.onPut('/profile').reply(200, createProfile());
    await openSection('Job preferences');
    api.resetHistory();

    await pressControl('Save');
    await advanceTime();

    expect(getRequestBodies('get', '/feed')).toHaveLength(1);
  });

  it("shows the server's field error in the form instead of a snackbar", async () => {
    const message = 'Enter a valid phone number.';
    api.onPut('/profile').reply(400, { message, fieldErrors: { phoneNumber: message } });
    await openSection('Basic details');
    await enterText('Phone number', '123');

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(getLastSnackbar()).toBeUndefined();
  });

  it('includes later edits when a failed save is retried', async () => {
    await submitFailingSave();
    await enterText('Full name', 'Asha Rao');

    await pressSnackbarAction();

    expect(getRequestBodies('put', '/profile').map(({ name }) => name)).toEqual(['Asha R', 'Asha Rao']);
  });

  it('withdraws Retry when the edits are discarded', async () => {
    await submitFailingSave();

    await pressControl('Back');
    await advanceTime();

    expect(getLastSnackbar()).toBeUndefined();
  });

  it('reports without Retry a save that fails after the edits were discarded', async () => {
    const save = createDeferredReply();
    api.onPut('/profile').reply(save.handleRequest);
    await openSection('Basic details');
    await enterText('Full name', 'Asha R');
    await pressControl('Save');
    await pressControl('Back');

    await save.sendResponse(503);

    expect(getLastSnackbar()).toEqual({ text: 'Something went wrong on our side.' });
  });

  it('refuses a retry when a later edit is invalid', async () => {
    await submitFailingSave();
    await enterText('Full name', '');

    await pressSnackbarAction();

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your name.');
    expect(getRequestBodies('put', '/profile')).toHaveLength(1);
  });

  it('blocks edits while a save is pending', async () => {
    api.onPut('/profile').reply(createDeferredReply().handleRequest);
    await openSection('Job preferences');
    await pressControl('Save');
    await advanceTime();

    await pressControl('Work from home', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Work from home' })).not.toBeChecked();
  });

  it('keeps the edits when discarding is declined', async () => {
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await openSection('Basic details');
    await enterText('Full name', 'Asha Rao');

    await pressControl('Back');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Asha Rao');
  });

  it.each(['Basic details', 'Experience', 'Skills', 'Job preferences'])(
    'closes an unchanged "%s" without a confirmation',
    async (title) => {
      await openSection(title);

      await pressControl('Back');

      expect(screen.getByText('Profile 60% complete')).toBeOnTheScreen();
      expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
    },
  );

  it('says when a searched city is not in the list', async () => {
    await openSection('Basic details');
    await pressControl(/^Current city/);

    await enterText('Search', 'London');

    expect(await screen.findByText('"London" is not in our list')).toBeOnTheScreen();
  });

  it('removes the photo after a confirmation', async () => {
    api.onGet('/profile').reply(200, createProfile({ photoUrl: '/images/key' }));
    api.onDelete('/profile/photo').reply(200, createProfile());
    await openSection('Basic details');

    await pressControl('Remove photo');

    expect(await screen.findByText('Add a photo')).toBeOnTheScreen();
    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('disables saving while offline', async () => {
    await openSection('Experience');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Connect to save' })).toBeDisabled();
  });
});

describe('the résumé', () => {
  async function replaceResume(fileFields = {}) {
    services.filePicker.pickPdf.mockResolvedValueOnce(createPickedFile('New.pdf', fileFields));
    await openSection('Résumé');
    await pressControl('Replace résumé');
  }

  it('shows the progress of an upload', async () => {
    api.onPut('/profile/resume').reply(createDeferredReply().handleRequest);
    await replaceResume();

    await act(async () => api.history.put.at(-1).onUploadProgress({ progress: 0.4 }));

    expect(await screen.findByRole('progressbar', { name: 'Uploading résumé' })).toHaveAccessibilityValue({ now: 40 });
  });

  it('refuses a file over 5 MB without uploading it', async () => {
    await replaceResume({ sizeBytes: 5_242_881 });

    expect(await screen.findByText('The résumé must be a PDF of 5 MB or less.')).toBeOnTheScreen();
    expect(api.history.put.map(({ url }) => url)).not.toContain('/profile/resume');
  });

  it('uploads a file of exactly 5 MB', async () => {
    api.onPut('/profile/resume').reply(200, createProfile({ resumeFileName: 'New.pdf' }));

    await replaceResume({ sizeBytes: 5_242_880 });

    expect(await screen.findByText('New.pdf')).toBeOnTheScreen();
  });

  it('retries a failed upload without picking the file again', async () => {
    api.onPut('/profile/resume').networkError();
    await replaceResume();
    api.onPut('/profile/resume').reply(200, createProfile({ resumeFileName: 'New.pdf' }));

    await pressControl('Retry');

    expect(await screen.findByText('New.pdf')).toBeOnTheScreen();
  });

  it('keeps the previous file when the upload is refused', async () => {
    api.onPut('/profile/resume').reply(400, { message: 'This PDF needs a password.' });

    await replaceResume();

    expect(await screen.findByText('This PDF needs a password.')).toBeOnTheScreen();
    expect(screen.getByText('Asha.pdf')).toBeOnTheScreen();
    expect(getLastSnackbar()).toBeUndefined();
  });

  it('reports an upload that fails after its screen has closed', async () => {
    const upload = createDeferredReply();
    api.onPut('/profile/resume').reply(upload.handleRequest);
    await replaceResume();
    await pressControl('Back');

    await upload.sendResponse(503);

    expect(getLastSnackbar()).toMatchObject({
      text: expect.stringContaining("Your résumé wasn't uploaded."),
      action: { label: 'Retry' },
    });
  });

  it('opens the file through a fresh link', async () => {
    await openSection('Résumé');
    api.onGet('/profile').reply(200, createProfile({ resumeUrl: '/resumes/fresh' }));
    api.onGet('/resumes/fresh').reply(200, new ArrayBuffer(4));

    await pressControl('Asha.pdf');
    await advanceTime();

    expect(services.sharing.openFile).toHaveBeenCalledWith({
      name: 'Asha.pdf',
      mimeType: 'application/pdf',
      bytes: new Uint8Array(4),
    });
  });

  it('offers an upload after the file is removed', async () => {
    api.onDelete('/profile/resume').reply(200, createProfile({ resumeFileName: null }));
    await openSection('Résumé');

    await pressControl('Remove résumé');

    expect(await screen.findByText('Upload your résumé')).toBeOnTheScreen();
  });
});
