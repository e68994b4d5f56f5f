import type { ReactElement } from 'react';
import { View } from 'react-native';
import { timeAgo } from '@/platform/time-ago';
import { useNow } from '@/platform/use-now';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

/** `updatedAt` is when the data on screen was fetched. */
export function OfflineBanner({ updatedAt }: { updatedAt?: number }): ReactElement {
  const styles = useStyles();
  const now = useNow().getTime();
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <Text variant="control" color="warning">
        Offline
      </Text>
      <Text variant="caption" color="warning" style={styles.age}>
        {updatedAt ? `Updated ${timeAgo(updatedAt, now)}` : 'Waiting for a connection'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningTint,
  },
  age: { flex: 1, textAlign: 'right' },
}));
