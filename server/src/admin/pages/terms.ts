import { daysUntil, formatDueDate } from '@campus-market/core/rentals';
import { addDays } from 'date-fns';
import { startQueuedTerms } from '../../access/campuses';
import { alertAdmins } from '../../notices/alert-admins';
import { calendarDate } from '../../platform/dates';
import type { Campus } from '../../platform/generated/client';
import type { Sweep } from '../../platform/jobs';
import type { Services } from '../../platform/services';

const WARNING_DAYS = 21;

export function termWarning(campus: Campus, now: Date): string | undefined {
  const endDate = calendarDate(campus.semesterEndDate);
  const daysLeft = daysUntil(endDate, campus.timeZone, now);
  if (campus.status !== 'active' || campus.nextTermName || daysLeft > WARNING_DAYS) return undefined;
  const term = `${campus.termName} at ${campus.name}`;
  return daysLeft < 0
    ? `${term} ended on ${formatDueDate(endDate)}, and no term follows it. Nobody can rent a book.`
    : `${term} ends on ${formatDueDate(endDate)}, and no term follows it. Renting stops after that day.`;
}

export async function endingTerms({ db, clock }: Services): Promise<{ campus: Campus; warning: string }[]> {
  const now = clock.now();
  const campuses = await db.campus.findMany({
    where: { status: 'active', semesterEndDate: { lte: addDays(now, WARNING_DAYS + 1) } },
    orderBy: { semesterEndDate: 'asc' },
  });
  return campuses.flatMap((campus) => {
    const warning = termWarning(campus, now);
    return warning ? [{ campus, warning }] : [];
  });
}

export const termWarningSweep: Sweep = {
  name: 'term-warnings',
  every: 'hour',
  async run(services) {
    for (const { campus, warning } of await endingTerms(services)) {
      await services.db.$transaction(async (tx) => {
        const data = { campusId: campus.id, endDate: campus.semesterEndDate };
        const { count } = await tx.termWarning.createMany({ data, skipDuplicates: true });
        if (count) await alertAdmins(services, tx, 'A term is running out', warning);
      });
    }
  },
};

export const nextTermSweep: Sweep = {
  name: 'start-queued-terms',
  every: 'minute',
  run: ({ db, clock }) =>
    db.$transaction(async (tx) => {
      const createdAt = clock.now();
      for (const { id, name, termName } of await startQueuedTerms(tx, createdAt)) {
        const action = { summary: `Started ${termName} at ${name}`, note: '', path: `/campuses/${id}` };
        await tx.adminAction.create({ data: { ...action, adminEmail: 'Automatic', createdAt } });
      }
    }),
};
