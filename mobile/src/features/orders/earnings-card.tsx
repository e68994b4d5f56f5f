import { formatCents } from '@campus-market/core/money';
import type { ReactElement } from 'react';
import { counted } from '@/platform/counted';
import { useEarnings } from '@/queries/orders';
import { HeroCard } from '@/ui/hero-card';
import { Text } from '@/ui/text';

export function EarningsCard(): ReactElement | null {
  const { data } = useEarnings();
  if (!data) return null;
  const { paidOutCents, pendingCents, paidOrders } = data;
  const facts = [
    paidOrders > 0 && `${counted(paidOrders, 'payout')} to your PayPal`,
    pendingCents > 0 && `${formatCents(pendingCents)} still to come`,
  ].filter(Boolean);
  if (facts.length === 0) return null;
  return (
    <HeroCard label="Total earnings" figure={formatCents(paidOutCents)}>
      <Text variant="subtitle" color="mutedOnHero">
        {facts.join(' · ')}
      </Text>
    </HeroCard>
  );
}
