import { formatCents } from '@campus-market/core/money';
import { CENTS_PER_REWARD, formatPoints, POINTS_PER_TRADE, progressOf } from '@campus-market/core/points';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { counted } from '@/platform/counted';
import { useMe } from '@/platform/me';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { type ColorName, radius, space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { LevelCard } from './level-card';
import { nextRewardLine, signedPoints } from './wording';

interface TileProps {
  name: string;
  figure: string;
  detail: string;
  color: ColorName;
  onPress: () => void;
}

function Tile({ name, figure, detail, color, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Card label={`${name} ${figure}. ${detail}`} onPress={onPress} style={styles.tile}>
      <View style={styles.tileTop}>
        <Text variant="label">{name}</Text>
        <Icon name="chevron-forward" size={16} color="secondary" />
      </View>
      <Text variant="title" color={color}>
        {figure}
      </Text>
      <Text variant="caption">{detail}</Text>
    </Card>
  );
}

interface BalancesProps {
  /** Undefined until it has loaded. */
  pendingPoints: number | undefined;
  onRedeem: () => void;
}

export function Balances({ pendingPoints, onRedeem }: BalancesProps): ReactElement {
  const styles = useStyles();
  const { pointsBalance, creditCents } = useMe();
  const { rewardsReady, pointsToNext, fraction } = progressOf(pointsBalance);
  return (
    <>
      <HeroCard
        label="Your points"
        figure={formatPoints(pointsBalance)}
        progress={{ value: fraction, label: nextRewardLine(pointsBalance) }}
      >
        {pointsBalance < 0 && (
          <Text variant="caption" color="onHero">
            A refund took back points that you had already redeemed. Your credit is still yours.
          </Text>
        )}
        {rewardsReady > 0 ? (
          <Button
            label={`Redeem ${formatCents(rewardsReady * CENTS_PER_REWARD)}`}
            icon="gift-outline"
            variant="accent"
            small
            needsNetwork
            onPress={onRedeem}
            style={styles.redeem}
          />
        ) : (
          // Not a dimmed Button: these words must stay readable on black.
          <Pressable
            role="button"
            aria-label={`Redeem with ${counted(pointsToNext, 'more point')}`}
            disabled
            style={[styles.redeem, styles.locked]}
          >
            <Icon name="lock-closed" size={16} color="mutedOnHero" />
            <Text variant="control" color="mutedOnHero">
              Redeem
            </Text>
          </Pressable>
        )}
      </HeroCard>
      <LevelCard />
      <View style={styles.tiles}>
        <Tile
          name="Credit"
          figure={formatCents(creditCents)}
          detail={creditCents > 0 ? 'Applied at checkout' : 'Comes from points'}
          color={creditCents > 0 ? 'success' : 'ink'}
          onPress={() => router.navigate('/')}
        />
        <Tile
          name="Pending"
          figure={pendingPoints === undefined ? '–' : signedPoints(pendingPoints)}
          detail={
            pendingPoints
              ? `From ${counted(pendingPoints / POINTS_PER_TRADE, 'open order')}`
              : 'From open orders'
          }
          color="ink"
          onPress={() => router.navigate('/orders')}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  redeem: { marginTop: space.sm },
  locked: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.trackOnHero,
  },
  tiles: { flexDirection: 'row', gap: space.md },
  tile: { flex: 1, gap: 2 },
  tileTop: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
