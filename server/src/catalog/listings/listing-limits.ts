import { addHours, differenceInSeconds, subHours } from 'date-fns';
import { lifted, liftedLimits } from '../../access/limit-lifts';
import type { Tx } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import { enforceSharedLimit } from '../../platform/limits';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';

const ONE_LISTINGS_SHARE = 0.1;

/** Call it under the seller's lock. Deleted listings, and those of earlier accounts, count towards the hour's. */
export async function assertRoomToList(
  services: Services,
  tx: Tx,
  { id, earlierIds }: { id: string; earlierIds: string[] },
): Promise<void> {
  const limits = services.settings.listingLimits;
  const now = services.clock.now();
  const [used] = await services.rows<{ active: number; recent: number; oldest: Date }>(
    sql`SELECT (SELECT count(*)::int FROM listings WHERE seller_id = ${id}::uuid AND status = 'active') AS active,
          count(*)::int AS recent, min(created_at) AS oldest
        FROM listings WHERE seller_id = ANY (${[id, ...earlierIds]}::uuid[]) AND created_at > ${subHours(now, 1)}
        HAVING NOT ${lifted('listings', sql`${id}::uuid`)}`,
    tx,
  );
  if (!used) return;
  if (used.active >= limits.active) {
    const message = `You can have ${limits.active} active listings. Sell or delete one first.`;
    throw new ApiError(429, 'too_many_listings', message);
  }
  if (used.recent >= limits.hourly) {
    const retryAfterSeconds = differenceInSeconds(addHours(used.oldest, 1), now) + 1;
    const wait = `${Math.ceil(retryAfterSeconds / 60)} min`;
    const message = `You can publish ${limits.hourly} listings an hour. Try again in ${wait}.`;
    throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds });
  }
}

/** `subject` is a listing's id, or a name that all changes to several listings at once share. */
export async function countEdit(services: Services, sellerId: string, subject: string): Promise<void> {
  const count = (key: string, points: number, what: string): Promise<void> => {
    const message = `You can edit ${what} ${points} times an hour. Try again later.`;
    return enforceSharedLimit(services, { name: 'listing-edits', points, seconds: 3600, message }, key);
  };
  const { hourlyEdits } = services.settings.listingLimits;
  try {
    await count(sellerId, hourlyEdits, 'your listings');
    await count(`${sellerId}:${subject}`, Math.ceil(hourlyEdits * ONE_LISTINGS_SHARE), 'the same listing');
  } catch (refusal) {
    if (!(await liftedLimits(services.db, sellerId)).includes('listings')) throw refusal;
  }
}
