import { POINTS_PER_TRADE } from '@campus-market/core/points';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

const WHEN = { buyer: 'after pick-up', seller: 'after drop-off' };

export function EarnsPoints({ role, items = 1 }: { role: keyof typeof WHEN; items?: number }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="sparkles" size={16} color="accent" />
      <Text variant="control" color="accent" style={styles.words}>
        Earn {POINTS_PER_TRADE * items} points {WHEN[role]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
