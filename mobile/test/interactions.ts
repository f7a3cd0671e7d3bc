import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import { advanceTime, getLastSnackbar } from './testApp';

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** React Navigation gives a tab the button role on iOS. */
export async function openTab(name) {
  await pressControl(name, /^(tab|button)$/);
}

export async function openPicker(label) {
  if (Platform.OS === 'ios') {
    await pressControl(new RegExp(`^${label}:`));
  }

  return screen.findByLabelText(label);
}

export async function selectOption(label, optionLabel) {
  const picker = await openPicker(label);
  const optionIndex = picker.props.items.findIndex((item) => item.label === optionLabel);
  await act(async () => fireEvent(picker, 'valueChange', optionLabel, optionIndex));

  if (Platform.OS === 'ios') {
    await pressControl('Done');
  }
}

/** Pulls the list of the screen that was mounted last. */
export async function pullToRefresh() {
  await act(async () => void fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));
  await advanceTime(0);
}

/** Scrolls the list that shows `text`. */
export async function scrollToEnd(text) {
  const row = await screen.findByText(text);
  await act(async () => void fireEvent(row, 'endReached'));
  await advanceTime();
}

export async function pressSnackbarAction() {
  await act(async () => getLastSnackbar().action.onPress());
}
