import * as z from 'zod';
import { amountInCents, amountText, CURRENCY } from './amounts';
import { accepted, type Outcome } from './outcome';
import { judge, type Send } from './transport';

const ITEM_STATUSES = [
  'PENDING',
  'SUCCESS',
  'UNCLAIMED',
  'ONHOLD',
  'FAILED',
  'RETURNED',
  'BLOCKED',
  'REFUNDED',
  'REVERSED',
  'UNRECOGNISED',
] as const;

export type PayoutStatus = (typeof ITEM_STATUSES)[number];

/** The one item of a batch. A batch that "succeeded" has not necessarily paid; its item decides. */
export interface PayoutState {
  /** FAILED also stands for a denied batch, PENDING for a batch that shows no item yet. */
  status: PayoutStatus;
  itemId: string | null;
  feeCents: number | null;
  /** PayPal's code for what went wrong, such as RECEIVER_UNREGISTERED. */
  issue: string | null;
}

export interface NewPayout {
  senderBatchId: string;
  orderId: string;
  receiver: string;
  cents: number;
}

/** PayPal has seen this batch id and will not say where. It may have paid, so only an admin can go on. */
export interface UntraceableDuplicate {
  kind: 'duplicate';
}

export interface Payouts {
  /** Queues one item. A batch id that PayPal has seen gives the first batch again. */
  createPayout(payout: NewPayout): Promise<Outcome<{ batchId: string }> | UntraceableDuplicate>;
  getPayout(batchId: string): Promise<Outcome<PayoutState>>;
  /** For an UNCLAIMED item only. Whatever this answers, resend only after reading RETURNED. */
  cancelPayoutItem(itemId: string): Promise<Outcome<PayoutState>>;
}

const STATUS_SPELLINGS: Record<string, PayoutStatus> = { ON_HOLD: 'ONHOLD', DENIED: 'FAILED' };

const itemReply = z
  .object({
    payout_item_id: z.string(),
    transaction_status: z.string().default('PENDING'),
    payout_item_fee: z.object({ value: amountInCents }).optional(),
    errors: z.object({ name: z.string() }).optional(),
  })
  .transform((item): PayoutState => ({
    status:
      ITEM_STATUSES.find((status) => status === item.transaction_status) ??
      STATUS_SPELLINGS[item.transaction_status] ??
      'UNRECOGNISED',
    itemId: item.payout_item_id,
    feeCents: item.payout_item_fee?.value ?? null,
    issue: item.errors?.name ?? null,
  }));

const batchReply = z
  .object({
    batch_header: z.object({ batch_status: z.string() }),
    items: z.array(itemReply).optional(),
  })
  .transform(({ batch_header: header, items }): PayoutState => {
    const item = items?.[0] ?? { status: 'PENDING', itemId: null, feeCents: null, issue: null };
    return header.batch_status === 'DENIED'
      ? { ...item, status: 'FAILED', issue: item.issue ?? 'BATCH_DENIED' }
      : item;
  });

const queuedReply = z
  .object({ batch_header: z.object({ payout_batch_id: z.string() }) })
  .transform((batch) => ({ batchId: batch.batch_header.payout_batch_id }));

const duplicateReply = z.object({
  name: z.literal('USER_BUSINESS_ERROR'),
  details: z.array(
    z.object({ field: z.string().optional(), link: z.array(z.object({ href: z.string() })).optional() }),
  ),
});

function payoutRequest(payout: NewPayout): object {
  return {
    sender_batch_header: {
      sender_batch_id: payout.senderBatchId,
      email_subject: 'Your campus sale was paid',
    },
    items: [
      {
        recipient_type: 'EMAIL',
        receiver: payout.receiver,
        sender_item_id: payout.orderId,
        amount: { currency: CURRENCY, value: amountText(payout.cents) },
      },
    ],
  };
}

export function createPayouts(send: Send): Payouts {
  return {
    async createPayout(payout) {
      const json = JSON.stringify(payoutRequest(payout));
      const reply = await send({ method: 'POST', path: '/v1/payments/payouts', json });
      const details =
        reply.kind === 'ok' ? duplicateReply.safeParse(reply.value.body).data?.details : undefined;
      const duplicate = details?.find(({ field }) => field?.toUpperCase() === 'SENDER_BATCH_ID');
      if (!duplicate) return judge(reply, queuedReply);
      const batchId = duplicate.link?.[0]?.href.match(/\/payouts\/([\w-]+)/)?.[1];
      return batchId ? accepted({ batchId }) : { kind: 'duplicate' };
    },

    async getPayout(batchId) {
      const path = `/v1/payments/payouts/${encodeURIComponent(batchId)}`;
      return judge(await send({ method: 'GET', path }), batchReply);
    },

    async cancelPayoutItem(itemId) {
      const path = `/v1/payments/payouts-item/${encodeURIComponent(itemId)}/cancel`;
      return judge(await send({ method: 'POST', path }), itemReply);
    },
  };
}
