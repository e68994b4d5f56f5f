import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { encode } from 'uqr';
import { radius, useColors } from '@/ui/theme';

/** Dark on light in both themes, which is what scanners expect. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const colors = useColors();
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label={label} style={[styles.code, { backgroundColor: colors.onHero }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', width: 240, height: 240, overflow: 'hidden', borderRadius: radius.card },
});
