import type { Tx } from '../../platform/database';

/** Takes the PayPal addresses of deleted accounts out of their payouts. */
export async function forgetReceivers(tx: Tx, sellerIds: string[]): Promise<void> {
  await tx.payout.updateMany({ where: { order: { sellerId: { in: sellerIds } } }, data: { receiver: '' } });
}
