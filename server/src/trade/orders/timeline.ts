import { CANCEL_REASON_LABELS, type CancelReason } from '@campus-market/core/cancelling';
import { formatCents } from '@campus-market/core/money';
import type { TimelineEntry } from '@campus-market/core/orders';
import {
  DISPUTE_REASON_LABELS,
  type DisputeReason,
  HANDOFF_REVIEW_DAYS,
  type OrderRole,
  type Step,
} from '@campus-market/core/orders-table';
import type { OrderEvent } from '../../platform/generated/client';
import type { OrderRecord } from './order-record';

type EventKind = Exclude<Step, 'arrange_meetup'> | 'paid';

/** Null hides an event: how the seller gets paid is not the buyer's concern. */
function wording(
  order: OrderRecord,
  reader: OrderRole,
  { actor }: OrderEvent,
): Record<EventKind, string | null> {
  const other = reader === 'buyer' ? order.seller : order.buyer;
  const who = actor === reader ? 'You' : other.username;
  const why = order.cancelReason !== 'other' && CANCEL_REASON_LABELS[order.cancelReason as CancelReason];
  const selling = reader === 'seller';
  const reported = (reason: DisputeReason): string =>
    `${who} reported a problem: ${DISPUTE_REASON_LABELS[reason].toLowerCase()}`;
  return {
    paid: `${who} paid ${formatCents(order.itemCents)}`,
    confirm_dropoff: `${who} confirmed drop-off`,
    confirm_pickup: `${who} confirmed pick-up`,
    enter_code: `${who} entered the hand-off code`,
    hand_off: selling ? 'Handed off' : 'Picked up',
    cancel: `${who} cancelled the order${why ? `: ${why.toLowerCase()}` : ''}`,
    payout_succeeded: selling ? `${formatCents(order.payoutCents)} paid to your PayPal` : 'Order completed',
    payout_failed: selling ? 'The payout was delayed' : null,
    confirm_return: `${who} confirmed the return`,
    not_received: reported('not_received'),
    not_as_described: reported('not_as_described'),
    buyer_wont_confirm: reported('buyer_wont_confirm'),
    not_returned:
      actor === 'system' ? 'Sent for review, as no return was confirmed' : reported('not_returned'),
    no_handoff: `Sent for review after ${HANDOFF_REVIEW_DAYS} days without a hand-off`,
    chargeback: 'The payment was disputed with PayPal',
    scam: `${who} reported this order as a scam`,
    admin_hold: 'An admin put the order on hold',
    ask_return: 'An admin decided on a refund, once the item is returned',
    take_back: `${who} confirmed having the item back`,
    refund: 'An admin refunded the order',
    release: 'An admin released the payment to the seller',
    resume: 'An admin closed the review',
    close_lost: 'An admin closed the rental as lost',
  };
}

function refundEntries({ refund }: OrderRecord): TimelineEntry[] {
  if (!refund?.finishedAt) return [];
  const amount = formatCents(refund.cents);
  const text =
    refund.status === 'settled'
      ? `An admin marked your ${amount} as settled`
      : `${amount} refunded to your card`;
  return [{ id: refund.id, kind: refund.status, text, at: refund.finishedAt.toISOString() }];
}

export function timelineOf(order: OrderRecord, reader: OrderRole): TimelineEntry[] {
  const firstFailure = order.events.find(({ kind }) => kind === 'payout_failed');
  const steps = order.events.flatMap((event) => {
    const isRetry = event.kind === 'payout_failed' && event !== firstFailure;
    const text = isRetry ? null : wording(order, reader, event)[event.kind as EventKind];
    return text ? { id: event.id, kind: event.kind, text, at: event.createdAt.toISOString() } : [];
  });
  return reader === 'buyer' ? [...steps, ...refundEntries(order)] : steps;
}
