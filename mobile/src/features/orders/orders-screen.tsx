import type { Order } from '@campus-market/core/orders';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenShownOrder } from '@/parts/show-order';
import { useUnreadMessages } from '@/queries/chat';
import { type OrderSide, useOrders, useWaitingOrders } from '@/queries/orders';
import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { OrdersList } from './orders-list';

const isPressing = ({ needsMe, nextStep }: Order): boolean => needsMe || nextStep === 'meet';

export function OrdersScreen(): ReactElement {
  const { role } = useLocalSearchParams<{ role?: string }>();
  useOpenShownOrder();
  const waiting = useWaitingOrders();
  const unread = useUnreadMessages();
  // Both are loaded, so that either list is there at once, and offline.
  const lists = { buying: useOrders('buying'), selling: useOrders('selling') };
  const [opensOn, setOpensOn] = useState<OrderSide | null>(null);

  const [firstBought, firstSold] = [lists.buying, lists.selling].map(({ data }) => data?.pages[0]?.items[0]);
  if (!opensOn && lists.buying.data && lists.selling.data) {
    const sellingMatters = firstSold && (!firstBought || (isPressing(firstSold) && !isPressing(firstBought)));
    setOpensOn(sellingMatters || (waiting.selling > 0 && waiting.buying === 0) ? 'selling' : 'buying');
  }
  const side = role === 'buying' || role === 'selling' ? role : (opensOn ?? 'buying');

  return (
    <Screen
      title="Orders"
      subtitle="Protected until hand-off"
      scroll={false}
      updatedAt={lists[side].dataUpdatedAt}
    >
      <View style={styles.sides}>
        <Choice
          label="Orders to show"
          value={side}
          onChange={(chosen) => router.setParams({ role: chosen })}
          options={[
            { value: 'buying', label: 'Buying', count: waiting.buying + unread.total - unread.selling },
            { value: 'selling', label: 'Selling', count: waiting.selling + unread.selling },
          ]}
        />
      </View>
      <OrdersList key={side} side={side} query={lists[side]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sides: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md },
});
