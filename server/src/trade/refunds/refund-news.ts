import type { Refund } from '../../platform/generated/client';
import { whyNot } from '../../platform/paypal/outcome';
import type { Services } from '../../platform/services';
import { advanceRefund } from './advance-refund';
import { recheckRefund } from './recheck-refund';

interface RefundNews {
  refundId: string;
  captureId: string | null;
}

/** PayPal's news can arrive before its reply, so a refund whose id we lack is looked for by its invoice id. */
async function ourRefund(
  { db, paypal }: Services,
  { refundId, captureId }: RefundNews,
): Promise<Refund | undefined> {
  const ours = await db.refund.findMany({ where: captureId ? { captureId } : { paypalRefundId: refundId } });
  const known = ours.find(
    ({ paypalRefundId, invoiceId }) => paypalRefundId === refundId || invoiceId === null,
  );
  if (known || ours.length === 0) return known;

  const theirs = await paypal.getRefund(refundId);
  if (theirs.kind !== 'ok') throw new Error(`Could not read refund ${refundId}: ${whyNot(theirs)}`);
  return ours.find(({ invoiceId }) => invoiceId === theirs.value.invoiceId);
}

/** Acts on a webhook about a refund. False if it is not one that we asked for. */
export async function followRefundNews(services: Services, news: RefundNews): Promise<boolean> {
  const refund = await ourRefund(services, news);
  if (refund) await (refund.status === 'refunded' ? recheckRefund : advanceRefund)(services, refund.id);
  return refund !== undefined;
}
