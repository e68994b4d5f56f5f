import { REPORT_REASON_LABELS, type ReportReason } from '@campus-market/core/reports';
import * as z from 'zod';
import { isParty } from '../../access/admin-call';
import { answeringAccount } from '../../accounts/kept-standing';
import { suspend } from '../../accounts/suspension';
import type { Tx } from '../../platform/database';
import type { Report } from '../../platform/generated/client';
import { ApiError, notFound } from '../../platform/http/errors';
import { toPage } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { closeReports, removeListing } from '../reports/outcomes';
import { logAction } from './action-log';
import { chatEvidence } from './chat-evidence';
import { formOf, idOf, noteForm, reasonText } from './forms';
import { refuseOwnCase } from './impartiality';
import { askedPage, listQueryOf } from './lists';
import type { AdminRoute, Outcome, Screen, Visit } from './page';

const campus = { select: { name: true, timeZone: true } };
const ORIGIN = { reporter: { select: { username: true, campus } }, listing: { include: { campus } } };

const partiesTo = ({ reportedId, reporterId }: Report): string[] => [reportedId, reporterId ?? reportedId];

const decisionForm = noteForm.extend({
  decision: z.enum(['close', 'remove_listing', 'suspend'], 'Choose what to do.'),
  reason: reasonText(0).default(''),
});

/** Gives the line for the log. */
async function carryOut(
  services: Services,
  tx: Tx,
  report: Report,
  form: z.infer<typeof decisionForm>,
): Promise<string> {
  const { id, listingId, reportedId, title } = report;
  const reason = form.reason || REPORT_REASON_LABELS[report.reason as ReportReason];
  const outcome = ({ close: 'reviewed', remove_listing: 'removed', suspend: 'suspended' } as const)[
    form.decision
  ];
  if (!(await closeReports(services, tx, { id }, outcome))) {
    throw new ApiError(422, 'already_closed', 'This report has already been closed.');
  }
  if (outcome === 'reviewed') return `Closed the report on "${title}"`;
  if (outcome === 'suspended') return `Suspended ${await suspend(services, tx, reportedId, reason)}`;
  if (!listingId) throw new ApiError(422, 'not_allowed', 'This report is not about a listing.');
  await removeListing(services, tx, listingId, reason);
  return `Removed the listing "${title}"`;
}

async function list({ services, request }: Visit): Promise<Screen> {
  const { status } = listQueryOf(request);
  const rows = await services.db.report.findMany({
    ...askedPage(request, { status }),
    include: ORIGIN,
  });
  return { view: 'reports', title: 'Reports', data: { ...toPage(rows, (row) => row), status } };
}

async function detail(visit: Visit): Promise<Screen> {
  const { services, request } = visit;
  const report = await services.db.report.findUnique({
    where: { id: idOf(request) },
    include: ORIGIN,
  });
  if (!report) throw notFound('report');
  const { reportedId, orderId } = report;
  const { id, earlierIds, username, suspended } =
    (await answeringAccount(services.db, reportedId)) ??
    (await services.db.user.findUniqueOrThrow({ where: { id: reportedId } }));
  const data = {
    report,
    reported: { id, username, suspended },
    timesReported: await services.db.report.count({ where: { reportedId: { in: [id, ...earlierIds] } } }),
    chat: orderId && (await chatEvidence(services, orderId, request)),
    ownCase: await isParty(services.db, visit.adminEmail, partiesTo(report)),
  };
  return { view: 'report', title: report.title, data };
}

async function decide(visit: Visit): Promise<Outcome> {
  const { services, request } = visit;
  const id = idOf(request);
  const form = formOf(decisionForm, request);
  const report = await services.db.report.findUnique({ where: { id } });
  if (!report) throw notFound('report');
  await refuseOwnCase(visit, partiesTo(report));
  return services.db.$transaction(async (tx) => {
    const summary = await carryOut(services, tx, report, form);
    return logAction(visit, tx, { summary, note: form.note, path: `/reports/${id}` });
  });
}

export const reportRoutes: AdminRoute[] = [
  { method: 'get', path: '/reports', handle: list },
  { method: 'get', path: '/reports/:id', handle: detail },
  { method: 'post', path: '/reports/:id', handle: decide },
];
