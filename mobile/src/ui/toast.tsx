import { type ReactElement, useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from '@/platform/store';
import { useKeyboardHeight } from './keyboard-space';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

const SHOWN_MS = 4_000;
/** Clears a tab bar, or a footer of two rows. */
const LIFT = 152;

const current = createStore<{ message: string } | null>(null);
const hosts = createStore<string[]>([]);

/** A short word that goes away by itself. */
export function toast(message: string): void {
  current.set({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A sheet covers the app's host, so it brings its own, and only the newest draws. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const id = useId();
  const shown = useStore(current);
  const onTop = useStore(hosts).at(-1) === id;
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    // What was said before a sheet opened would lie over its fields.
    if (hosts.get().length > 0) current.set(null);
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => current.set(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown || !onTop) return null;
  return (
    <View role="status" style={[styles.host, { bottom: Math.max(bottom, keyboardHeight) + LIFT }]}>
      <View style={styles.toast}>
        <Text variant="strong" color="onHero" center>
          {shown.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.ownBubble,
  },
}));
