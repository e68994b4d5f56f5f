import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 4;
const TAP_SLOP = 12;

export interface ZoomableProps {
  /** While zoomed, a drag moves about the picture. The parent must not page with it. */
  zoomed: boolean;
  onZoomChange: (zoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch or double-tap to look closer. */
export function Zoomable({ zoomed, onZoomChange, children }: ZoomableProps): ReactElement {
  const scale = useSharedValue(1);
  const size = useSharedValue({ width: 0, height: 0 });
  // How far the view has moved from the middle, from -1 at one edge to 1 at the other.
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    .onStart((tap) => {
      if (!zoomed) {
        x.set(1 - (2 * tap.x) / size.get().width);
        y.set(1 - (2 * tap.y) / size.get().height);
      }
      scale.set(withTiming(zoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !zoomed);
    });

  const drag = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      const reach = (scale.get() - 1) / 2;
      if (reach === 0) return;
      x.set(clamp(x.get() + changeX / (reach * size.get().width), -1, 1));
      y.set(clamp(y.get() + changeY / (reach * size.get().height), -1, 1));
    });

  const placed = useAnimatedStyle(() => {
    const reach = (scale.get() - 1) / 2;
    const { width, height } = size.get();
    return {
      transform: [
        { translateX: x.get() * reach * width },
        { translateY: y.get() * reach * height },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, drag)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
        style={styles.frame}
      >
        <Animated.View style={[styles.fill, placed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
