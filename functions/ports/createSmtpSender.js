import { SendError } from './SendError.js';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;

const SETUP_ERROR_CODES = ['EDNS', 'ETLS', 'EAUTH'];
const SETUP_TIMEOUT_TYPES = ['CONNECT_TIMEOUT', 'GREETING_TIMEOUT', 'UPGRADE_TIMEOUT'];
const MESSAGE_COMMANDS = ['RCPT TO', 'DATA'];

/** Returns the SendError kind for a nodemailer `error`, or null if the server may have accepted the email. */
function classifyError({ code, command, responseCode, syscall, timeoutType }) {
  if (responseCode)
    return responseCode >= 500 && MESSAGE_COMMANDS.includes(command) ? 'rejected' : 'unavailable';
  if (code === 'EENVELOPE') return 'rejected';
  // The pool reports a connection that closed before the email started as ECONNECTION without a command.
  const isSetupFailure =
    syscall === 'connect' ||
    SETUP_ERROR_CODES.includes(code) ||
    SETUP_TIMEOUT_TYPES.includes(timeoutType) ||
    (code === 'ECONNECTION' && !command);
  return isSetupFailure ? 'unavailable' : null;
}

/** Implements the email port over pooled SMTP. nodemailer loads on the first send, to keep cold starts short. */
export function createSmtpSender({ url, user, password, from }) {
  let transportPromise;

  async function createTransport() {
    const { default: nodemailer } = await import('nodemailer');
    const { protocol, hostname, port } = new URL(url);
    return nodemailer.createTransport({
      host: hostname,
      port: Number(port) || undefined,
      secure: protocol === 'smtps:',
      // Credentials never travel unencrypted.
      requireTLS: Boolean(user),
      auth: user ? { user, pass: password } : undefined,
      pool: true,
      maxConnections: MAX_CONNECTION_COUNT,
      // The pool requeues only an email that has not started, as when the server dropped an idle connection.
      maxRequeues: 1,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    });
  }

  return {
    async send({ to, fromName, subject, text, html, headers }) {
      transportPromise ??= createTransport();
      const transport = await transportPromise;
      try {
        await transport.sendMail({
          from: { name: fromName, address: from },
          to: { address: to },
          subject,
          text,
          html,
          headers,
        });
      } catch (error) {
        const kind = classifyError(error);
        throw kind ? new SendError(kind, { cause: error }) : error;
      }
    },
    async close() {
      (await transportPromise)?.close();
    },
  };
}
