import type { Checkout, CheckoutLine } from '@campus-market/core/checkout';
import { CHECKOUT_ENDINGS } from '@campus-market/core/checkout-endings';
import { refundSentence } from '@campus-market/core/refund-words';
import type { Tone } from '@/ui/theme';

/** What became of the money for something that made no order. */
export function moneyAfter(lost: CheckoutLine | undefined): string {
  const card = lost?.refund ? refundSentence(lost.refund) : 'You haven’t been charged.';
  return lost?.creditAppliedCents && lost.ending !== 'credit_spent'
    ? `${card} Your credit is still yours.`
    : card;
}

/** Why a checkout made no order, for a buyer who can try again. */
export function setbackOf(checkout: Checkout): { tone: Tone; title: string; message: string } {
  const { title, advice, status } = CHECKOUT_ENDINGS[checkout.ending ?? 'abandoned'];
  const tones = { declined: 'danger', changed: 'warning', lost: 'warning', expired: 'info' } as const;
  const isBack = !checkout.fromBag && checkout.ending === 'sold';
  if (isBack) return { tone: 'info', title: 'It’s available again', message: moneyAfter(checkout) };
  return {
    tone: tones[status],
    title: checkout.message ?? title,
    message: `${moneyAfter(checkout)} ${advice}`,
  };
}
