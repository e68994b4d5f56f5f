import type { Services } from '../../platform/services';
import { rewardsLiability } from '../../rewards/liability';
import { WAITING_PAYOUTS } from '../../trade/payouts/payout-waits';
import { reconciliationState } from '../../trade/records/gap';
import { finances } from './finances';
import { openFlags } from './flags';
import type { AdminRoute, Screen, Visit } from './page';
import { REFUNDS_OWED, STUCK_PAYOUTS } from './payments';
import { stuckPayments } from './stuck-payments';
import { endingTerms } from './terms';

async function queues(services: Services): Promise<{ label: string; path: string; count: number }[]> {
  const { db } = services;
  const open = { where: { closedAt: null } };
  // A comparison that could not be made counts as a thing to look at.
  const { problem } = await reconciliationState(db);
  const all: [label: string, path: string, count: number][] = [
    ['Disputes', '/disputes', await db.dispute.count(open)],
    ['Cases at PayPal', '/chargebacks', await db.chargeback.count(open)],
    ['Reports', '/reports', await db.report.count({ where: { status: 'open' } })],
    ['Stuck payouts', '/payouts', await db.order.count({ where: STUCK_PAYOUTS })],
    ['Waiting payouts', '/waiting-payouts', await db.order.count({ where: WAITING_PAYOUTS })],
    ['Refunds', '/refunds', await db.refund.count({ where: REFUNDS_OWED })],
    ['Stuck payments', '/payments', await db.checkout.count({ where: stuckPayments(services) })],
    ['To reconcile', '/reconciliation', (await db.discrepancy.count(open)) + (problem ? 1 : 0)],
    ['Flags', '/flags', (await openFlags(services)).length],
  ];
  return all.flatMap(([label, path, count]) => (count > 0 ? { label, path, count } : []));
}

async function overview({ services }: Visit): Promise<Screen> {
  const data = {
    queues: await queues(services),
    failing: services.alarms.recent(),
    ...(await finances(services.db)),
    campuses: await rewardsLiability(services),
    endingTerms: await endingTerms(services),
  };
  return { view: 'overview', title: 'Overview', data };
}

export const overviewRoutes: AdminRoute[] = [{ method: 'get', path: '/', handle: overview }];
