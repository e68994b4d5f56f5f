import { id, PAGE_SIZE } from '@campus-market/core/common';
import { MAX_SEARCH_LENGTH, type Sort } from '@campus-market/core/listing-labels';
import type { FeedPage } from '@campus-market/core/search';
import * as z from 'zod';
import { type WrittenJson, writtenObject } from '../../platform/http/written-json';
import { decodeCursor, encodeCursor } from '../../platform/paging';
import { raw, type Sql, sql } from '../../platform/sql';
import { type CardRow, cardOf, writtenCards } from './cards';
import { unseen } from './filters';

/** One more than a page, which shows whether another page follows. */
export const ROWS_FETCHED = PAGE_SIZE + 1;
export const ONE_PAGE = raw(`LIMIT ${ROWS_FETCHED}`);

const LATEST_TIME = Date.UTC(9999, 0);

const BY_DATE = { column: 'l.created_at', direction: 'DESC', beyond: '<' } as const;
const ORDERS = {
  newest: BY_DATE,
  relevance: BY_DATE,
  price_asc: { column: 'l.price_cents', direction: 'ASC', beyond: '>' },
  price_desc: { column: 'l.price_cents', direction: 'DESC', beyond: '<' },
} as const;

/** The last card of a page. A search adds that card's score, and the mended text if it was mended. */
export interface Position {
  key: number;
  id: string;
  score: number;
  correctedQuery: string | undefined;
}

function cursorSchema(sort: Sort): z.ZodType<[Sort, number, string, number, string]> {
  const corrected = z.string().max(2 * MAX_SEARCH_LENGTH);
  return z.tuple([
    z.literal(sort),
    z.int().min(0).max(LATEST_TIME),
    id,
    z.int().min(0).max(1_000_000),
    corrected,
  ]);
}

// A cursor names its sort, so one from another sort is refused and not misread.
const CURSORS = {
  newest: cursorSchema('newest'),
  relevance: cursorSchema('relevance'),
  price_asc: cursorSchema('price_asc'),
  price_desc: cursorSchema('price_desc'),
};

export function readPosition(sort: Sort, cursor: string | undefined): Position | undefined {
  if (!cursor) return undefined;
  const [, key, lastId, score, corrected] = decodeCursor(CURSORS[sort], cursor);
  return { key, id: lastId, score, correctedQuery: corrected || undefined };
}

export function orderBy(sort: Sort): Sql {
  const { column, direction } = ORDERS[sort];
  return raw(`${column} ${direction}, l.id ${direction}`);
}

/** The rows past a position. The id breaks ties, so no row is met twice or missed. */
export function beyond(sort: Sort, position: Position | undefined): Sql[] {
  if (!position) return [];
  const order = ORDERS[sort];
  const key =
    order === BY_DATE
      ? unseen(new Date(position.key).toISOString(), 'timestamptz')
      : unseen(position.key, 'bigint');
  return [sql`${raw(`(${order.column}, l.id) ${order.beyond}`)} (${key}, ${unseen(position.id, 'uuid')})`];
}

export function cursorAfter(row: CardRow & { score?: number }, sort: Sort, correctedQuery = ''): string {
  const card = cardOf(row);
  const key = ORDERS[sort] === BY_DATE ? Date.parse(card.createdAt) : card.priceCents;
  return encodeCursor([sort, key, card.id, row.score ?? 0, correctedQuery]);
}

export function pageOfCards(
  rows: CardRow[],
  sort: Sort,
  { correctedQuery, close }: { correctedQuery?: string; close?: CardRow[] } = {},
): WrittenJson<FeedPage> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return writtenObject<FeedPage>({
    items: writtenCards(rows.slice(0, PAGE_SIZE)),
    nextCursor: last ? cursorAfter(last, sort, correctedQuery) : null,
    correctedQuery,
    closeMatches: close && writtenCards(close),
  });
}
