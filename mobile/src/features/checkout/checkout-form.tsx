import type { Checkout } from '@campus-market/core/checkout';
import { CONDITION_LABELS } from '@campus-market/core/listing-labels';
import type { Listing } from '@campus-market/core/listings';
import { formatCents, priceOrder } from '@campus-market/core/money';
import { rentalTerm } from '@campus-market/core/rentals';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { Amounts } from '@/parts/amounts';
import { EarnsPoints } from '@/parts/earns-points';
import { ItemSummary } from '@/parts/item-summary';
import { useMe } from '@/platform/me';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CreditOptions } from './credit-options';
import type { StartPayment } from './payment';
import { RentalTerms } from './rental-terms';
import { setbackOf, staleAmounts } from './setbacks';

const choicesSchema = z.object({ useCredit: z.boolean(), acceptsShortTerm: z.boolean() });
const shortTermSchema = choicesSchema.refine((choices) => choices.acceptsShortTerm, {
  path: ['acceptsShortTerm'],
  message: 'Tick the box to rent it for the days that are left.',
});

interface CheckoutFormProps {
  listing: Listing;
  updatedAt: number;
  /** The last try, if it made no order. */
  previous: Checkout | undefined;
  start: StartPayment;
}

function payLabel(chargedCents: number, previous: Checkout | undefined): string {
  if (chargedCents === 0) return 'Pay with credit';
  return previous?.status === 'declined' ? 'Try again' : `Pay ${formatCents(chargedCents)}`;
}

export function CheckoutForm({ listing, updatedAt, previous, start }: CheckoutFormProps): ReactElement {
  const me = useMe();
  const term = listing.mode === 'rent' ? rentalTerm(me.campus, new Date()) : null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(term?.short ? shortTermSchema : choicesSchema),
    defaultValues: {
      useCredit: !previous || previous.creditAppliedCents > 0,
      acceptsShortTerm: previous?.rentalDueDate === me.campus.semesterEndDate,
    },
  });
  const { field: credit } = useController({ control, name: 'useCredit' });
  const { field: nod, fieldState: nodState } = useController({ control, name: 'acceptsShortTerm' });

  const { itemCents, creditAppliedCents, chargedCents } = priceOrder({
    itemCents: listing.priceCents,
    creditCents: credit.value ? me.creditCents : 0,
  });
  const stale = staleAmounts(start.error, start.variables);
  const setback = stale ?? (previous && !start.error ? setbackOf(previous) : null);

  const pay = handleSubmit(({ useCredit }) =>
    start.mutate({
      listingId: listing.id,
      useCredit,
      expectedItemCents: itemCents,
      expectedChargedCents: chargedCents,
    }),
  );

  return (
    <Screen
      title="Checkout"
      back
      updatedAt={updatedAt}
      footer={
        <>
          {!stale && <ErrorBanner error={start.error} />}
          <Button
            label={payLabel(chargedCents, previous)}
            icon={chargedCents === 0 ? 'wallet' : 'lock-closed'}
            needsNetwork
            disabled={term?.ended}
            loading={start.isPending}
            onPress={pay}
          />
          <Text variant="caption" center>
            {chargedCents === 0 ? 'No card needed.' : 'You enter your card on PayPal’s secure page.'}
          </Text>
        </>
      }
    >
      {setback && (
        <Banner {...setback}>
          {!stale && previous?.ending === 'details_changed' && (
            <Button
              label="See the listing"
              variant="secondary"
              small
              onPress={() => router.push(`/listing/${listing.id}`)}
            />
          )}
        </Banner>
      )}
      <ItemSummary
        title={listing.title}
        caption={[`Condition: ${CONDITION_LABELS[listing.condition]}`, listing.detail]
          .filter(Boolean)
          .join(' · ')}
        photo={listing.photos[0]}
        thumbhash={listing.thumbhash}
      >
        <Text variant="caption">From {listing.sellerUsername}</Text>
      </ItemSummary>
      {term && (
        <RentalTerms
          term={term}
          accepted={nod.value}
          onAccept={nod.onChange}
          error={nodState.error?.message}
        />
      )}
      <CreditOptions
        useCredit={credit.value}
        onChange={credit.onChange}
        wantsMore={me.creditCents < itemCents}
        disabled={start.isPending}
      />
      <Amounts
        price={[term ? `Rent for ${me.campus.termName}` : 'Item price', itemCents]}
        less={[['Credit', creditAppliedCents]]}
        total={['To charge', chargedCents]}
      >
        <EarnsPoints role="buyer" />
      </Amounts>
      <Banner
        tone="success"
        icon="shield-checkmark"
        title="Your money is protected"
        message="We hold it until you have the item and you both confirm the hand-off."
      />
    </Screen>
  );
}
