import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { avatarColors } from '@/ui/palettes';
import { radius, TOUCH_TARGET } from '@/ui/theme';

const QUARTERS = [0, 1, 2, 3];

/** The rounded corners of a quarter circle, a leaf, an arch and a drop. */
const SHAPES = [
  ['borderTopLeftRadius'],
  ['borderTopLeftRadius', 'borderBottomRightRadius'],
  ['borderTopLeftRadius', 'borderTopRightRadius'],
  ['borderTopLeftRadius', 'borderTopRightRadius', 'borderBottomRightRadius'],
];

/** FNV-1a. */
function hashOf(text: string): number {
  return [...text].reduce(
    (hash, letter) => Math.imul(hash ^ letter.charCodeAt(0), 16_777_619) >>> 0,
    2_166_136_261,
  );
}

function tileOf(bits: number, side: number): ViewStyle {
  const corners = SHAPES[bits % SHAPES.length] ?? [];
  return {
    width: side,
    height: side,
    transform: [{ rotate: `${((bits >>> 2) % 4) * 90}deg` }],
    ...Object.fromEntries(corners.map((corner) => [corner, side])),
  };
}

/** Four tiles, drawn from the username alone: the same on every device, and no picture of anybody. */
export function Avatar({ username, size = TOUCH_TARGET }: { username: string; size?: number }): ReactElement {
  const hash = hashOf(username);
  const [ground, ...inks] = avatarColors[(hash >>> 16) % avatarColors.length] ?? [];
  const side = Math.round(size * 0.29);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <View style={[styles.tiles, { width: side * 2 }]}>
        {QUARTERS.map((quarter) => (
          <View
            key={quarter}
            style={[
              tileOf(hash >>> (quarter * 4), side),
              { backgroundColor: inks[quarter % 3 === 0 ? 0 : 1] },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
