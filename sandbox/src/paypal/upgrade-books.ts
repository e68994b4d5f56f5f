import { addTo, type Capture } from './books';
import { openChargeback } from './disputes';
import type { StandIn } from './stand-in';

const undated = ({ createdAt }: { createdAt?: string }): boolean => createdAt === undefined;

/** The first format dated only orders, kept no list of a capture's refunds, and had a flag in place of a case. */
export function upgradeBooks(standIn: StandIn): void {
  const { orders, captures, refunds, payouts, refundsOfCapture } = standIn.books;
  const today = standIn.now().toISOString();

  const stored: (Capture & { disputed?: boolean })[] = captures.all().filter(undated);
  for (const { disputed, ...capture } of stored) {
    if (disputed) openChargeback(standIn, capture.id);
    captures.set(capture.id, { ...capture, createdAt: orders.get(capture.orderId)?.createdAt ?? today });
  }
  for (const refund of refunds.all().filter(undated)) {
    addTo(refundsOfCapture, refund.captureId, refund.id);
    refunds.set(refund.id, { ...refund, createdAt: today });
  }
  for (const payout of payouts.all().filter(undated))
    payouts.set(payout.batchId, { ...payout, createdAt: today });
}
