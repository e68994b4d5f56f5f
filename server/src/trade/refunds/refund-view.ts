import type { RefundView } from '@campus-market/core/orders';
import type { Refund } from '../../platform/generated/client';

export function refundView(refund: Pick<Refund, 'status' | 'cents'> | null): RefundView | null {
  return refund && { status: refund.status, cents: refund.cents };
}
