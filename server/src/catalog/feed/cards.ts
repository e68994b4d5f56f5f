import type { ListingCard } from '@campus-market/core/listings';
import { WrittenJson } from '../../platform/http/written-json';
import { raw, type Sql, sql } from '../../platform/sql';
import { photoOf } from '../photos/photo-urls';

/** Who is looking: a campus to look at, and an id to mark their own listings by. */
export interface Viewer {
  id: string;
  campusId: string;
}

/** A card as JSON text. */
export interface CardRow {
  card: string;
}

/** Formatting in the database saves making a Date for each row only to print it. */
export function isoText(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const quoted = (text: string): string => `'"' || ${text} || '"'`;
const ANY_ID = '@';

/** Each field's JSON, in SQL. One that comes out NULL is left out. */
const FIELDS: Record<Exclude<keyof ListingCard, 'mine'>, string> = {
  id: quoted('l.id'),
  title: 'to_json(l.title)',
  priceCents: 'l.price_cents',
  previousPriceCents: 'l.previous_price_cents',
  leavingOn: '(SELECT to_json(last_day) FROM users WHERE id = l.seller_id)',
  category: quoted('l.category'),
  mode: quoted('l.mode'),
  condition: quoted('l.condition'),
  status: quoted('l.status'),
  createdAt: quoted(isoText('l.created_at')),
  detail: `coalesce(to_json(l.card_detail), 'null')`,
  thumbhash: 'to_json(l.cover_thumbhash)',
  photos: `replace('${JSON.stringify([photoOf(ANY_ID)])}', '${ANY_ID}', l.photos[1]::text)`,
};

const MEMBERS = raw(
  Object.entries(FIELDS)
    .map(([name, json]) => `',"${name}":' || ${json}`)
    .join(', '),
);

/**
 * Selects the card of the listing aliased `l`. The database writes the JSON, since parsing rows only to
 * print them again is much of what a feed page would cost this process.
 */
export function cardFor(viewer: Viewer): Sql {
  return sql`concat('{"mine":', (l.seller_id = ${viewer.id}::uuid)::text, ${MEMBERS}, '}') AS card`;
}

export function cardOf(row: CardRow): ListingCard {
  return JSON.parse(row.card) as ListingCard;
}

export function writtenCards(rows: CardRow[]): WrittenJson<ListingCard[]> {
  return new WrittenJson(`[${rows.map(({ card }) => card).join()}]`);
}
