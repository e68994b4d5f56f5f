import { type AdminCall, assertImpartial } from '../../access/admin-call';
import { lockRow, type Tx } from '../../platform/database';
import type { Refund } from '../../platform/generated/client';
import { ApiError, notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { finishRefund } from './advance-refund';
import { purchaseOf } from './purchase-of';
import { refundJob } from './start-refund';

type RefundCall = AdminCall & { refundId: string };

async function lockOwedRefund(tx: Tx, { refundId, adminEmail }: RefundCall): Promise<Refund> {
  await lockRow(tx, 'refunds', refundId);
  const refund = await tx.refund.findUnique({ where: { id: refundId } });
  if (!refund) throw notFound('refund');
  const { buyerId, sellerIds } = await purchaseOf(tx, refund);
  await assertImpartial(tx, adminEmail, [buyerId, ...sellerIds]);
  if (refund.finishedAt) throw new ApiError(422, 'already_resolved', 'This refund is already finished.');
  return refund;
}

export function retryRefund(services: Services, call: RefundCall): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const refund = await lockOwedRefund(tx, call);
    if (refund.status === 'review') {
      await tx.refund.update({
        where: { id: refund.id },
        data: {
          status: 'pending',
          paypalRefundId: null,
          attempt: { increment: 1 },
          nextCheckAt: services.clock.now(),
        },
      });
    }
    await services.queue.send(tx, refundJob, { refundId: refund.id });
    await call.record?.(tx);
  });
}

/** For a buyer who got their money another way, or is not owed it. One that is still being tried could yet pay. */
export function settleRefund(services: Services, call: RefundCall): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const refund = await lockOwedRefund(tx, call);
    if (refund.status !== 'review') {
      throw new ApiError(
        422,
        'not_allowed',
        'This refund is still being tried, so it cannot be marked settled.',
      );
    }
    await finishRefund(services, tx, refund, { status: 'settled' });
    await call.record?.(tx);
  });
}
