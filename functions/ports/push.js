/**
 * The push port, which is the server's half of PushService. Pass an adapter in functions/index.js;
 * test/contracts/pushContract.js checks it.
 *
 * A token names its platform's own push service:
 * - `android:<FCM registration token>`: send `path` in the message's data, on the channel 'default'.
 * - `ios:<APNs device token>`: send `path` as a custom key beside `aps`.
 * - `web:<PushSubscription as JSON>`: send the JSON of `{ title, body, path }`. The endpoint URL comes from a
 *   client, so reject any host that is not a browser vendor's push service.
 *
 * @typedef {object} PushPort
 * @property {(userId: string, payload: { token: string, title: string, body: string, path: string }) =>
 *   Promise<void>} send Resolves once the push service has accepted the notification. Throws a SendError when it
 *   certainly has not: 'rejected' for a token that is not valid, 'unavailable' otherwise. Calls may be concurrent.
 */

export {};
