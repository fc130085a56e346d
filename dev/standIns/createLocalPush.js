// A PushService that needs no vendor: it polls the dev server for the pushes addressed to this device.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createId } from '../../src/services/device/createId';
import { useConnection } from '../../src/stores/connection';

// Set this key to 'denied' to see the app as it is after the user refused notifications.
const PERMISSION_KEY = 'gymnook.dev.pushPermission';
const TOKEN_KEY = 'gymnook.dev.pushToken';
const POLL_INTERVAL_MS = 1000;

export function createLocalPush({ devServerUrl }) {
  const outboxUrl = `${devServerUrl}/dev/outbox`;

  async function getPermission() {
    return (await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'undetermined';
  }

  async function register() {
    if ((await getPermission()) === 'denied') return null;
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${createId()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    return token;
  }

  function onReceive(callback) {
    let lastId = null;
    let timer = null;
    let isSubscribed = true;

    async function reportNewPushes() {
      const response = await fetch(`${outboxUrl}?channel=push&after=${lastId ?? 0}`);
      const pushes = await response.json();
      const token = await AsyncStorage.getItem(TOKEN_KEY);
      // The first response holds the pushes from before the app started.
      const newPushes = lastId === null ? [] : pushes;
      lastId = pushes.at(-1)?.id ?? lastId ?? 0;
      for (const { payload } of newPushes) {
        if (isSubscribed && payload.token === token) callback(payload);
      }
    }

    async function pollOutbox() {
      if (useConnection.getState().isOnline) {
        await reportNewPushes().catch((error) => console.debug(`Cannot poll url=${outboxUrl}`, error));
      }
      if (isSubscribed) timer = setTimeout(pollOutbox, POLL_INTERVAL_MS);
    }

    pollOutbox();
    return () => {
      isSubscribed = false;
      clearTimeout(timer);
    };
  }

  async function send(userId, payload) {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    await fetch(outboxUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ channel: 'push', userId, payload: { ...payload, token } }),
    });
  }

  // There are no system notifications to tap or dismiss.
  return { getPermission, register, onReceive, send, onOpen: () => () => {}, dismissAll: async () => {} };
}
