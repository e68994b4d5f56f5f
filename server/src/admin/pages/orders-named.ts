import type { Tx } from '../../platform/database';
import type { Order } from '../../platform/generated/client';

/** The orders that PayPal's records name, by their captures or by their own ids. */
export async function ordersNamed(db: Tx, captureIds: string[], orderIds: string[] = []): Promise<Order[]> {
  const checkouts = await db.checkout.findMany({
    where: { captureId: { in: captureIds } },
    select: { id: true },
  });
  return db.order.findMany({
    where: { OR: [{ checkoutId: { in: checkouts.map(({ id }) => id) } }, { id: { in: orderIds } }] },
  });
}
