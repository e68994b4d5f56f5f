import type { Category, TradeMode } from '@campus-market/core/listing-labels';
import { priceGuide } from '@campus-market/core/pricing';
import type { Hints, PriceGuide } from '@campus-market/core/selling';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import { type Shopper, visibleTo } from '../feed/visibility';
import { bookTerm } from '../search/book-identity';
import { lexeme, wordAt } from '../search/lexemes';
import { formsOf } from '../search/word-forms';
import { mainTitle, thingOf, wordsOf } from '../search/words';

const MOST_COMPARED = 100;
const ENOUGH = { isbn: 2, title: 3, thing: 3 };

export interface Item {
  isbn13: string | undefined;
  title: string;
  category?: Category;
  except?: string;
}

interface Row extends Omit<Hints, 'prices'> {
  sellerId: string;
  mode: TradeMode;
  askingCents: number | null;
  /** Only of a sale at the listed price: a range's ends and its middle would each give away an agreed one. */
  soldCents: number | null;
}

/** By how they are alike, closest first: copies of an ISBN, books of a title, or the same kind of thing. */
export type LikeItems = Record<keyof typeof ENOUGH, Row[]>;

export async function likeItems(services: Services, shopper: Shopper, item: Item): Promise<LikeItems> {
  const { campusId } = shopper;
  const { isbn13, title } = item;
  const category = isbn13 ? 'books' : item.category;

  function matching(condition: Sql, past: Sql): Promise<Row[]> {
    // Each half has an index of its own, and OFFSET keeps the planner from walking the campus by date.
    const latest = (status: Sql): Sql => sql`(
      SELECT id FROM (
        SELECT id, updated_at FROM listings WHERE campus_id = ${campusId}::uuid AND ${status} AND ${condition}
          AND id IS DISTINCT FROM ${item.except ?? null}::uuid OFFSET 0
      ) found ORDER BY updated_at DESC LIMIT ${MOST_COMPARED})`;
    return services.rows<Row>(sql`
      SELECT l.title, l.author, l.edition, l.course_code AS "courseCode", l.seller_id AS "sellerId", l.mode,
        CASE WHEN ${visibleTo(shopper)} THEN l.price_cents END AS "askingCents",
        CASE WHEN sale.item_cents = l.price_cents THEN l.price_cents END AS "soldCents"
      FROM (${latest(sql`status = 'active'`)} UNION ALL ${latest(past)}) found JOIN listings l USING (id)
      LEFT JOIN LATERAL (
        SELECT item_cents FROM orders WHERE listing_id = l.id AND l.status <> 'active' AND cancelled_at IS NULL
        ORDER BY created_at DESC LIMIT 1
      ) sale ON true
      ORDER BY l.created_at`);
  }

  const withWord = (tsquery: string, categories: Category[]): Promise<Row[]> =>
    matching(
      sql`search @@ ${tsquery}::tsquery AND category::text = ANY (${categories}::text[])`,
      sql`status IN ('sold', 'rented')`,
    );

  const noun = category !== 'books' && thingOf(wordsOf(mainTitle(title)));
  const [byIsbn, byTitle, byThing] = await Promise.all([
    isbn13 ? matching(sql`isbn13 = ${isbn13}`, sql`status IN ('reserved', 'sold', 'rented')`) : [],
    title && (category ?? 'books') === 'books'
      ? withWord(lexeme(campusId, 'title', bookTerm(title)), ['books'])
      : [],
    noun
      ? withWord(wordAt(campusId, 'thing', formsOf(noun)), category ? [category] : ['clothing', 'furniture'])
      : [],
  ]);
  return { isbn: byIsbn, title: byTitle, thing: byThing };
}

/** From the closest likeness that has enough prices. */
export function pricesOf(like: LikeItems, mode: TradeMode = 'sale'): PriceGuide | null {
  const guides = (['isbn', 'title', 'thing'] as const).map((likeness) => {
    const rows = like[likeness].filter((row) => row.mode === mode);
    const asking = rows.flatMap((row) => row.askingCents ?? []);
    const sold = rows.flatMap((row) => row.soldCents ?? []);
    return priceGuide(asking, sold, ENOUGH[likeness]);
  });
  return guides.find((guide) => guide !== null) ?? null;
}
