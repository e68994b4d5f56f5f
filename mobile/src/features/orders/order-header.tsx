import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/platform/navigation';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useCramped } from '@/ui/use-cramped';
import { StatusBadges } from './status-badges';

interface OrderHeaderProps {
  title: string;
  order: Order;
  onOpen: () => void;
  onReport: () => void;
}

export function OrderHeader({ title, order, onOpen, onReport }: OrderHeaderProps): ReactElement {
  const {
    photos: [cover],
    coverThumbhash,
  } = order.listing;
  const cramped = useCramped();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <Touchable onPress={onOpen} style={styles.item}>
        {cover && !cramped && (
          <Photo url={cover.thumbUrl} thumbhash={coverThumbhash} alt="" style={styles.photo} />
        )}
        <View style={styles.words}>
          <Text variant="heading" level={1} numberOfLines={1}>
            {title}
          </Text>
          <StatusBadges order={order} />
        </View>
      </Touchable>
      <Button label="Report" variant="plain" small onPress={onReport} style={styles.report} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
  },
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  photo: { width: 46, height: 46, borderRadius: radius.card },
  report: { paddingHorizontal: 0 },
  words: { flex: 1 },
});
