import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useOrderOf } from '@/queries/orders';
import { Button } from '@/ui/button';

/** Leads to the student's own order of a listing. Anyone else sees `children`. */
export function OwnOrderLink({
  listingId,
  children,
}: {
  listingId: string;
  children: ReactElement;
}): ReactElement {
  const order = useOrderOf(listingId);
  if (!order) return children;
  return (
    <Button
      label={order.role === 'buyer' ? 'See my order' : 'See the order'}
      icon="receipt-outline"
      onPress={() => router.push(`/order/${order.id}`)}
    />
  );
}
