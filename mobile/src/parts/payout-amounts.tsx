import { PLATFORM_FEE_PERCENT } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import type { ReactElement, ReactNode } from 'react';
import { Amounts } from './amounts';
import { PRICE_LABELS } from './order-words';

interface PayoutAmountsProps {
  sale: Pick<Order, 'type' | 'itemCents' | 'platformFeeCents' | 'paypalFeeCents' | 'payoutCents'>;
  paid?: boolean;
  children: ReactNode;
}

/** What the fees leave of a price. */
export function PayoutAmounts({ sale, paid, children }: PayoutAmountsProps): ReactElement {
  return (
    <Amounts
      price={[PRICE_LABELS[sale.type], sale.itemCents]}
      less={[
        [`Transaction fee (${PLATFORM_FEE_PERCENT}%)`, sale.platformFeeCents],
        ['PayPal fee', sale.paypalFeeCents],
      ]}
      total={[paid ? 'You got' : 'You get', sale.payoutCents]}
    >
      {children}
    </Amounts>
  );
}
