import type { RefundView } from '@campus-market/core/orders';
import type { Refund } from '../../platform/generated/client';
import { GAP_REASON } from '../records/gap';
import { SELLER_PAID } from '../records/order-doubts';
import { ALREADY_RETURNED, PARTLY_RETURNED } from '../records/partly-returned';

const CHECKS: unknown[] = [GAP_REASON, SELLER_PAID, PARTLY_RETURNED];

export function refundView(
  refund: (Pick<Refund, 'status' | 'cents'> & { detail?: string | null }) | null,
): RefundView | null {
  if (!refund) return null;
  const { status, cents, detail } = refund;
  if (status !== 'pending' && status !== 'review') return { status, cents };
  if (detail === ALREADY_RETURNED) return { status, cents, alreadyReturned: true };
  return { status, cents, ...(CHECKS.includes(detail) && { checking: true }) };
}
