import type { Db } from '../../platform/database';
import { REFUNDS_OWED } from './payments';

export interface Finances {
  heldCents: number;
  heldOrders: number;
  refundsOwedCents: number;
  /** Income is positive and costs are negative. */
  lines: { label: string; cents: number }[];
  netCents: number;
}

export async function finances(db: Db): Promise<Finances> {
  const paidOut = { completedAt: { not: null } };
  const [held, refunds, earned, refundedLate, cards, payouts] = await Promise.all([
    db.order.aggregate({
      where: { completedAt: null, cancelledAt: null },
      _sum: { itemCents: true },
      _count: true,
    }),
    db.refund.aggregate({ where: REFUNDS_OWED, _sum: { cents: true } }),
    db.order.aggregate({
      where: { ...paidOut, cancelledAt: null },
      _sum: { platformFeeCents: true, paypalFeeCents: true, creditAppliedCents: true },
    }),
    db.order.aggregate({ where: { ...paidOut, cancelledAt: { not: null } }, _sum: { payoutCents: true } }),
    db.checkout.aggregate({ _sum: { captureFeeCents: true } }),
    db.payout.aggregate({ where: { status: 'succeeded' }, _sum: { feeCents: true } }),
  ]);
  const income = (label: string, cents: number | null): Finances['lines'][number] => ({
    label,
    cents: cents ?? 0,
  });
  const cost = (label: string, cents: number | null): Finances['lines'][number] =>
    income(label, cents && -cents);
  const lines = [
    income('Platform fees', earned._sum.platformFeeCents),
    income('Payout fees taken from sellers', earned._sum.paypalFeeCents),
    cost("PayPal's card fees", cards._sum.captureFeeCents),
    cost("PayPal's payout fees", payouts._sum.feeCents),
    cost('Credit spent by buyers', earned._sum.creditAppliedCents),
    cost('Payouts on orders refunded afterwards', refundedLate._sum.payoutCents),
  ];
  return {
    heldCents: held._sum.itemCents ?? 0,
    heldOrders: held._count,
    refundsOwedCents: refunds._sum.cents ?? 0,
    lines,
    netCents: lines.reduce((sum, line) => sum + line.cents, 0),
  };
}
