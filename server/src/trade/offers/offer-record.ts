import type { OfferMove } from '@campus-market/core/offers';
import type { OrderRole } from '@campus-market/core/orders-table';
import { BLOCKED_IDS } from '../../access/blocked-ids';
import { whyUnavailable } from '../../catalog/feed/visibility';
import type { Tx } from '../../platform/database';
import type { ListingStatus, Offer, OfferStatus } from '../../platform/generated/client';
import { notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import { STILL_AS_OFFERED } from '../goods/goods';

/** An offer with what its rules and its screens need of the listing and the two students. */
export interface OfferRecord extends Pick<
  Offer,
  'id' | 'listingId' | 'buyerId' | 'sellerId' | 'cents' | 'status' | 'expiresAt'
> {
  moves: OfferMove[];
  title: string;
  cover: string;
  listedCents: number;
  listingStatus: ListingStatus;
  /** The item is not what was offered for, or the two can no longer trade. */
  voided: boolean;
  usernames: Record<OrderRole, string>;
}

export const LIVE_OFFER = sql`o.status IN ('open', 'agreed')`;
export const VOIDED = sql`(NOT ${STILL_AS_OFFERED} OR u.deleted OR o.seller_id = ANY (${BLOCKED_IDS}))`;
export const OFFERS = sql`offers o JOIN listings l ON l.id = o.listing_id JOIN users u ON u.id = o.buyer_id`;

export function readOffers({ rows }: Services, where: Sql, tx?: Tx): Promise<OfferRecord[]> {
  return rows<OfferRecord>(
    sql`SELECT o.id, o.listing_id AS "listingId", o.buyer_id AS "buyerId", o.seller_id AS "sellerId", o.cents, o.status,
          o.expires_at AS "expiresAt", o.moves, o.item ->> 'title' AS title, o.item -> 'photos' ->> 0 AS cover,
          l.price_cents AS "listedCents", l.status AS "listingStatus", ${VOIDED} AS voided,
          json_build_object('buyer', u.username, 'seller', (SELECT username FROM users WHERE id = o.seller_id)) AS usernames
        FROM ${OFFERS} WHERE ${where}`,
    tx,
  );
}

export async function readOffer(services: Services, id: string, tx?: Tx): Promise<OfferRecord> {
  const [offer] = await readOffers(services, sql`o.id = ${id}::uuid`, tx);
  if (!offer) throw notFound('offer');
  return offer;
}

/** Takes the listing's lock, so that an answer never crosses an edit, a sale or another answer. */
export async function lockOffer(services: Services, id: string, tx: Tx): Promise<OfferRecord> {
  await services.rows(
    sql`SELECT id FROM listings WHERE id = (SELECT listing_id FROM offers WHERE id = ${id}::uuid) FOR NO KEY UPDATE`,
    tx,
  );
  return readOffer(services, id, tx);
}

export const isLive = (status: OfferStatus): boolean => status === 'open' || status === 'agreed';

/** An offer ends the moment that its cause does. The stored status follows within a minute. */
export function statusAt(offer: OfferRecord, now: Date): OfferStatus {
  if (!isLive(offer.status)) return offer.status;
  if (offer.listingStatus !== 'active')
    return whyUnavailable({ status: offer.listingStatus }) === 'sold' ? 'sold' : 'ended';
  if (offer.voided) return 'ended';
  return offer.expiresAt <= now ? 'expired' : offer.status;
}

/** Somebody else's offer does not exist for this student. */
export function sideOf({ buyerId, sellerId }: OfferRecord, userId: string): OrderRole {
  if (userId !== buyerId && userId !== sellerId) throw notFound('offer');
  return userId === buyerId ? 'buyer' : 'seller';
}

export const lastMove = ({ moves }: OfferRecord): OfferMove => moves.at(-1)!;
