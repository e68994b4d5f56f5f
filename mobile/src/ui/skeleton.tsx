import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { radius, themedStyles } from './theme';

const PULSE = { duration: 700, useNativeDriver: Platform.OS !== 'web' };

/** A pulsing block that holds the place of what is loading. Size it with `style`. */
export function Skeleton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0.6));
  useEffect(() => {
    const pulse = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...PULSE, toValue: 0.3 }),
        Animated.timing(opacity, { ...PULSE, toValue: 0.6 }),
      ]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return <Animated.View aria-hidden style={[styles.block, style, { opacity }]} />;
}

const useStyles = themedStyles((colors) => ({
  block: { minHeight: 12, borderRadius: radius.badge, backgroundColor: colors.border },
}));
