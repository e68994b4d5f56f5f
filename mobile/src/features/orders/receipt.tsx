import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { Amounts } from '@/parts/amounts';
import { PRICE_LABELS } from '@/parts/order-words';
import { PayoutAmounts } from '@/parts/payout-amounts';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

function Reference({ value }: { value: string }): ReactElement {
  return (
    <Text variant="caption" selectable>
      PayPal reference {value}
    </Text>
  );
}

/** What the buyer paid, or what the seller gets. */
export function Receipt({ order }: { order: Order }): ReactElement | null {
  if (order.role === 'buyer') {
    return (
      <Section title="Receipt">
        <Amounts
          price={[PRICE_LABELS[order.type], order.itemCents]}
          less={[['Credit', order.creditAppliedCents]]}
          total={['Charged to your card', order.chargedCents]}
        >
          {order.chargedCents > 0 && <Reference value={order.paymentRef} />}
        </Amounts>
      </Section>
    );
  }
  if (!order.payout) return null;
  return (
    <Section title="Payout">
      <PayoutAmounts sale={order} paid={order.payout.status === 'paid'}>
        {order.payoutRef && <Reference value={order.payoutRef} />}
      </PayoutAmounts>
    </Section>
  );
}
