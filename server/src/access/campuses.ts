import { type Campus as CampusView, type CampusForm, domainsOf } from '@campus-market/core/campuses';
import { isOverdue } from '@campus-market/core/rentals';
import { type Db, lockNames, type Tx } from '../platform/database';
import { calendarDate } from '../platform/dates';
import type { Campus } from '../platform/generated/client';
import { invalidField, notFound } from '../platform/http/errors';
import type { Services } from '../platform/services';

const NO_NEXT_TERM = { nextTermName: null, nextTermEndDate: null };

export function campusView({
  id,
  name,
  status,
  semesterEndDate,
  termName,
  timeZone,
  meetupSpots,
  areas,
}: Campus): CampusView {
  return {
    id,
    name,
    status,
    semesterEndDate: calendarDate(semesterEndDate),
    termName,
    timeZone,
    meetupSpots,
    areas,
  };
}

/** The campus with the longest domain that the address is at or under, whether live or not. */
export async function campusOfEmail(db: Db, email: string): Promise<Campus | undefined> {
  const domains = domainsOf(email);
  const campuses = await db.campus.findMany({ where: { emailDomains: { hasSome: domains } } });
  return domains
    .map((domain) => campuses.find(({ emailDomains }) => emailDomains.includes(domain)))
    .find(Boolean);
}

async function assertDomainsFree(tx: Tx, domains: string[], ownId: string | undefined): Promise<void> {
  // No constraint spans array elements, so saves take turns.
  await lockNames(tx, 'campus domains');
  const owner = await tx.campus.findFirst({
    where: { emailDomains: { hasSome: domains }, id: { not: ownId } },
  });
  if (!owner) return;
  const taken = domains.filter((domain) => owner.emailDomains.includes(domain)).join(', ');
  throw invalidField('emailDomains', `${taken} already belongs to ${owner.name}.`, 'domain_taken');
}

function nextTermOf({
  nextTermName,
  nextTermEndDate,
  semesterEndDate,
}: CampusForm): Pick<Campus, 'nextTermName' | 'nextTermEndDate'> {
  if (!nextTermName && !nextTermEndDate) return NO_NEXT_TERM;
  if (!nextTermName) throw invalidField('nextTermName', 'Give the next term a name too.');
  if (!nextTermEndDate) throw invalidField('nextTermEndDate', "Give the next term's last day too.");
  if (nextTermEndDate <= semesterEndDate)
    throw invalidField('nextTermEndDate', 'The next term must end after this one.');
  return { nextTermName, nextTermEndDate: new Date(nextTermEndDate) };
}

/** Moves each campus whose term is over on to its queued one, and gives those campuses. */
export async function startQueuedTerms(tx: Tx, now: Date): Promise<Campus[]> {
  const started: Campus[] = [];
  const queued = await tx.campus.findMany({
    where: { nextTermName: { not: null }, semesterEndDate: { lte: now } },
  });
  for (const { id, semesterEndDate, timeZone, nextTermName, nextTermEndDate } of queued) {
    if (!nextTermName || !nextTermEndDate || !isOverdue(calendarDate(semesterEndDate), timeZone, now))
      continue;
    const where = { id, semesterEndDate, nextTermName, nextTermEndDate };
    const data = { termName: nextTermName, semesterEndDate: nextTermEndDate, ...NO_NEXT_TERM };
    started.push(...(await tx.campus.updateManyAndReturn({ where, data })));
  }
  return started;
}

/** Adds a campus, or edits the one with `id`. `record` runs in the same transaction. */
export function saveCampus(
  services: Services,
  form: CampusForm,
  id?: string,
  record?: (tx: Tx, campus: Campus) => Promise<unknown>,
): Promise<Campus> {
  const data = { ...form, ...nextTermOf(form), semesterEndDate: new Date(form.semesterEndDate) };
  return services.db.$transaction(async (tx) => {
    await assertDomainsFree(tx, form.emailDomains, id);
    if (id && !(await tx.campus.count({ where: { id } }))) throw notFound('campus');
    const campus = await (id ? tx.campus.update({ where: { id }, data }) : tx.campus.create({ data }));
    await record?.(tx, campus);
    return campus;
  });
}
