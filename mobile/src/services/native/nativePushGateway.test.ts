import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import appConfig from '../../../app.json';
import { createNativePushGateway } from './nativePushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSH_DATA = { kind: 'status', notificationId: 'notification-1', applicationId: 'application-1' };
const FCM_REQUEST = { content: { data: { ...PUSH_DATA, 'google.message_id': '0:1' } }, trigger: { type: 'push' } };
const APNS_REQUEST = { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, ...PUSH_DATA } } };

const gateway = createNativePushGateway();
const handler = jest.fn();

describe('permission', () => {
  it.each([
    ['iOS before the prompt', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
    ['Android 13 before the prompt', { status: 'denied', canAskAgain: true }, 'undetermined'],
    ['a phone that has blocked notifications', { status: 'denied', canAskAgain: false }, 'denied'],
    ['a phone that allows notifications', { status: 'granted', canAskAgain: true }, 'granted'],
  ])('maps the response of %s', async (_name, response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await gateway.getPermission()).toBe(expectedPermission);
  });

  it('stays denied across launches after one refusal on Android 13', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await gateway.requestPermission();

    expect(await createNativePushGateway().getPermission()).toBe('denied');
  });
});

describe('registration', () => {
  it('returns the device token', async () => {
    expect(await gateway.register()).toBe('device-token');
  });

  it('creates the default channel of app.json on Android only', async () => {
    const { defaultChannel } = Object.fromEntries(appConfig.expo.plugins)['expo-notifications'];

    await gateway.register();

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    expect(channelIds).toEqual(Platform.select({ android: [defaultChannel], ios: [] }));
  });

  it('reports a changed token', () => {
    gateway.onTokenChange(handler);
    const [listener] = Notifications.addPushTokenListener.mock.lastCall;

    listener({ type: Platform.OS, data: 'device-token-2' });

    expect(handler).toHaveBeenCalledWith('device-token-2');
  });
});

describe('receiving', () => {
  it.each([
    ['FCM', FCM_REQUEST],
    ['APNs', APNS_REQUEST],
  ])('reads the data of a tapped %s push', (_name, request) => {
    gateway.onReceive(handler);
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    listener({ notification: { request } });

    expect(handler).toHaveBeenCalledWith({ data: PUSH_DATA, wasTapped: true });
  });

  it('reports a push in the foreground as not tapped', () => {
    gateway.onReceive(handler);
    const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

    listener({ request: FCM_REQUEST });

    expect(handler).toHaveBeenCalledWith({ data: PUSH_DATA, wasTapped: false });
  });

  it('reports and clears the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: APNS_REQUEST } });

    gateway.onReceive(handler);

    expect(handler).toHaveBeenCalledWith({ data: PUSH_DATA, wasTapped: true });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a notification without a notificationId', () => {
    gateway.onReceive(handler);
    const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

    listener({ request: { content: { data: { kind: 'status' } }, trigger: null } });

    expect(handler).not.toHaveBeenCalled();
  });
});
