import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { timeAgo } from '@/platform/time-ago';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

const TICK_MS = 30_000;

/** `updatedAt` is when the data on screen was fetched. */
export function OfflineBanner({ updatedAt }: { updatedAt?: number }): ReactElement {
  const styles = useStyles();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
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
