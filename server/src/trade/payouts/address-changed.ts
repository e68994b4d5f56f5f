import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { payoutJob } from './payout-job';

/** Sends what a seller is still owed to their new address, without waiting for the hourly retry. */
export async function onPaypalAddressChanged(services: Services, tx: Tx, sellerId: string): Promise<void> {
  const owed = await tx.order.findMany({
    where: { sellerId, status: { in: ['handed_off', 'payout_failed'] } },
    select: { id: true },
  });
  for (const { id } of owed) await services.queue.send(tx, payoutJob, { orderId: id, retryNow: true });
}
