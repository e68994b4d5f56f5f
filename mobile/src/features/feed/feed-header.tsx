import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { InboxButton } from '@/features/notices/inbox-button';
import { BagIcon } from '@/parts/bag-buttons';
import { useMe } from '@/platform/me';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const FOLD_MS = 160;
// More than the header is tall, so that the list's own growth as it folds never reads as a scroll back.
const TURN_DISTANCE = 140;

/** Folds after a scroll down, and unfolds after a scroll up or at the top. */
export function useFolding(): { folded: boolean; follow: (offset: number) => void } {
  const [folded, setFolded] = useState(false);
  const turnedAt = useRef(0);

  function follow(offset: number): void {
    turnedAt.current = (folded ? Math.max : Math.min)(turnedAt.current, Math.max(0, offset));
    if (offset <= 0) setFolded(false);
    else if (Math.abs(offset - turnedAt.current) > TURN_DISTANCE) setFolded(!folded);
    else return;
    turnedAt.current = Math.max(0, offset);
  }
  return { folded, follow };
}

export function FeedHeader({ folded }: { folded: boolean }): ReactElement {
  const { campus } = useMe();
  const [height, setHeight] = useState(0);
  const [lift] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const folding = Animated.timing(lift, {
      toValue: folded ? -height : 0,
      duration: FOLD_MS,
      useNativeDriver: false,
    });
    if (height > 0) folding.start();
    return folding.stop;
  }, [folded, height, lift]);

  return (
    <View style={styles.window}>
      <Animated.View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height || height)}
        style={[styles.bar, { marginTop: lift }]}
      >
        <View style={styles.titles}>
          <Text variant="title" level={1} style={styles.title}>
            Campus Market
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {campus.name}
          </Text>
        </View>
        <BagIcon />
        <IconButton icon="heart-outline" label="Saved" onPress={() => router.push('/saved')} />
        <InboxButton />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', marginBottom: 6 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: 2,
  },
  titles: { flex: 1 },
  title: { fontSize: 22, lineHeight: 26 },
});
