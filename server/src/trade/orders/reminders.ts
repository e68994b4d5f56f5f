import { emit } from '../../notices/emit';
import { workThrough } from '../../platform/due-work';
import type { Services } from '../../platform/services';
import { handOffOverdue, loanDue } from './events';
import { nextLoanReminder } from './loan-reminders';
import { lockOrder } from './order-record';

function remind(services: Services, orderId: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const now = services.clock.now();
    if (!order.remindAt || order.remindAt > now) return;

    if (order.status === 'paid') await emit(services, tx, handOffOverdue(order));
    if (order.handedOffAt && order.rentalDueDate)
      await emit(services, tx, loanDue(order, order.rentalDueDate, now));
    const remindAt = order.handedOffAt && nextLoanReminder(order, now);
    await tx.order.update({ where: { id: orderId }, data: { remindAt } });
  });
}

export async function sendReminders(services: Services): Promise<void> {
  const where = { remindAt: { lte: services.clock.now() } };
  await workThrough(services, await services.db.order.findMany({ where, select: { id: true } }), remind);
}
