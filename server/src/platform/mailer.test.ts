import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createMailer, isMissingMailbox, relayAddress } from './mailer';

const refusal = (message) => Object.assign(new Error(message), { responseCode: 550 });
const mailTo = (name) => ({ to: `${name}@state.edu`, subject: 'Hello', text: 'Hello' });

async function relayWith({ refuse = (_address) => null, ...options } = {}) {
  const received = [];
  const relay = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) => done(refuse(address)),
    onData(stream, { envelope }, done) {
      received.push(envelope.rcptTo[0].address.split('@')[0]);
      stream.on('end', () => done()).resume();
    },
    ...options,
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://127.0.0.1:${relay.server.address().port}`;
  const mailer = createMailer({ smtpUrl, mailFrom: 'market@state.edu', outsideTimeoutMs: 10_000 });
  onTestFinished(() => (mailer.close(), relay.close()));
  return { mailer, received };
}

it('sends everything through a relay that allows three connections, and a code ahead of the backlog', async () => {
  const { mailer, received } = await relayWith({ maxClients: 3 });
  const backlog = Array.from({ length: 30 }, (_, at) =>
    mailer.send(mailTo(at), at % 2 ? 'bulk' : 'ordinary'),
  );
  await Promise.all([...backlog, mailer.send(mailTo('code'), 'code')]);
  expect(received).toHaveLength(31);
  expect(received.indexOf('code')).toBeLessThan(15);
});

it('tries a code again after a rate limit, and slows other mail down to leave room for codes', async () => {
  let refusals = 1;
  const refuse = () => (refusals-- > 0 ? refusal('5.7.0 Sending rate exceeded') : null);
  const { mailer, received } = await relayWith({ refuse });
  await mailer.send(mailTo('first-code'), 'code');
  await mailer.send(mailTo('notice'));
  mailer.send(mailTo('waiting')).catch(() => {});
  for (const name of ['second-code', 'third-code']) await mailer.send(mailTo(name), 'code');
  expect(received).toEqual(['first-code', 'notice', 'second-code', 'third-code']);
});

it.each([
  ['5.1.1 The email account that you tried to reach does not exist', true],
  ['No such user here', true],
  ['5.4.5 Daily sending limit exceeded', false],
  ['5.7.1 Relaying denied', false],
  ['Requested action not taken', false],
])('takes "550 %s" for a missing mailbox: %s', async (words, missing) => {
  const { mailer } = await relayWith({ refuse: () => refusal(words) });
  expect(await mailer.send(mailTo('someone')).catch(isMissingMailbox)).toBe(missing);
});

it.each([
  ['smtp://user:secret@mail.example.edu:587', 'true'],
  ['smtp://user:secret@mail.example.edu?requireTLS=false&ignoreTLS=true', 'true'],
  ['smtp://user:secret@127.0.0.1.example.edu', 'true'],
  ['smtp://user:secret@127.0.0.1:25', null],
  ['smtp://user:secret@localhost:25', null],
  ['smtp://mail.example.edu', null],
])('for %s, requireTLS is %s', (smtpUrl, required) => {
  const options = relayAddress({ smtpUrl, outsideTimeoutMs: 1000 }).searchParams;
  expect([options.get('requireTLS'), options.get('ignoreTLS')]).toEqual([required, null]);
});
