import { alertAdmins } from '../../notices/alert-admins';
import type { Tx } from '../../platform/database';
import type { Discrepancy, Prisma } from '../../platform/generated/client';
import type { Services } from '../../platform/services';
import { holdForPayment } from './hold-orders';

const MOST_IN_A_MAIL = 20;

export type Finding = Pick<Discrepancy, 'kind' | 'reference' | 'cents' | 'text'> & {
  captureId?: string;
  orderId?: string;
};

function ordersInDoubt({ kind, captureId, orderId }: Finding): Prisma.OrderWhereInput | null {
  // After a hand-off, that payout is simply the one that was owed, and the order completes.
  if (orderId)
    return { id: orderId, ...(kind === 'paid_unrecorded' ? { handedOffAt: null } : { completedAt: null }) };
  return captureId && kind !== 'refund' ? { checkout: { captureId } } : null;
}

function recordIfNew(services: Services, finding: Finding): Promise<boolean> {
  return services.db.$transaction(async (tx) => {
    const data = { ...finding, createdAt: services.clock.now() };
    const { count } = await tx.discrepancy.createMany({ data, skipDuplicates: true });
    const orders = count > 0 && ordersInDoubt(finding);
    if (orders) await holdForPayment(services, tx, orders, finding.text);
    return count > 0;
  });
}

/** Stores each finding once, holds the orders that it puts in doubt, and tells the admin in one mail. */
export async function recordFindings(services: Services, findings: Finding[]): Promise<void> {
  const news: string[] = [];
  for (const finding of findings) if (await recordIfNew(services, finding)) news.push(finding.text);
  if (news.length === 0) return;
  const rest = news.length > MOST_IN_A_MAIL ? [`And ${news.length - MOST_IN_A_MAIL} more.`] : [];
  const text = [...news.slice(0, MOST_IN_A_MAIL), ...rest].join('\n');
  await alertAdmins(
    services,
    services.db,
    "The books and PayPal's records disagree",
    text,
    '/reconciliation',
  );
}

/** For those that an admin has looked into. They hold nothing more, and are not reported again. */
export async function explainDiscrepancies(
  tx: Tx,
  where: Prisma.DiscrepancyWhereInput,
  now: Date,
): Promise<void> {
  await tx.discrepancy.updateMany({ where: { ...where, closedAt: null }, data: { closedAt: now } });
}

/** For those on which the two sides have come to agree. */
export async function dropDiscrepancies(tx: Tx, where: Prisma.DiscrepancyWhereInput): Promise<void> {
  await tx.discrepancy.deleteMany({ where: { ...where, closedAt: null } });
}
