import { PAGE_SIZE } from '@campus-market/core/common';
import * as z from 'zod';
import { isParty } from '../../access/admin-call';
import { answeringAccount } from '../../accounts/kept-standing';
import { removeListings } from '../../catalog/listings/remove-listing';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import type { Report } from '../../platform/generated/client';
import { ApiError, notFound } from '../../platform/http/errors';
import { newestFirst, olderThan, toPage } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { logAction } from './action-log';
import { chatEvidence } from './chat-evidence';
import { listingTakenDown } from './events';
import { formOf, idOf, listQueryOf, noteForm } from './forms';
import { refuseOwnCase } from './impartiality';
import type { AdminRoute, Outcome, Screen, Visit } from './page';
import { suspend } from './suspensions';

const REPORTER = { select: { username: true, campus: { select: { name: true, timeZone: true } } } };

const decisionForm = noteForm.extend({
  decision: z.enum(['close', 'remove_listing', 'suspend'], 'Choose what to do.'),
});

async function removeListing(
  services: Services,
  tx: Tx,
  { listingId, reportedId, title }: Report,
): Promise<string> {
  if (!listingId || !(await removeListings(services, tx, { id: listingId }))) {
    throw new ApiError(422, 'listing_not_active', 'Only a listing that is still on offer can be removed.');
  }
  await emit(services, tx, listingTakenDown(reportedId, title));
  await tx.report.updateMany({ where: { reportedId, listingId }, data: { status: 'closed' } });
  return `Removed the listing "${title}"`;
}

/** Each carries out a decision and gives its line for the log. */
const DECISIONS: Record<
  z.infer<typeof decisionForm>['decision'],
  (services: Services, tx: Tx, report: Report) => Promise<string>
> = {
  close: async (_services, _tx, { title }) => `Closed the report on "${title}"`,
  remove_listing: removeListing,
  suspend: (services, tx, { reportedId }) => suspend(services, tx, reportedId),
};

async function list({ services, request }: Visit): Promise<Screen> {
  const { cursor, status } = listQueryOf(request);
  const rows = await services.db.report.findMany({
    where: { status, ...olderThan(cursor) },
    include: { reporter: REPORTER },
    orderBy: newestFirst,
    take: PAGE_SIZE + 1,
  });
  return { view: 'reports', title: 'Reports', data: { ...toPage(rows, (row) => row), status } };
}

async function detail(visit: Visit): Promise<Screen> {
  const { services, request } = visit;
  const report = await services.db.report.findUnique({
    where: { id: idOf(request) },
    include: { reporter: REPORTER, listing: true },
  });
  if (!report) throw notFound('report');
  const { reportedId, reporterId, orderId } = report;
  const { id, earlierIds, username, suspended } =
    (await answeringAccount(services.db, reportedId)) ??
    (await services.db.user.findUniqueOrThrow({ where: { id: reportedId } }));
  const data = {
    report,
    reported: { username, suspended },
    timesReported: await services.db.report.count({ where: { reportedId: { in: [id, ...earlierIds] } } }),
    chat: orderId && (await chatEvidence(services, orderId, request)),
    ownCase: await isParty(services.db, visit.adminEmail, [reportedId, reporterId]),
  };
  return { view: 'report', title: report.title, data };
}

async function decide(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const id = idOf(request);
  const { decision, note } = formOf(decisionForm, request);
  const report = await services.db.report.findUnique({ where: { id } });
  if (!report) throw notFound('report');
  await refuseOwnCase(visit, [report.reportedId, report.reporterId]);
  return services.db.$transaction(async (tx) => {
    const { count } = await tx.report.updateMany({
      where: { id, status: 'open' },
      data: { status: 'closed' },
    });
    if (!count) throw new ApiError(422, 'already_closed', 'This report has already been closed.');
    const summary = await DECISIONS[decision](services, tx, report);
    return logAction(visit, tx, { summary, note, path: `/reports/${id}` });
  });
}

export const reportRoutes: AdminRoute[] = [
  { method: 'get', path: '/reports', handle: list },
  { method: 'get', path: '/reports/:id', handle: detail },
  { method: 'post', path: '/reports/:id', handle: decide },
];
