import { Linking, TextInput } from 'react-native';
import { overlaySnackbar } from '../overlays/SnackbarOverlay';

const STYLE_SHEET = `
  /* Text fields draw their own focus border. */
  input, textarea { outline: none; }
  /* A screen below the top of the stack keeps its layout, so that its list keeps its scroll position. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }`;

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

  document.head.insertAdjacentHTML('beforeend', `<style>${STYLE_SHEET}</style>`);
}
