import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Browse } from '@/features/feed/use-browse';
import { Text } from '@/ui/text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** Says that a typo was mended, and offers the words as typed. */
export function SpellingNote({
  browse: { criteria, change, list },
}: {
  browse: Browse;
}): ReactElement | null {
  const corrected = list.query.data?.pages[0]?.correctedQuery;
  if (!corrected || list.query.isPlaceholderData || list.cards.length === 0) return null;

  return (
    <Touchable aria-live="polite" onPress={() => change({ exact: 'true' })} style={styles.note}>
      <Text color="secondary">
        Showing results for <Text variant="strong">“{corrected}”</Text>
      </Text>
      <Text variant="control" color="accent">
        Search for “{criteria.q}” instead
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: TOUCH_TARGET, gap: 2, paddingVertical: space.xs },
});
