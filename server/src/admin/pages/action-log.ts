import { PAGE_SIZE } from '@campus-market/core/common';
import type { AdminCall } from '../../access/admin-call';
import type { Tx } from '../../platform/database';
import type { AdminAction } from '../../platform/generated/client';
import { newestFirst, toPage } from '../../platform/paging';
import { askedPage } from './lists';
import type { AdminRoute, Outcome, Visit } from './page';
import { assertFresh, submissionOf } from './submissions';

interface Action {
  summary: string;
  note?: string;
  /** The page that shows what was acted on. */
  path: string;
}

/** Writes the action to the log, and leads back to its page, which then confirms it. */
export async function logAction(
  visit: Visit,
  tx: Tx,
  { summary, note = '', path }: Action,
): Promise<Outcome> {
  const { services, adminEmail, request } = visit;
  await assertFresh(visit, tx, path);
  const { id } = await tx.adminAction.create({
    data: {
      adminEmail,
      summary,
      note,
      path,
      submission: submissionOf(request),
      createdAt: services.clock.now(),
    },
  });
  return { goTo: `${path}?done=${id}` };
}

/** For an operation that opens its own transaction and calls `record` inside it. */
export async function logged(
  visit: Visit,
  action: Action,
  operation: (call: Required<AdminCall>) => Promise<unknown>,
): Promise<Outcome> {
  let outcome: Outcome = { goTo: action.path };
  await operation({
    adminEmail: visit.adminEmail,
    async record(tx) {
      outcome = await logAction(visit, tx, action);
    },
  });
  return outcome;
}

export function historyOf(db: Tx, path: string): Promise<AdminAction[]> {
  return db.adminAction.findMany({ where: { path }, orderBy: newestFirst, take: PAGE_SIZE });
}

export const logRoutes: AdminRoute[] = [
  {
    method: 'get',
    path: '/log',
    async handle({ services, request }) {
      const rows = await services.db.adminAction.findMany(askedPage(request, {}));
      return { view: 'log', title: 'Action log', data: toPage(rows, (row) => row) };
    },
  },
];
