/**
 * PushService on iOS and Android. A payload is `{ title, body, path }`, where `path` is an in-app link.
 *
 *   getPermission()        resolves to 'granted', 'undetermined', 'denied' or 'unavailable'
 *   register()             asks for permission if needed; resolves to the device token, or null if refused
 *   onReceive(callback)    reports a payload that arrives in the foreground; returns an unsubscribe function
 *   onOpen(callback)       reports the payload of a tapped notification; returns an unsubscribe function
 *   send(userId, payload)  raises a notification on this device; the server's push port reaches other devices
 *   dismissAll()           removes the notifications that the system still shows
 */
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_CHANNEL_ID = 'default';
const ANDROID_CHANNEL = { name: 'Gymnook', importance: Notifications.AndroidImportance.HIGH };

function getPayload({ request: { content, trigger } }) {
  // On iOS, the custom keys of a notification sent directly through APNs are in trigger.payload.
  return { title: content.title, body: content.body, path: content.data?.path ?? trigger?.payload?.path };
}

async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function register() {
  // Android 13 shows no permission prompt until the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, ANDROID_CHANNEL);
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) return null;
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  return `${type}:${data}`;
}

function onReceive(callback) {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    callback(getPayload(notification)),
  );
  return () => subscription.remove();
}

function onOpen(callback) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    callback(getPayload(response.notification));
  }
  // The tap that launched the app precedes every listener.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function send(_userId, { title, body, path }) {
  await Notifications.scheduleNotificationAsync({ content: { title, body, data: { path } }, trigger: null });
}

// Without a notification handler the system shows nothing in the foreground, where the app shows its own notice.
export function createPushService() {
  return {
    getPermission,
    register,
    onReceive,
    onOpen,
    send,
    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
