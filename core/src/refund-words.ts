import { formatCents } from './money';
import type { RefundView } from './orders';

/** Where a card's refund stands, as its buyer is told. */
export function refundSentence({ status, cents, checking, alreadyReturned }: RefundView): string {
  const amount = formatCents(cents);
  if (status === 'refunded')
    return `${amount} was refunded to your card. Banks can take a few days to show it.`;
  if (status === 'settled')
    return `The campus admin marked your ${amount} as settled, so nothing more is sent.`;
  if (alreadyReturned) return `PayPal has already returned your ${amount}, so nothing more is sent.`;
  if (checking) {
    const who = status === 'review' ? 'The campus admin is' : 'We are';
    return `${amount} has not been refunded yet. ${who} first checking this order against PayPal’s records.`;
  }
  return status === 'pending'
    ? `${amount} is on its way back to your card.`
    : `PayPal couldn’t refund ${amount} to your card. The campus admin has been told and will settle it.`;
}
