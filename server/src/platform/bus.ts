import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Rows } from './database';
import { connectionConfig } from './pool';
import type { DatabaseSettings } from './settings';
import { sql } from './sql';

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
const MS_BETWEEN_STATEMENTS = 40;

function drop(client: pg.Client | undefined): void {
  client?.connection.stream.destroy();
}

export async function openBus(settings: DatabaseSettings, rows: Rows, log: Logger): Promise<Bus> {
  const { databaseUrl, databaseTimeoutMs } = settings;
  const local = new EventEmitter().setMaxListeners(0);
  const origin = randomUUID();
  let listener: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  const unsent: string[] = [];
  let sending = Promise.resolve();
  let sentAt = 0;

  async function listen(): Promise<void> {
    // The embedded database has one process, and so nobody to hear from.
    if (!databaseUrl) return;
    const client = new pg.Client({
      ...connectionConfig(databaseUrl, settings),
      query_timeout: databaseTimeoutMs / 2,
    });
    listener = client;
    // A connection that only listens would never notice going silent.
    const heartbeat = setInterval(
      () => client.query('SELECT 1').catch(() => drop(client)),
      databaseTimeoutMs / 2,
    );
    client.on('error', (err) => closed || log.warn({ err }, 'event listener lost its connection'));
    client.once('end', () => {
      clearInterval(heartbeat);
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
      () => {
        log.info('event listener is back');
        local.emit(BUS_RECONNECTED);
      },
      () => drop(listener),
    );
  }

  /** One statement takes all that was published meanwhile, so a busy process spaces them out. */
  function tellOthers(message: string): Promise<void> {
    if (unsent.push(message) > 1) return sending;
    sending = sending.then(async () => {
      await pause(Math.max(0, sentAt + MS_BETWEEN_STATEMENTS - performance.now()));
      sentAt = performance.now();
      await rows(
        sql`SELECT pg_notify(${POSTGRES_CHANNEL}, message) FROM unnest(${unsent.splice(0)}::text[]) message`,
      ).catch((err: unknown) => log.warn({ err }, 'could not tell the other processes'));
    });
    return sending;
  }

  await listen();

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
      drop(listener);
    },
  };
}
