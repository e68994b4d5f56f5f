import type { Checkout } from '@campus-market/core/checkout';
import { formatCents } from '@campus-market/core/money';
import { refundSentence } from '@/parts/refund-words';
import { isApiError } from '@/platform/api-error';
import type { Tone } from '@/ui/theme';
import type { Purchase } from './payment';

interface Setback {
  tone: Tone;
  title: string;
  message: string;
}

const NOT_CHARGED = 'You haven’t been charged.';

function priceChange(fromCents: number, toCents: number | null, money: string): Setback {
  const change =
    toCents === null ? '' : `It was ${formatCents(fromCents)} and is now ${formatCents(toCents)}. `;
  return { tone: 'warning', title: 'The price changed', message: change + money };
}

/** What became of the money in a checkout that made no order. */
export function moneyAfter(checkout: Checkout | undefined): string {
  return checkout?.refund ? refundSentence(checkout.refund) : NOT_CHARGED;
}

/** Why a checkout made no order, for a buyer who can try again. */
export function setbackOf(checkout: Checkout): Setback {
  const money = moneyAfter(checkout);
  const setback = (tone: Tone, title: string, advice: string): Setback => ({
    tone,
    title,
    message: `${money} ${advice}`,
  });
  switch (checkout.ending) {
    case null:
    case 'abandoned':
      return setback('info', 'Payment not finished', 'The item isn’t held for you until you pay.');
    case 'card_declined':
      return setback('danger', 'Your card was declined', 'Try again, or use another card.');
    case 'not_allowed':
    case 'seller_unavailable':
    case 'wrong_amount':
      return setback('danger', 'The payment didn’t go through', 'Please try again.');
    case 'timed_out':
      return setback('info', 'That checkout timed out', 'You can start again.');
    case 'price_changed':
      return priceChange(checkout.itemCents, checkout.currentItemCents, money);
    case 'details_changed':
      return setback('warning', 'The seller edited this listing', 'Look it over before you pay.');
    case 'credit_spent':
      return setback('warning', 'Your credit was used elsewhere', 'Check the new amount below.');
    case 'term_changed':
      return setback('warning', 'The due date changed', 'Check the new date below.');
    case 'sold':
    case 'removed':
      return setback('info', 'It’s available again', 'You can still get it.');
  }
}

/** The server refuses to start a checkout at any amount but the one on screen. */
export function staleAmounts(error: unknown, purchase: Purchase | undefined): Setback | null {
  if (!isApiError(error, 'checkout_changed') || purchase?.expectedItemCents === undefined) return null;
  const { itemCents } = error.details;
  return typeof itemCents === 'number' && itemCents !== purchase.expectedItemCents
    ? priceChange(purchase.expectedItemCents, itemCents, NOT_CHARGED)
    : {
        tone: 'warning',
        title: 'Your credit changed',
        message: `${NOT_CHARGED} Check the new amount below.`,
      };
}
