import { once } from 'node:events';
import { createServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import express, { type Express, type Router } from 'express';
import { controlRoutes, settlePending } from './controls';
import type { Conditions } from './faults';
import { openJournal } from './journal';
import { openInbox } from './mail/inbox';
import { inboxRoutes } from './mail/inbox-routes';
import { createSmtpServer } from './mail/smtp';
import { apiRoutes } from './paypal/api';
import { openBooks } from './paypal/books';
import { cardPageRoutes } from './paypal/card-page';
import { sendRefusal } from './paypal/refusals';
import { ACCOUNT, type StandIn } from './paypal/stand-in';
import { upgradeBooks } from './paypal/upgrade-books';
import { createWebhooks } from './paypal/webhooks';

const LOOPBACK = '127.0.0.1';

/** Longer than any client keeps an idle connection, so that only a fault ever drops one. */
const KEEP_ALIVE_MS = 15 * 60_000;

export interface SandboxOptions {
  port: number;
  /** Where the state is kept across restarts; without it, in memory only. */
  dataDir?: string;
  webhookUrl?: string;
  /** A second listener with the card page alone, for a phone on the same network. */
  cardPage?: { host: string; port: number; publicUrl: string };
  /** The time on PayPal's records, for a server whose clock is moved. */
  now?(): Date;
}

export interface Sandbox {
  url: string;
  smtpUrl: string;
  paypal: { apiUrl: string; clientId: string; clientSecret: string; webhookId: string };
  setWebhookUrl(url: string | null): void;
  /** Sends now the webhooks that would otherwise follow in a moment, and waits for their answers. */
  flushWebhooks(): Promise<void>;
  stop(): Promise<void>;
}

async function listen(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

async function close(server: HttpServer): Promise<void> {
  const closed = new Promise((resolve) => server.close(resolve));
  server.closeAllConnections();
  await closed;
}

function appOf(...routers: Router[]): Express {
  return express().set('etag', false).use(routers).use(sendRefusal);
}

/** The outside world on loopback: PayPal, its card page and a mail server. */
export async function startSandbox({
  port,
  dataDir,
  webhookUrl,
  cardPage,
  now = () => new Date(),
}: SandboxOptions): Promise<Sandbox> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  const url = `http://${LOOPBACK}:${await listen(server, port, LOOPBACK)}`;

  const journal = openJournal(dataDir);
  const conditions: Conditions = { faults: {} };
  const webhooks = createWebhooks(ACCOUNT.webhookId, url, conditions);
  const cardPageUrl = cardPage?.publicUrl ?? url;
  const standIn: StandIn = { books: openBooks(journal), conditions, webhooks, apiUrl: url, cardPageUrl, now };
  upgradeBooks(standIn);
  const inbox = openInbox(journal);
  const smtp = createSmtpServer(inbox, conditions);
  const home = express.Router().get('/', (_request, response) => response.redirect('/inbox'));
  const cardServer = createServer(appOf(cardPageRoutes(standIn)));
  server.on(
    'request',
    appOf(apiRoutes(standIn), cardPageRoutes(standIn), inboxRoutes(inbox), controlRoutes(standIn), home),
  );

  async function stop(): Promise<void> {
    webhooks.stop();
    await Promise.all([
      close(server),
      close(cardServer),
      new Promise<void>((resolve) => smtp.close(resolve)),
    ]);
    journal.close();
  }

  try {
    if (cardPage) await listen(cardServer, cardPage.port, cardPage.host);
    const smtpUrl = `smtp://${LOOPBACK}:${await listen(smtp.server, 0, LOOPBACK)}`;
    webhooks.setUrl(webhookUrl ?? null);
    // Faults end with the process, so what they held is now free.
    settlePending(standIn).forEach(webhooks.announce);
    const paypal = { apiUrl: url, ...ACCOUNT };
    return { url, smtpUrl, paypal, setWebhookUrl: webhooks.setUrl, flushWebhooks: webhooks.flush, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
