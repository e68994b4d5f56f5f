import type { TradeMode } from '@campus-market/core/listing-labels';
import { parsePrice, priceOrder } from '@campus-market/core/money';
import type { ReactElement } from 'react';
import { EarnsPoints } from '@/parts/earns-points';
import { PayoutAmounts } from '@/parts/payout-amounts';
import { useFees } from '@/queries/fees';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

/** What the seller is paid for the price as it is typed. */
export function PayoutPreview({ price, mode }: { price: string; mode: TradeMode }): ReactElement {
  const fees = useFees();
  const parsed = parsePrice(price);
  const amounts = parsed.ok && priceOrder({ itemCents: parsed.cents, paypalFeeCents: fees?.paypalFeeCents });
  const points = <EarnsPoints role="seller" />;

  if (amounts) return <PayoutAmounts sale={{ ...amounts, type: mode }}>{points}</PayoutAmounts>;
  return (
    <Card>
      <Text variant="subtitle">Listing is free. Enter a price to see what you get after fees.</Text>
      {points}
    </Card>
  );
}
