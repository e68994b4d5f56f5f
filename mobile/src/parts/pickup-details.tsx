import { nextFreeDays } from '@campus-market/core/free-times';
import type { Pickup } from '@campus-market/core/pickup';
import { daysUntil, formatDueDate } from '@campus-market/core/rentals';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/platform/me';
import { useNow } from '@/platform/use-now';
import { IconLine } from '@/ui/icon-line';
import { space } from '@/ui/theme';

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
  const variant = compact ? 'subtitle' : 'body';
  return (
    <View style={compact ? styles.tight : styles.lines}>
      <IconLine
        icon="location-outline"
        words={pickup?.area ?? 'On campus'}
        variant={compact ? variant : 'strong'}
      />
      <IconLine
        icon="time-outline"
        words={free.join('\n') || 'Agree on a time in the chat'}
        variant={variant}
      />
      {pickup?.lastDay && (
        <IconLine
          icon="calendar-outline"
          words={`Last day ${formatDueDate(pickup.lastDay)}`}
          variant={variant}
          color={daysUntil(pickup.lastDay, timeZone, now) <= LEAVING_SOON_DAYS ? 'warning' : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  tight: { gap: space.xs },
});
