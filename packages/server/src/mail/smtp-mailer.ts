import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** A user waits for each message, and nodemailer's default timeouts are up to ten minutes. */
const TIMEOUT_MS = 15_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
