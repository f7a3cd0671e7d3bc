import { Linking, TextInput } from 'react-native';
import { overlaySnackbar } from '../overlays/SnackbarOverlay';

/** Supplies what the app uses of React Native and react-native-web lacks. */
export function patchBrowser(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  Object.assign(Linking, {
    openSettings: async () => overlaySnackbar.showMessage({ text: "On a phone, this opens Mauka's settings." }),
  });

  // Text fields draw their own focus border.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none; }</style>');
}
