import { checkoutPath, sumOf, titleOfAll } from '@campus-market/core/purchase';
import { refundSentence } from '@campus-market/core/refund-words';
import type { MarketEvent } from '../../notices/event';
import { refundView } from '../refunds/refund-view';
import type { CheckoutRecord } from './checkout-record';
import { checkoutView } from './checkout-view';

/** A buyer who pressed Pay and closed the app believes that they have bought everything. */
export function linesLost(checkout: CheckoutRecord): MarketEvent {
  const { buyerId, refunds } = checkout;
  const lost = checkoutView(checkout).lines.filter(({ ending }) => ending);
  const { listingId, message } = lost[0]!;
  const item = titleOfAll(lost);
  const views = refunds.map(refundView);
  const slowest = views.find((view) => view?.checking) ?? views[0];
  const money = slowest
    ? refundSentence({ ...slowest, cents: sumOf(refunds, 'cents') })
    : 'You were not charged.';
  return {
    type: 'checkout',
    listingId,
    students: [buyerId],
    notices: [
      {
        to: buyerId,
        kind: 'checkout_ended',
        topic: 'orders',
        title: message!,
        body: `Your order for ${item} did not go through. ${money}${checkout.ending ? '' : ' The rest of your bag is yours.'}`,
        item,
        link: checkout.fromBag ? checkoutPath({ ...checkout, listingId }) : undefined,
        mail: 'now',
      },
    ],
  };
}
