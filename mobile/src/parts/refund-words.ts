import { formatCents } from '@campus-market/core/money';
import type { RefundView } from '@campus-market/core/orders';

export const REFUND_BADGES = {
  pending: { label: 'Refund pending', tone: 'warning' },
  review: { label: 'Refund pending', tone: 'warning' },
  refunded: { label: 'Refunded', tone: 'success' },
  settled: { label: 'Settled', tone: 'success' },
} as const;

export function refundSentence({ status, cents }: RefundView): string {
  const amount = formatCents(cents);
  if (status === 'refunded')
    return `${amount} was refunded to your card. Banks can take a few days to show it.`;
  if (status === 'settled') return `The campus admin settled your ${amount} another way.`;
  return status === 'pending'
    ? `${amount} is on its way back to your card. We keep trying until PayPal confirms it.`
    : `PayPal couldn’t refund ${amount} to your card. The campus admin has been told and will settle it.`;
}
