import { expect, test } from 'vitest';
import { nextStep } from './orders-next-step';
import {
  allowedSteps,
  DISPUTE_REASONS,
  ORDER_ACTIONS,
  RESOLUTIONS,
  statusAfter,
  supersedes,
} from './orders-table';

const STEPS = [
  ...ORDER_ACTIONS,
  ...DISPUTE_REASONS,
  ...RESOLUTIONS,
  'ask_return',
  'take_back',
  'hand_off',
  'payout_succeeded',
  'payout_failed',
];
const ACTORS = ['buyer', 'seller', 'admin', 'system'];

const paid = {
  status: 'paid',
  sellerConfirmed: false,
  buyerConfirmed: false,
  handedOff: false,
  paidOut: false,
  payoutFailed: false,
  onLoan: false,
  overdue: false,
  disputeWindowClosed: false,
  codeAttemptsLeft: 5,
  dispute: null,
  complainants: [],
  awaitsReturn: false,
};

const EFFECTS = {
  ask_return: { awaitsReturn: true },
  confirm_dropoff: { sellerConfirmed: true },
  confirm_pickup: { buyerConfirmed: true },
  enter_code: { sellerConfirmed: true, buyerConfirmed: true },
  payout_succeeded: { paidOut: true },
  payout_failed: { payoutFailed: true },
  confirm_return: { onLoan: false },
  close_lost: { onLoan: false },
};

/** Every move from every state that an order of this kind can reach. */
function allMoves(rental) {
  const states = new Map([[JSON.stringify(paid), paid]]);
  const moves = [];
  for (const from of states.values()) {
    for (const actor of ACTORS) {
      for (const step of allowedSteps(from, STEPS, actor)) {
        const status = statusAfter(from, step, actor);
        const handsOff = status === 'handed_off' && !from.handedOff;
        const to = {
          ...from,
          ...EFFECTS[step],
          ...(handsOff && { handedOff: true, onLoan: rental, overdue: rental }),
          status,
          ...(DISPUTE_REASONS.includes(step) &&
            supersedes(step, from.dispute) && { dispute: step, awaitsReturn: false }),
          ...(status !== 'disputed' && { dispute: null, awaitsReturn: false }),
        };
        moves.push({ from, step, actor, to });
        states.set(JSON.stringify(to), to);
      }
    }
  }
  return moves;
}

const moves = [...allMoves(false), ...allMoves(true)];

test('every step and every status can be reached', () => {
  expect(new Set(moves.map(({ step }) => step))).toEqual(new Set(STEPS));
  expect(new Set(moves.map(({ to }) => to.status)).size).toBe(6);
});

test.each([
  ['a cancelled order is final', ({ from }) => from.status !== 'cancelled'],
  [
    'hand-off takes both confirmations, or the admin',
    ({ from, to, actor }) =>
      from.handedOff || !to.handedOff || actor === 'admin' || (from.sellerConfirmed && from.buyerConfirmed),
  ],
  [
    'students cancel only before any confirmation, or as the admin has decided',
    ({ from, to, actor }) =>
      to.status !== 'cancelled' ||
      actor === 'admin' ||
      (from.awaitsReturn && actor === 'seller') ||
      !(from.sellerConfirmed || from.buyerConfirmed || from.handedOff),
  ],
  ['only a payout completes an order', ({ to }) => to.status !== 'completed' || (to.paidOut && to.handedOff)],
  ['nothing is paid out twice', ({ from, step }) => step !== 'payout_succeeded' || !from.paidOut],
  [
    'an order never goes back to before its hand-off',
    ({ from, to }) => !from.handedOff || to.status !== 'paid',
  ],
  [
    "neither side can end the other's grave complaint, or an admin's hold",
    ({ from, to, actor }) =>
      !['not_received', 'not_as_described', 'scam', 'admin_hold'].includes(from.dispute) ||
      to.status === 'disputed' ||
      actor === 'admin' ||
      from.awaitsReturn,
  ],
  [
    'only the admin ends a chargeback',
    ({ from, to, actor }) =>
      from.dispute !== 'chargeback' || to.dispute === 'chargeback' || actor === 'admin',
  ],
])('%s', (_, holds) => {
  expect(moves.filter((move) => !holds(move))).toEqual([]);
});

test('a student is asked to confirm only when they can', () => {
  const outlook = {
    meetup: null,
    payoutUnclaimed: false,
    payoutWaits: false,
    refundOwed: false,
    dueSoon: false,
  };
  const asked = moves.flatMap(({ to }) =>
    ['buyer', 'seller'].filter((role) => nextStep(to, role, outlook) === 'confirm').map((role) => [to, role]),
  );
  expect(asked.length).toBeGreaterThan(0);
  for (const [order, role] of asked) {
    expect(allowedSteps(order, ['confirm_pickup', 'confirm_dropoff'], role)).toHaveLength(1);
  }
});
