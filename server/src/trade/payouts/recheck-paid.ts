import { formatCents } from '@campus-market/core/money';
import type { Payout } from '../../platform/generated/client';
import { findOrDemand } from '../../platform/paypal/outcome';
import type { Services } from '../../platform/services';
import type { Finding } from '../chargebacks/discrepancies';

/** A seller can send a payout back, and PayPal can reverse one. Only the admin can say what follows. */
export async function recheckPaidPayout(
  { paypal }: Services,
  { orderId, cents, batchId }: Pick<Payout, 'orderId' | 'cents' | 'batchId'>,
): Promise<Finding[]> {
  const item = batchId ? findOrDemand(await paypal.getPayout(batchId), `payout batch ${batchId}`) : null;
  if (item?.status === 'SUCCESS') return [];
  const theirs = item ? `shows batch ${batchId} as ${item.status}` : 'has no such payout';
  const text = `The books paid out ${formatCents(cents)} for order ${orderId}, and PayPal ${theirs}.`;
  return [{ kind: 'payout', reference: orderId, orderId, cents, text }];
}
