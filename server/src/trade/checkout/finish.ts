import type { CheckoutRecord } from './checkout-record';

/** What came of a try at finishing a checkout, and the checkout as that left it. */
export interface Finish {
  /** `ordered` goes to the one call that made the orders. */
  outcome: 'ordered' | 'ordered_before' | 'pending' | 'not_approved' | 'paypal_unavailable' | 'ended';
  checkout: CheckoutRecord;
}

const OUTCOMES: Partial<Record<CheckoutRecord['status'], Finish['outcome']>> = {
  open: 'not_approved',
  capturing: 'pending',
  completed: 'ordered_before',
};

export function asItStands(checkout: CheckoutRecord): Finish {
  return { outcome: OUTCOMES[checkout.status] ?? 'ended', checkout };
}
