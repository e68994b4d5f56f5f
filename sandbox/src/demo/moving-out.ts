import { pick } from './pictures/svg';
import type { Stage } from './stage';
import type { Stocked } from './stocking';

const FAVOURITES = 3;

/** Classmates save what the demo student sells, and some cut a price, also of what the demo student has saved. */
export async function startClearance({ demo, classmates }: Stage, stock: Stocked[]): Promise<void> {
  let cuts = 0;
  for (const [index, { listing, seller }] of stock.entries()) {
    const { id, priceCents } = listing;
    if (seller === demo) {
      for (const classmate of classmates.slice(0, 1 + (index % 3)))
        await classmate.call('PUT', `/favourites/${id}`);
    } else if (index % 6 === 0 && listing.category !== 'books' && priceCents % 500 === 0) {
      if (cuts++ < FAVOURITES) await demo.call('PUT', `/favourites/${id}`);
      await seller.call('POST', '/me/listings/cut', {
        percent: pick([20, 40], index / 6),
        listings: [{ id, priceCents }],
      });
    }
  }
}
