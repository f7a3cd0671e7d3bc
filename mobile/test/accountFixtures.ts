import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createProfile } from './fixtures';
import { advanceTime, pressControl, renderApp } from './testApp';

/** The profile of a seeker who has not finished onboarding. */
export function createBlankProfile(fields = {}) {
  return createProfile({
    name: '',
    currentCity: '',
    experienceMonths: 0,
    currentRole: null,
    currentCompany: null,
    noticePeriodDays: null,
    skills: [],
    preferredCities: [],
    domains: [],
    expectedSalaryLpa: null,
    resumeFileName: null,
    resumeUploadedAt: null,
    resumeUrl: null,
    onboardingStep: 1,
    onboardingCompletedAt: null,
    ...fields,
  });
}

export function createPickedFile(name) {
  return { name, uri: `file:///cache/${name}`, uploadPart: new Blob(['content']) };
}

/** `reply` holds a request until the test calls `sendResponse`. */
export function createDeferredReply() {
  let resolveResponse;
  const response = new Promise((resolve) => {
    resolveResponse = resolve;
  });

  return {
    reply: () => response,
    async sendResponse(status, body = undefined) {
      resolveResponse([status, body]);
      await advanceTime();
    },
  };
}

/** React Navigation gives a tab the button role on iOS. */
export async function openTab(name) {
  await pressControl(name, /^(tab|button)$/);
}

export async function restartApp() {
  await advanceTime();
  screen.unmount();
  await renderApp();
}

export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') {
    await pressControl(new RegExp(`^${label}:`));
  }

  const picker = await screen.findByLabelText(label);
  const optionIndex = picker.props.items.findIndex((item) => item.label === optionLabel);
  await act(async () => fireEvent(picker, 'valueChange', optionLabel, optionIndex));

  if (Platform.OS === 'ios') {
    await pressControl('Done');
  }
}
