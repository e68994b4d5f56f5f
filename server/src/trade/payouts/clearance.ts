import { lifted } from '../../access/limit-lifts';
import { Unanswered } from '../../platform/paypal/outcome';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { type CardPayment, checkPayment } from '../chargebacks/check-payment';
import type { Claim } from '../chargebacks/taken-back';
import { GAP_REASON, noteGap } from '../records/gap';
import { DOUBTS, type Doubts } from '../records/order-doubts';
import type { PayoutRun } from './payout-job';

/** What was learnt, with no lock held, about whether an order's payout may be sent. */
export interface Clearance {
  limitLifted: boolean;
  /** PayPal's statement shows the payout, which the books had lost. */
  alreadyPaid: boolean;
  claims: Claim[];
  /** Set when a check could not be made. */
  unchecked?: Unanswered;
}

interface Outlook extends Doubts {
  limitLifted: boolean;
  payment: CardPayment | null;
}

/** Null when nothing is to be sent: no payout is due, or PayPal already has it. */
export async function clearanceFor(services: Services, run: PayoutRun): Promise<Clearance | null> {
  const [outlook] = await services.rows<Outlook>(sql`
    SELECT ${DOUBTS}, ${lifted('payouts', sql`o.seller_id`)} AS "limitLifted",
      CASE WHEN o.charged_cents > 0 THEN json_build_object(
        'paypalOrderId', c.paypal_order_id, 'captureId', c.capture_id, 'capturedCents', c.captured_cents) END AS payment
    FROM orders o JOIN checkouts c ON c.id = o.checkout_id
    WHERE o.id = ${run.orderId}::uuid AND o.status IN ('handed_off', 'payout_failed')
      AND NOT EXISTS (SELECT FROM payouts WHERE order_id = o.id AND status IN ('pending', 'unclaimed', 'review'))`);
  if (!outlook) return null;

  const { beforeGap, discrepancy, limitLifted, payment } = outlook;
  const clearance: Clearance = { limitLifted, alreadyPaid: discrepancy === 'paid_unrecorded', claims: [] };
  if (clearance.alreadyPaid) return clearance;
  if (discrepancy)
    return { ...clearance, unchecked: new Unanswered('PayPal shows another payout for this order') };
  if (beforeGap) {
    await noteGap(services);
    return { ...clearance, unchecked: new Unanswered(GAP_REASON) };
  }
  try {
    return payment ? { ...clearance, claims: await checkPayment(services, payment) } : clearance;
  } catch (error) {
    if (error instanceof Unanswered) return { ...clearance, unchecked: error };
    throw error;
  }
}
