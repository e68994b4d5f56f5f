import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { workThrough } from '../../platform/due-work';
import type { OfferStatus } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { offerLapsed } from './events';
import { retireNotices } from './move-offer';
import {
  LIVE_OFFER,
  lockOffer,
  type OfferRecord,
  OFFERS,
  readOffers,
  statusAt,
  VOIDED,
} from './offer-record';

async function endOffer(services: Services, tx: Tx, offer: OfferRecord, status: OfferStatus): Promise<void> {
  await tx.offer.update({ where: { id: offer.id }, data: { status }, select: { id: true } });
  await retireNotices(services, tx, offer);
  await emit(services, tx, offerLapsed({ ...offer, status }));
}

/** Stores an ending that has come about by itself, and gives the status. The caller holds the listing's lock. */
export async function catchUp(services: Services, tx: Tx, offer: OfferRecord): Promise<OfferStatus> {
  const status = statusAt(offer, services.clock.now());
  if (status !== offer.status) await endOffer(services, tx, offer, status);
  return status;
}

/** A sale ends every offer on its listing, for good: a cancel does not bring them back. */
export async function endOffersOnSale(
  services: Services,
  tx: Tx,
  listingIds: string[],
  buyerId: string,
): Promise<void> {
  const offers = await readOffers(
    services,
    sql`o.listing_id = ANY (${listingIds}::uuid[]) AND ${LIVE_OFFER}`,
    tx,
  );
  for (const offer of offers)
    await endOffer(services, tx, offer, offer.buyerId === buyerId ? 'paid' : 'sold');
}

export async function endLapsedOffers(services: Services): Promise<void> {
  const lapsed = await services.rows<{ id: string }>(
    sql`SELECT o.id FROM ${OFFERS}
        WHERE ${LIVE_OFFER} AND (o.expires_at <= ${services.clock.now()} OR l.status <> 'active' OR ${VOIDED})`,
  );
  await workThrough(services, lapsed, (_services, id) =>
    services.db.$transaction(async (tx) => catchUp(services, tx, await lockOffer(services, id, tx))),
  );
}
