import type { DisputeCase } from '@campus-market/core/disputes';
import type { Order } from '@campus-market/core/orders';
import { DISPUTE_REASON_LABELS } from '@campus-market/core/orders-table';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useDispute } from '@/queries/disputes';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { TakeBackButton } from './take-back-button';

function labelOf(dispute: DisputeCase | undefined): string | null {
  if (!dispute) return 'Open the review';
  const { statements, role, mayWrite } = dispute;
  if (mayWrite && !statements.some(({ author }) => author === role)) return 'Give your side';
  return statements.length > 0 ? `Statements (${statements.length})` : null;
}

interface DisputeCardProps {
  order: Order;
  /** The order stands for its hand-off, so the bar has its next step. */
  leads: boolean;
}

/** Where an order's dispute stands. Draws nothing for an order that has had none. */
export function DisputeCard({ order, leads }: DisputeCardProps): ReactElement | null {
  const { data: dispute } = useDispute(order.id, order.dispute !== null);
  if (!order.dispute) return null;
  const open = order.status === 'disputed';
  const label = labelOf(dispute);
  return (
    <Banner
      tone={open ? 'warning' : 'neutral'}
      icon="shield-outline"
      title={
        dispute?.headline ??
        (open ? `In review: ${DISPUTE_REASON_LABELS[order.dispute.reason]}` : 'Review closed')
      }
      message={dispute?.advice}
    >
      {order.nextStep === 'take_back' && !leads && (
        <TakeBackButton orderId={order.id} title={order.listing.title} small />
      )}
      {label && (
        <Button label={label} variant="secondary" small onPress={() => router.push(`/dispute/${order.id}`)} />
      )}
    </Banner>
  );
}
