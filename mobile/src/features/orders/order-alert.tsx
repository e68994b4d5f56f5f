import type { Order } from '@campus-market/core/orders';
import { DISPUTE_REASON_LABELS } from '@campus-market/core/orders-table';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

/** How long after the hand-off its confirmation still matters to the two standing there. */
const JUST_NOW_MS = 60 * 60_000;

function disputeAdvice({ role, actions, handedOffAt, dispute }: Order): string {
  if (dispute?.reason === 'not_returned')
    return 'It closes by itself once the return is confirmed. Otherwise the campus admin decides.';
  if (actions.includes('arrange_meetup') && !handedOffAt)
    return 'It closes by itself if you both confirm the hand-off. Otherwise the campus admin decides.';
  const review = 'The campus admin will read the order and its chat, and tell you both what was decided.';
  return role === 'seller' && !handedOffAt
    ? `Don’t hand the item over if you still have it. ${review}`
    : review;
}

function justHandedOff({ handedOffAt, buyerPickedAt }: Order, now: Date): boolean {
  return (
    handedOffAt !== null && buyerPickedAt !== null && now.getTime() - Date.parse(handedOffAt) < JUST_NOW_MS
  );
}

/** The one thing about an order that must not be missed, if there is one. */
export function OrderAlert({ order }: { order: Order }): ReactElement | null {
  if (order.status === 'cancelled') return null;
  if (order.status === 'disputed' && order.dispute) {
    const { reason } = order.dispute;
    return (
      <Banner
        tone={reason === 'chargeback' ? 'danger' : 'warning'}
        title={`In review: ${DISPUTE_REASON_LABELS[reason]}`}
        message={disputeAdvice(order)}
      />
    );
  }
  if (order.nextStep === 'check_paypal') {
    return (
      <Banner
        tone="warning"
        title="Your payout hasn’t arrived"
        message="If the address is wrong, change it and we send the money there."
      >
        <Button
          label="Change PayPal address"
          variant="secondary"
          small
          onPress={() => router.push('/paypal')}
        />
      </Banner>
    );
  }
  if (!justHandedOff(order, new Date()) || order.returnedAt) return null;
  return (
    <Banner
      tone="success"
      title="Hand-off confirmed"
      message={order.role === 'seller' ? 'You can let go of the item.' : undefined}
    />
  );
}
