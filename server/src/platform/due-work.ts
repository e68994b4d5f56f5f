import { addMinutes, differenceInMinutes } from 'date-fns';
import pLimit from 'p-limit';
import type { Services } from './services';

/** The admin hears of a payment, refund or payout that PayPal has not settled in this time. */
export const SLOW_AFTER_DAYS = 1;

const AT_ONCE = 4;
const LONGEST_WAIT_MINUTES = 60;

/** Works through a sweep's records. One that fails is logged and does not hold up the rest. */
export async function workThrough(
  services: Services,
  records: { id: string }[],
  work: (services: Services, id: string) => Promise<unknown>,
): Promise<void> {
  const limit = pLimit(AT_ONCE);
  await Promise.all(
    records.map(({ id }) =>
      limit(work, services, id).catch((err: unknown) => services.log.error({ err, id }, 'due work failed')),
    ),
  );
}

/** When to ask PayPal again: at every sweep at first, then less often, down to hourly. */
export function nextCheck(since: Date, now: Date): Date {
  return addMinutes(now, Math.min(LONGEST_WAIT_MINUTES, Math.floor(differenceInMinutes(now, since) / 4)));
}
