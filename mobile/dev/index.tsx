import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { nativeDialogs } from '../src/services/native/nativeDialogs';
import { nativeFilePicker } from '../src/services/native/nativeFilePicker';
import { nativeSharing } from '../src/services/native/nativeSharing';
import { nativeTokenStorage } from '../src/services/native/nativeTokenStorage';
import type { Services } from '../src/services/services';
import { browserFilePicker } from './browser/browserFilePicker';
import { browserSharing } from './browser/browserSharing';
import { browserTokenStorage } from './browser/browserTokenStorage';
import { patchBrowser } from './browser/patchBrowser';
import { createFakeBillingGateway } from './fakes/fakeBillingGateway';
import { createFakePushGateway } from './fakes/fakePushGateway';
import { createHealthConnectivity } from './fakes/healthConnectivity';
import { DialogOverlay, overlayDialogs } from './overlays/DialogOverlay';
import { PushBannerOverlay } from './overlays/PushBannerOverlay';
import { overlaySnackbar, SnackbarOverlay } from './overlays/SnackbarOverlay';

const DEFAULT_API_PORT = 3000;

const isBrowser = Platform.OS === 'web';
if (isBrowser) {
  patchBrowser();
}

// The API runs on the machine that serves the bundle.
const { hostname } = isBrowser ? window.location : new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEFAULT_API_PORT}`;

const platformServices = isBrowser
  ? {
      dialogs: overlayDialogs,
      filePicker: browserFilePicker,
      sharing: browserSharing,
      tokenStorage: browserTokenStorage,
    }
  : { dialogs: nativeDialogs, filePicker: nativeFilePicker, sharing: nativeSharing, tokenStorage: nativeTokenStorage };

const services: Services = {
  ...platformServices,
  apiUrl,
  billingGateway: createFakeBillingGateway(platformServices.dialogs),
  connectivity: createHealthConnectivity(apiUrl),
  pushGateway: createFakePushGateway(apiUrl, platformServices.dialogs),
  snackbar: overlaySnackbar,
};

function DevApp(): React.JSX.Element {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <SnackbarOverlay />
      <PushBannerOverlay />
      <DialogOverlay />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
