import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import { workThrough } from '../../platform/due-work';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import { ON_OFFER } from '../feed/visibility';
import { pausedAsQuiet, stillHaveIt } from './events';
import { pauseListingsOf, resumeListingsOf } from './pausing';

const QUIET_DAYS = 30;
const DAYS_TO_ANSWER = 7;

/** Whether the listing aliased `l` waits for its seller's answer. Any change to it is one. */
export const ASKED = sql`(l.asked_at > l.updated_at) IS TRUE`;

function quietFor({ clock }: Services, days: number): Sql {
  return sql`${ON_OFFER} AND l.updated_at <= ${daysAfter(clock.now(), -days)}`;
}

function unanswered(services: Services): Sql {
  const askedBy = daysAfter(services.clock.now(), -DAYS_TO_ANSWER);
  return sql`${quietFor(services, QUIET_DAYS)} AND ${ASKED} AND l.asked_at <= ${askedBy}`;
}

function lockedOf(sellerId: string, where: Sql): Sql {
  return sql`FROM listings l WHERE l.seller_id = ${sellerId}::uuid AND ${where} ORDER BY id FOR NO KEY UPDATE`;
}

/** Those that would fall due within the week are asked about too, so that a seller gets one mail for all. */
function ask(services: Services, sellerId: string): Promise<void> {
  const nearlyDue = sql`${quietFor(services, QUIET_DAYS - DAYS_TO_ANSWER)} AND NOT ${ASKED}`;
  return services.db.$transaction(async (tx) => {
    const asked = await services.rows<{ title: string }>(
      sql`UPDATE listings SET asked_at = ${services.clock.now()}
          WHERE id IN (SELECT id ${lockedOf(sellerId, nearlyDue)}) RETURNING title`,
      tx,
    );
    if (asked.length > 0) await emit(services, tx, stillHaveIt(sellerId, asked, DAYS_TO_ANSWER));
  });
}

function pause(services: Services, sellerId: string): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const due = await services.rows<{ id: string; title: string }>(
      sql`SELECT id, title ${lockedOf(sellerId, unanswered(services))}`,
      tx,
    );
    if (due.length === 0) return;
    await pauseListingsOf(
      services,
      tx,
      sellerId,
      'quiet',
      due.map(({ id }) => id),
    );
    await emit(services, tx, pausedAsQuiet(sellerId, due));
  });
}

/** The seller's "yes, I still have these". */
export async function keepListings(
  services: Services,
  tx: Tx,
  sellerId: string,
  ids: string[],
): Promise<void> {
  await tx.listing.updateMany({
    where: { id: { in: ids }, sellerId },
    data: { updatedAt: services.clock.now() },
  });
  await resumeListingsOf(services, tx, sellerId, 'quiet', ids);
  await emit(services, tx, { type: 'listing', students: [sellerId] });
}

export async function sweepQuietListings(services: Services): Promise<void> {
  const sellersWith = (where: Sql): Promise<{ id: string }[]> =>
    services.rows(sql`SELECT DISTINCT seller_id AS id FROM listings l WHERE ${where}`);
  await workThrough(services, await sellersWith(unanswered(services)), pause);
  await workThrough(
    services,
    await sellersWith(sql`${quietFor(services, QUIET_DAYS)} AND NOT ${ASKED}`),
    ask,
  );
}
