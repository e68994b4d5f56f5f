import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { Listing } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { listingSavedJob } from '../saved/jobs';
import { listingChanged } from './events';

type Terms = Pick<Listing, 'priceCents' | 'mode'>;

/** A cut is shown against the first price, so that raising a price and lowering it again fakes no bargain. */
export function priceHistory(
  before: Listing,
  after: Terms,
): Pick<Listing, 'firstPriceCents' | 'previousPriceCents'> {
  if (after.mode !== before.mode) return { firstPriceCents: null, previousPriceCents: null };
  const first = before.firstPriceCents ?? before.priceCents;
  return { firstPriceCents: first, previousPriceCents: first > after.priceCents ? first : null };
}

/** Tells open apps, saved searches and those who saved the listing. */
export async function announceEdit(services: Services, tx: Tx, listing: Listing): Promise<void> {
  await services.queue.send(tx, listingSavedJob, { listingId: listing.id });
  await emit(services, tx, listingChanged(listing));
}
