import type { CategoryField } from '@campus-market/core/listing-labels';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { derivedColumns } from '../feed/derived-columns';
import { type SearchedText, termsOf, tsvectorOf } from './listing-terms';
import { recountWords } from './vocabulary';

const AT_ONCE = 500;

type Row = SearchedText & Record<CategoryField, string | null> & { id: string; campusId: string };

function indexSome(services: Services): Promise<number> {
  return services.db.$transaction(async (tx) => {
    const listings = await services.rows<Row>(
      sql`SELECT id, campus_id AS "campusId", title, description, category, condition, mode, isbn, author, edition,
            course_code AS "courseCode", brand, size, dimensions
          FROM listings WHERE search IS NULL ORDER BY id LIMIT ${AT_ONCE} FOR NO KEY UPDATE`,
      tx,
    );
    const indexed = listings.map((listing) => ({
      id: listing.id,
      search: tsvectorOf(listing.campusId, termsOf(listing)),
      ...derivedColumns(listing),
    }));
    await services.rows(
      sql`UPDATE listings l SET search = fresh.search::tsvector, size_key = "sizeKey", card_detail = "cardDetail"
          FROM json_to_recordset(${JSON.stringify(indexed)}::json) AS fresh (id uuid, search text, "sizeKey" text, "cardDetail" text)
          WHERE l.id = fresh.id`,
      tx,
    );
    return listings.length;
  });
}

/** Indexes the listings whose terms a migration has emptied. If it is cut short, the next start carries on. */
export async function reindexListings(services: Services): Promise<void> {
  let listings = 0;
  for (let more = await indexSome(services); more > 0; more = await indexSome(services)) {
    listings += more;
    services.log.info({ listings }, 'indexing listings for search');
  }
  const uncounted = await services.db.wordCount.findMany({ where: { dueAt: new Date(0) } });
  for (const { campusId } of uncounted) await recountWords(services, campusId);
}
