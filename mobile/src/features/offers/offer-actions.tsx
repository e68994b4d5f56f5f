import { counterRange, suggestAmounts } from '@campus-market/core/offer-rules';
import type { Offer } from '@campus-market/core/offers';
import { priceToPay } from '@campus-market/core/purchase';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { shortPrice } from '@/parts/listing-wording';
import { StandingBanner, useMayTrade } from '@/parts/standing';
import { haptics } from '@/platform/haptics';
import { answerOffer } from '@/queries/offers';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ErrorBanner } from '@/ui/error-banner';
import { Text } from '@/ui/text';
import { AmountSheet } from './amount-sheet';
import { OfferItem } from './offer-item';
import { stageOf } from './wording';

interface OfferActionsProps {
  offer: Offer;
  small?: boolean;
  /** The screen has a main button of its own. */
  onListing?: boolean;
}

function CounterSheet({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactElement {
  const { id, cents, listedCents, role, history } = offer;
  const range = counterRange(listedCents, cents, role);
  const myLast = history.at(-2)?.cents ?? listedCents;
  return (
    <AmountSheet
      title="Counter"
      verb="Counter with"
      side={role}
      range={range}
      suggestions={suggestAmounts(Math.min(cents, myLast), Math.max(cents, myLast), range)}
      onSend={(amount) => answerOffer(id, 'counter', amount)}
      onClose={onClose}
    >
      <OfferItem offer={offer}>
        <Text variant="control">{`${stageOf(offer)}: ${shortPrice(cents)}`}</Text>
      </OfferItem>
    </AmountSheet>
  );
}

export function OfferActions({ offer, small, onListing }: OfferActionsProps): ReactElement | null {
  const { id, listingId, cents, status, role, needsMe } = offer;
  const [countered, setCountered] = useState<Offer | null>(null);
  const pay = (): void => router.push(`/checkout/${listingId}`);
  const answer = useMutation({
    mutationFn: (kind: 'accept' | 'decline') => answerOffer(id, kind, cents),
    onSuccess: (_answered, kind) => {
      if (kind === 'decline') return;
      haptics.success();
      if (role === 'buyer') pay();
    },
  });
  if (!useMayTrade()) return onListing ? null : <StandingBanner />;
  const minor = { variant: 'secondary', small, needsNetwork: true, disabled: answer.isPending } as const;

  return (
    <>
      <ErrorBanner error={answer.error} />
      {status === 'open' && (
        <ButtonRow>
          <Button
            {...minor}
            label={needsMe ? 'Decline' : 'Withdraw'}
            onPress={() => answer.mutate('decline')}
          />
          {offer.canCounter && <Button {...minor} label="Counter" onPress={() => setCountered(offer)} />}
          {needsMe && (
            <Button
              {...minor}
              variant={onListing ? 'secondary' : 'primary'}
              label="Accept"
              spokenLabel={`Accept ${shortPrice(cents)}`}
              onPress={() => answer.mutate('accept')}
            />
          )}
        </ButtonRow>
      )}
      {status === 'agreed' && needsMe && !onListing && (
        <Button
          label={`Get it for ${shortPrice(priceToPay(offer.listedCents, cents))}`}
          small={small}
          needsNetwork
          onPress={pay}
        />
      )}
      {countered && <CounterSheet offer={countered} onClose={() => setCountered(null)} />}
    </>
  );
}
