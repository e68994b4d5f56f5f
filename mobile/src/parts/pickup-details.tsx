import { nextFreeDays } from '@campus-market/core/free-times';
import type { Pickup } from '@campus-market/core/pickup';
import { daysUntil, formatDueDate } from '@campus-market/core/rentals';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/platform/me';
import { useNow } from '@/platform/use-now';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { type ColorName, space } from '@/ui/theme';

const LEAVING_SOON_DAYS = 7;

interface PickupDetailsProps {
  pickup: Pickup | null;
  /** Smaller, with only the next free day. */
  compact?: boolean;
}

/** Where and when a seller can hand things over. Times are on the campus's clock. */
export function PickupDetails({ pickup, compact }: PickupDetailsProps): ReactElement {
  const { timeZone } = useMe().campus;
  const now = useNow();
  const free = pickup ? nextFreeDays(pickup, timeZone, now).slice(0, compact ? 1 : 3) : [];
  const lines: { icon: IconName; words: string; color?: ColorName }[] = [
    { icon: 'location-outline', words: pickup?.area ?? 'On campus' },
    { icon: 'time-outline', words: free.join('\n') || 'Agree on a time in the chat' },
  ];
  if (pickup?.lastDay) {
    const soon = daysUntil(pickup.lastDay, timeZone, now) <= LEAVING_SOON_DAYS;
    lines.push({
      icon: 'calendar-outline',
      words: `Last day ${formatDueDate(pickup.lastDay)}`,
      color: soon ? 'warning' : undefined,
    });
  }
  return (
    <View style={compact ? styles.tight : styles.lines}>
      {lines.map(({ icon, words, color }, index) => (
        <View key={icon} style={styles.line}>
          <Icon name={icon} size={compact ? 18 : 20} color={color ?? 'accent'} />
          <Text
            variant={compact ? 'subtitle' : index === 0 ? 'strong' : 'body'}
            color={color}
            style={styles.words}
          >
            {words}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  tight: { gap: space.xs },
  line: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
});
