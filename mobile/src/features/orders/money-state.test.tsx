import type { Order, RefundView } from '@campus-market/core/orders';
import { render, screen } from '@testing-library/react-native';
import { BOUGHT, SOLD } from '@/testing/sample-order';
import { moneyState } from './money-state';
import { StatusBadges } from './status-badges';

function cancelled(status: RefundView['status'], creditAppliedCents = 0): Order {
  return {
    ...BOUGHT,
    status: 'cancelled',
    creditAppliedCents,
    refund: { status, cents: 5000 - creditAppliedCents },
  };
}

test('the refunds of a hand-off are added up, each as far as it has come', () => {
  const orders = [cancelled('pending'), cancelled('refunded', 500), cancelled('refunded'), BOUGHT];
  expect(moneyState(orders[0]!, orders).where).toMatch(
    /^\$50.00 is on its way.* \$95.00 was refunded.* \$5.00 is back in your credit.$/,
  );

  const lost: Order = { ...SOLD, status: 'cancelled', payout: null };
  expect(moneyState(lost, [lost, lost, SOLD]).where).toBe('The buyer’s $100.00 goes back to them.');
});

test.each([
  [undefined, 'Payout failed'],
  ['platform', 'Payout delayed'],
] as const)('a payout that waits for %s reads "%s"', (wait, label) => {
  render(<StatusBadges order={{ ...SOLD, status: 'payout_failed', payout: { ...SOLD.payout!, wait } }} />);
  expect(screen.getByText(label)).toBeOnTheScreen();
});
