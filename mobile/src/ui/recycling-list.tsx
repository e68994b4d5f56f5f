import { FlashList, type FlashListProps, type FlashListRef, useFlashListContext } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { DISMISS_KEYBOARD } from './keyboards';

// FlashList throws when a cell reports its layout after the list has shrunk: Shopify/flash-list#2291.
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }): ReactElement {
  const list = useFlashListContext();
  return <View {...view} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />;
}

export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return <FlashList {...DISMISS_KEYBOARD} CellRendererComponent={Cell} {...props} />;
}
