import { formatCents } from './money';

export const CHECKOUT_MINUTES = 30;

/** Why a checkout, or one of its lines, made no order: the status that this leaves, and the words for the buyer. */
export const CHECKOUT_ENDINGS = {
  sold: { status: 'lost', title: 'Item just sold', advice: 'Another student paid for it first.' },
  removed: {
    status: 'changed',
    title: 'The seller removed this listing',
    advice: 'It is no longer for sale.',
  },
  seller_unavailable: {
    status: 'changed',
    title: 'This seller cannot take orders now',
    advice: 'Look again in a few days.',
  },
  price_changed: { status: 'changed', title: 'The price changed', advice: 'Check the new amount.' },
  details_changed: {
    status: 'changed',
    title: 'The seller edited this listing while you were paying',
    advice: 'Look it over before you pay.',
  },
  credit_spent: {
    status: 'changed',
    title: 'Your credit was spent on another purchase',
    advice: 'Check the new amount.',
  },
  term_changed: {
    status: 'changed',
    title: "The rental's due date has changed or passed",
    advice: 'Check the new date.',
  },
  card_declined: {
    status: 'declined',
    title: 'Your payment was declined',
    advice: 'Try again, or use another card.',
  },
  wrong_amount: {
    status: 'declined',
    title: 'PayPal reported a different amount than you agreed to',
    advice: 'Please try again.',
  },
  not_allowed: {
    status: 'expired',
    title: 'This payment was stopped',
    advice: 'Your open orders are not affected.',
  },
  timed_out: {
    status: 'expired',
    title: `This checkout expired after ${CHECKOUT_MINUTES} minutes`,
    advice: 'You can start again.',
  },
  abandoned: {
    status: 'expired',
    title: 'Payment not finished',
    advice: 'Nothing is held for you until you pay.',
  },
} as const;
export type CheckoutEnding = keyof typeof CHECKOUT_ENDINGS;

export function priceChanged(fromCents: number, toCents: number): string {
  return `${CHECKOUT_ENDINGS.price_changed.title} from ${formatCents(fromCents)} to ${formatCents(toCents)}`;
}
