// PushService on the browser's Push API. createPushService.js documents the interface.
const WORKER_URL = '/push-worker.js';

/** `webPushKey` is the public VAPID key of the server's push adapter. */
export function createPushService({ webPushKey }) {
  const isAvailable = Boolean(webPushKey) && 'PushManager' in window;

  function subscribeToWorker(type, callback) {
    if (!isAvailable) return () => {};
    function handleMessage({ data }) {
      if (data.type === type) callback(data.payload);
    }
    navigator.serviceWorker.addEventListener('message', handleMessage);
    return () => navigator.serviceWorker.removeEventListener('message', handleMessage);
  }

  return {
    async getPermission() {
      if (!isAvailable) return 'unavailable';
      return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
    },
    async register() {
      if (!isAvailable || (await Notification.requestPermission()) !== 'granted') return null;
      await navigator.serviceWorker.register(WORKER_URL);
      const { pushManager } = await navigator.serviceWorker.ready;
      const subscription = await pushManager.subscribe({
        userVisibleOnly: true,
        applicationServerKey: webPushKey,
      });
      return `web:${JSON.stringify(subscription)}`;
    },
    onReceive: (callback) => subscribeToWorker('receive', callback),
    onOpen: (callback) => subscribeToWorker('open', callback),
    async send(_userId, payload) {
      const registration = await navigator.serviceWorker.ready;
      await registration.showNotification(payload.title, { body: payload.body, data: payload });
    },
    async dismissAll() {
      if (!isAvailable) return;
      const registration = await navigator.serviceWorker.getRegistration();
      for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
    },
  };
}
