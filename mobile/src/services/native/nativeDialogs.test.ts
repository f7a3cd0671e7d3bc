import { Alert } from 'react-native';
import { nativeDialogs } from './nativeDialogs';

const CONFIRMATION = { title: 'Delete this alert?', message: 'This cannot be undone.', confirmLabel: 'Delete' };

const alertSpy = jest.spyOn(Alert, 'alert');

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a tap on %s to %s', async (label, expectedResult) => {
  alertSpy.mockImplementation((_title, _message, buttons) => buttons.find(({ text }) => text === label).onPress());

  expect(await nativeDialogs.requestConfirmation(CONFIRMATION)).toBe(expectedResult);
});

it("resolves to false when Android's back button dismisses the dialog", async () => {
  alertSpy.mockImplementation((_title, _message, _buttons, { onDismiss }) => onDismiss());

  expect(await nativeDialogs.requestConfirmation(CONFIRMATION)).toBe(false);
});
