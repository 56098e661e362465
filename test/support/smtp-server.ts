import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createInMemoryMailer } from '../stand-ins/mailer';

const USERNAME = 'basswood@example.com';
/** Contains characters that a URL must percent-encode. */
const PASSWORD = 'p@ss/word:1';

/** Starts a real SMTP server on loopback that requires a login. Each `text` in `inbox` is a raw message. */
export async function startSmtpServer() {
  const inbox = createInMemoryMailer();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid login'));
    },
    async onData(stream, session, callback) {
      const rawMessage = await text(stream);
      const subject = rawMessage.match(/^Subject: (.*)$/m)?.[1] ?? '';
      await inbox.sendMail({ to: session.envelope.rcptTo[0].address, subject, text: rawMessage });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const credentials = `${encodeURIComponent(USERNAME)}:${encodeURIComponent(PASSWORD)}`;
  return {
    url: `smtp://${credentials}@127.0.0.1:${listener.address().port}`,
    inbox,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
