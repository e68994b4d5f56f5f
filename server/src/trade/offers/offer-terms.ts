import { amountProblem, offerRange } from '@campus-market/core/offer-rules';
import type { OfferTerms } from '@campus-market/core/offers';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { ApiError, invalidField } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Goods } from '../goods/goods';

/** An amount chosen for a lower price does not bind a seller who has since raised it. */
export async function termsOf(db: Tx, listingId: string, listedCents: number): Promise<OfferTerms> {
  const terms = await db.offerTerms.findUnique({ where: { listingId } });
  if (!terms) return { firm: false, autoAcceptCents: null };
  return {
    firm: terms.firm,
    autoAcceptCents: listedCents <= terms.listedCents ? terms.autoAcceptCents : null,
  };
}

export async function setTerms(
  services: Services,
  sellerId: string,
  listing: Goods,
  asked: OfferTerms,
): Promise<void> {
  const { id: listingId, priceCents: listedCents } = listing;
  if (listing.sellerId !== sellerId)
    throw new ApiError(403, 'not_your_listing', 'Only its seller decides on offers.');
  const autoAcceptCents = asked.firm ? null : asked.autoAcceptCents;
  const problem = autoAcceptCents !== null && amountProblem(autoAcceptCents, offerRange(listedCents));
  if (problem) throw invalidField('autoAcceptCents', problem);

  const terms = { firm: asked.firm, autoAcceptCents, listedCents };
  await services.db.offerTerms.upsert({
    where: { listingId },
    create: { listingId, ...terms },
    update: terms,
  });
  await emit(services, services.db, { type: 'offer', listingId, students: [sellerId] });
}
