import type { Tx } from '../../platform/database';
import type { Refund } from '../../platform/generated/client';

export interface RefundedPurchase {
  buyerId: string;
  sellerIds: string[];
  title: string;
}

/** What a refund is for: its line, or the whole checkout. */
export async function purchaseOf(db: Tx, { checkoutId, lineId }: Refund): Promise<RefundedPurchase> {
  const { buyerId, title, lines } = await db.checkout.findUniqueOrThrow({
    where: { id: checkoutId },
    select: {
      buyerId: true,
      title: true,
      lines: { where: { id: lineId ?? undefined }, select: { title: true, sellerId: true } },
    },
  });
  return {
    buyerId,
    sellerIds: lines.map(({ sellerId }) => sellerId),
    title: lineId ? lines[0]!.title : title,
  };
}
