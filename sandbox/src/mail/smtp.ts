import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Conditions } from '../faults';
import type { Inbox } from './inbox';

const outage = (): Error =>
  Object.assign(new Error('The sandbox mail server is down'), { responseCode: 421 });

/** A mail server that delivers nothing and keeps everything. */
export function createSmtpServer(inbox: Inbox, conditions: Conditions): SMTPServer {
  async function receive(message: NodeJS.ReadableStream, recipients: string[]): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(message));
    for (const to of recipients) inbox.add({ to, subject, text: text.trimEnd() });
    if (conditions.faults.smtp === 'lost_reply') throw outage();
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, done) => done(conditions.faults.smtp === 'down' ? outage() : null),
    onData(message, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receive(message, recipients).then(() => done(), done);
    },
  });
  // A sender that dies in mid-message resets its connection, which is no reason to stop.
  server.on('error', () => undefined);
  return server;
}
