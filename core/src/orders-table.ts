export const ORDER_STATUSES = [
  'paid',
  'handed_off',
  'completed',
  'cancelled',
  'disputed',
  'payout_failed',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export type OrderRole = 'buyer' | 'seller';
export type Actor = OrderRole | 'admin' | 'system';

/** The reasons for which a student's report opens a dispute. */
export const STUDENT_DISPUTE_REASONS = [
  'not_received',
  'not_as_described',
  'buyer_wont_confirm',
  'not_returned',
] as const;
export type StudentDisputeReason = (typeof STUDENT_DISPUTE_REASONS)[number];

/** `no_handoff` is the review of an order that is still not handed off at day 21. */
export const DISPUTE_REASONS = [
  ...STUDENT_DISPUTE_REASONS,
  'chargeback',
  'no_handoff',
  'scam',
  'admin_hold',
] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];

export const DISPUTE_REASON_LABELS: Record<DisputeReason, string> = {
  not_received: 'Not received',
  not_as_described: 'Not as described',
  buyer_wont_confirm: "Buyer won't confirm",
  not_returned: 'Not returned',
  chargeback: 'Payment in question at PayPal',
  no_handoff: 'No hand-off in time',
  scam: 'Reported as a scam',
  admin_hold: 'Held by an admin',
};

const GRAVITY: Record<DisputeReason, number> = {
  no_handoff: 0,
  buyer_wont_confirm: 1,
  not_returned: 1,
  admin_hold: 2,
  scam: 3,
  not_received: 4,
  not_as_described: 4,
  chargeback: 5,
};

/** A graver reason replaces the open dispute. Any other complaint joins it. */
export function supersedes(reason: DisputeReason, open: DisputeReason | null): boolean {
  return open === null || GRAVITY[reason] > GRAVITY[open];
}

export const RESOLUTIONS = ['refund', 'release', 'resume', 'close_lost'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

/** What a student can do with an order. */
export const ORDER_ACTIONS = [
  'confirm_dropoff',
  'confirm_pickup',
  'enter_code',
  'cancel',
  'confirm_return',
  'arrange_meetup',
] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

export type Step =
  | OrderAction
  | Resolution
  | DisputeReason
  | 'ask_return'
  | 'take_back'
  | 'hand_off'
  | 'payout_succeeded'
  | 'payout_failed';

export const HANDOFF_REMINDER_DAYS = 14;
export const HANDOFF_REVIEW_DAYS = 21;
/** How long after hand-off a buyer can still dispute an order. */
export const DISPUTE_WINDOW_DAYS = 30;
export const HANDOFF_CODE_ATTEMPTS = 5;

/** All that the table needs to know about an order at one instant. */
export interface OrderFacts {
  status: OrderStatus;
  sellerConfirmed: boolean;
  buyerConfirmed: boolean;
  handedOff: boolean;
  paidOut: boolean;
  payoutFailed: boolean;
  /** A rented book that is with the renter: neither returned nor written off. */
  onLoan: boolean;
  overdue: boolean;
  disputeWindowClosed: boolean;
  codeAttemptsLeft: number;
  dispute: DisputeReason | null;
  /** The sides that have complained since the order was last out of dispute. */
  complainants: readonly Actor[];
  /** The admin has decided to refund the buyer once the seller has the item back. */
  awaitsReturn: boolean;
}

interface Transition {
  step: Step;
  who: readonly Actor[];
  from: readonly OrderStatus[];
  /** `same` keeps the status; `undisputed` is the one that the order has with no dispute on it. */
  to: OrderStatus | 'same' | 'undisputed';
  guard?: (order: OrderFacts, actor: Actor) => boolean;
}

/** These two disputes are only about a missing confirmation, so the students can still settle them. */
const awaitsHandOff = ({ dispute, awaitsReturn }: OrderFacts): boolean =>
  !awaitsReturn && (dispute === null || dispute === 'no_handoff' || dispute === 'buyer_wont_confirm');
const takesComplaint = (o: OrderFacts, actor: Actor): boolean =>
  !o.awaitsReturn && !o.complainants.includes(actor);
const takesTimelyComplaint = (o: OrderFacts, actor: Actor): boolean =>
  takesComplaint(o, actor) && !o.disputeWindowClosed;

const STUDENTS = ['buyer', 'seller'] as const;
const BEFORE_HANDOFF = ['paid', 'disputed'] as const;
const AWAITING_PAYOUT = ['handed_off', 'payout_failed'] as const;
const AFTER_HANDOFF = [...AWAITING_PAYOUT, 'completed'] as const;
const LIVE = [...BEFORE_HANDOFF, ...AFTER_HANDOFF] as const;

// prettier-ignore
const TRANSITIONS: readonly Transition[] = [
  { step: 'confirm_dropoff', who: ['seller'], from: BEFORE_HANDOFF, to: 'same', guard: (o) => awaitsHandOff(o) && !o.sellerConfirmed },
  { step: 'confirm_pickup', who: ['buyer'], from: BEFORE_HANDOFF, to: 'same', guard: (o) => awaitsHandOff(o) && !o.buyerConfirmed },
  { step: 'enter_code', who: ['seller'], from: BEFORE_HANDOFF, to: 'same', guard: (o) => awaitsHandOff(o) && o.codeAttemptsLeft > 0 },
  { step: 'hand_off', who: ['system'], from: BEFORE_HANDOFF, to: 'handed_off', guard: (o) => awaitsHandOff(o) && o.sellerConfirmed && o.buyerConfirmed },
  { step: 'cancel', who: STUDENTS, from: BEFORE_HANDOFF, to: 'cancelled', guard: (o) => awaitsHandOff(o) && !o.sellerConfirmed && !o.buyerConfirmed },

  { step: 'arrange_meetup', who: STUDENTS, from: BEFORE_HANDOFF, to: 'same', guard: awaitsHandOff },
  { step: 'arrange_meetup', who: STUDENTS, from: LIVE, to: 'same', guard: (o) => o.onLoan },

  { step: 'payout_succeeded', who: ['system'], from: AWAITING_PAYOUT, to: 'completed' },
  { step: 'payout_failed', who: ['system'], from: AWAITING_PAYOUT, to: 'payout_failed' },
  // A payout that left before the dispute opened still ends one way or the other.
  { step: 'payout_succeeded', who: ['system'], from: ['disputed'], to: 'same', guard: (o) => o.handedOff && !o.paidOut },
  { step: 'payout_failed', who: ['system'], from: ['disputed'], to: 'same', guard: (o) => o.handedOff && !o.paidOut },

  { step: 'confirm_return', who: ['seller'], from: ['disputed'], to: 'undisputed', guard: (o) => o.onLoan && !o.awaitsReturn && o.dispute === 'not_returned' },
  { step: 'confirm_return', who: ['seller'], from: LIVE, to: 'same', guard: (o) => o.onLoan && !o.awaitsReturn },

  { step: 'not_received', who: ['buyer'], from: LIVE, to: 'disputed', guard: takesTimelyComplaint },
  { step: 'not_as_described', who: ['buyer'], from: LIVE, to: 'disputed', guard: takesTimelyComplaint },
  { step: 'buyer_wont_confirm', who: ['seller'], from: BEFORE_HANDOFF, to: 'disputed', guard: (o, actor) => takesComplaint(o, actor) && !o.buyerConfirmed && !o.handedOff },
  { step: 'not_returned', who: ['seller'], from: LIVE, to: 'disputed', guard: (o, actor) => takesComplaint(o, actor) && o.onLoan && o.overdue },
  { step: 'not_returned', who: ['system'], from: AFTER_HANDOFF, to: 'disputed', guard: (o) => o.onLoan && o.overdue },
  { step: 'scam', who: STUDENTS, from: LIVE, to: 'disputed', guard: takesTimelyComplaint },
  { step: 'admin_hold', who: ['admin'], from: LIVE, to: 'disputed', guard: (o) => !o.awaitsReturn && supersedes('admin_hold', o.dispute) },
  { step: 'no_handoff', who: ['system'], from: ['paid'], to: 'disputed' },
  { step: 'chargeback', who: ['system'], from: LIVE, to: 'disputed', guard: (o) => o.dispute !== 'chargeback' },

  { step: 'ask_return', who: ['admin'], from: ['disputed'], to: 'same', guard: (o) => !o.awaitsReturn && o.dispute !== 'chargeback' },
  { step: 'take_back', who: ['seller'], from: ['disputed'], to: 'cancelled', guard: (o) => o.awaitsReturn },
  { step: 'refund', who: ['admin'], from: ['disputed'], to: 'cancelled' },
  { step: 'release', who: ['admin'], from: ['disputed'], to: 'handed_off', guard: (o) => !o.handedOff },
  { step: 'release', who: ['admin'], from: ['disputed'], to: 'undisputed' },
  { step: 'resume', who: ['admin'], from: ['disputed'], to: 'undisputed' },
  { step: 'close_lost', who: ['admin'], from: ['disputed'], to: 'undisputed', guard: (o) => o.onLoan },
];

function undisputedStatus(order: OrderFacts): OrderStatus {
  if (order.paidOut) return 'completed';
  if (order.payoutFailed) return 'payout_failed';
  return order.handedOff ? 'handed_off' : 'paid';
}

/** The status after a step, or null where this actor may not take it now. The first matching row wins. */
export function statusAfter(order: OrderFacts, step: Step, actor: Actor): OrderStatus | null {
  const row = TRANSITIONS.find(
    (candidate) =>
      candidate.step === step &&
      candidate.who.includes(actor) &&
      candidate.from.includes(order.status) &&
      (candidate.guard?.(order, actor) ?? true),
  );
  if (!row) return null;
  if (row.to === 'same') return order.status;
  return row.to === 'undisputed' ? undisputedStatus(order) : row.to;
}

/** Those of `steps` that the actor may take now, such as `allowedSteps(facts, ORDER_ACTIONS, 'buyer')`. */
export function allowedSteps<S extends Step>(order: OrderFacts, steps: readonly S[], actor: Actor): S[] {
  return steps.filter((step) => statusAfter(order, step, actor) !== null);
}
