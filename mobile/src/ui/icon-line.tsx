import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { ColorName, TextVariant } from './theme';

interface IconLineProps {
  icon: IconName;
  words: string;
  variant?: TextVariant;
  color?: ColorName;
}

export function IconLine({ icon, words, variant, color }: IconLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} color={color ?? 'accent'} />
      <Text variant={variant} color={color} style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
});
