import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { request } from 'undici';
import * as z from 'zod';
import type { Conditions } from '../faults';
import { newId } from './books';

/** PayPal's events trail the call that caused them, so a buyer who returns at once gets there first. */
const TRAIL_MS = 1500;
const RETRY_AFTER_MS = [1000, 4000, 15_000, 60_000];
const TIMEOUT_MS = 30_000;
const AT_ONCE = 8;

export interface WebhookEvent {
  event_type: string;
  resource_type: string;
  resource: object;
}

export interface Webhooks {
  setUrl(url: string | null): void;
  registration(id: string): object | undefined;
  /** Sends the event shortly. */
  announce(event: WebhookEvent): void;
  /** Sends the events now, and waits for the first try of each. */
  deliver(events: WebhookEvent[]): Promise<void>;
  /** Sends all that is waiting now, and waits for it. */
  flush(): Promise<void>;
  verify(requestText: string): boolean;
  stop(): void;
}

interface Delivery {
  body: string;
  failures: number;
}

const verifyRequest = z.object({
  auth_algo: z.string(),
  cert_url: z.url(),
  transmission_id: z.string(),
  transmission_sig: z.string(),
  transmission_time: z.string(),
  webhook_id: z.string(),
  webhook_event: z.record(z.string(), z.unknown()),
});

/** Indented, so that a receiver that serialises the event again fails verification, as it would with PayPal. */
const serialise = (event: object): string => JSON.stringify(event, null, 1);

function deliveryOf(event: WebhookEvent): Delivery {
  const envelope = { id: `WH-${newId()}`, event_version: '1.0', create_time: new Date().toISOString() };
  return { body: serialise({ ...envelope, ...event }), failures: 0 };
}

export function createWebhooks(webhookId: string, apiUrl: string, conditions: Conditions): Webhooks {
  const key = randomBytes(32);
  const limit = pLimit(AT_ONCE);
  const waiting = new Map<Delivery, NodeJS.Timeout>();
  let url: string | null = null;

  const dropped = (): boolean => conditions.faults.webhooks === 'drop';
  const sign = (...parts: string[]): string =>
    createHmac('sha256', key).update(parts.join('|')).digest('hex');

  async function post(body: string): Promise<boolean> {
    if (!url || dropped()) return true;
    const id = randomUUID();
    const time = new Date().toISOString();
    const response = await request(url, {
      method: 'POST',
      body,
      headersTimeout: TIMEOUT_MS,
      headers: {
        'Content-Type': 'application/json',
        'PayPal-Auth-Algo': 'SHA256withRSA',
        'PayPal-Cert-Url': `${apiUrl}/v1/notifications/certs/sandbox`,
        'PayPal-Transmission-Id': id,
        'PayPal-Transmission-Time': time,
        'PayPal-Transmission-Sig': sign(id, time, webhookId, body),
      },
    });
    await response.body.dump();
    return response.statusCode < 300;
  }

  function schedule(delivery: Delivery, delayMs: number | undefined): void {
    if (!url || dropped() || delayMs === undefined) return;
    waiting.set(delivery, setTimeout(() => void attempt(delivery), delayMs).unref());
  }

  async function attempt(delivery: Delivery): Promise<void> {
    clearTimeout(waiting.get(delivery));
    waiting.delete(delivery);
    const arrived = await limit(post, delivery.body).catch(() => false);
    if (!arrived) schedule(delivery, RETRY_AFTER_MS[delivery.failures++]);
  }

  return {
    setUrl(next) {
      url = next;
    },

    registration: (id) => (url && id === webhookId ? { id, url, event_types: [{ name: '*' }] } : undefined),

    announce: (event) => schedule(deliveryOf(event), TRAIL_MS),

    async deliver(events) {
      await Promise.all(events.map(deliveryOf).map(attempt));
    },

    async flush() {
      await Promise.all([...waiting.keys()].map(attempt));
    },

    verify(requestText) {
      const request = verifyRequest.parse(JSON.parse(requestText));
      const body = serialise(request.webhook_event);
      const expected = sign(request.transmission_id, request.transmission_time, request.webhook_id, body);
      return request.transmission_sig === expected && requestText.includes(body);
    },

    stop() {
      url = null;
      waiting.forEach((timer) => clearTimeout(timer));
    },
  };
}
