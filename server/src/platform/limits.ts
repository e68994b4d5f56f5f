import { addSeconds } from 'date-fns/addSeconds';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './http/errors';
import type { Services } from './services';
import { sql } from './sql';

export interface Limit {
  name: string;
  points: number;
  seconds: number;
  message: string;
}

function refusal({ message }: Limit, waitMs: number): ApiError {
  return new ApiError(429, 'rate_limited', message, { retryAfterSeconds: Math.ceil(waitMs / 1000) });
}

interface Count {
  points: number;
  expire: Date;
}

/** One statement, as every chat message is counted. An expired count starts again. */
async function addToCount({ rows }: Services, limit: Limit, key: string, points: number): Promise<Count> {
  const now = new Date();
  const [count] = await rows<Count>(sql`
    INSERT INTO rate_limits AS was (key, points, expire)
    VALUES (${`${limit.name}:${key}`}, ${points}, ${addSeconds(now, limit.seconds)})
    ON CONFLICT (key) DO UPDATE SET
      points = excluded.points + CASE WHEN was.expire <= ${now} THEN 0 ELSE was.points END,
      expire = CASE WHEN was.expire <= ${now} THEN excluded.expire ELSE was.expire END
    RETURNING points, expire`);
  return count!;
}

/** Counted in the database, so it holds across processes and restarts. */
export async function enforceSharedLimit(services: Services, limit: Limit, key: string): Promise<void> {
  const { points, expire } = await addToCount(services, limit, key, 1);
  if (points > limit.points) throw refusal(limit, Math.max(0, expire.getTime() - Date.now()));
}

/** Takes back a count whose work failed on our side. */
export async function refundSharedLimit(services: Services, limit: Limit, key: string): Promise<void> {
  await addToCount(services, limit, key, -1);
}

/** Counted in this process, for floods that are not worth a query each. */
export function localLimit(limit: Limit): Record<'enforce' | 'refund', (key: string) => Promise<unknown>> {
  const limiter = new RateLimiterMemory({ points: limit.points, duration: limit.seconds });
  const refuse = (error: unknown): never => {
    throw error instanceof RateLimiterRes ? refusal(limit, error.msBeforeNext) : error;
  };
  return { enforce: (key) => limiter.consume(key).catch(refuse), refund: (key) => limiter.reward(key) };
}

export async function forgetExpiredCounts({ db }: Services): Promise<void> {
  // The limiter keeps the system's time.
  await db.rateLimit.deleteMany({ where: { expire: { lt: new Date() } } });
}
