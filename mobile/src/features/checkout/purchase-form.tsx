import type { BagItem } from '@campus-market/core/bag';
import type { Checkout } from '@campus-market/core/checkout';
import { formatCents } from '@campus-market/core/money';
import { priceLines, totalsOf } from '@campus-market/core/purchase';
import { rentalTerm } from '@campus-market/core/rentals';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { Amounts } from '@/parts/amounts';
import { EarnsPoints } from '@/parts/earns-points';
import { useMe } from '@/platform/me';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CreditOptions } from './credit-options';
import type { Purchase, StartPayment } from './payment';
import { RentalTerms } from './rental-terms';
import { setbackOf } from './setbacks';
import { useChanges } from './use-changes';

const choicesSchema = z.object({ useCredit: z.boolean(), acceptsShortTerm: z.boolean() });
const shortTermSchema = choicesSchema.refine((choices) => choices.acceptsShortTerm, {
  path: ['acceptsShortTerm'],
  message: 'Tick the box to rent it for the days that are left.',
});

interface PurchaseFormProps {
  title: string;
  /** What is paid for. `children` show it. */
  items: BagItem[];
  naming: Pick<Purchase, 'listingId' | 'listingIds'>;
  updatedAt: number;
  /** The last try, if it made no order. */
  previous: Checkout | undefined;
  start: StartPayment;
  children: ReactNode;
}

function payLabel(chargedCents: number, previous: Checkout | undefined): string {
  if (chargedCents === 0) return 'Pay with credit';
  const isRetry = previous?.status === 'declined' && previous.chargedCents === chargedCents;
  return isRetry ? 'Try again' : `Pay ${formatCents(chargedCents)}`;
}

export function PurchaseForm({
  title,
  items,
  naming,
  updatedAt,
  previous,
  start,
  children,
}: PurchaseFormProps): ReactElement {
  const me = useMe();
  const term = items.some(({ now }) => now.type === 'rent') ? rentalTerm(me.campus, new Date()) : null;
  const changes = useChanges(items);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(term?.short ? shortTermSchema : choicesSchema),
    defaultValues: {
      useCredit: !previous || previous.creditAppliedCents > 0,
      acceptsShortTerm: Boolean(
        previous?.lines.some(({ rentalDueDate }) => rentalDueDate === me.campus.semesterEndDate),
      ),
    },
  });
  const { field: credit } = useController({ control, name: 'useCredit' });
  const { field: nod, fieldState: nodState } = useController({ control, name: 'acceptsShortTerm' });

  const prices = items.map(({ now }) => now.cents);
  const { itemCents, creditAppliedCents, chargedCents } = totalsOf(
    priceLines(prices, { creditCents: credit.value ? me.creditCents : 0 }),
  );
  const oneItem = term ? `Rent for ${me.campus.termName}` : 'Item price';

  const pay = handleSubmit(({ useCredit }) =>
    start.mutate({
      ...naming,
      useCredit,
      expectedItemCents: itemCents,
      expectedChargedCents: chargedCents,
      expectedRevisions: Object.fromEntries(items.map(({ listingId, now }) => [listingId, now.revision])),
      expectedDueDate: term?.dueDate,
    }),
  );

  function acceptChanges(): void {
    changes.accept();
    start.reset();
  }

  const footer = changes.unaccepted ? (
    <>
      <Button label="Accept the changes" variant="secondary" onPress={acceptChanges} />
      <Text variant="caption" center>
        Look over what changed. You haven’t been charged.
      </Text>
    </>
  ) : (
    <>
      <ErrorBanner error={start.error} />
      {nodState.error && <Banner tone="danger" message={nodState.error.message} />}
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
  );

  return (
    <Screen title={title} back updatedAt={updatedAt} footer={footer}>
      {previous && <Banner {...setbackOf(previous)} />}
      {changes.dueDateChange && <Banner tone="warning" message={changes.dueDateChange} />}
      {children}
      {term && <RentalTerms term={term} accepted={nod.value} onAccept={nod.onChange} />}
      <CreditOptions
        useCredit={credit.value}
        onChange={credit.onChange}
        wantsMore={me.creditCents < itemCents}
        disabled={start.isPending}
      />
      <Amounts
        price={[items.length > 1 ? `${items.length} items` : oneItem, itemCents]}
        less={[['Credit', creditAppliedCents]]}
        total={['To charge', chargedCents]}
      >
        <EarnsPoints role="buyer" items={items.length} />
      </Amounts>
      <Banner
        tone="success"
        icon="shield-checkmark"
        title="Your money is protected"
        message="We hold it until you both confirm the hand-off. Cancelling is free until one of you does."
      />
    </Screen>
  );
}
