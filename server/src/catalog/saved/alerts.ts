import { emit } from '../../notices/emit';
import { withdrawNotices } from '../../notices/withdraw';
import type { Listing } from '../../platform/generated/client';
import { onJob } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { VISIBLE_TO_USER } from '../feed/visibility';
import { termsOf } from '../search/listing-terms';
import { noteListingSaved } from '../search/vocabulary';
import { offeredAnchors } from '../search/wanted-terms';
import { priceDropped, searchMatched, type Watcher } from './events';
import { listingSavedJob } from './jobs';

// Short transactions keep a crowd's alerts from holding a connection, or the process, for long.
const TOLD_AT_ONCE = 500;

const MAY_BE_TOLD = sql`${VISIBLE_TO_USER} AND u.id <> l.seller_id AND NOT u.deleted`;

/** One notice for a student and a listing, however many of their searches match and however often it is edited. */
async function announceMatches(services: Services, listing: Listing): Promise<void> {
  const waiting = await services.rows<{ userId: string; q: string }>(sql`
    SELECT DISTINCT ON (s.user_id) s.user_id AS "userId", s.q
    FROM saved_searches s JOIN listings l ON l.id = ${listing.id} JOIN users u ON u.id = s.user_id
    WHERE s.anchors && ${offeredAnchors(listing.campusId, termsOf(listing))}::text[] AND ${MAY_BE_TOLD}
      AND s.created_at <= l.updated_at
      AND (s.tsquery IS NULL OR l.search @@ s.tsquery::tsquery)
      AND (s.category IS NULL OR s.category = l.category)
      AND (s.mode IS NULL OR s.mode = l.mode)
      AND (s.condition IS NULL OR l.condition::text = ANY (string_to_array(s.condition, ',')))
      AND (s.size_key IS NULL OR s.size_key = l.size_key)
      AND (s.area IS NULL OR lower(s.area) = (SELECT lower(pickup_area) FROM users WHERE id = l.seller_id))
      AND l.price_cents BETWEEN coalesce(s.min_cents, 0) AND coalesce(s.max_cents, l.price_cents)
    ORDER BY s.user_id, s.created_at DESC`);
  for (let told = 0; told < waiting.length; told += TOLD_AT_ONCE) {
    const event = searchMatched(listing, waiting.slice(told, told + TOLD_AT_ONCE));
    await services.db.$transaction((tx) => emit(services, tx, event));
  }
}

/** A student hears of a cut to under the price that they chose it at. Any change withdraws the notice that it makes untrue. */
async function announcePrice(services: Services, listing: Listing): Promise<void> {
  const { id: listingId, priceCents } = listing;
  await services.db.$transaction(async (tx) => {
    const outdated = await services.rows<Watcher & { isCut: boolean }>(
      sql`WITH outdated AS (
            SELECT f.user_id, l.price_cents < f.told_cents AS is_cut
            FROM favourites f JOIN listings l ON l.id = f.listing_id JOIN users u ON u.id = f.user_id
            WHERE l.id = ${listingId}::uuid AND l.price_cents = ${priceCents}::int
              AND f.told_cents <> least(f.seen_cents, l.price_cents) AND (l.price_cents > f.told_cents OR ${MAY_BE_TOLD})
            ORDER BY f.user_id FOR UPDATE OF f
          )
          UPDATE favourites f SET told_cents = least(seen_cents, ${priceCents}::int) FROM outdated
          WHERE f.listing_id = ${listingId}::uuid AND f.user_id = outdated.user_id
          RETURNING f.user_id AS "userId", f.seen_cents AS "seenCents", is_cut AND seen_mode = ${listing.mode}::trade_mode AS "isCut"`,
      tx,
    );
    if (outdated.length === 0) return;
    await withdrawNotices(
      services,
      tx,
      outdated.map(({ userId }) => userId),
      { kind: 'price_drop', listingId },
    );
    await emit(
      services,
      tx,
      priceDropped(
        listing,
        outdated.filter(({ isCut }) => isCut),
      ),
    );
  });
}

export const afterListingSaved = onJob(listingSavedJob, async (services, { listingId }) => {
  const listing = await services.db.listing.findUnique({
    where: { id: listingId, status: 'active' },
    include: { favourites: { select: { userId: true }, take: 1 } },
  });
  if (!listing) return;
  await noteListingSaved(services, listing.campusId);
  if (listing.favourites.length > 0) await announcePrice(services, listing);
  await announceMatches(services, listing);
});
