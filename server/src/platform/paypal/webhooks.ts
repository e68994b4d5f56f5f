import type { IncomingHttpHeaders } from 'node:http';
import * as z from 'zod';
import { accepted, type Accepted, type Outcome, type Unknown, unknown } from './outcome';
import { judge, type Send } from './transport';

/** What an event is about. It is only a cue: read the current state from PayPal before acting. */
export type WebhookSubject =
  | { kind: 'order'; orderId: string }
  | { kind: 'refund'; refundId: string; captureId: string | null }
  | { kind: 'payout'; batchId: string; senderBatchId: string | null }
  | { kind: 'chargeback'; captureIds: string[]; caseId?: string }
  | { kind: 'other' };

export interface WebhookEvent {
  id: string;
  type: string;
  subject: WebhookSubject;
}

/** What the server acts on. Without one of them, that news waits for the next poll. */
const WANTED_EVENTS = [
  'CHECKOUT.ORDER.APPROVED',
  'PAYMENT.REFUND.FAILED',
  ...['COMPLETED', 'DECLINED', 'REFUNDED', 'REVERSED'].map((end) => `PAYMENT.CAPTURE.${end}`),
  ...['SUCCEEDED', 'UNCLAIMED', 'FAILED', 'RETURNED', 'REFUNDED'].map((end) => `PAYMENT.PAYOUTS-ITEM.${end}`),
  ...['CREATED', 'UPDATED', 'RESOLVED'].map((end) => `CUSTOMER.DISPUTE.${end}`),
];

export interface RegisteredWebhook {
  url: string;
  missingEvents: string[];
}

export interface Webhooks {
  /** What PayPal has under PAYPAL_WEBHOOK_ID. */
  getWebhook(): Promise<Outcome<RegisteredWebhook>>;
  /** Gives the event, or null for a request that PayPal did not sign. */
  verifyWebhook(headers: IncomingHttpHeaders, body: Buffer): Promise<Accepted<WebhookEvent | null> | Unknown>;
}

const signatureHeaders = z
  .object({
    'paypal-auth-algo': z.string(),
    'paypal-cert-url': z.string(),
    'paypal-transmission-id': z.string(),
    'paypal-transmission-sig': z.string(),
    'paypal-transmission-time': z.string(),
  })
  .transform((headers) => ({
    auth_algo: headers['paypal-auth-algo'],
    cert_url: headers['paypal-cert-url'],
    transmission_id: headers['paypal-transmission-id'],
    transmission_sig: headers['paypal-transmission-sig'],
    transmission_time: headers['paypal-transmission-time'],
  }));

const resourceSchema = z
  .object({
    id: z.string(),
    links: z.array(z.object({ rel: z.string(), href: z.string() })),
    supplementary_data: z.object({ related_ids: z.object({ order_id: z.string().optional() }).optional() }),
    dispute_id: z.string(),
    payout_batch_id: z.string(),
    sender_batch_id: z.string(),
    batch_header: z.object({
      payout_batch_id: z.string(),
      sender_batch_header: z.object({ sender_batch_id: z.string().optional() }).optional(),
    }),
    disputed_transactions: z.array(z.object({ seller_transaction_id: z.string().optional() })),
  })
  .partial();

const eventSchema = z.object({ id: z.string(), event_type: z.string(), resource: resourceSchema.catch({}) });
const verdictReply = z.object({ verification_status: z.string() });

const registrationReply = z
  .object({ url: z.string(), event_types: z.array(z.object({ name: z.string() })) })
  .transform(({ url, event_types: types }): RegisteredWebhook => ({
    url,
    missingEvents: WANTED_EVENTS.filter(
      (wanted) => !types.some(({ name }) => name === '*' || name === wanted),
    ),
  }));

function subjectOf({ event_type: type, resource }: z.infer<typeof eventSchema>): WebhookSubject {
  const upLink = resource.links?.find(({ rel }) => rel === 'up');
  const captureId = upLink?.href.match(/\/captures\/([\w-]+)/)?.[1] ?? null;

  if (type === 'PAYMENT.CAPTURE.REVERSED') {
    return { kind: 'chargeback', captureIds: captureId ? [captureId] : [] };
  }
  if (type.startsWith('CUSTOMER.DISPUTE.')) {
    const captureIds = (resource.disputed_transactions ?? []).flatMap(
      (each) => each.seller_transaction_id ?? [],
    );
    return { kind: 'chargeback', captureIds, caseId: resource.dispute_id };
  }
  if (resource.id && (type === 'PAYMENT.CAPTURE.REFUNDED' || type.startsWith('PAYMENT.REFUND.'))) {
    return { kind: 'refund', refundId: resource.id, captureId };
  }
  const batchId = resource.payout_batch_id ?? resource.batch_header?.payout_batch_id;
  if (batchId) {
    const senderBatchId =
      resource.sender_batch_id ?? resource.batch_header?.sender_batch_header?.sender_batch_id;
    return { kind: 'payout', batchId, senderBatchId: senderBatchId ?? null };
  }
  const orderId = type.startsWith('CHECKOUT.ORDER.')
    ? resource.id
    : resource.supplementary_data?.related_ids?.order_id;
  return orderId ? { kind: 'order', orderId } : { kind: 'other' };
}

function readEvent(text: string): WebhookEvent | null {
  try {
    const event = eventSchema.parse(JSON.parse(text));
    return { id: event.id, type: event.event_type, subject: subjectOf(event) };
  } catch {
    return null;
  }
}

/** What a request that looks like PayPal's says. Unverified, so fit only for deciding to ignore it. */
export function claimedEvent(headers: IncomingHttpHeaders, body: Buffer): WebhookEvent | null {
  return signatureHeaders.safeParse(headers).success ? readEvent(body.toString('utf8')) : null;
}

export function createWebhooks(send: Send, webhookId: string): Webhooks {
  return {
    async getWebhook() {
      const path = `/v1/notifications/webhooks/${encodeURIComponent(webhookId)}`;
      return judge(await send({ method: 'GET', path }), registrationReply);
    },

    async verifyWebhook(headers, body) {
      const text = body.toString('utf8');
      const signature = signatureHeaders.safeParse(headers).data;
      // Parsing first also proves that the text is one JSON value, which cannot add keys to the request below.
      const event = readEvent(text);
      if (!signature || !event) return accepted(null);

      // The signature covers the bytes received, so they are spliced in and never serialised again.
      const json = `{"webhook_event":${text},${JSON.stringify({ ...signature, webhook_id: webhookId }).slice(1)}`;
      const reply = await send({ method: 'POST', path: '/v1/notifications/verify-webhook-signature', json });
      const verdict = judge(reply, verdictReply);
      if (verdict.kind === 'unknown') return verdict;
      if (verdict.kind === 'ok')
        return accepted(verdict.value.verification_status === 'SUCCESS' ? event : null);
      return verdict.status === 400 ? accepted(null) : unknown(`PayPal would not verify: ${verdict.issue}`);
    },
  };
}
