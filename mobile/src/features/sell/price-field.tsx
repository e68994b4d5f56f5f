import { MODE_LABELS, TRADE_MODES } from '@campus-market/core/listing-labels';
import { parsePrice } from '@campus-market/core/money';
import { formatDueDate, rentalTerm } from '@campus-market/core/rentals';
import type { PriceGuide, PriceRange } from '@campus-market/core/selling';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortPrice } from '@/parts/listing-wording';
import { typedAmount } from '@/parts/price-range';
import { useMe } from '@/platform/me';
import { Banner } from '@/ui/banner';
import { Chip } from '@/ui/chip';
import { Choice } from '@/ui/choice';
import { Field } from '@/ui/field';
import { FormInput } from '@/ui/form-input';
import { amountInputMode } from '@/ui/keyboards';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { DemandNote } from './demand-note';
import { shownValues } from './form-values';
import type { ListingForm } from './use-listing-form';

const MODE_OPTIONS = TRADE_MODES.map((value) => ({ value, label: MODE_LABELS[value] }));
const FAR_OFF = 2;

export function ModeField({ values: { mode }, fill }: ListingForm): ReactElement {
  const { campus } = useMe();
  const { dueDate, ended } = rentalTerm(campus, new Date());
  const forRent = mode === 'rent';
  return (
    <Field
      label="Sale or rent"
      hint={forRent && !ended ? `It comes back to you by ${formatDueDate(dueDate)}.` : undefined}
    >
      <Choice
        label="Sale or rent"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(chosen) => fill({ mode: chosen })}
      />
      {forRent && ended && (
        <Banner
          tone="warning"
          title={`${campus.termName} has ended`}
          message="You can list it now, but nobody can rent it until the next term."
        />
      )}
    </Field>
  );
}

function spread({ lowCents, highCents }: PriceRange): string {
  return lowCents === highCents ? shortPrice(lowCents) : `${shortPrice(lowCents)}–${shortPrice(highCents)}`;
}

function verdictOn(cents: number, { asking, sold }: PriceGuide): string | undefined {
  const ranges = [asking, sold].filter((range) => range !== null);
  if (ranges.every(({ highCents }) => cents > highCents * FAR_OFF)) return 'Far above others like it';
  if (ranges.every(({ lowCents }) => cents < lowCents / FAR_OFF)) return 'Far below others like it';
  return undefined;
}

function Guide({
  guide,
  listingForm: { values, fill },
}: {
  guide: PriceGuide;
  listingForm: ListingForm;
}): ReactElement {
  const { asking, sold, suggestedCents } = guide;
  const price = parsePrice(values.price);
  const verdict = price.ok ? verdictOn(price.cents, guide) : undefined;
  const facts = [
    asking && `${asking.count} listed at ${spread(asking)}`,
    sold && `${sold.count} went for ${spread(sold)}`,
  ];
  return (
    <View style={styles.guide}>
      <View style={styles.facts}>
        <Text variant="control" color={verdict ? 'warning' : 'ink'} aria-live="polite">
          {verdict ?? 'Others like it on campus'}
        </Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
      <Chip
        label={`Use ${shortPrice(suggestedCents)}`}
        selected={price.ok && price.cents === suggestedCents}
        onPress={() => fill({ price: typedAmount(suggestedCents) })}
      />
    </View>
  );
}

interface PriceFieldProps {
  listingForm: ListingForm;
  guide: PriceGuide | null | undefined;
}

export function PriceField({ listingForm, guide }: PriceFieldProps): ReactElement {
  const { form, values } = listingForm;
  return (
    <View style={styles.field}>
      <FormInput
        control={form.control}
        name="price"
        label={shownValues(values).mode === 'rent' ? 'Price per semester' : 'Price'}
        placeholder="How many dollars?"
        inputMode={amountInputMode()}
      />
      {guide && <Guide guide={guide} listingForm={listingForm} />}
      <DemandNote values={values} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  guide: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  facts: { flex: 1, gap: 2 },
});
