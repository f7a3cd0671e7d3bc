import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar as NativeSnackbar } from 'react-native-snackbar';
import { sizes, snackbarColors } from '../../theme';
import type { Snackbar } from '../services';

const ACTION_DURATION_MS = 8_000;
const MAX_LINE_COUNT = 4;

let hasAction = false;

export const nativeSnackbar: Snackbar = {
  showMessage({ text, action, bottomOffset = 0 }) {
    hasAction = action !== undefined;
    NativeSnackbar.show({
      text,
      numberOfLines: MAX_LINE_COUNT,
      duration: action ? ACTION_DURATION_MS : NativeSnackbar.LENGTH_LONG,
      marginBottom: sizes.actionBar + bottomOffset + getBottomInset(),
      textColor: snackbarColors.text,
      backgroundColor: snackbarColors.background,
      action: action && { text: action.label, textColor: snackbarColors.action, onPress: action.onPress },
    });

    // Android's snackbar announces itself.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  },

  dismissAction() {
    if (hasAction) {
      hasAction = false;
      NativeSnackbar.dismiss();
    }
  },
};

/** iOS measures `marginBottom` from the window's edge, behind the keyboard. Android adds the window's insets itself. */
function getBottomInset(): number {
  if (Platform.OS === 'android') {
    return 0;
  }
  return Keyboard.metrics()?.height ?? initialWindowMetrics?.insets.bottom ?? 0;
}
