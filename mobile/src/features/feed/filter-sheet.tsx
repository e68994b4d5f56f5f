import {
  CONDITION_LABELS,
  CONDITIONS,
  SORT_LABELS,
  SORTS,
  TRADE_MODES,
} from '@campus-market/core/listing-labels';
import { formatCents } from '@campus-market/core/money';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  activeFilters,
  conditionsOf,
  CREDIT_LABEL,
  type Criteria,
  hasRentals,
  hasSizes,
  MAX_SIZE_LENGTH,
  MODE_FILTER_LABELS,
  NO_FILTERS,
  toggledCondition,
  usualSort,
} from '@/parts/criteria';
import { readPriceRange, typedAmount } from '@/parts/price-range';
import { useMe } from '@/platform/me';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { Input } from '@/ui/input';
import { amountInputMode } from '@/ui/keyboards';
import { SwitchRow } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { space } from '@/ui/theme';
import { AreaField } from './area-field';
import type { Browse } from './use-browse';

const COMMON_SIZES = ['XS', 'S', 'M', 'L', 'XL'];

interface FilterSheetProps {
  criteria: Criteria;
  onApply: (criteria: Criteria) => void;
  onClose: () => void;
}

function FilterSheet({ criteria, onApply, onClose }: FilterSheetProps): ReactElement {
  const { creditCents } = useMe();
  const [draft, setDraft] = useState(criteria);
  const [minText, setMinText] = useState(typedAmount(criteria.minCents));
  const [maxText, setMaxText] = useState(typedAmount(criteria.maxCents));
  const [tried, setTried] = useState(false);
  const { min, max } = readPriceRange(minText, maxText);
  const sorts = criteria.q ? SORTS : SORTS.filter((sort) => sort !== 'relevance');
  const change = (changes: Partial<Criteria>): void => setDraft({ ...draft, ...changes });

  function handleReset(): void {
    change(NO_FILTERS);
    setMinText('');
    setMaxText('');
  }

  function handleApply(): void {
    setTried(true);
    if (min.error || max.error) return;
    onClose();
    onApply({ ...draft, minCents: min.cents, maxCents: max.cents });
  }

  return (
    <Sheet
      visible
      title="Filter and sort"
      onClose={onClose}
      actions={<Button label="Reset" variant="plain" small onPress={handleReset} />}
      footer={<Button label="Show results" onPress={handleApply} />}
    >
      <Field label="Sort by">
        <ChipRow>
          {sorts.map((sort) => (
            <Chip
              key={sort}
              label={SORT_LABELS[sort]}
              selected={sort === (draft.sort ?? usualSort(criteria.q))}
              onPress={() => change({ sort })}
            />
          ))}
        </ChipRow>
      </Field>
      <View style={styles.pair}>
        <View style={styles.half}>
          <Input
            label="Min price"
            placeholder="$0"
            inputMode={amountInputMode()}
            value={minText}
            onChangeText={setMinText}
            error={tried ? min.error : undefined}
          />
        </View>
        <View style={styles.half}>
          <Input
            label="Max price"
            placeholder="Any"
            inputMode={amountInputMode()}
            value={maxText}
            onChangeText={setMaxText}
            onSubmitEditing={handleApply}
            error={tried ? max.error : undefined}
          />
        </View>
      </View>
      {creditCents > 0 && (
        <SwitchRow
          label={CREDIT_LABEL}
          detail={`${formatCents(creditCents)} or less, so nothing to pay`}
          value={draft.credit}
          onChange={(credit) => change({ credit })}
        />
      )}
      <Field label="Condition">
        <ChipRow>
          {CONDITIONS.map((condition) => (
            <Chip
              key={condition}
              label={CONDITION_LABELS[condition]}
              selected={conditionsOf(draft).includes(condition)}
              onPress={() => change(toggledCondition(draft, condition))}
            />
          ))}
        </ChipRow>
      </Field>
      <AreaField area={draft.area} onChange={(area) => change({ area })} />
      {hasRentals(criteria.category) && (
        <Field label="Sale or rent">
          <ChipRow>
            {[undefined, ...TRADE_MODES].map((mode) => (
              <Chip
                key={mode ?? 'either'}
                label={mode ? MODE_FILTER_LABELS[mode] : 'Either'}
                selected={mode === draft.mode}
                onPress={() => change({ mode })}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {hasSizes(criteria.category) && (
        <View style={styles.sizes}>
          <Input
            label="Clothing size"
            placeholder="M, 10, 32x30…"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_SIZE_LENGTH}
            value={draft.size ?? ''}
            onChangeText={(size) => change({ size })}
            onSubmitEditing={handleApply}
          />
          <ChipRow>
            {COMMON_SIZES.map((size) => {
              const chosen = size === draft.size?.trim().toUpperCase();
              return (
                <Chip
                  key={size}
                  label={size}
                  selected={chosen}
                  onPress={() => change({ size: chosen ? '' : size })}
                />
              );
            })}
          </ChipRow>
        </View>
      )}
    </Sheet>
  );
}

/** Opens the sheet, which starts afresh from the filters in force each time. */
export function FilterButton({ browse: { criteria, change } }: { browse: Browse }): ReactElement {
  const [open, setOpen] = useState(false);
  const count = activeFilters(criteria).length;
  return (
    <>
      <IconButton
        icon="options-outline"
        label={count > 0 ? `Filter and sort, ${count} on` : 'Filter and sort'}
        variant={count > 0 ? 'ink' : 'surface'}
        onPress={() => setOpen(true)}
      />
      {open && <FilterSheet criteria={criteria} onApply={change} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
  sizes: { gap: space.xs },
});
