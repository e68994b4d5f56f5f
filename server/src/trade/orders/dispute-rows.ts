import { DECISION_DAYS, GIVE_BACK_DAYS } from '@campus-market/core/disputes';
import {
  DISPUTE_REASONS,
  type OrderStatus,
  RESOLUTIONS,
  type Step,
  supersedes,
} from '@campus-market/core/orders-table';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { Dispute } from '../../platform/generated/client';

export type Grounds = Pick<Dispute, 'text'> & { openedById?: string };

interface DisputedOrder {
  id: string;
  disputes: Dispute[];
}

export function openDisputeOf({ disputes }: DisputedOrder): Dispute | undefined {
  return disputes.find(({ closedAt }) => closedAt === null);
}

/** Keeps an order at one open dispute while it is disputed, the gravest, and at none otherwise. */
export async function keepDisputeInStep(
  tx: Tx,
  order: DisputedOrder,
  { step, status, grounds, now }: { step: Step; status: OrderStatus; grounds?: Grounds; now: Date },
): Promise<void> {
  const open = openDisputeOf(order);
  const reason = DISPUTE_REASONS.find((one) => one === step && supersedes(one, open?.reason ?? null));
  if (open && (reason || status !== 'disputed')) {
    const resolution = step === 'take_back' ? 'refund' : RESOLUTIONS.find((one) => one === step);
    await tx.dispute.update({ where: { id: open.id }, data: { closedAt: now, remindAt: null, resolution } });
  }
  if (open && step === 'ask_return') {
    const dueAt = daysAfter(now, GIVE_BACK_DAYS);
    await tx.dispute.update({ where: { id: open.id }, data: { returnAskedAt: now, dueAt, remindAt: dueAt } });
  }
  if (!reason) return;
  const dates = {
    createdAt: now,
    dueAt: daysAfter(now, DECISION_DAYS),
    remindAt: daysAfter(now, DECISION_DAYS - 1),
  };
  await tx.dispute.create({ data: { text: '', ...grounds, ...dates, orderId: order.id, reason } });
}

/** Gives the open disputes that the admin is due a reminder of, and puts each one's next reminder a day off. */
export function takeDueReminders(tx: Tx, now: Date): Promise<Dispute[]> {
  return tx.dispute.updateManyAndReturn({
    where: { closedAt: null, remindAt: { lte: now } },
    data: { remindAt: daysAfter(now, 1) },
  });
}
