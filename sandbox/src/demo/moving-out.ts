import type { Listing } from '@campus-market/core/listings';
import { pick } from './pictures/svg';
import type { SampleStudent } from './student';

export interface Stocked {
  listing: Listing;
  seller: SampleStudent;
}

/** Some sellers cut a price, and classmates save what the demo student sells. */
export async function startClearance(
  stock: Stocked[],
  demo: SampleStudent,
  classmates: SampleStudent[],
): Promise<void> {
  for (const [index, { listing, seller }] of stock.entries()) {
    const { id, priceCents } = listing;
    if (seller === demo) {
      for (const classmate of classmates.slice(0, 1 + (index % 3)))
        await classmate.call('PUT', `/favourites/${id}`);
    } else if (index % 6 === 0 && listing.category !== 'books' && priceCents % 500 === 0) {
      await seller.call('POST', '/me/listings/cut', {
        percent: pick([20, 40], index / 6),
        listings: [{ id, priceCents }],
      });
    }
  }
}
