import type { RefundView } from '@campus-market/core/orders';
import type { Refund } from '../../platform/generated/client';
import { GAP_REASON } from '../records/gap';
import { SELLER_PAID } from '../records/order-doubts';
import { ALREADY_RETURNED, PARTLY_RETURNED } from '../records/partly-returned';

const CHECKS: unknown[] = [
  GAP_REASON,
  SELLER_PAID,
  PARTLY_RETURNED,
  ALREADY_RETURNED,
  'REFUND_NOT_PERMITTED_DUE_TO_CHARGEBACK',
];

export function refundView(
  refund: (Pick<Refund, 'status' | 'cents'> & { detail?: string | null }) | null,
): RefundView | null {
  if (!refund) return null;
  const { status, cents, detail } = refund;
  const checking = (status === 'pending' || status === 'review') && CHECKS.includes(detail);
  return { status, cents, ...(checking && { checking }) };
}
