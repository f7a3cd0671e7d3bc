import { Linking } from 'react-native';
import { useServices } from '../context/ServicesContext';

/** Returns a function that opens a web, `mailto:` or `tel:` URL in the phone's own app. */
export function useOpenUrl(): (url: string) => void {
  const { snackbar } = useServices();
  return (url) => {
    Linking.openURL(url).catch(() => snackbar.showMessage({ text: 'No app on this phone can open that.' }));
  };
}
