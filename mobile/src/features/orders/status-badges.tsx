import type { Order } from '@campus-market/core/orders';
import type { OrderStatus } from '@campus-market/core/orders-table';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { REFUND_BADGES } from '@/parts/refund-words';
import { Badge } from '@/ui/badge';
import { space, type Tone } from '@/ui/theme';

interface Status {
  label: string;
  tone: Tone;
}

const STATUSES: Record<OrderStatus, Status> = {
  paid: { label: 'Paid', tone: 'info' },
  handed_off: { label: 'Handed off', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  disputed: { label: 'Disputed', tone: 'warning' },
  payout_failed: { label: 'Payout failed', tone: 'danger' },
};

function mainStatus({ role, status, payout }: Order): Status {
  if (status === 'payout_failed' && payout?.wait) return { label: 'Payout delayed', tone: 'warning' };
  // How the seller's payout is going is no worry of the buyer's.
  const pickedUp = role === 'buyer' && (status === 'handed_off' || status === 'payout_failed');
  return pickedUp ? { label: 'Picked up', tone: 'success' } : STATUSES[status];
}

function extraStatus({
  role,
  status,
  refund,
  rentalDueDate,
  overdue,
  returnedAt,
  dispute,
}: Order): Status | null {
  if (status === 'cancelled') {
    if (role === 'seller' || !refund) return null;
    return REFUND_BADGES[refund.alreadyReturned ? 'refunded' : refund.status];
  }
  if (!rentalDueDate) return null;
  if (dispute?.resolution === 'close_lost') return { label: 'Lost', tone: 'neutral' };
  if (returnedAt) return { label: 'Returned', tone: 'success' };
  return overdue
    ? { label: 'Overdue', tone: 'danger' }
    : { label: `Due ${format(parseISO(rentalDueDate), 'MMM d')}`, tone: 'neutral' };
}

export function StatusBadges({ order }: { order: Order }): ReactElement {
  const extra = extraStatus(order);
  return (
    <View style={styles.badges}>
      <Badge {...mainStatus(order)} />
      {extra && <Badge {...extra} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs / 2 },
});
