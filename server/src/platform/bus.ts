import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Query } from './database';

/** Tells every server process of an event. Delivery to the others is best effort: the database is the record. */
export interface Bus {
  publish(channel: string, payload: unknown): Promise<void>;
  subscribe<Payload>(channel: string, handler: (payload: Payload) => void): () => void;
  close(): Promise<void>;
}

/** Raised in a process that lost the others for a while, and so may have missed events. */
export const BUS_RECONNECTED = 'bus-reconnected';

const POSTGRES_CHANNEL = 'campus_market';
const RECONNECT_MS = 500;

export async function openBus(databaseUrl: string | undefined, query: Query, log: Logger): Promise<Bus> {
  const local = new EventEmitter().setMaxListeners(0);
  const origin = randomUUID();
  let listener: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  const unsent: string[] = [];
  let sending = Promise.resolve();

  async function listen(): Promise<void> {
    const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    listener = client;
    client.on('error', (error) => log.warn({ err: error }, 'event listener lost its connection'));
    client.once('end', () => {
      if (!closed) retry = setTimeout(reconnect, RECONNECT_MS);
    });
    client.on('notification', ({ payload }) => {
      const event = JSON.parse(payload ?? '{}') as { origin: string; channel: string; payload: unknown };
      if (event.origin !== origin) local.emit(event.channel, event.payload);
    });
    await client.connect();
    await client.query(`LISTEN ${POSTGRES_CHANNEL}`);
  }

  function reconnect(): void {
    listen().then(
      () => local.emit(BUS_RECONNECTED),
      () => listener?.end(),
    );
  }

  /** One statement at a time, which takes all that was published meanwhile. */
  function tellOthers(message: string): Promise<void> {
    if (unsent.push(message) > 1) return sending;
    sending = sending.then(async () => {
      await nextTurn();
      await query('SELECT pg_notify($1, message) FROM unnest($2::text[]) message', [
        POSTGRES_CHANNEL,
        unsent.splice(0),
      ]).catch((err: unknown) => log.warn({ err }, 'could not tell the other processes'));
    });
    return sending;
  }

  // The embedded database has one process, and so nobody to tell.
  if (databaseUrl) await listen();

  return {
    async publish(channel, payload) {
      local.emit(channel, payload);
      if (databaseUrl) await tellOthers(JSON.stringify({ origin, channel, payload }));
    },
    subscribe(channel, handler) {
      local.on(channel, handler);
      return () => local.off(channel, handler);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await sending;
      await listener?.end();
    },
  };
}
