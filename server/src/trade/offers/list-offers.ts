import { OFFERS_PER_LISTING } from '@campus-market/core/offer-rules';
import type { ListingOffers, Offer } from '@campus-market/core/offers';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import type { Goods } from '../goods/goods';
import { offersMade } from './make-offer';
import { isLive, LIVE_OFFER, readOffers } from './offer-record';
import { termsOf } from './offer-terms';
import { offerView } from './offer-view';

/** Answering or waiting out these brings up the rest. */
const MOST_SHOWN = 100;

async function liveOffers(services: Services, userId: string, where: Sql): Promise<Offer[]> {
  const offers = await readOffers(services, sql`${LIVE_OFFER} AND ${where} ORDER BY o.expires_at, o.id`);
  return offers
    .map((offer) => offerView(services, offer, userId))
    .filter(({ status }) => isLive(status))
    .sort((one, other) => Number(other.needsMe) - Number(one.needsMe))
    .slice(0, MOST_SHOWN);
}

const involving = (userId: string): Sql =>
  sql`(o.buyer_id = ${userId}::uuid OR o.seller_id = ${userId}::uuid)`;

export function offersOf(services: Services, userId: string): Promise<Offer[]> {
  return liveOffers(services, userId, involving(userId));
}

export async function offersOnListing(
  services: Services,
  userId: string,
  listing: Goods,
): Promise<ListingOffers> {
  const selling = listing.sellerId === userId;
  const [terms, items, made] = await Promise.all([
    termsOf(services.db, listing.id, listing.priceCents),
    liveOffers(services, userId, sql`o.listing_id = ${listing.id}::uuid AND ${involving(userId)}`),
    selling ? null : offersMade(services, userId, listing.id),
  ]);
  if (!made) return { ...terms, offersLeft: 0, items: items.sort((one, other) => other.cents - one.cents) };
  return {
    firm: terms.firm,
    autoAcceptCents: null,
    offersLeft: Math.max(0, OFFERS_PER_LISTING - made.onListing),
    items,
  };
}
