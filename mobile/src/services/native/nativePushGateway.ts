import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { type PushData, pushDataSchema, type PushGateway } from '../pushGateway';

/** Equals `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'default';
const HAS_REQUESTED_PERMISSION_KEY = 'hasRequestedPushPermission';

export function createNativePushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 gives this same response before the first prompt and after one refusal.
      if (status === 'denied' && canAskAgain) {
        return (await AsyncStorage.getItem(HAS_REQUESTED_PERMISSION_KEY)) ? 'denied' : 'undetermined';
      }
      return status;
    },

    async requestPermission() {
      // Android 13 shows its permission prompt only after a channel exists.
      await createAndroidChannel();
      const { status } = await Notifications.requestPermissionsAsync();
      await AsyncStorage.setItem(HAS_REQUESTED_PERMISSION_KEY, 'true');
      return status;
    },

    async register() {
      await createAndroidChannel();
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },

    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((token) => handler(String(token.data)));
      return () => subscription.remove();
    },

    onReceive(handler) {
      const reportPush = (notification: Notifications.Notification, wasTapped: boolean): void => {
        const data = parsePushData(notification.request);
        if (data) {
          handler({ data, wasTapped });
        }
      };
      const reportTap = (response: Notifications.NotificationResponse): void => {
        // Otherwise the next subscriber, after a new sign-in, would receive this tap again.
        Notifications.clearLastNotificationResponse();
        reportPush(response.notification, true);
      };

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        reportTap(launchResponse);
      }
      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) => reportPush(notification, false)),
        Notifications.addNotificationResponseReceivedListener(reportTap),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

/** On iOS, `content.data` is only the payload's "body" key. The custom keys of an APNs payload are in the trigger. */
function parsePushData({ content, trigger }: Notifications.NotificationRequest): PushData | undefined {
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return pushDataSchema.safeParse(content.data).data ?? pushDataSchema.safeParse(apnsPayload).data;
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Applications and job alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}
