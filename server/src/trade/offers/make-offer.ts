import type { Received } from '@campus-market/core/api/types';
import { formatCents } from '@campus-market/core/money';
import {
  amountProblem,
  offerRange,
  OFFERS_PER_DAY,
  OFFERS_PER_LISTING,
} from '@campus-market/core/offer-rules';
import { assertMayTrade } from '../../access/standing';
import { lockRow, type Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import { ApiError, invalidField } from '../../platform/http/errors';
import type { Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { type Goods, readOneGoods, refusalOf } from '../goods/goods';
import { catchUp } from './end-offers';
import { moveOffer } from './move-offer';
import { isLive, lastMove, LIVE_OFFER, type OfferRecord, readOffer, readOffers } from './offer-record';
import { termsOf } from './offer-terms';

type NewOffer = Received<'POST /offers', 'body'>;

/** With those of the student's deleted accounts. */
export async function offersMade(
  { rows, clock }: Services,
  buyerId: string,
  listingId: string,
  tx?: Tx,
): Promise<{ onListing: number; today: number }> {
  const [made] = await rows<{ onListing: number; today: number }>(
    sql`SELECT count(*) FILTER (WHERE o.listing_id = ${listingId}::uuid)::int AS "onListing",
          count(*) FILTER (WHERE o.created_at > ${daysAfter(clock.now(), -1)})::int AS today
        FROM users u JOIN offers o ON o.buyer_id = ANY (u.id || u.earlier_ids) WHERE u.id = ${buyerId}::uuid`,
    tx,
  );
  return made!;
}

async function assertWithinLimits(
  services: Services,
  tx: Tx,
  buyerId: string,
  listingId: string,
): Promise<void> {
  await lockRow(tx, 'users', buyerId);
  const { onListing, today } = await offersMade(services, buyerId, listingId, tx);
  if (onListing >= OFFERS_PER_LISTING) {
    throw new ApiError(
      429,
      'too_many_offers',
      `You can make ${OFFERS_PER_LISTING} offers on a listing, and have made them.`,
    );
  }
  if (today >= OFFERS_PER_DAY) {
    throw new ApiError(
      429,
      'too_many_offers',
      `You can make ${OFFERS_PER_DAY} offers a day. Try again tomorrow.`,
    );
  }
}

async function assertTakesOffer(
  tx: Tx,
  buyer: Student,
  goods: Goods,
  { cents, expectedRevision }: NewOffer,
): Promise<void> {
  const refusal = refusalOf(goods, buyer);
  if (refusal) throw refusal;
  if ((await termsOf(tx, goods.id, goods.priceCents)).firm)
    throw new ApiError(422, 'price_firm', 'This price is firm.');
  if ((expectedRevision ?? goods.revision) !== goods.revision) {
    throw new ApiError(412, 'listing_edited', 'The seller has just edited this listing. Look it over first.');
  }
  const problem = amountProblem(cents, offerRange(goods.priceCents));
  if (problem) throw invalidField('cents', problem);
}

/** A repeat of the buyer's live offer gives that offer. Another amount takes its place. */
export function makeOffer(services: Services, buyer: Student, asked: NewOffer): Promise<OfferRecord> {
  const { listingId, cents } = asked;
  assertMayTrade(buyer);
  return services.db.$transaction(async (tx) => {
    await lockRow(tx, 'listings', listingId);
    const goods = await readOneGoods(services, buyer, listingId, tx);
    await assertTakesOffer(tx, buyer, goods, asked);

    const mine = sql`o.listing_id = ${listingId}::uuid AND o.buyer_id = ${buyer.id}::uuid AND ${LIVE_OFFER}`;
    const [stored] = await readOffers(services, mine, tx);
    const earlier = stored && isLive(await catchUp(services, tx, stored)) ? stored : undefined;
    if (earlier?.cents === cents) {
      const meetsCounter = earlier.status === 'open' && lastMove(earlier).by === 'seller';
      return meetsCounter
        ? moveOffer(services, tx, earlier, { by: 'buyer', kind: 'accept', cents })
        : earlier;
    }
    if (earlier?.status === 'agreed') {
      throw new ApiError(422, 'already_agreed', `You have already agreed on ${formatCents(earlier.cents)}.`);
    }
    await assertWithinLimits(services, tx, buyer.id, listingId);
    if (earlier)
      await moveOffer(services, tx, earlier, { by: 'buyer', kind: 'withdraw', cents: earlier.cents });

    const now = services.clock.now();
    const { id } = await tx.offer.create({
      select: { id: true },
      data: {
        ...{
          listingId,
          buyerId: buyer.id,
          sellerId: goods.sellerId,
          item: { ...goods.item },
          listingRevision: goods.revision,
        },
        ...{ cents, status: 'open', moves: [], createdAt: now, expiresAt: now },
      },
    });
    return moveOffer(services, tx, await readOffer(services, id, tx), { by: 'buyer', kind: 'offer', cents });
  });
}
