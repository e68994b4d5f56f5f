import { PAGE_SIZE } from '@campus-market/core/common';
import * as z from 'zod';
import { isParty } from '../../access/admin-call';
import { liftedLimits, LIMIT_LABELS, setLimitLifted } from '../../access/limit-lifts';
import { endSignIns } from '../../access/sign-ins';
import { answeringAccount } from '../../accounts/kept-standing';
import { reinstate, suspend } from '../../accounts/suspension';
import type { Tx } from '../../platform/database';
import { LimitKind } from '../../platform/generated/client';
import { notFound } from '../../platform/http/errors';
import { newestFirst, toPage } from '../../platform/paging';
import { historyOf, logAction } from './action-log';
import { formOf, idOf, reasonText } from './forms';
import { refuseOwnCase } from './impartiality';
import { askedPage } from './lists';
import type { AdminRoute, Screen, Visit } from './page';
import { assertFresh } from './submissions';

const RECORDS_SHOWN = 5;

const suspensionForm = z.object({ reason: reasonText(1).default('Breaking the rules') });
const limitForm = z.object({
  kind: z.enum(LimitKind, 'Choose a limit.'),
  change: z.enum(['lift', 'restore']),
});

async function detail({ services: { db }, request, adminEmail }: Visit): Promise<Screen> {
  const id = idOf(request);
  const student = await db.user.findUnique({
    where: { id },
    include: { campus: true, _count: { select: { signIns: true, sales: true, purchases: true } } },
  });
  if (!student) throw notFound('student');
  const anyId = { in: [id, ...student.earlierIds] };
  const latest = { orderBy: newestFirst, take: RECORDS_SHOWN + 1 };
  const lifted = await liftedLimits(db, id);
  const data = {
    student,
    shown: RECORDS_SHOWN,
    timeZone: student.campus.timeZone,
    answering: await answeringAccount(db, id),
    limits: Object.values(LimitKind).map((kind) => ({
      kind,
      label: LIMIT_LABELS[kind],
      lifted: lifted.includes(kind),
    })),
    orders: await db.order.findMany({ where: { OR: [{ buyerId: anyId }, { sellerId: anyId }] }, ...latest }),
    listings: await db.listing.findMany({ where: { sellerId: anyId }, ...latest }),
    reports: await db.report.findMany({ where: { reportedId: anyId }, ...latest, take: PAGE_SIZE }),
    history: await historyOf(db, `/students/${id}`),
    ownCase: await isParty(db, adminEmail, [id]),
  };
  return { view: 'student', title: student.username, data };
}

async function listSuspended({ services, request }: Visit): Promise<Screen> {
  const rows = await services.db.user.findMany({
    ...askedPage(request, { suspended: true, deleted: false }),
    include: { campus: { select: { name: true } } },
  });
  return { view: 'suspensions', title: 'Suspended accounts', data: toPage(rows, (row) => row) };
}

interface Target {
  id: string;
  username: string;
  path: string;
}

async function targetOf(visit: Visit): Promise<Target> {
  const id = idOf(visit.request);
  const student = await visit.services.db.user.findUnique({ where: { id } });
  if (!student) throw notFound('student');
  await refuseOwnCase(visit, [id]);
  return { id, username: student.username, path: `/students/${id}` };
}

function action(
  verb: string,
  carryOut: (visit: Visit, tx: Tx, student: Target) => Promise<{ summary: string; note?: string }>,
): AdminRoute {
  return {
    method: 'post',
    path: `/students/:id/${verb}`,
    async handle(visit) {
      const student = await targetOf(visit);
      return visit.services.db.$transaction(async (tx) =>
        logAction(visit, tx, { ...(await carryOut(visit, tx, student)), path: student.path }),
      );
    },
  };
}

export const studentRoutes: AdminRoute[] = [
  { method: 'get', path: '/suspensions', handle: listSuspended },
  { method: 'get', path: '/students/:id', handle: detail },
  action('suspend', async ({ services, request }, tx, { id }) => {
    const { reason } = formOf(suspensionForm, request);
    return { summary: `Suspended ${await suspend(services, tx, id, reason)}`, note: reason };
  }),
  action('reinstate', async ({ services }, tx, { id }) => ({
    summary: `Reinstated ${await reinstate(services, tx, id)}`,
  })),
  action('limits', async ({ request }, tx, { id: userId, username }) => {
    const { kind, change } = formOf(limitForm, request);
    await setLimitLifted(tx, { userId, kind }, change === 'lift');
    return {
      summary: `${change === 'lift' ? 'Lifted' : 'Restored'} the limit on ${LIMIT_LABELS[kind].toLowerCase()} for ${username}`,
    };
  }),
  {
    method: 'post',
    path: '/students/:id/sign-out',
    async handle(visit) {
      const { services } = visit;
      const { id, username, path } = await targetOf(visit);
      await assertFresh(visit, services.db, path);
      await endSignIns(services, id);
      return logAction(visit, services.db, { summary: `Ended every sign-in of ${username}`, path });
    },
  },
];
