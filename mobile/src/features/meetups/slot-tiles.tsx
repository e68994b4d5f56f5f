import type { ReactElement } from 'react';
import { View } from 'react-native';
import { campusClock, formatSlot, slotDay } from '@/platform/campus-time';
import { useMe } from '@/platform/me';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { toggleState } from '@/ui/toggle-state';
import { Touchable } from '@/ui/touchable';
import { useCramped } from '@/ui/use-cramped';

interface SlotTilesProps {
  slots: string[];
  now: Date;
  chosen?: string;
  disabled?: boolean;
  onPress: (startsAt: string) => void;
}

/** On the campus's clock, which whatever holds the tiles says once. */
export function SlotTiles({ slots, now, chosen, disabled, onPress }: SlotTilesProps): ReactElement {
  const styles = useStyles();
  const { timeZone } = useMe().campus;
  const cramped = useCramped();
  return (
    <View role="group" aria-label="Times to suggest" style={styles.tiles}>
      {slots.map((startsAt) => {
        const isChosen = startsAt === chosen;
        return (
          <Touchable
            key={startsAt}
            aria-label={formatSlot(startsAt, timeZone, now)}
            {...(chosen !== undefined && toggleState(isChosen))}
            disabled={disabled}
            onPress={() => onPress(startsAt)}
            style={[styles.tile, cramped && styles.wide, isChosen && styles.chosen]}
          >
            <Text variant="caption" color={isChosen ? 'onInk' : 'secondary'} center>
              {slotDay(startsAt, timeZone, now)}
            </Text>
            <Text variant="heading" color={isChosen ? 'onInk' : 'ink'} center>
              {campusClock(startsAt, timeZone)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  wide: { flexBasis: '40%' },
  chosen: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
