import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';
import { sizes } from '../../theme';
import { nativeSnackbar } from './nativeSnackbar';

jest.mock('react-native-snackbar', () => ({ Snackbar: { LENGTH_LONG: 0, show: jest.fn(), dismiss: jest.fn() } }));

it('shows an action for 8 seconds', () => {
  const onPress = jest.fn();

  nativeSnackbar.showMessage({ text: 'That failed.', action: { label: 'Retry', onPress } });

  expect(Snackbar.show.mock.lastCall).toMatchObject([{ duration: 8_000, action: { text: 'Retry', onPress } }]);
});

it("adds the keyboard's height to the margin on iOS only", () => {
  jest.spyOn(Keyboard, 'metrics').mockReturnValue({ height: 336 });

  nativeSnackbar.showMessage({ text: 'Saved.' });

  const [{ marginBottom }] = Snackbar.show.mock.lastCall;
  expect(marginBottom - sizes.actionBar).toBe(Platform.select({ ios: 336, android: 0 }));
});

it('adds bottomOffset to the margin', () => {
  nativeSnackbar.showMessage({ text: 'Saved.' });
  nativeSnackbar.showMessage({ text: 'Saved.', bottomOffset: 44 });

  const [[defaultOptions], [offsetOptions]] = Snackbar.show.mock.calls;
  expect(offsetOptions.marginBottom - defaultOptions.marginBottom).toBe(44);
});

it('announces the text on iOS only', () => {
  nativeSnackbar.showMessage({ text: 'Saved.' });

  const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(announcements).toEqual(Platform.select({ ios: ['Saved.'], android: [] }));
});

it.each([
  ['hides a message with an action', { label: 'Retry', onPress: jest.fn() }, 1],
  ['leaves a message without an action', undefined, 0],
])('dismissAction %s', (_description, action, expectedCallCount) => {
  nativeSnackbar.showMessage({ text: 'That failed.', action });

  nativeSnackbar.dismissAction();

  expect(Snackbar.dismiss).toHaveBeenCalledTimes(expectedCallCount);
});
