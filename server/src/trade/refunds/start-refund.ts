import type { Tx } from '../../platform/database';
import type { Refund } from '../../platform/generated/client';
import { defineJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';

export const refundJob = defineJob<{ refundId: string }>('advance-refund', 'money');

/** Records that a capture is owed back in full. A capture has one refund at most. */
export async function startRefund(
  services: Services,
  tx: Tx,
  owed: Pick<Refund, 'checkoutId' | 'orderId' | 'captureId' | 'cents'>,
): Promise<void> {
  const now = services.clock.now();
  const refund = await tx.refund.create({
    data: { ...owed, status: 'pending', nextCheckAt: now, createdAt: now },
  });
  await services.queue.send(tx, refundJob, { refundId: refund.id });
}
