import * as Notifications from 'expo-notifications';
import { createPushService } from '../../src/services/device/createPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const push = createPushService();

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system permission %j is %s', async (systemPermission, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(systemPermission);

  expect(await push.getPermission()).toBe(expectedPermission);
});

test('register() returns the device token with its platform', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc123' });

  expect(await push.register()).toBe('ios:abc123');
});

test('register() returns null when the user refuses', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await push.register()).toBeNull();
});

test.each([
  ['FCM', { content: { title: 'Title', body: 'Body', data: { path: '/inbox' } }, trigger: { type: 'push' } }],
  [
    'APNs',
    { content: { title: 'Title', body: 'Body', data: null }, trigger: { payload: { path: '/inbox' } } },
  ],
])('onOpen() reports the %s notification that launched the app', (_serviceName, request) => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const callback = jest.fn();
  push.onOpen(callback);

  expect(callback.mock.calls).toEqual([[{ title: 'Title', body: 'Body', path: '/inbox' }]]);
});
