import { Linking, TextInput } from 'react-native';
import { overlaySnackbar } from '../overlays/SnackbarOverlay';

/** Supplies what the app uses of React Native and react-native-web lacks. */
export function patchBrowser(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  Object.assign(Linking, {
    openSettings: async () => overlaySnackbar.showMessage({ text: "On a phone, this opens Mauka's settings." }),
  });

  // `findNodeHandle` throws in a browser, so a sheet identifies its text inputs by `getScrollableNode`.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode() {
        return this;
      },
    });
  }

  // Text fields draw their own focus border.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none; }</style>');
}
