import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { goBack } from '@/platform/navigation';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { StatusBadges } from './status-badges';

/** On a narrower screen, or with larger text, the title needs the photo's place. */
const ROOMY_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width / fontScale >= ROOMY_WIDTH;
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <Touchable onPress={onOpen} style={styles.item}>
        {cover && hasRoom && (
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
