import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createBlankProfile, createPickedFile, createProfile } from '../../../test/fixtures';
import { enterText, pressControl, pressSnackbarAction, selectOption } from '../../../test/interactions';
import { createDeferredReply, getRequestBodies } from '../../../test/requests';
import { advanceTime, api, renderSignedInApp, restartApp, services } from '../../../test/testApp';
import { PhotoAccessDeniedError } from '../../services/filePicker';

async function openStep(onboardingStep, fields = {}) {
  const profile = createBlankProfile({ onboardingStep, ...fields });
  api.onGet('/profile').reply(200, profile);
  api.onPut('/profile').reply(200, profile);
  api.onPost('/profile/complete-onboarding').reply(200, createProfile());
  await renderSignedInApp();
  await screen.findByText(`Step ${onboardingStep} of 4`);
}

function getSavedChanges() {
  return getRequestBodies('put', '/profile').at(-1);
}

describe('moving between steps', () => {
  it('keeps unsaved input after going back', async () => {
    await openStep(2, { name: 'Asha', currentCity: 'Pune' });
    await enterText('Current role', 'Tester');

    await pressControl('Back');
    await pressControl('Continue');

    expect(await screen.findByLabelText('Current role')).toHaveDisplayValue('Tester');
  });

  if (Platform.OS === 'android') {
    it("steps back with Android's back button", async () => {
      await openStep(3);

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
    });
  }

  it('stays on the earlier step when a slow save finishes after Back', async () => {
    const save = createDeferredReply();
    await openStep(3, { skills: ['Java'] });
    api.onPut('/profile').reply(save.handleRequest);
    await pressControl('Continue');

    await pressControl('Back');
    await save.sendResponse(200, createBlankProfile({ onboardingStep: 4 }));

    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  });

  it('resumes at the same step with unsaved input after a restart', async () => {
    await openStep(2, { isFresher: true });
    await pressControl('Continue');
    await enterText('Your skills', 'kube');

    await restartApp();

    expect(await screen.findByLabelText('Your skills')).toHaveDisplayValue('kube');
  });

  it('opens the next step when a failed save is retried', async () => {
    await openStep(3, { skills: ['Java'] });
    api.onPut('/profile').reply(503);
    await pressControl('Continue');
    await advanceTime();
    api.onPut('/profile').reply(200, createBlankProfile());

    await pressSnackbarAction();

    expect(await screen.findByText('Step 4 of 4')).toBeOnTheScreen();
  });

  it('shows no error on a step that has not been submitted', async () => {
    await openStep(3, { skills: ['Java'] });
    await pressControl('Continue');

    await enterText('Expected salary', '₹');
    await advanceTime();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('opens Home and deletes the draft after the last step', async () => {
    await openStep(4);

    await pressControl('See my jobs');
    await advanceTime();

    expect(screen.getByText('Jobs for you')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('onboardingDraft')).toBeNull();
  });
});

describe('basic details', () => {
  it('requires a name and a city', async () => {
    await openStep(1);

    await pressControl('Continue');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your city.')).toBeOnTheScreen();
    expect(getSavedChanges()).toBeUndefined();
  });

  it('saves the name and the city', async () => {
    await openStep(1);
    await enterText('Full name', ' आशा ');
    await pressControl(/^Current city/);
    await pressControl('Bengaluru', 'radio');

    await pressControl('Continue');

    expect(getSavedChanges()).toMatchObject({ name: 'आशा', currentCity: 'Bengaluru', onboardingStep: 2 });
  });

  it('uploads the chosen photo', async () => {
    services.filePicker.pickImage.mockResolvedValue(createPickedFile('image.jpeg'));
    api.onPut('/profile/photo').reply(200, createBlankProfile({ photoUrl: '/images/key' }));
    await openStep(1);

    await pressControl('Add a photo');

    expect(await screen.findByText('Change photo')).toBeOnTheScreen();
  });

  it('uploads a photo that was chosen while the app was killed', async () => {
    services.filePicker.getPendingImage.mockResolvedValue(createPickedFile('image.jpeg'));
    api.onPut('/profile/photo').reply(200, createBlankProfile({ photoUrl: '/images/key' }));

    await openStep(1);

    expect(await screen.findByText('Change photo')).toBeOnTheScreen();
  });

  it('continues without a photo when access is denied', async () => {
    services.filePicker.pickImage.mockRejectedValue(new PhotoAccessDeniedError());
    await openStep(1, { name: 'Asha', currentCity: 'Pune' });
    await pressControl('Add a photo');
    await screen.findByText(/You can skip the photo/);

    await pressControl('Continue');

    expect(await screen.findByText('Step 2 of 4')).toBeOnTheScreen();
  });
});

describe('experience', () => {
  it('requires experience or the Fresher toggle', async () => {
    await openStep(2);

    await pressControl('Continue');

    expect(screen.getByText('Choose your experience, or turn on Fresher.')).toBeOnTheScreen();
  });

  it('saves years and months as a month count', async () => {
    await openStep(2);
    await selectOption('Years of experience', '3 years');
    await selectOption('Months of experience', '6 months');

    await pressControl('Continue');

    expect(getSavedChanges()).toMatchObject({ isFresher: false, experienceMonths: 42 });
  });

  it("saves a fresher's education and no company", async () => {
    await openStep(2);
    await enterText('Current company', 'Lotus Labs');
    await pressControl('Fresher', 'switch');
    await enterText('Degree', 'B.Tech');

    await pressControl('Continue');

    expect(getSavedChanges()).toMatchObject({ isFresher: true, degree: 'B.Tech', currentCompany: null });
  });
});

describe('preferences', () => {
  it('saves the cities of a region, work from home and the salary', async () => {
    await openStep(4);
    await pressControl('Delhi NCR', 'checkbox');
    await pressControl('Work from home', 'checkbox');
    await enterText('Expected salary', '12,5 LPA');

    await pressControl('See my jobs');

    expect(getSavedChanges()).toMatchObject({
      preferredCities: ['Delhi', 'Gurugram', 'Noida'],
      remoteOk: true,
      expectedSalaryLpa: 12.5,
    });
  });

  it('disables a choice that would exceed 5 cities', async () => {
    await openStep(4, { preferredCities: ['Pune', 'Chennai', 'Mumbai', 'Kochi'] });

    expect(screen.getByRole('checkbox', { name: 'Delhi NCR' })).toBeDisabled();
    expect(screen.getByRole('checkbox', { name: 'Bengaluru' })).toBeEnabled();
  });

  it('cannot finish while the résumé is uploading', async () => {
    services.filePicker.pickPdf.mockResolvedValue(createPickedFile('Asha.pdf'));
    api.onPut('/profile/resume').reply(createDeferredReply().handleRequest);
    await openStep(4);

    await pressControl('Upload your résumé');
    await advanceTime();

    expect(screen.getByRole('button', { name: 'See my jobs' })).toBeDisabled();
  });
});
