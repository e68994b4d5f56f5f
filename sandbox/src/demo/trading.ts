import type { HandOff } from '@campus-market/core/hand-offs';
import type { Order } from '@campus-market/core/orders';
import { renderPicture } from './pictures/render';
import type { Sample } from './stock/samples';
import type { SampleStudent } from './student';

/** Small, as an item that is sold at once is seen only beside its order. */
export async function snapshot(
  owner: SampleStudent,
  { subject, listing }: Sample,
  view = 0,
): Promise<string> {
  return owner.upload(await renderPicture(subject, { variant: listing.title.length, view, pixels: 400 }));
}

/** Lists the items and has them bought with one payment. Gives the first order. */
export async function sell(seller: SampleStudent, buyer: SampleStudent, items: Sample[]): Promise<Order> {
  const listings = await Promise.all(
    items.map(async (item) => seller.publish(item, [await snapshot(seller, item)])),
  );
  return buyer.buy(listings.map(({ id }) => id));
}

/** The seller scans the buyer's code. */
export async function handOver(seller: SampleStudent, buyer: SampleStudent, orderId: string): Promise<void> {
  const { orders } = await buyer.call<HandOff>('GET', `/orders/${orderId}/hand-off`);
  const items = orders.map(({ id, handoffCode }) => ({ orderId: id, code: handoffCode }));
  await seller.call('POST', `/orders/${orderId}/hand-off/confirm`, { items });
}
