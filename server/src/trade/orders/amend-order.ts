import type { Tx } from '../../platform/database';
import type { Prisma } from '../../platform/generated/client';

/** Counters and timers. An order's status, dates and amounts change only by a step. */
type Bookkeeping = Pick<
  Prisma.OrderUpdateManyMutationInput,
  'wrongCodes' | 'payoutDueAt' | 'payoutStuckAt' | 'payoutFailures' | 'payoutWait' | 'payoutOverrides'
>;

export async function amendOrder(tx: Tx, id: string, data: Bookkeeping): Promise<void> {
  await tx.order.updateMany({ where: { id }, data });
}
