import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

const TAIL = 4;

interface BubbleProps {
  text: string;
  /** Left out for the student's own messages. */
  from?: string;
  /** The time, or that it is still on its way. */
  note: string;
}

export function Bubble({ text, from, note }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${from ?? 'You'}, ${note}: ${text}`}
      style={[styles.bubble, from ? styles.theirs : styles.own]}
    >
      <Text selectable color={from ? 'ink' : 'onHero'}>
        {text}
      </Text>
      <Text variant="caption" color={from ? 'secondary' : 'mutedOnHero'} style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.hero,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL, backgroundColor: colors.ownBubble },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL, backgroundColor: colors.surface },
  note: { alignSelf: 'flex-end', fontSize: 11, lineHeight: 15 },
}));
