import { daysUntil } from '@campus-market/core/rentals';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { calendarDate, daysAfter } from '../../platform/dates';
import { workThrough } from '../../platform/due-work';
import type { PauseReason, Prisma } from '../../platform/generated/client';
import { invalidField } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { lastDayPassed, sellerIsBack } from './events';
import { pauseListingsOf, resumeListingsOf } from './pausing';

const LONGEST_AWAY_DAYS = 366;

export const WHEREABOUTS = {
  id: true,
  awayUntil: true,
  lastDay: true,
  campus: { select: { timeZone: true } },
} as const;
type Whereabouts = Prisma.UserGetPayload<{ select: typeof WHEREABOUTS }>;

/** Why a seller cannot hand anything over today. They are back on their `awayUntil`, and here on their last day. */
export function absencesOf({ awayUntil, lastDay, campus }: Whereabouts, now: Date): PauseReason[] {
  const daysTo = (date: Date): number => daysUntil(calendarDate(date), campus.timeZone, now);
  const reasons: PauseReason[] = [];
  if (awayUntil && daysTo(awayUntil) > 0) reasons.push('away');
  if (lastDay && daysTo(lastDay) < 0) reasons.push('last_day');
  return reasons;
}

export async function setAwayUntil(
  services: Services,
  tx: Tx,
  id: string,
  date: string | null,
): Promise<void> {
  if (date) {
    const { campus } = await tx.user.findUniqueOrThrow({ where: { id }, select: WHEREABOUTS });
    const days = daysUntil(date, campus.timeZone, services.clock.now());
    if (days < 1 || days > LONGEST_AWAY_DAYS)
      throw invalidField('awayUntil', 'Choose a day after today, and within a year.');
  }
  const apply = date ? pauseListingsOf : resumeListingsOf;
  await apply(services, tx, id, 'away');
  await tx.user.updateMany({ where: { id, deleted: false }, data: { awayUntil: date && new Date(date) } });
  // Listings are locked before their seller, so one may have been published in between.
  await apply(services, tx, id, 'away');
}

async function sellersWhere(
  { db, clock }: Services,
  where: Prisma.UserWhereInput,
  isDue: (absences: PauseReason[]) => boolean,
): Promise<Whereabouts[]> {
  const sellers = await db.user.findMany({ where, select: WHEREABOUTS });
  return sellers.filter((seller) => isDue(absencesOf(seller, clock.now())));
}

/** Each update fails, and so undoes its transaction, if the seller has set another date meanwhile. */
export async function sweepAbsences(services: Services): Promise<void> {
  const { db, clock } = services;
  // No campus's date is further ahead than this.
  const reached = { lte: daysAfter(clock.now(), 1) };

  const back = await sellersWhere(services, { awayUntil: reached }, (absences) => !absences.includes('away'));
  const unpaused = { status: 'active', NOT: { pausedFor: { has: 'last_day' } } } as const;
  const gone = await sellersWhere(services, { lastDay: reached, listings: { some: unpaused } }, (absences) =>
    absences.includes('last_day'),
  );
  const seen = new Map([...back, ...gone].map((seller) => [seller.id, seller]));

  await workThrough(services, back, (_, id) =>
    db.$transaction(async (tx) => {
      await resumeListingsOf(services, tx, id, 'away');
      await tx.user.update({ where: { id, awayUntil: seen.get(id)?.awayUntil }, data: { awayUntil: null } });
      await emit(services, tx, sellerIsBack(id));
    }),
  );
  await workThrough(services, gone, (_, id) =>
    db.$transaction(async (tx) => {
      const paused = await pauseListingsOf(services, tx, id, 'last_day');
      const lastDay = seen.get(id)?.lastDay;
      await tx.user.update({ where: { id, lastDay }, data: { lastDay } });
      if (paused > 0) await emit(services, tx, lastDayPassed(id));
    }),
  );
}
