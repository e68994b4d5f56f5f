import { createTransport } from 'nodemailer';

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

const TIMEOUT_MS = 10_000;

export function createMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const defaults = {
    pool: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 3 * TIMEOUT_MS,
  };
  // Beside an address, nodemailer reads options only from its query.
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);
  return {
    async send({ to, ...content }) {
      await transport.sendMail({ from, to: { name: '', address: to }, ...content });
    },
    close: () => transport.close(),
  };
}
