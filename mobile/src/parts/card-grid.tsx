import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/ui/theme';

export const HALF_GAP = space.md / 2;

/** A few cards in two columns, spaced as the feed's are. */
export function CardGrid({
  children,
  ...props
}: Omit<ViewProps, 'children'> & { children: ReactElement[] }): ReactElement {
  return (
    <View {...props} style={styles.grid}>
      {children.map((card) => (
        <View key={card.key} style={styles.half}>
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { width: '50%', padding: HALF_GAP },
});
