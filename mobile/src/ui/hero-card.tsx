import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface HeroCardProps {
  label: string;
  figure?: string;
  /** `value` runs from 0 to 1; `label` is shown under the bar. */
  progress?: { value: number; label: string };
  children?: ReactNode;
}

export function HeroCard({ label, figure, progress, children }: HeroCardProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress?.value ?? 0)) * 100);
  return (
    <View style={styles.card}>
      <Text variant="label" color="mutedOnHero">
        {label}
      </Text>
      {figure !== undefined && (
        <Text variant="figure" color="onHero">
          {figure}
        </Text>
      )}
      {progress && (
        <>
          <View role="progressbar" aria-label={progress.label} aria-valuenow={percent} style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
          <Text variant="caption" color="mutedOnHero">
            {progress.label}
          </Text>
        </>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm, padding: space.gutter, borderRadius: radius.hero, backgroundColor: colors.hero },
  track: { height: 8, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.trackOnHero },
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colors.accentOnHero },
}));
