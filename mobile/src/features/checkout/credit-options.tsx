import { formatCents } from '@campus-market/core/money';
import { CENTS_PER_REWARD, formatPoints, rewardsIn } from '@campus-market/core/points';
import { type ReactElement, useState } from 'react';
import { RedeemSheet } from '@/features/rewards/redeem-sheet';
import { useMe } from '@/platform/me';
import { Button } from '@/ui/button';
import { SettingsRow, SwitchRow } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';

interface CreditOptionsProps {
  useCredit: boolean;
  onChange: (useCredit: boolean) => void;
  /** Whether more credit would lower the charge. */
  wantsMore: boolean;
  disabled: boolean;
}

export function CreditOptions({
  useCredit,
  onChange,
  wantsMore,
  disabled,
}: CreditOptionsProps): ReactElement {
  const { creditCents, pointsBalance } = useMe();
  const [redeeming, setRedeeming] = useState(false);
  const rewards = rewardsIn(pointsBalance);

  function redeem(): void {
    onChange(true);
    setRedeeming(true);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="wallet-outline"
          label="Use my credit"
          detail={
            creditCents > 0 ? `${formatCents(creditCents)} available` : 'None yet. Points turn into credit.'
          }
          value={useCredit && creditCents > 0}
          onChange={onChange}
          disabled={disabled || creditCents === 0}
        />
        {rewards > 0 && wantsMore && (
          <SettingsRow
            icon="gift-outline"
            label={`You have ${formatPoints(pointsBalance)} points`}
            detail={`Enough for ${formatCents(rewards * CENTS_PER_REWARD)} of credit`}
            trailing={
              <Button
                label="Redeem"
                variant="secondary"
                small
                needsNetwork
                disabled={disabled}
                onPress={redeem}
              />
            }
          />
        )}
      </RowGroup>
      <RedeemSheet visible={redeeming} onClose={() => setRedeeming(false)} />
    </>
  );
}
