import type { Mailer, MailMessage } from '@basswood/server';

export interface InMemoryMailer extends Mailer {
  messages: MailMessage[];
  /** Returns the sign-in code in the latest message to `email`. Throws if there is none. */
  getLatestCode(email: string): string;
}

export function createInMemoryMailer(onMessage?: (message: MailMessage) => void): InMemoryMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
      onMessage?.(message);
    },
    getLatestCode(email) {
      const message = messages.filter(({ to }) => to === email.toLowerCase()).at(-1);
      const code = message?.text.match(/^\d{6}$/m)?.[0];
      if (!code) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },
  };
}
