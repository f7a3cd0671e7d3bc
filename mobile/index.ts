import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativeConnectivity } from './src/services/native/nativeConnectivity';
import { nativeDialogs } from './src/services/native/nativeDialogs';
import { nativeFilePicker } from './src/services/native/nativeFilePicker';
import { createNativePushGateway } from './src/services/native/nativePushGateway';
import { nativeSharing } from './src/services/native/nativeSharing';
import { nativeSnackbar } from './src/services/native/nativeSnackbar';
import { nativeTokenStorage } from './src/services/native/nativeTokenStorage';
import type { Services } from './src/services/services';
import { unavailableBillingGateway } from './src/services/unavailableBillingGateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const services: Services = {
  apiUrl,
  billingGateway: unavailableBillingGateway,
  connectivity: createNativeConnectivity(apiUrl),
  dialogs: nativeDialogs,
  filePicker: nativeFilePicker,
  pushGateway: createNativePushGateway(),
  sharing: nativeSharing,
  snackbar: nativeSnackbar,
  tokenStorage: nativeTokenStorage,
};

registerRootComponent(() => createElement(App, { services }));
