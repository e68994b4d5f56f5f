import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { colors, radius, space } from './theme';

interface HeroCardProps {
  label: string;
  figure?: string;
  /** `value` runs from 0 to 1; `label` is shown under the bar. */
  progress?: { value: number; label: string };
  children?: ReactNode;
}

export function HeroCard({ label, figure, progress, children }: HeroCardProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, progress?.value ?? 0)) * 100);
  return (
    <View style={styles.card}>
      <Text variant="label" color="mutedOnInk">
        {label}
      </Text>
      {figure !== undefined && (
        <Text variant="figure" color="onInk">
          {figure}
        </Text>
      )}
      {progress && (
        <>
          <View role="progressbar" aria-label={progress.label} aria-valuenow={percent} style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
          <Text variant="caption" color="mutedOnInk">
            {progress.label}
          </Text>
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gutter, borderRadius: radius.hero, backgroundColor: colors.ink },
  track: { height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.trackOnInk },
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colors.accentOnInk },
});
