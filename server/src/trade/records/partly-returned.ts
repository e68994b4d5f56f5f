import { sumOf } from '@campus-market/core/purchase';
import type { Tx } from '../../platform/database';
import { verdictOf } from './verdict';

export const PARTLY_RETURNED = 'PayPal has already returned a part of this payment, perhaps for this item';
export const ALREADY_RETURNED = 'PayPal has already returned all of this payment';

/**
 * Whether the buyer may have this money already. PayPal does not say which item of a bag it gave a part back for,
 * and would pay a second refund out of the other items' share.
 */
export async function earlierReturn(
  tx: Tx,
  captureId: string,
  cents: number,
): Promise<typeof PARTLY_RETURNED | typeof ALREADY_RETURNED | undefined> {
  const outside = await tx.discrepancy.findMany({ where: { captureId, kind: 'taken_back' } });
  const lost = (await tx.chargeback.findMany({ where: { captureIds: { has: captureId } } }))
    .filter((each) => verdictOf(each) === 'lost')
    .map((each) => ({ cents: each.refundedCents ?? each.cents }));
  // A lost case can show as a refund too.
  const returned = Math.max(sumOf(outside, 'cents'), sumOf(lost, 'cents'));
  if (returned === 0) return undefined;

  const { capturedCents, refunds } = await tx.checkout.findUniqueOrThrow({
    where: { captureId },
    select: { capturedCents: true, refunds: { where: { status: { in: ['pending', 'refunded'] } } } },
  });
  const gone = returned + sumOf(refunds, 'cents');
  if (gone >= capturedCents!) return ALREADY_RETURNED;
  return gone + cents <= capturedCents! ? PARTLY_RETURNED : undefined;
}
