import type { ListingCard } from '@campus-market/core/listings';
import { raw } from '../../platform/sql';
import { photoOf } from '../photos/photo-urls';

/** Who is looking: a campus to look at, and an id to mark their own listings by. */
export interface Viewer {
  id: string;
  campusId: string;
}

export type CardRow = Omit<ListingCard, 'mine' | 'photos' | 'previousPriceCents' | 'leavingOn'> & {
  sellerId: string;
  cover: string;
  previousPriceCents: number | null;
  leavingOn: string | null;
};

/** Formatting in the database saves making a Date for each row only to print it. */
export function isoText(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** What a card and a detail share, from a listing aliased `l`. */
export const LISTING_COLUMNS = `l.id, l.title, l.price_cents AS "priceCents", l.category, l.mode, l.condition, l.status,
  ${isoText('l.created_at')} AS "createdAt", l.card_detail AS detail, l.cover_thumbhash AS thumbhash,
  l.seller_id AS "sellerId"`;

export const CARD_COLUMNS = `${LISTING_COLUMNS}, l.photos[1] AS cover,
  l.previous_price_cents AS "previousPriceCents",
  (SELECT to_char(last_day, 'YYYY-MM-DD') FROM users WHERE id = l.seller_id) AS "leavingOn"`;

/** The select list of a card. */
export const CARD = raw(CARD_COLUMNS);

export function cardOf(row: CardRow, viewer: Viewer): ListingCard {
  return {
    id: row.id,
    title: row.title,
    priceCents: row.priceCents,
    previousPriceCents: row.previousPriceCents ?? undefined,
    leavingOn: row.leavingOn ?? undefined,
    category: row.category,
    mode: row.mode,
    condition: row.condition,
    status: row.status,
    createdAt: row.createdAt,
    mine: row.sellerId === viewer.id,
    detail: row.detail,
    thumbhash: row.thumbhash,
    photos: [photoOf(row.cover)],
  };
}
