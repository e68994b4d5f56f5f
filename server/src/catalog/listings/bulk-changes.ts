import { RESUMABLE_PAUSES } from '@campus-market/core/listing-labels';
import { cutPrice } from '@campus-market/core/pricing';
import type { BulkAction, BulkResult, PriceCut } from '@campus-market/core/selling';
import { assertMayTrade } from '../../access/standing';
import type { Tx } from '../../platform/database';
import type { Listing } from '../../platform/generated/client';
import type { Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { countEdit } from './listing-limits';
import { pauseListingsOf, resumeListingsOf } from './pausing';
import { keepListings } from './quiet-listings';
import { removeListings } from './remove-listing';
import { announceEdit, priceHistory } from './repricing';

/** Locks in the order of the ids, as a checkout does. */
async function lockOwn(services: Services, tx: Tx, sellerId: string, ids: string[]): Promise<Listing[]> {
  await services.rows(
    sql`SELECT 1 FROM listings WHERE id = ANY (${ids}::uuid[]) AND seller_id = ${sellerId}::uuid
        ORDER BY id FOR NO KEY UPDATE`,
    tx,
  );
  return tx.listing.findMany({ where: { id: { in: ids }, sellerId } });
}

const idsOf = (listings: { id: string }[]): string[] => listings.map(({ id }) => id);

function resultOf(wanted: string[], done: Listing[]): BulkResult {
  const doneIds = new Set(idsOf(done));
  return { skippedIds: wanted.filter((id) => !doneIds.has(id)) };
}

type Action = (services: Services, tx: Tx, sellerId: string, ids: string[]) => Promise<unknown>;

const ACTIONS: Record<BulkAction['action'], Action> = {
  pause: (services, tx, sellerId, ids) => pauseListingsOf(services, tx, sellerId, 'seller', ids),
  async resume(services, tx, sellerId, ids) {
    for (const reason of RESUMABLE_PAUSES) await resumeListingsOf(services, tx, sellerId, reason, ids);
  },
  keep: keepListings,
  delete: (services, tx, _sellerId, ids) => removeListings(services, tx, { id: ids }),
};

export async function changeListings(
  services: Services,
  seller: Student,
  { action, ids }: BulkAction,
): Promise<BulkResult> {
  // Nothing stands in the way of taking listings down.
  if (action === 'resume' || action === 'keep') {
    assertMayTrade(seller);
    await countEdit(services, seller.id, ids.length > 1 ? action : ids.join());
  }
  return services.db.$transaction(async (tx) => {
    const own = await lockOwn(services, tx, seller.id, ids);
    const active = own.filter(({ status }) => status === 'active');
    await ACTIONS[action](services, tx, seller.id, idsOf(active));
    const deletedBefore = own.filter(({ status }) => status === 'removed' && action === 'delete');
    return resultOf(ids, [...active, ...deletedBefore]);
  });
}

export async function cutPrices(
  services: Services,
  seller: Student,
  { percent, listings }: PriceCut,
): Promise<BulkResult> {
  assertMayTrade(seller);
  const ids = idsOf(listings);
  await countEdit(services, seller.id, ids.length > 1 ? 'cut' : ids.join());
  const seen = new Map(listings.map(({ id, priceCents }) => [id, priceCents]));
  const wanted = ({ id }: Listing): number => cutPrice(seen.get(id) ?? 0, percent);

  return services.db.$transaction(async (tx) => {
    const active = (await lockOwn(services, tx, seller.id, ids)).filter(({ status }) => status === 'active');
    const done = active.filter((listing) =>
      [seen.get(listing.id), wanted(listing)].includes(listing.priceCents),
    );
    const cuts = done.filter((listing) => listing.priceCents !== wanted(listing));
    const rows = cuts.map((before) => {
      const after = { id: before.id, mode: before.mode, priceCents: wanted(before) };
      return { ...after, ...priceHistory(before, after) };
    });
    await services.rows(
      sql`UPDATE listings l SET price_cents = cut."priceCents", first_price_cents = cut."firstPriceCents",
            previous_price_cents = cut."previousPriceCents", revision = revision + 1, updated_at = ${services.clock.now()}
          FROM json_to_recordset(${JSON.stringify(rows)}::json)
            AS cut (id uuid, "priceCents" integer, "firstPriceCents" integer, "previousPriceCents" integer)
          WHERE l.id = cut.id`,
      tx,
    );
    for (const listing of cuts) await announceEdit(services, tx, listing);
    return resultOf(ids, done);
  });
}
