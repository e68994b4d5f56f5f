import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

export function Divider({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="badge" color="accent">
        {label}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
