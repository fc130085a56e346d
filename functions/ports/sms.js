/**
 * The SMS port. Pass an adapter in functions/index.js; test/contracts/smsContract.js checks it.
 *
 * @typedef {object} SmsPort
 * @property {(sms: { to: string, text: string }) => Promise<void>} send `to` is in E.164. Resolves once the
 *   provider has accepted the message. Throws a SendError when it certainly has not, and never repeats a
 *   message by itself. Calls may be concurrent.
 * @property {(request: { headers: object, rawBody: Buffer }) => Promise<{ from: string, text: string } | null>}
 *   parseInbound Reads the provider's webhook request to the `smsInbound` function, which handles STOP and START.
 *   Resolves to null unless the request's signature is valid. `from` is in E.164.
 */

export {};
