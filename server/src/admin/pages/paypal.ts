import type { Services } from '../../platform/services';
import { WAITING_PAYOUTS } from '../../trade/payouts/payout-waits';
import { reconciliationState } from '../../trade/records/gap';
import { chargebackRoutes } from './chargebacks';
import { reconciliationRoutes } from './reconciliation';
import { waitingPayoutRoutes } from './waiting-payouts';

export const paypalRoutes = [...chargebackRoutes, ...reconciliationRoutes, ...waitingPayoutRoutes];

/** For the overview. A comparison that could not be made counts as a thing to look at. */
export async function paypalQueues({
  db,
}: Services): Promise<{ label: string; path: string; count: number }[]> {
  const open = { where: { closedAt: null } };
  const { problem } = await reconciliationState(db);
  return [
    {
      label: 'Waiting payouts',
      path: '/waiting-payouts',
      count: await db.order.count({ where: WAITING_PAYOUTS }),
    },
    { label: 'Cases at PayPal', path: '/chargebacks', count: await db.chargeback.count(open) },
    {
      label: 'To reconcile',
      path: '/reconciliation',
      count: (await db.discrepancy.count(open)) + (problem ? 1 : 0),
    },
  ];
}
