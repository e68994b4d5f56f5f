import { priceOrder } from '@campus-market/core/money';
import { AMOUNTS_PER_OFFER, counterRange, hasRoom } from '@campus-market/core/offer-rules';
import type { Offer } from '@campus-market/core/offers';
import { priceToPay } from '@campus-market/core/purchase';
import { photoOf } from '../../catalog/photos/photo-urls';
import type { Services } from '../../platform/services';
import { lastMove, type OfferRecord, sideOf, statusAt } from './offer-record';

export function payoutOf({ settings }: Services, { listedCents, cents }: OfferRecord): number {
  return priceOrder({
    itemCents: priceToPay(listedCents, cents),
    paypalFeeCents: settings.paypalPayoutFeeCents,
  }).payoutCents;
}

export function offerView(services: Services, offer: OfferRecord, userId: string): Offer {
  const { id, listingId, title, listedCents, cents, moves } = offer;
  const role = sideOf(offer, userId);
  const status = statusAt(offer, services.clock.now());
  const myTurn = status === 'open' && lastMove(offer).by !== role;
  return {
    ...{ id, listingId, title, listedCents, cents, status, role },
    photo: photoOf(offer.cover),
    otherUsername: offer.usernames[role === 'buyer' ? 'seller' : 'buyer'],
    needsMe: myTurn || (status === 'agreed' && role === 'buyer'),
    canCounter: myTurn && moves.length < AMOUNTS_PER_OFFER && hasRoom(counterRange(listedCents, cents, role)),
    payoutCents: role === 'seller' ? payoutOf(services, offer) : null,
    history: moves,
    expiresAt: offer.expiresAt.toISOString(),
  };
}
