import { campusFormSchema } from '@campus-market/core/campuses';
import { id, PAGE_SIZE } from '@campus-market/core/common';
import { assertCollegeDomains, lockedOutBy } from '../../access/campus-domains';
import { saveCampus } from '../../access/campuses';
import { calendarDate } from '../../platform/dates';
import type { Campus } from '../../platform/generated/client';
import { invalidField, notFound } from '../../platform/http/errors';
import { decodeCursor, encodeCursor } from '../../platform/paging';
import { logAction } from './action-log';
import { formOf, idOf, refused } from './forms';
import { listQueryOf } from './lists';
import type { AdminRoute, Outcome, Screen, Visit } from './page';
import { termWarning } from './terms';

const NAMES_SHOWN = 10;
const TIME_ZONES = Intl.supportedValuesOf('timeZone');

function formScreen({ services }: Visit, campus?: Campus): Screen {
  const values = campus
    ? {
        ...campus,
        emailDomains: campus.emailDomains.join('\n'),
        meetupSpots: campus.meetupSpots.join('\n'),
        areas: campus.areas.join('\n'),
        semesterEndDate: calendarDate(campus.semesterEndDate),
        nextTermEndDate: campus.nextTermEndDate && calendarDate(campus.nextTermEndDate),
      }
    : { status: 'active' };
  const warning = campus && termWarning(campus, services.clock.now());
  return {
    view: 'campus',
    title: campus?.name ?? 'Add a campus',
    data: { values, warning, timeZones: TIME_ZONES },
  };
}

export async function campusOf({ services, request }: Visit): Promise<Campus> {
  const campus = await services.db.campus.findUnique({ where: { id: idOf(request) } });
  if (!campus) throw notFound('campus');
  return campus;
}

function verbFor(before: Campus | undefined, after: Campus): string {
  if (!before) return 'Added';
  if (before.status === after.status) return 'Edited';
  return after.status === 'active' ? 'Activated' : 'Deactivated';
}

function lockOutWarning({ request }: Visit, screen: Screen, usernames: string[]): Screen {
  const count = usernames.length;
  const names =
    usernames.slice(0, NAMES_SHOWN).join(', ') +
    (count > NAMES_SHOWN ? ` and ${count - NAMES_SHOWN} more` : '');
  const warning = `${count} ${count === 1 ? 'student' : 'students'} could no longer sign in: ${names}.`;
  return refused(
    { ...screen, data: { ...screen.data, lockedOut: count } },
    request,
    invalidField('emailDomains', warning),
  );
}

async function save(visit: Visit, before?: Campus): Promise<Outcome> {
  const { services, request } = visit;
  let outcome: Outcome = { goTo: '/campuses' };
  try {
    const form = formOf(campusFormSchema, request);
    await assertCollegeDomains(form.emailDomains);
    const lockedOut = before ? await lockedOutBy(services.db, before, form.emailDomains) : [];
    const agreed = Number((request.body as { lockOut?: string }).lockOut) || 0;
    if (lockedOut.length > agreed) return lockOutWarning(visit, formScreen(visit, before), lockedOut);
    await saveCampus(services, form, before?.id, async (tx, campus) => {
      outcome = await logAction(visit, tx, {
        summary: `${verbFor(before, campus)} ${campus.name}`,
        note: `${campus.emailDomains.join(', ')}; ${campus.termName} ends ${calendarDate(campus.semesterEndDate)}`,
        path: `/campuses/${campus.id}`,
      });
    });
    return outcome;
  } catch (error) {
    return refused(formScreen(visit, before), request, error);
  }
}

async function list({ services, request }: Visit): Promise<Screen> {
  const { cursor } = listQueryOf(request);
  const rows = await services.db.campus.findMany({
    orderBy: [{ name: 'asc' }, { id: 'asc' }],
    take: PAGE_SIZE + 1,
    ...(cursor && { cursor: { id: decodeCursor(id, cursor) } }),
  });
  const next = rows[PAGE_SIZE];
  const items = rows.slice(0, PAGE_SIZE).map((campus) => ({
    ...campus,
    semesterEndDate: calendarDate(campus.semesterEndDate),
    warning: termWarning(campus, services.clock.now()),
  }));
  return { view: 'campuses', title: 'Campuses', data: { items, nextCursor: next && encodeCursor(next.id) } };
}

export const campusRoutes: AdminRoute[] = [
  { method: 'get', path: '/campuses', handle: list },
  { method: 'get', path: '/campuses/new', handle: async (visit) => formScreen(visit) },
  { method: 'post', path: '/campuses/new', handle: (visit) => save(visit) },
  { method: 'get', path: '/campuses/:id', handle: async (visit) => formScreen(visit, await campusOf(visit)) },
  { method: 'post', path: '/campuses/:id', handle: async (visit) => save(visit, await campusOf(visit)) },
];
