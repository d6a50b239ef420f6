import { awaitWithTimeout } from '../platform/timeout.js';

// Shorter than the app's timeout for a call, so that a user who waits for a code gets the server's error.
const DEFAULT_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  return {
    /** `timeoutMs` limits the whole SMTP session. Nodemailer's own timeouts apply to each step. */
    async send({ to, subject, text }, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: DEFAULT_TIMEOUT_MS,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      });
      const message = { from: mailFrom, to: { name: '', address: to }, subject, text };
      await awaitWithTimeout(transport.sendMail(message), timeoutMs);
    },
  };
}
