import { accountAddress } from '@campus-market/core/accounts';
import { PAGE_SIZE, typedText } from '@campus-market/core/common';
import * as z from 'zod';
import { parseInput } from '../../platform/http/input';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import type { AdminRoute, Screen, Visit } from './page';

const KINDS = ['students', 'orders', 'listings'] as const;
type Kind = (typeof KINDS)[number];

const findQuery = z.object({
  q: typedText('The search', 0, 200).default(''),
  only: z.enum(KINDS).optional(),
  page: z.coerce.number().pipe(z.int().min(0).max(10_000)).default(0),
});

const MARKS = /[\u0300-\u036f'’]/g;
const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

// As `cluesIn` folds what was typed. Most titles are plain ASCII, and skip the costly part.
const FOLDED_TITLE = sql`replace(lower(CASE WHEN octet_length(r.title) = length(r.title) THEN r.title
  ELSE regexp_replace(normalize(r.title, NFKD), ${MARKS.source}::text, '', 'g') END), '''', '')`;

/** What was typed, in each way that it could be meant. */
interface Clues {
  id: string | null;
  address: string;
  reference: string;
  /** LIKE patterns, all of which must match. */
  words: Sql;
}

function cluesIn(q: string): Clues {
  const typed = q.normalize('NFKC');
  const words = typed
    .normalize('NFKD')
    .replace(MARKS, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  const patterns = words?.map((word) => `%${word}%`) ?? (typed ? [''] : []);
  return {
    id: ID.exec(typed)?.[0] ?? null,
    address: typed.toLowerCase(),
    reference: typed.toUpperCase(),
    words: sql`ALL (ARRAY(SELECT lower(word) FROM unnest(${patterns}::text[]) word))`,
  };
}

function searches({ id, address, reference, words }: Clues): Record<Kind, Sql> {
  const named = sql`ANY (ARRAY(
    SELECT unnest(id || earlier_ids) FROM users
    WHERE id = ${id}::uuid OR username = ${address} OR email = ${accountAddress(address)} OR paypal_email = ${address}))`;
  return {
    students: sql`
      SELECT r.id, r.username AS title, c.name AS campus, r.created_at AS "createdAt",
             CASE WHEN r.deleted THEN 'deleted' WHEN r.suspended THEN 'suspended' ELSE 'active' END AS status
      FROM users r JOIN campuses c ON c.id = r.campus_id WHERE r.id = ${named} OR r.username LIKE ${words}`,
    orders: sql`
      SELECT r.id, r.title, r.item_cents AS cents, r.status, c.name AS campus, r.created_at AS "createdAt"
      FROM orders r JOIN campuses c ON c.id = r.campus_id
      WHERE ${id}::uuid IN (r.id, r.listing_id, r.checkout_id) OR r.buyer_id = ${named} OR r.seller_id = ${named}
         OR ${reference} IN (r.payment_ref, r.payout_ref) OR ${FOLDED_TITLE} LIKE ${words}`,
    listings: sql`
      SELECT r.id, r.title, r.price_cents AS cents, r.status, c.name AS campus, r.created_at AS "createdAt"
      FROM listings r JOIN campuses c ON c.id = r.campus_id
      WHERE r.id = ${id}::uuid OR r.seller_id = ${named} OR ${FOLDED_TITLE} LIKE ${words}`,
  };
}

async function pageOf(
  { rows }: Services,
  search: Sql,
  page: number,
): Promise<{ items: object[]; more: boolean }> {
  const found = await rows<object>(
    sql`${search} ORDER BY r.created_at DESC, r.id DESC LIMIT ${PAGE_SIZE + 1} OFFSET ${page * PAGE_SIZE}`,
  );
  return { items: found.slice(0, PAGE_SIZE), more: found.length > PAGE_SIZE };
}

/** Reads whole tables: an index for this rare page would tax every listing and purchase. */
async function find({ services, request }: Visit): Promise<Screen> {
  const { q, only, page } = parseInput(findQuery, request.query);
  const statements = searches(cluesIn(q));
  const kinds = KINDS.filter((kind) => (only ? kind === only : q));
  const groups = await Promise.all(
    kinds.map(async (kind) => ({ kind, ...(await pageOf(services, statements[kind], page)) })),
  );
  return { view: 'find', title: 'Find', data: { q, only, page, groups, kinds: KINDS } };
}

export const findRoutes: AdminRoute[] = [{ method: 'get', path: '/find', handle: find }];
