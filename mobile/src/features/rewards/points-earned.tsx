import { levelName, levelOf } from '@campus-market/core/levels';
import { formatCents } from '@campus-market/core/money';
import { CENTS_PER_REWARD, POINTS_PER_TRADE, rewardsIn } from '@campus-market/core/points';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { accountStorage } from '@/platform/account-storage';
import { haptics } from '@/platform/haptics';
import { useMe } from '@/platform/me';
import { refreshRewards } from '@/queries/points';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { nextLevelLine, signedPoints } from './wording';

const COIN_SIZE = 48;

async function celebrateOnce(orderId: string, scale: Animated.Value): Promise<void> {
  const key = `points-celebrated:${orderId}`;
  if (await accountStorage.getItem(key)) return;
  await accountStorage.setItem(key, 'yes');
  void refreshRewards();
  haptics.success();
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  scale.setValue(0.2);
  Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: Platform.OS !== 'web' }).start();
}

/** The points of a completed order. The coin springs in the first time that the order is seen. */
export function PointsEarned({ orderId, trades = 1 }: { orderId: string; trades?: number }): ReactElement {
  const styles = useStyles();
  const { pointsBalance, lifetimePoints } = useMe();
  const [scale] = useState(() => new Animated.Value(1));
  const rewards = rewardsIn(pointsBalance);

  useEffect(() => void celebrateOnce(orderId, scale), [orderId, scale]);

  return (
    <Touchable onPress={() => router.dismissTo('/rewards')} style={styles.card}>
      <Animated.View aria-hidden style={[styles.coin, { transform: [{ scale }] }]}>
        <Text variant="heading" color="onAccent">
          {signedPoints(trades * POINTS_PER_TRADE)}
        </Text>
      </Animated.View>
      <View style={styles.words}>
        <Text variant="heading" color="onHero">
          You earned {trades * POINTS_PER_TRADE} points
        </Text>
        <Text variant="caption" color="mutedOnHero">
          {levelName(levelOf(lifetimePoints))} · {nextLevelLine(lifetimePoints)}
        </Text>
        {rewards > 0 && (
          <Text variant="caption" color="accentOnHero">
            {formatCents(rewards * CENTS_PER_REWARD)} is ready to redeem
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="mutedOnHero" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  coin: {
    minWidth: COIN_SIZE,
    minHeight: COIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentOnHero,
  },
  words: { flex: 1, gap: 2 },
}));
