import type { Page } from '@campus-market/core/common';
import type { ListingCard } from '@campus-market/core/listings';
import type { Offer } from '@campus-market/core/offers';
import { pick } from './pictures/svg';
import type { Stage } from './stage';
import type { SampleStudent } from './student';

async function stockOf(seller: SampleStudent): Promise<ListingCard[]> {
  const { items } = await seller.call<Page<ListingCard>>('GET', '/me/listings');
  return items.filter(({ status, priceCents }) => status === 'active' && priceCents >= 800);
}

const shareOf = ({ priceCents }: ListingCard, share: number): number =>
  Math.floor((priceCents * share) / 100) * 100;

function offer(buyer: SampleStudent, listing: ListingCard, share: number): Promise<Offer> {
  return buyer.call('POST', '/offers', { listingId: listing.id, cents: shareOf(listing, share) });
}

/** Leaves the demo student an offer to answer, a counter to think over, and a bag from two sellers, one with firm prices. */
export async function startHaggling({ demo, classmates }: Stage): Promise<void> {
  const [bidder, haggler, firm] = [pick(classmates, 3), pick(classmates, 8), pick(classmates, 12)];
  const [own, negotiable, fixed] = await Promise.all([stockOf(demo), stockOf(haggler), stockOf(firm)]);

  for (const listing of own.slice(0, 1)) await offer(bidder, listing, 0.8);
  for (const listing of negotiable.slice(0, 1)) {
    const { id } = await offer(demo, listing, 0.7);
    await haggler.call('POST', `/offers/${id}/counter`, { cents: shareOf(listing, 0.9) });
  }
  for (const { id } of fixed) await firm.call('PUT', `/listings/${id}/offer-terms`, { firm: true });
  const listingIds = [...fixed.slice(0, 2), ...negotiable.slice(1, 2)].map(({ id }) => id);
  await demo.call('POST', '/bag', { listingIds });
}
