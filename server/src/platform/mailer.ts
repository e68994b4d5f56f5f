import { setTimeout as pause } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import pLimit from 'p-limit';
import { withDeadline } from './deadline';
import { createMailPace } from './mail-pace';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Somebody is waiting for a `code`, so it goes first. `bulk` mail goes last. */
  send(mail: Mail, urgency?: 'code' | 'ordinary' | 'bulk'): Promise<void>;
  close(): void;
}

interface MailSettings {
  smtpUrl: string;
  mailFrom: string;
  outsideTimeoutMs: number;
}

type Refusal = { command?: string; response?: string } | undefined;

// As many as a Microsoft 365 relay allows.
const CONNECTIONS = 3;
const CODE_RETRY_PAUSES_MS = [250, 750, 2000];
const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/i;
const THROTTLED = /\brate\b|too many|too quickly|throttl|(?:connections?|sending|relay) limit/i;
const NO_MAILBOX = /\b5\.1\.(?:1|3|10)\b|no such (?:user|mailbox)|user unknown|unknown user|does not exist/i;

/** Relays also answer 550 for their rate limits and for refused relaying, which pass or get mended. */
export function isMissingMailbox(error: unknown): boolean {
  const { command, response = '' } = (error as Refusal) ?? {};
  return command === 'RCPT TO' && response.startsWith('5') && NO_MAILBOX.test(response);
}

function isThrottled(error: unknown): boolean {
  return THROTTLED.test((error as Refusal)?.response ?? '');
}

/** Beside an address, nodemailer reads options only from its query. */
export function relayAddress({ smtpUrl, outsideTimeoutMs }: Omit<MailSettings, 'mailFrom'>): URL {
  const url = new URL(smtpUrl);
  const defaults = {
    pool: true,
    maxConnections: CONNECTIONS,
    connectionTimeout: outsideTimeoutMs,
    greetingTimeout: outsideTimeoutMs,
    dnsTimeout: outsideTimeoutMs,
    socketTimeout: 3 * outsideTimeoutMs,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const hasPassword = url.password !== '' || url.searchParams.has('auth.pass');
  if (hasPassword && !LOOPBACK.test(url.hostname)) {
    url.searchParams.set('requireTLS', 'true');
    for (const name of ['ignoreTLS', 'opportunisticTLS']) url.searchParams.delete(name);
  }
  return url;
}

/** `onFailure` hears of every failure that is the relay's, and not one recipient's. */
export function createMailer(settings: MailSettings, onFailure?: (error: unknown) => void): Mailer {
  const { mailFrom: from, outsideTimeoutMs } = settings;
  const relay = relayAddress(settings);
  const transport = createTransport(relay.href);
  const pace = createMailPace();
  // One connection stays free for codes.
  const otherMail = pLimit(Math.max(1, Number(relay.searchParams.get('maxConnections')) - 1));
  const bulkMail = pLimit(1);

  async function deliver({ to, ...content }: Mail): Promise<void> {
    try {
      await transport.sendMail({ from, to: { name: '', address: to }, ...content });
      pace.sent();
    } catch (error) {
      if (isThrottled(error) && (error as Refusal)?.command !== 'CONN') pace.throttled();
      throw error;
    }
  }

  function deliverCode(mail: Mail, [waitMs, ...laterWaits] = CODE_RETRY_PAUSES_MS): Promise<void> {
    return deliver(mail).catch(async (error: unknown) => {
      if (!waitMs || !isThrottled(error)) throw error;
      await pause(waitMs);
      return deliverCode(mail, laterWaits);
    });
  }

  async function deliverInTurn(mail: Mail): Promise<void> {
    await pace.turn();
    await otherMail(() => withDeadline(deliver(mail), 3 * outsideTimeoutMs, 'The mail server'));
  }

  const ways = {
    code: (mail: Mail) => withDeadline(deliverCode(mail), outsideTimeoutMs, 'The mail server'),
    ordinary: deliverInTurn,
    bulk: (mail: Mail) => bulkMail(deliverInTurn, mail),
  };

  return {
    send: (mail, urgency = 'ordinary') =>
      ways[urgency](mail).catch((error: unknown) => {
        if (!isMissingMailbox(error)) onFailure?.(error);
        throw error;
      }),
    close: () => transport.close(),
  };
}
