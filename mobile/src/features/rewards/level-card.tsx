import { levelOf, LEVELS, levelTitle, nextLevel } from '@campus-market/core/levels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMe } from '@/platform/me';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconDisc } from '@/ui/icon-disc';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { nextLevelLine } from './wording';

/** Opens the student's own page, where others see the level. */
export function LevelCard(): ReactElement {
  const styles = useStyles();
  const { username, lifetimePoints } = useMe();
  const level = levelOf(lifetimePoints);
  const climbed = level + (nextLevel(lifetimePoints)?.fraction ?? 0);
  return (
    <Card onPress={() => router.push(`/student/${username}`)} style={styles.card}>
      <View style={styles.top}>
        <IconDisc icon="ribbon" tone="ink" />
        <View style={styles.words}>
          <Text variant="heading">{levelTitle(level)}</Text>
          <Text variant="caption">{nextLevelLine(lifetimePoints)}</Text>
        </View>
        <Icon name="chevron-forward" size={16} color="secondary" />
      </View>
      <View style={styles.steps}>
        {LEVELS.slice(1).map(({ name }, step) => (
          <View key={name} style={styles.step}>
            <View style={[styles.climbed, { width: `${Math.min(1, Math.max(0, climbed - step)) * 100}%` }]} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  steps: { flexDirection: 'row', gap: space.xs },
  step: { flex: 1, overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.border },
  climbed: { height: 6, backgroundColor: colors.accent },
}));
