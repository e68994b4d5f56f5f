import { PLATFORM_FEE_PERCENT } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { Amounts } from '@/parts/amounts';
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
  const priceLabel = order.type === 'rent' ? 'Rent for the term' : 'Item price';
  if (order.role === 'buyer') {
    return (
      <Section title="Receipt">
        <Amounts
          price={[priceLabel, order.itemCents]}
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
      <Amounts
        price={[priceLabel, order.itemCents]}
        less={[
          [`Campus Market fee (${PLATFORM_FEE_PERCENT}%)`, order.platformFeeCents],
          ['PayPal fee', order.paypalFeeCents],
        ]}
        total={[order.payout.status === 'paid' ? 'You got' : 'You get', order.payoutCents]}
      >
        {order.payoutRef && <Reference value={order.payoutRef} />}
      </Amounts>
    </Section>
  );
}
