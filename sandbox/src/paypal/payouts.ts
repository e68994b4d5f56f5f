import { Router } from 'express';
import * as z from 'zod';
import type { Faults } from '../faults';
import { follow, newId, type Payout } from './books';
import { centsOf, decimalText, dollars } from './money';
import { found, Refusal, sendCreated } from './refusals';
import type { StandIn } from './stand-in';
import type { WebhookEvent } from './webhooks';

const FEE_CENTS = 25;

const STATUS_UNDER: Record<NonNullable<Faults['payout']>, Payout['status']> = {
  fail: 'FAILED',
  pending: 'PENDING',
  unclaimed: 'UNCLAIMED',
  lost_reply: 'SUCCESS',
  // A payout that was already queued has its funds.
  no_funds: 'SUCCESS',
};

const ERROR_OF: Partial<Record<Payout['status'], string>> = {
  FAILED: 'RECEIVER_ACCOUNT_LOCKED',
  UNCLAIMED: 'RECEIVER_UNREGISTERED',
};

const payoutRequest = z.object({
  sender_batch_header: z.object({ sender_batch_id: z.string().min(1).max(256) }),
  items: z.tuple([
    z.object({
      recipient_type: z.literal('EMAIL'),
      receiver: z.string().max(127).includes('@'),
      sender_item_id: z.string().max(63).optional(),
      amount: z.object({ currency: z.literal('USD'), value: decimalText }),
    }),
  ]),
});

const amount = (cents: number): object => ({ currency: 'USD', value: dollars(cents) });

const batchUrl = (apiUrl: string, { batchId }: Payout): string => `${apiUrl}/v1/payments/payouts/${batchId}`;

function statusNow({ conditions: { faults } }: StandIn): Payout['status'] {
  return faults.payout ? STATUS_UNDER[faults.payout] : 'SUCCESS';
}

function itemView(payout: Payout): object {
  const error = ERROR_OF[payout.status];
  return {
    payout_item_id: payout.itemId,
    payout_batch_id: payout.batchId,
    sender_batch_id: payout.senderBatchId,
    transaction_status: payout.status,
    payout_item_fee: amount(payout.status === 'PENDING' || payout.status === 'FAILED' ? 0 : FEE_CENTS),
    payout_item: {
      recipient_type: 'EMAIL',
      receiver: payout.receiver,
      sender_item_id: payout.senderItemId,
      amount: amount(payout.cents),
    },
    errors: error && {
      name: error,
      message: 'The sandbox was told not to pay this.',
      debug_id: payout.itemId,
    },
  };
}

function batchView(
  { apiUrl }: StandIn,
  payout: Payout,
  status: 'PENDING' | 'PROCESSING' | 'SUCCESS',
): object {
  return {
    batch_header: {
      payout_batch_id: payout.batchId,
      batch_status: status,
      sender_batch_header: { sender_batch_id: payout.senderBatchId },
    },
    items: status === 'PENDING' ? undefined : [itemView(payout)],
    links: [{ rel: 'self', method: 'GET', href: batchUrl(apiUrl, payout) }],
  };
}

function savePayout({ books }: StandIn, payout: Payout): WebhookEvent {
  books.payouts.set(payout.batchId, payout);
  const outcome = payout.status === 'SUCCESS' ? 'SUCCEEDED' : payout.status;
  return {
    event_type: `PAYMENT.PAYOUTS-ITEM.${outcome}`,
    resource_type: 'payouts_item',
    resource: itemView(payout),
  };
}

function queuePayout(standIn: StandIn, body: unknown): Payout {
  const { books, apiUrl, webhooks } = standIn;
  const { sender_batch_header: header, items } = payoutRequest.parse(body);
  const [item] = items;
  const earlier = follow(books.batchOfSenderId, header.sender_batch_id, books.payouts);
  if (earlier) {
    const link = [{ rel: 'self', method: 'GET', href: batchUrl(apiUrl, earlier) }];
    throw new Refusal(400, 'USER_BUSINESS_ERROR', [
      { field: 'SENDER_BATCH_ID', issue: 'This id was used before.', link },
    ]);
  }
  if (standIn.conditions.faults.payout === 'no_funds') throw new Refusal(422, 'INSUFFICIENT_FUNDS');
  const payout: Payout = {
    batchId: newId(),
    itemId: newId(),
    senderBatchId: header.sender_batch_id,
    senderItemId: item.sender_item_id,
    status: statusNow(standIn),
    receiver: item.receiver,
    cents: centsOf(item.amount.value),
    createdAt: standIn.now().toISOString(),
  };
  const event = savePayout(standIn, payout);
  books.batchOfSenderId.set(payout.senderBatchId, payout.batchId);
  books.batchOfItem.set(payout.itemId, payout.batchId);
  if (payout.status !== 'PENDING') webhooks.announce(event);
  return payout;
}

/** Gives each pending payout the result that a new one would get now. */
export function settlePayouts(standIn: StandIn): WebhookEvent[] {
  const status = statusNow(standIn);
  if (status === 'PENDING') return [];
  return standIn.books.payouts
    .all()
    .filter((payout) => payout.status === 'PENDING')
    .map((payout) => savePayout(standIn, { ...payout, status }));
}

/** The owner of an address opens a PayPal account, and receives what was waiting for it. */
export function claimPayouts(standIn: StandIn, receiver: string): WebhookEvent[] {
  return standIn.books.payouts
    .all()
    .filter(
      (payout) => payout.status === 'UNCLAIMED' && payout.receiver.toLowerCase() === receiver.toLowerCase(),
    )
    .map((payout) => savePayout(standIn, { ...payout, status: 'SUCCESS' }));
}

export function payoutRoutes(standIn: StandIn): Router {
  const { books, conditions, webhooks } = standIn;

  return Router()
    .post('/v1/payments/payouts', (request, response) => {
      const payout = queuePayout(standIn, request.body);
      sendCreated(response, batchView(standIn, payout, 'PENDING'), conditions.faults.payout);
    })
    .get('/v1/payments/payouts/:id', (request, response) => {
      const payout = found(books.payouts.get(request.params.id));
      response.json(batchView(standIn, payout, payout.status === 'PENDING' ? 'PROCESSING' : 'SUCCESS'));
    })
    .post('/v1/payments/payouts-item/:id/cancel', (request, response) => {
      const payout = found(follow(books.batchOfItem, request.params.id, books.payouts));
      if (payout.status === 'RETURNED') throw new Refusal(400, 'ITEM_ALREADY_CANCELLED');
      if (payout.status !== 'UNCLAIMED') throw new Refusal(400, 'ITEM_INCORRECT_STATUS');
      const event = savePayout(standIn, { ...payout, status: 'RETURNED' });
      webhooks.announce(event);
      response.json(event.resource);
    });
}
