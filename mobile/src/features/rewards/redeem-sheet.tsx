import { formatCents } from '@campus-market/core/money';
import { creditFor, formatPoints, POINTS_PER_REWARD, rewardsIn } from '@campus-market/core/points';
import type { Balances } from '@campus-market/core/wallet';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { isApiError } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { useMe } from '@/platform/me';
import { newId } from '@/platform/new-id';
import { useRedeem } from '@/queries/points';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ErrorBanner } from '@/ui/error-banner';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { toast } from '@/ui/toast';

function Change({ name, before, after }: Record<'name' | 'before' | 'after', string>): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${name}: ${before} now, ${after} after`} style={styles.change}>
      <Text style={styles.grow}>{name}</Text>
      <Text color="secondary">{before}</Text>
      <Icon name="arrow-forward" size={16} color="secondary" />
      <Text variant="heading" style={styles.after}>
        {after}
      </Text>
    </View>
  );
}

export function RedeemSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const me = useMe();
  // After a lost reply the balances may move, and the sheet must go on showing what was asked for.
  const [askedFrom, setAskedFrom] = useState<Balances | null>(null);
  const { pointsBalance, creditCents } = askedFrom ?? me;
  const redeem = useRedeem();
  const [chosen, setChosen] = useState(Infinity);
  // Kept until the sheet closes, so that trying again after a lost reply cannot redeem twice.
  const [attempt, setAttempt] = useState(newId);

  const most = rewardsIn(pointsBalance);
  const rewards = Math.max(1, Math.min(chosen, most));
  const points = rewards * POINTS_PER_REWARD;
  const credit = formatCents(creditFor(points));

  const wentThrough = redeem.isError && me.creditCents >= creditCents + creditFor(points);

  function close(): void {
    setAskedFrom(null);
    setChosen(Infinity);
    setAttempt(newId());
    redeem.reset();
    onClose();
  }

  function step(by: number): void {
    haptics.tap();
    setChosen(rewards + by);
  }

  function submit(): void {
    setAskedFrom({ pointsBalance, creditCents });
    redeem.mutate(
      { points, idempotencyKey: attempt },
      {
        onSuccess: () => {
          haptics.success();
          close();
          toast(`${credit} credit added`);
        },
        onError: (error) => isApiError(error, 'cannot_redeem') && setAskedFrom(null),
      },
    );
  }

  return (
    <Sheet
      visible={visible}
      title="Redeem points"
      onClose={close}
      footer={
        wentThrough ? (
          <Button label="Done" onPress={close} />
        ) : (
          <Button
            label={`Redeem for ${credit}`}
            onPress={submit}
            loading={redeem.isPending}
            disabled={most === 0}
            needsNetwork
          />
        )
      }
    >
      <View style={styles.picker}>
        {most > 1 && (
          <IconButton
            icon="remove"
            label="Fewer points"
            disabled={rewards === 1 || askedFrom !== null}
            onPress={() => step(-1)}
          />
        )}
        <View aria-live="polite" style={styles.amount}>
          <Text variant="label" color="mutedOnHero" center>
            {formatPoints(points)} points become
          </Text>
          <Text variant="figure" color="accentOnHero" center>
            {credit}
          </Text>
          <Text variant="caption" color="mutedOnHero" center>
            to spend on campus
          </Text>
        </View>
        {most > 1 && (
          <IconButton
            icon="add"
            label="More points"
            disabled={rewards === most || askedFrom !== null}
            onPress={() => step(1)}
          />
        )}
      </View>
      {most > 0 && (
        <Card style={styles.changes}>
          <Change
            name="Points"
            before={formatPoints(pointsBalance)}
            after={formatPoints(pointsBalance - points)}
          />
          <View style={styles.rule} />
          <Change
            name="Credit"
            before={formatCents(creditCents)}
            after={formatCents(creditCents + creditFor(points))}
          />
        </Card>
      )}
      {wentThrough ? (
        <Banner
          tone="success"
          title="That went through"
          message={`The reply was lost, but ${credit} of credit was added.`}
        />
      ) : (
        <ErrorBanner error={redeem.error} onRetry={submit} />
      )}
      <Text variant="subtitle" center>
        Credit comes off your next purchase and never expires. It can’t be turned back into points or paid
        out.
      </Text>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xxl,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  amount: { flex: 1, gap: space.xs },
  changes: { gap: 14 },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  grow: { flexGrow: 1 },
  after: { minWidth: 56, textAlign: 'right' },
  rule: { height: 1, backgroundColor: colors.border },
}));
