import { HANDOFF_REMINDER_DAYS, HANDOFF_REVIEW_DAYS } from '@campus-market/core/orders-table';
import { workThrough } from '../../platform/due-work';
import type { Services } from '../../platform/services';
import { loanReminders, nextLoanReminder } from './loan-reminders';
import { lockOrder, type OrderRecord } from './order-record';
import { type OrderNews, tell } from './tell';

function handOffReminders(order: OrderRecord): OrderNews[] {
  if (order.status !== 'paid') return [];
  const body = `It was paid for ${HANDOFF_REMINDER_DAYS} days ago. Meet up and confirm the hand-off, or an admin will review the order on day ${HANDOFF_REVIEW_DAYS}.`;
  return [{ to: 'both', kind: 'reminder', title: `Still to hand off: ${order.title}`, body }];
}

function remind(services: Services, orderId: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const now = services.clock.now();
    if (!order.remindAt || order.remindAt > now) return;

    const reminders = order.handedOffAt ? loanReminders(order, now) : handOffReminders(order);
    for (const news of reminders) await tell(services, tx, order, news);
    const remindAt = order.handedOffAt && nextLoanReminder(order, now);
    await tx.order.update({ where: { id: orderId }, data: { remindAt } });
  });
}

export async function sendReminders(services: Services): Promise<void> {
  const where = { remindAt: { lte: services.clock.now() } };
  await workThrough(services, await services.db.order.findMany({ where, select: { id: true } }), remind);
}
