import {
  hoursWords,
  isFreeDuring,
  tidyFreeTimes,
  WEEKDAYS,
  withoutSpan,
} from '@campus-market/core/free-times';
import type { FreeTime } from '@campus-market/core/pickup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const PARTS = [
  { name: 'Morning', hours: { from: '09:00', to: '12:00' } },
  { name: 'Afternoon', hours: { from: '12:00', to: '17:00' } },
  { name: 'Evening', hours: { from: '17:00', to: '20:00' } },
];
const CLASS_DAYS = [1, 2, 3, 4, 5];

interface WeekGridProps {
  times: FreeTime[];
  onChange: (times: FreeTime[]) => void;
}

/** A box for each part of each day. A heading fills its part on every class day, or its whole day. */
export function WeekGrid({ times, onChange }: WeekGridProps): ReactElement {
  const styles = useStyles();

  function toggle(spans: FreeTime[]): void {
    const allFree = spans.every((span) => isFreeDuring(times, span));
    onChange(allFree ? spans.reduce(withoutSpan, times) : tidyFreeTimes([...times, ...spans]));
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.day} />
        {PARTS.map(({ name, hours }) => (
          <Touchable
            key={name}
            aria-label={`${name}, Monday to Friday`}
            onPress={() => toggle(CLASS_DAYS.map((weekday) => ({ weekday, ...hours })))}
            style={styles.slot}
          >
            <Text variant="control" color="accent" numberOfLines={1} adjustsFontSizeToFit>
              {name}
            </Text>
            <Text variant="caption" center>
              {hoursWords(hours)}
            </Text>
          </Touchable>
        ))}
      </View>
      {WEEKDAYS.map((day, index) => {
        const weekday = index + 1;
        return (
          <View key={day} style={styles.row}>
            <Touchable
              aria-label={`${day}, all day`}
              onPress={() => toggle(PARTS.map(({ hours }) => ({ weekday, ...hours })))}
              style={styles.day}
            >
              <Text variant="control" color="accent" numberOfLines={1} adjustsFontSizeToFit>
                {day.slice(0, 3)}
              </Text>
            </Touchable>
            {PARTS.map(({ name, hours }) => {
              const free = isFreeDuring(times, { weekday, ...hours });
              return (
                <Touchable
                  key={name}
                  role="checkbox"
                  aria-label={`${day} ${name.toLowerCase()}`}
                  aria-checked={free}
                  onPress={() => toggle([{ weekday, ...hours }])}
                  style={[styles.slot, styles.box, free && styles.free]}
                >
                  {free && <Icon name="checkmark" color="onInk" />}
                </Touchable>
              );
            })}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs, minHeight: TOUCH_TARGET },
  day: { width: TOUCH_TARGET, justifyContent: 'center' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  free: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
