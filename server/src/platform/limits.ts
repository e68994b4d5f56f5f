import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPrisma,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { ApiError } from './http/errors';
import type { Services } from './services';

export interface Limit {
  name: string;
  points: number;
  seconds: number;
  message: string;
}

async function consume(limiter: RateLimiterAbstract, limit: Limit, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    throw new ApiError(429, 'rate_limited', limit.message, {
      retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000),
    });
  }
}

function sharedLimiter(services: Services, limit: Limit): RateLimiterAbstract {
  return new RateLimiterPrisma({
    storeClient: services.db,
    tableName: 'rateLimit',
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.points,
    duration: limit.seconds,
  });
}

/** Counted in the database, so it holds across processes and restarts. */
export function enforceSharedLimit(services: Services, limit: Limit, key: string): Promise<void> {
  return consume(sharedLimiter(services, limit), limit, key);
}

/** Takes back a count whose work failed on our side. */
export async function refundSharedLimit(services: Services, limit: Limit, key: string): Promise<void> {
  await sharedLimiter(services, limit).reward(key);
}

/** Counted in this process, for floods that are not worth a query each. */
export function localLimit(limit: Limit): Record<'enforce' | 'refund', (key: string) => Promise<unknown>> {
  const limiter = new RateLimiterMemory({ points: limit.points, duration: limit.seconds });
  return { enforce: (key) => consume(limiter, limit, key), refund: (key) => limiter.reward(key) };
}

export async function forgetExpiredCounts({ db }: Services): Promise<void> {
  // The limiter keeps the system's time.
  await db.rateLimit.deleteMany({ where: { expire: { lt: new Date() } } });
}
