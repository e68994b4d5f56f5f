import type { ConfirmItems } from '@campus-market/core/hand-offs';
import { type OrderRole, statusAfter } from '@campus-market/core/orders-table';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { amendOrder } from '../orders/amend-order';
import { asOne, lockHandOff, orderAmong, ordersAmong } from '../orders/hand-off-record';
import { factsOf, type OrderRecord, roleIn } from '../orders/order-record';
import { assertAllowed, type Move, takeStep } from '../orders/take-step';
import { noteTurn } from './chat/turns';
import { handedOff, sideConfirmed } from './events';
import { handOff } from './hand-off';

interface Confirmation {
  order: OrderRecord;
  role: OrderRole;
  code: string | undefined;
}

const CONFIRMS = {
  buyer: { step: 'confirm_pickup', field: 'buyerPickedAt' },
  seller: { step: 'confirm_dropoff', field: 'sellerDroppedAt' },
} as const;

function isRepeat({ order, role, code }: Confirmation): boolean {
  if (order.cancelledAt) return false;
  return order.handedOffAt !== null || (order[CONFIRMS[role].field] !== null && code === undefined);
}

/** A refusal is returned, not thrown, so that the transaction still commits the spent attempt. */
async function checkCode(tx: Tx, { order, role, code }: Confirmation, now: Date): Promise<ApiError | null> {
  if (code === undefined) return null;
  const { codeAttemptsLeft } = factsOf(order, now);
  if (role === 'seller' && codeAttemptsLeft === 0) {
    const message = 'Too many wrong codes. Ask the buyer to press "Confirm pick-up" instead.';
    return new ApiError(422, 'code_locked', message, { attemptsLeft: 0, fields: { code: message } });
  }
  assertAllowed(order, { step: 'enter_code', actor: role }, now);
  if (code === order.handoffCode) return null;

  await amendOrder(tx, order.id, { wrongCodes: { increment: 1 } });
  const attemptsLeft = codeAttemptsLeft - 1;
  const message = `That is not the buyer's code for ${order.title}. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`;
  return new ApiError(422, 'wrong_code', message, { attemptsLeft, fields: { code: message } });
}

function moveOf({ order, role: actor, code }: Confirmation, now: Date): Move {
  const { step, field } = CONFIRMS[actor];
  if (code === undefined) return { step, actor, changes: { [field]: now } };
  const changes = {
    sellerDroppedAt: order.sellerDroppedAt ?? now,
    buyerPickedAt: order.buyerPickedAt ?? now,
  };
  return { step: 'enter_code', actor, changes };
}

function confirmOne(services: Services, tx: Tx, confirmation: Confirmation): Promise<OrderRecord> {
  const now = services.clock.now();
  const { order } = confirmation;
  const move = moveOf(confirmation, now);
  const confirmed = { ...order, ...move.changes, status: assertAllowed(order, move, now) };
  const bothConfirmed = statusAfter(factsOf(confirmed, now), 'hand_off', 'system');
  return bothConfirmed
    ? handOff(services, tx, order, { step: 'hand_off', actor: 'system' }, [move])
    : takeStep(services, tx, order, move);
}

/** Confirms the named orders of a hand-off, all or none, and gives the whole hand-off. */
export async function confirmOrders(
  services: Services,
  userId: string,
  orderId: string,
  { items }: ConfirmItems,
): Promise<OrderRecord[]> {
  const codes = new Map(items.map((item) => [item.orderId, item.code]));
  const result = await services.db.$transaction(async (tx) => {
    const orders = await lockHandOff(tx, orderId);
    const asked = orderAmong(orders, orderId);
    const role = roleIn(asked, userId);
    const confirmations = ordersAmong(orders, [...codes.keys()])
      .map((order) => ({ order, role, code: codes.get(order.id) }))
      .filter((confirmation) => !isRepeat(confirmation));
    for (const confirmation of confirmations) {
      const refusal = await checkCode(tx, confirmation, services.clock.now());
      if (refusal) return refusal;
    }

    const confirmed: OrderRecord[] = [];
    for (const confirmation of confirmations) confirmed.push(await confirmOne(services, tx, confirmation));
    const done = confirmed.filter((order) => order.handedOffAt);
    const halfDone = confirmed.filter((order) => !order.handedOffAt);
    if (done.length > 0) await emit(services, tx, handedOff(asOne(done), role));
    if (halfDone.length > 0) await emit(services, tx, sideConfirmed(asOne(halfDone), role));
    // The two have met, so neither is silent about the items that are left.
    if (done.length > 0 && done.length < orders.length)
      await noteTurn(services, tx, asked, role, { asks: false });
    return orders.map((order) => confirmed.find(({ id }) => id === order.id) ?? order);
  });
  if (result instanceof ApiError) throw result;
  return result;
}
