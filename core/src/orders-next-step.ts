import type { Excuse } from './cancelling';
import type { MeetupState } from './meetups';
import { type OrderFacts, type OrderRole, statusAfter } from './orders-table';

const NEEDS_ME = {
  propose_meetup: true,
  answer_meetup: true,
  await_meetup_answer: false,
  meet: false,
  reschedule: true,
  /** The other side has waited a day for an answer. */
  reply: true,
  /** The other side has gone silent, so a cancel is offered. */
  give_up: true,
  /** A rented book was not handed over in its term, so a cancel is offered. */
  term_ended: true,
  /** The other side has confirmed the hand-off. */
  confirm: true,
  await_confirmation: false,
  await_payout: false,
  /** The payout is unclaimed or has failed, which another PayPal address may mend. */
  check_paypal: true,
  await_review: false,
  /** The admin refunds the buyer once the seller confirms having the item back. */
  give_back: true,
  take_back: true,
  await_refund: false,
  /** A book is on loan and not yet due. */
  on_loan: false,
  return_book: true,
  /** The lender's book is overdue. */
  chase_return: true,
  none: false,
} as const;

export type NextStep = keyof typeof NEEDS_ME;
export const NEXT_STEPS = Object.keys(NEEDS_ME) as [NextStep, ...NextStep[]];

export interface OrderOutlook {
  meetup: { state: MeetupState; proposedByMe: boolean } | null;
  payoutUnclaimed: boolean;
  /** For a reason that no PayPal address would mend. */
  payoutWaits: boolean;
  refundOwed: boolean;
  dueSoon: boolean;
  owesReply: boolean;
  excuse: Excuse | null;
}

function meetupStep({ state, proposedByMe }: NonNullable<OrderOutlook['meetup']>): NextStep {
  if (state === 'missed') return 'reschedule';
  if (state === 'agreed') return 'meet';
  return proposedByMe ? 'await_meetup_answer' : 'answer_meetup';
}

function handOffStep(
  order: OrderFacts,
  role: OrderRole,
  { meetup, owesReply, excuse }: OrderOutlook,
): NextStep {
  const mayConfirm = statusAfter(order, role === 'buyer' ? 'confirm_pickup' : 'confirm_dropoff', role);
  if (mayConfirm && (order.sellerConfirmed || order.buyerConfirmed)) return 'confirm';
  if (excuse === 'term_ended') return 'term_ended';
  if (order.status === 'disputed') return 'await_review';
  if (!mayConfirm) return 'await_confirmation';
  if (excuse === 'no_reply') return 'give_up';
  const step = meetup ? meetupStep(meetup) : 'propose_meetup';
  return owesReply && !NEEDS_ME[step] ? 'reply' : step;
}

function loanStep(order: OrderFacts, role: OrderRole, { meetup, dueSoon }: OrderOutlook): NextStep {
  if (meetup) return meetupStep(meetup);
  if (role === 'seller') return order.overdue ? 'chase_return' : 'on_loan';
  return dueSoon ? 'return_book' : 'on_loan';
}

/** What one side of an order should do, or wait for, next. */
export function nextStep(order: OrderFacts, role: OrderRole, outlook: OrderOutlook): NextStep {
  if (order.status === 'cancelled') return role === 'buyer' && outlook.refundOwed ? 'await_refund' : 'none';
  if (order.awaitsReturn) return role === 'buyer' ? 'give_back' : 'take_back';
  if (!order.handedOff) return handOffStep(order, role, outlook);
  if (order.status === 'disputed') {
    return order.dispute === 'not_returned' && role === 'buyer' ? 'return_book' : 'await_review';
  }
  if (role === 'seller' && !order.paidOut) {
    if (outlook.payoutWaits) return 'await_payout';
    return order.payoutFailed || outlook.payoutUnclaimed ? 'check_paypal' : 'await_payout';
  }
  return order.onLoan ? loanStep(order, role, outlook) : 'none';
}

export function needsMe(step: NextStep): boolean {
  return NEEDS_ME[step];
}
