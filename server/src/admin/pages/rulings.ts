import { newStatementSchema } from '@campus-market/core/disputes';
import * as z from 'zod';
import { assertImpartial } from '../../access/admin-call';
import type { Tx } from '../../platform/database';
import { notFound } from '../../platform/http/errors';
import {
  holdByAdmin,
  resolveDispute,
  type Ruling,
  RULINGS,
  rulingsFor,
} from '../../trade/decisions/resolve-dispute';
import { sayInDispute } from '../../trade/disputes/statements';
import { lockOrder, type OrderRecord } from '../../trade/orders/order-record';
import { closeComplaints } from '../reports/outcomes';
import { logAction, logged } from './action-log';
import { formOf, idOf, noteForm } from './forms';
import type { AdminRoute, Outcome, Visit } from './page';
import { assertFresh, changedMeanwhile } from './submissions';

const TEXTS: Record<Ruling, { label: string; effect: string; done: string }> = {
  admin_hold: {
    label: 'Hold the order',
    effect:
      'Stops the hand-off and any payout until you decide. Both sides are told, and you can read their chat.',
    done: 'Held the order for',
  },
  ask_return: {
    label: 'Refund once returned',
    effect:
      'The buyer is told to give the item back within a week, and is refunded when the seller confirms having it.',
    done: 'Asked for the return of',
  },
  refund: {
    label: 'Refund the buyer',
    effect:
      'Cancels the order now, and returns the card charge and any credit. A sold item is not asked back.',
    done: 'Refunded the buyer of',
  },
  release: {
    label: 'Release to the seller',
    effect: 'Counts the item as handed over, and pays the seller if that has not happened yet.',
    done: 'Released to the seller of',
  },
  resume: {
    label: 'Resume the order',
    effect: 'Closes the dispute and lets the order carry on from where it stopped.',
    done: 'Resumed the order for',
  },
  close_lost: {
    label: 'Close as lost',
    effect: 'Ends the rental and removes the listing. No money moves for the lost book.',
    done: 'Closed as lost the rental of',
  },
};

const rulingForm = noteForm.extend({
  resolution: z.enum(RULINGS, 'Choose what to do with this order.'),
  acceptedClaims: z.union([z.string().transform((key) => [key]), z.array(z.string())]).optional(),
  moves: z.coerce.number().optional(),
});

export function rulingChoices(order: OrderRecord, now: Date): object[] {
  return rulingsFor(order, now).map((value) => ({ value, ...TEXTS[value] }));
}

/** Counts what others have done and said on an order. A ruling must be made on all of it. */
export async function movesOn(db: Tx, orderId: string): Promise<number> {
  const others = { not: 'admin' } as const;
  const steps = await db.orderEvent.count({
    where: { orderId, actor: others, kind: { not: 'payout_failed' } },
  });
  return steps + (await db.disputeStatement.count({ where: { dispute: { orderId }, author: others } }));
}

async function rule(visit: Visit, on: { orderId: string } | { disputeId: string }): Promise<Outcome> {
  const { services, request } = visit;
  const { resolution, note, moves, acceptedClaims } = formOf(rulingForm, request);
  const order = await services.db.order.findFirst({
    where: 'orderId' in on ? { id: on.orderId } : { disputes: { some: { id: on.disputeId } } },
  });
  if (!order) throw notFound('order');
  const path = `/orders/${order.id}`;
  await assertFresh(visit, services.db, path);

  return logged(visit, { summary: `${TEXTS[resolution].done} "${order.title}"`, note, path }, (admin) => {
    const record = async (tx: Tx): Promise<void> => {
      if (moves !== undefined && moves !== (await movesOn(tx, order.id))) {
        throw changedMeanwhile('The order has a new step or statement.');
      }
      if (resolution !== 'admin_hold') await closeComplaints(tx, order.id);
      await admin.record(tx);
    };
    return resolution === 'admin_hold'
      ? holdByAdmin(services, { ...admin, record, orderId: order.id })
      : resolveDispute(services, { ...admin, record, ...on, resolution, acceptedClaims });
  });
}

function writeToBoth(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const { text } = formOf(newStatementSchema.pick({ text: true }), request);
  return services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, idOf(request));
    await assertImpartial(tx, visit.adminEmail, [order.buyerId, order.sellerId]);
    await sayInDispute(services, tx, order, { author: 'admin', text, photos: [] });
    return logAction(visit, tx, {
      summary: `Wrote to both sides of "${order.title}"`,
      path: `/orders/${order.id}`,
    });
  });
}

export const rulingRoutes: AdminRoute[] = [
  {
    method: 'post',
    path: '/disputes/:id',
    handle: (visit) => rule(visit, { disputeId: idOf(visit.request) }),
  },
  {
    method: 'post',
    path: '/orders/:id/ruling',
    handle: (visit) => rule(visit, { orderId: idOf(visit.request) }),
  },
  { method: 'post', path: '/orders/:id/message', handle: writeToBoth },
];
