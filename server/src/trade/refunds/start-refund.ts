import type { Tx } from '../../platform/database';
import type { Refund } from '../../platform/generated/client';
import { defineJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';

export const refundJob = defineJob<{ refundId: string }>('advance-refund', 'money');

interface Owed extends Pick<Refund, 'checkoutId' | 'captureId' | 'cents'> {
  orderId?: string;
  /** An order has its line's id. With neither, the whole capture is owed. */
  lineId?: string;
  /** Why it is not to be sent yet. */
  detail?: string;
}

/** Records that a line's charge is owed back. A line has one refund at most. */
export async function startRefund(services: Services, tx: Tx, owed: Owed): Promise<Refund> {
  const now = services.clock.now();
  const lineId = owed.lineId ?? owed.orderId;
  const refund = await tx.refund.create({
    data: {
      ...owed,
      lineId,
      // Made from the line, so that a database restored from before this refund asks for the very same one.
      invoiceId: lineId && `refund-${lineId}`,
      status: 'pending',
      nextCheckAt: now,
      createdAt: now,
    },
  });
  await services.queue.send(tx, refundJob, { refundId: refund.id });
  return refund;
}
