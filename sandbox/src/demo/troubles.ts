import { renderPicture } from './pictures/render';
import { type Sample } from './stock/samples';
import type { SampleStudent } from './student';

/** Leaves the admin a dispute with both sides' statements, and a reported listing. */
export async function leaveTroubles(
  buyer: SampleStudent,
  seller: SampleStudent,
  item: Sample,
): Promise<void> {
  const picture = (view: number): Promise<Buffer> =>
    renderPicture(item.subject, { variant: 3, view, pixels: 480 });
  const listing = await seller.publish(item, [await seller.upload(await picture(0))]);
  const { id: orderId } = await buyer.buy(listing.id);
  await seller.call('POST', `/orders/${orderId}/confirm`);
  await buyer.call('POST', '/reports', {
    orderId,
    reason: 'not_as_described',
    text: 'Once I had it home I found damage on the back that the listing does not mention.',
    photos: [await buyer.upload(await picture(1))],
  });
  await seller.call('POST', `/orders/${orderId}/dispute/statements`, {
    text: 'It was fine when I handed it over, but I would take it back.',
  });
  await buyer.call('POST', '/reports', {
    listingId: listing.id,
    reason: 'misleading',
    text: 'The photo shows only its good side.',
  });
}
