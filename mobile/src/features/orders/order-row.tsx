import type { Order } from '@campus-market/core/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { counted } from '@/platform/counted';
import { useMe } from '@/platform/me';
import { useNow } from '@/platform/use-now';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { nextPlace, nextStepWords } from './next-step-words';
import { OrderItem } from './order-item';

export interface HandOffRow {
  id: string;
  /** The one whose stage stands for them all. */
  order: Order;
  orders: Order[];
  unread: number;
}

function NextStepLine({ order }: { order: Order }): ReactElement | null {
  const styles = useStyles();
  const words = nextStepWords(order, useMe().campus.timeZone, useNow());
  if (!words) return null;
  const place = nextPlace(order);
  const matters = order.needsMe || order.nextStep === 'meet';
  const waitingIcon = order.needsMe ? 'flash' : 'time-outline';
  return (
    <View style={styles.line}>
      <Icon name={place ? 'location' : waitingIcon} size={18} color={matters ? 'accent' : 'secondary'} />
      <View style={styles.words}>
        <Text variant="control" color={matters ? 'ink' : 'secondary'}>
          {words}
        </Text>
        {place && <Text variant="caption">{place}</Text>}
      </View>
    </View>
  );
}

export function OrderRow({ id, order, orders, unread }: HandOffRow): ReactElement {
  return (
    <Card onPress={() => router.push(`/order/${orders.some((one) => one.id === id) ? id : order.id}`)}>
      <OrderItem order={order} among={orders} />
      {unread > 0 && <Badge tone="ink" icon="chatbubble" label={counted(unread, 'new message')} />}
      <NextStepLine order={order} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1 },
}));
