import type { Order } from '@campus-market/core/orders';
import type { NextStep } from '@campus-market/core/orders-next-step';
import type { OrderAction, StudentDisputeReason } from '@campus-market/core/orders-table';

interface ActRule {
  label: string;
  spokenLabel?: string;
  isFor: (order: Order) => boolean;
  worksOffline?: true;
}

const may =
  (action: OrderAction) =>
  (order: Order): boolean =>
    order.actions.includes(action);
/** Between the two confirmations there is no cancelling, so the way out is a report. */
const isStuck =
  (reason: StudentDisputeReason) =>
  (order: Order): boolean =>
    order.status === 'paid' && order.sellerDroppedAt !== null && order.disputeReasons.includes(reason);

const RULES = {
  suggest: { label: 'Pick a time', isFor: may('arrange_meetup') },
  pickup: { label: 'Confirm pick-up', isFor: may('confirm_pickup') },
  dropoff: { label: 'Confirm drop-off', isFor: may('confirm_dropoff') },
  code: {
    label: 'Show code',
    isFor: (order) => may('confirm_pickup')(order) && order.handoffCode !== null,
    worksOffline: true,
  },
  scan: { label: 'Scan code', isFor: (order) => may('enter_code')(order) || may('confirm_dropoff')(order) },
  return: { label: 'Confirm return', isFor: may('confirm_return') },
  cancel: { label: 'Cancel', spokenLabel: 'Cancel order', isFor: may('cancel') },
  not_received: { label: 'I didn’t receive it', isFor: isStuck('not_received') },
  buyer_wont_confirm: { label: 'They won’t confirm', isFor: isStuck('buyer_wont_confirm') },
  not_returned: { label: 'Not returned', isFor: (order) => order.disputeReasons.includes('not_returned') },
  paypal: { label: 'Change PayPal', isFor: (order) => order.nextStep === 'check_paypal' },
  details: { label: 'Details', isFor: () => true, worksOffline: true },
} satisfies Record<string, ActRule>;

/** What a student can start from an order's bar. */
export type Act = keyof typeof RULES;
export const ACTS: Record<Act, ActRule> = RULES;

/** For each stage, the first of these that is allowed gets the one black button. */
const MAIN_ACTS: Partial<Record<NextStep, Act[]>> = {
  propose_meetup: ['suggest'],
  reschedule: ['suggest'],
  meet: ['code', 'pickup', 'scan', 'return'],
  confirm: ['pickup', 'dropoff'],
  await_confirmation: ['scan'],
  give_up: ['cancel'],
  term_ended: ['cancel'],
  check_paypal: ['paypal'],
  return_book: ['suggest'],
  chase_return: ['suggest'],
};

export function mainAct(order: Order): Act | undefined {
  return MAIN_ACTS[order.nextStep]?.find((act) => ACTS[act].isFor(order));
}

export function lesserActs(orders: Order[], leading: Order): Act[] {
  const main = mainAct(leading);
  // A meet-up's own card offers to change it.
  const isOffered = (act: Act): boolean =>
    act !== main && !(act === 'suggest' && leading.meetup) && orders.some(ACTS[act].isFor);
  return (Object.keys(ACTS) as Act[]).filter(isOffered);
}
