/** Implements the email port over SMTP. nodemailer loads on the first send, to keep cold starts short. */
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
    });
  }

  return {
    async send({ to, fromName, subject, text, html, headers }) {
      transportPromise ??= createTransport();
      const transport = await transportPromise;
      await transport.sendMail({
        from: { name: fromName, address: from },
        to: { address: to },
        subject,
        text,
        html,
        headers,
      });
    },
    async close() {
      (await transportPromise)?.close();
    },
  };
}
