import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. It collects `{ to, subject, text }`, confirms each mail after
 * `replyDelayMs`, and refuses mail while `isDown`.
 */
export async function startSmtpInbox() {
  const inbox = { messages: [], isDown: false, replyDelayMs: 0 };

  async function receiveMessage(stream, session) {
    const { subject, text } = await PostalMime.parse(await buffer(stream));
    if (inbox.isDown) throw new Error('Mailbox unavailable');
    inbox.messages.push({ to: session.envelope.rcptTo[0].address, subject, text });
    if (inbox.replyDelayMs > 0) await sleep(inbox.replyDelayMs);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => receiveMessage(stream, session).then(() => done(), done),
  });
  // A client that is killed mid-session resets its connection.
  smtpServer.on('error', () => {});
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${tcpServer.address().port}`,
    getLastCode: (address) => inbox.messages.findLast(({ to }) => to === address).text.match(/\b\d{6}\b/)[0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  });
}
