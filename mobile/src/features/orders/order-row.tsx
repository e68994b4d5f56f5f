import { formatCents } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { NextStepLine } from './next-step-line';
import { OrderItem } from './order-item';

export function OrderRow({ order, unread = 0 }: { order: Order; unread?: number }): ReactElement {
  return (
    <Card onPress={() => router.push(`/order/${order.id}`)} style={styles.row}>
      <OrderItem
        order={order}
        trailing={
          <Text variant="price" color={order.status === 'cancelled' ? 'secondary' : 'success'}>
            {formatCents(order.itemCents, { compact: true })}
          </Text>
        }
      />
      {unread > 0 && (
        <Badge
          tone="ink"
          icon="chatbubble"
          label={`${unread} new ${unread === 1 ? 'message' : 'messages'}`}
        />
      )}
      <NextStepLine order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.md },
});
