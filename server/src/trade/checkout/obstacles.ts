import type { CheckoutEnding } from '@campus-market/core/checkout-endings';
import { priceToPay } from '@campus-market/core/purchase';
import { type RentalTerm, rentalTerm } from '@campus-market/core/rentals';
import { whyUnavailable } from '../../catalog/feed/visibility';
import type { Tx } from '../../platform/database';
import { calendarDate } from '../../platform/dates';
import type { Services } from '../../platform/services';
import { empty, fewIds, type Sql, sql } from '../../platform/sql';
import { type Availability, availabilityTo } from '../goods/goods';
import { LIVE_OFFER } from '../offers/offer-record';
import type { CheckoutRecord, Line } from './checkout-record';

export async function termOn(
  { db, clock }: Services,
  campusId: string,
  tx: Tx = db,
): Promise<RentalTerm & { name: string }> {
  const { semesterEndDate, timeZone, termName } = await tx.campus.findUniqueOrThrow({
    where: { id: campusId },
  });
  return {
    ...rentalTerm({ semesterEndDate: calendarDate(semesterEndDate), timeZone }, clock.now()),
    name: termName,
  };
}

/** An agreed price holds for as long as the checkout that was opened with it. */
function obstacleTo(line: Line, listing: Availability, term?: RentalTerm): CheckoutEnding | null {
  if (!listing.buyable) return whyUnavailable(listing);
  if (priceToPay(listing.priceCents, line.agreedCents) !== line.itemCents) return 'price_changed';
  if (listing.revision !== line.listingRevision) return 'details_changed';
  return term && line.rentalDueDate && (term.ended || line.rentalDueDate !== term.dueDate)
    ? 'term_changed'
    : null;
}

function listingsOf({ buyer, lines }: CheckoutRecord, moreColumns = empty): Sql {
  const ids = lines.map(({ listingId }) => listingId);
  return sql`SELECT ${availabilityTo(buyer)} ${moreColumns}
    FROM listings l WHERE l.id = ANY (${fewIds(ids)})`;
}

async function judged<Found extends Availability>(
  services: Services,
  { buyer, lines }: CheckoutRecord,
  listings: Found[],
  tx?: Tx,
): Promise<(Line & { listing: Found })[]> {
  const rents = lines.some(({ rentalDueDate }) => rentalDueDate);
  const term = rents ? await termOn(services, buyer.campusId, tx) : undefined;
  return lines.map((line) => {
    const listing = listings.find(({ id }) => id === line.listingId)!;
    return { ...line, listing, ending: obstacleTo(line, listing, term) };
  });
}

/** The lines, with an ending on each that is no longer what the buyer agreed to. */
export async function checkLines(services: Services, checkout: CheckoutRecord): Promise<Line[]> {
  return judged(services, checkout, await services.rows<Availability>(listingsOf(checkout)));
}

interface Locked extends Availability {
  hasOffers: boolean;
  inBag: boolean;
}

export type LockedLine = Line & { listing: Locked };

/** The last word on each line. Locking in the order of the ids keeps overlapping bags from deadlocking. */
export async function lockLines(services: Services, tx: Tx, checkout: CheckoutRecord): Promise<LockedLine[]> {
  const looseEnds = sql`, EXISTS (SELECT FROM offers o WHERE o.listing_id = l.id AND ${LIVE_OFFER}) AS "hasOffers",
    EXISTS (SELECT FROM bag_items WHERE user_id = ${checkout.buyerId}::uuid AND listing_id = l.id) AS "inBag"`;
  const locking = sql`${listingsOf(checkout, looseEnds)} ORDER BY l.id FOR NO KEY UPDATE`;
  return judged(services, checkout, await services.rows<Locked>(locking, tx), tx);
}
