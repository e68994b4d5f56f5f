import { rewardsLiability } from '../../rewards/liability';
import { finances } from './finances';
import { openFlags } from './flags';
import type { AdminRoute, Screen, Visit } from './page';
import { REFUNDS_OWED, STUCK_PAYOUTS } from './payments';
import { paypalQueues } from './paypal';
import { stuckPayments } from './stuck-payments';
import { endingTerms } from './terms';

async function overview({ services }: Visit): Promise<Screen> {
  const { db } = services;
  const queues = [
    { label: 'Disputes', path: '/disputes', count: await db.dispute.count({ where: { closedAt: null } }) },
    { label: 'Reports', path: '/reports', count: await db.report.count({ where: { status: 'open' } }) },
    {
      label: 'Stuck payments',
      path: '/payments',
      count: await db.checkout.count({ where: stuckPayments(services) }),
    },
    { label: 'Stuck payouts', path: '/payouts', count: await db.order.count({ where: STUCK_PAYOUTS }) },
    { label: 'Refunds owed', path: '/refunds', count: await db.refund.count({ where: REFUNDS_OWED }) },
    ...(await paypalQueues(services)),
    { label: 'Flags', path: '/flags', count: (await openFlags(services)).length },
  ];
  const data = {
    queues,
    failing: services.alarms.recent(),
    ...(await finances(db)),
    campuses: await rewardsLiability(services),
    endingTerms: await endingTerms(services),
  };
  return { view: 'overview', title: 'Overview', data };
}

export const overviewRoutes: AdminRoute[] = [{ method: 'get', path: '/', handle: overview }];
