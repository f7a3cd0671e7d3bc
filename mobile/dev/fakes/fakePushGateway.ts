import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { createApiClient } from '../../src/api/apiClient';
import type { PushData, PushGateway, PushPermission, ReceivedPush } from '../../src/services/pushGateway';
import type { Dialogs } from '../../src/services/services';
import { showPushBanner } from '../overlays/PushBannerOverlay';

const PERMISSION_KEY = 'fakePushPermission';
const TOKEN_KEY = 'fakePushToken';
const POLL_INTERVAL_MS = 1_000;

/** Collects the pushes that the dev server's fake sender has recorded, and shows each as a banner. */
export function createFakePushGateway(apiUrl: string, dialogs: Dialogs): PushGateway {
  const api = createApiClient(apiUrl);

  async function receivePushes(handler: (push: ReceivedPush) => void): Promise<void> {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    if (!token) {
      return;
    }

    const response = await api.post<{ title: string; body: string; data: PushData }[]>(
      '/dev/pushes/dequeue',
      undefined,
      { params: { token } },
    );
    for (const { title, body, data } of response.data) {
      handler({ data, wasTapped: false });
      showPushBanner({ title, body, onPress: () => handler({ data, wasTapped: true }) });
    }
  }

  return {
    async getPermission() {
      const permission = await AsyncStorage.getItem(PERMISSION_KEY);
      return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
    },

    async requestPermission() {
      const isAllowed = await dialogs.requestConfirmation({
        title: 'Allow Mauka to send you notifications?',
        message: 'Hear when a company responds or a job matches your alerts.',
        confirmLabel: 'Allow',
        cancelLabel: "Don't allow",
      });
      const permission: PushPermission = isAllowed ? 'granted' : 'denied';
      await AsyncStorage.setItem(PERMISSION_KEY, permission);
      return permission;
    },

    async register() {
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-push-token-${Math.random().toString(36).slice(2)}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },

    onTokenChange: () => noop,

    onReceive(handler) {
      // A poll that fails while the server is down is repeated at the next interval.
      const timer = setInterval(() => receivePushes(handler).catch(noop), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
