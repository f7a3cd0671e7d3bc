import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushDataSchema, type PushGateway } from '../pushGateway';

/** Equals `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'default';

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
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,

    async requestPermission() {
      // Android 13 shows its permission prompt only after a channel exists.
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).status;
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
        const { data } = pushDataSchema.safeParse(notification.request.content.data);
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

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Applications and job alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}
