import { CONDITION_LABELS } from '@campus-market/core/listing-labels';
import { formatCents } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemSummary } from '@/parts/item-summary';
import { toggled } from '@/platform/toggled';
import { CheckMark } from '@/ui/check-row';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** A sheet that acts on some of a hand-off's orders. */
export interface ItemsSheetProps {
  /** The first of `items`. */
  order: Order;
  /** Those for which the act is allowed. */
  items: Order[];
  onClose: () => void;
}

interface Ticks {
  items: Order[];
  ticked: Order[];
  toggle: (id: string) => void;
}

export function useTicks(items: Order[], atFirst: boolean): Ticks {
  const [flipped, setFlipped] = useState<string[]>([]);
  return {
    items,
    ticked: items.filter(({ id }) => flipped.includes(id) !== atFirst),
    toggle: (id) => setFlipped(toggled(flipped, id)),
  };
}

export function TickedItems({ items, ticked, toggle }: Ticks): ReactElement {
  return (
    <>
      {items.map((order) => {
        const { title, photos, coverThumbhash, condition, edition, size, dimensions } = order.listing;
        const facts = [
          formatCents(order.itemCents),
          CONDITION_LABELS[condition],
          edition,
          size && `Size ${size}`,
          dimensions,
        ];
        const checked = ticked.includes(order);
        const summary = (
          <ItemSummary
            title={title}
            caption={facts.filter(Boolean).join(' · ')}
            photo={photos[0]}
            thumbhash={coverThumbhash}
          />
        );
        if (items.length === 1 && checked) return <Fragment key={order.id}>{summary}</Fragment>;
        return (
          <Touchable
            key={order.id}
            role="checkbox"
            aria-checked={checked}
            onPress={() => toggle(order.id)}
            style={styles.row}
          >
            <View style={styles.item}>{summary}</View>
            <CheckMark checked={checked} />
          </Touchable>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  item: { flex: 1 },
});
