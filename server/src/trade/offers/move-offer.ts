import { OFFER_HOURS } from '@campus-market/core/offer-rules';
import type { OfferMove } from '@campus-market/core/offers';
import { addHours } from 'date-fns';
import { emit } from '../../notices/emit';
import { markNoticesRead } from '../../notices/mark-read';
import type { Tx } from '../../platform/database';
import type { OfferStatus } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { offerMoved } from './events';
import { lastMove, type OfferRecord } from './offer-record';
import { termsOf } from './offer-terms';
import { payoutOf } from './offer-view';

const STATUS_AFTER: Record<OfferMove['kind'], OfferStatus> = {
  offer: 'open',
  counter: 'open',
  accept: 'agreed',
  decline: 'declined',
  withdraw: 'withdrawn',
};

/** Notices of earlier moves are out of date, and must not be mailed any more. */
export async function retireNotices(
  services: Services,
  tx: Tx,
  { id, buyerId, sellerId }: OfferRecord,
): Promise<void> {
  for (const userId of [buyerId, sellerId]) await markNoticesRead(services, tx, userId, { thread: id });
}

async function acceptsAtOnce(tx: Tx, offer: OfferRecord): Promise<boolean> {
  if (offer.status !== 'open' || lastMove(offer).by !== 'buyer') return false;
  const { autoAcceptCents } = await termsOf(tx, offer.listingId, offer.listedCents);
  return autoAcceptCents !== null && offer.cents >= autoAcceptCents;
}

/** Records a move, which starts the hours again. The caller holds the listing's lock. */
export async function moveOffer(
  services: Services,
  tx: Tx,
  before: OfferRecord,
  move: Omit<OfferMove, 'at'>,
): Promise<OfferRecord> {
  const now = services.clock.now();
  const changes = {
    cents: move.cents,
    status: STATUS_AFTER[move.kind],
    moves: [...before.moves, { ...move, at: now.toISOString() }],
    expiresAt: addHours(now, OFFER_HOURS),
  };
  const offer = { ...before, ...changes };
  if (await acceptsAtOnce(tx, offer))
    return moveOffer(services, tx, offer, { by: 'seller', kind: 'accept', cents: move.cents });

  await tx.offer.update({ where: { id: offer.id }, data: changes, select: { id: true } });
  if (move.kind !== 'offer') await retireNotices(services, tx, offer);
  await emit(services, tx, offerMoved(offer, payoutOf(services, offer)));
  return offer;
}
