/**
 * The email port. createSmtpSender.js implements it, and test/contracts/emailContract.js checks an adapter.
 *
 * @typedef {object} Email
 * @property {string} to One address.
 * @property {string} fromName The sender's display name. Like `subject`, it is user text: encode it.
 * @property {string} subject
 * @property {string} text
 * @property {string} [html]
 * @property {Record<string, string>} [headers] Additional headers, such as List-Unsubscribe.
 *
 * @typedef {object} EmailPort
 * @property {(email: Email) => Promise<void>} send Resolves once the provider has accepted the email. Throws a
 *   SendError when it certainly has not, and never repeats an email by itself. Calls may be concurrent.
 */

export {};
