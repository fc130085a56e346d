// The service worker of the browser's PushService. A push message is the JSON of { title, body, path }.
function listWindows() {
  return self.clients.matchAll({ type: 'window', includeUncontrolled: true });
}

async function showPayload(payload) {
  const focusedWindow = (await listWindows()).find((client) => client.focused);
  if (focusedWindow) focusedWindow.postMessage({ type: 'receive', payload });
  else await self.registration.showNotification(payload.title, { body: payload.body, data: payload });
}

async function openPayload(payload) {
  const [appWindow] = await listWindows();
  if (!appWindow) {
    await self.clients.openWindow(payload.path);
    return;
  }
  appWindow.postMessage({ type: 'open', payload });
  await appWindow.focus();
}

self.addEventListener('push', (event) => event.waitUntil(showPayload(event.data.json())));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPayload(event.notification.data));
});
