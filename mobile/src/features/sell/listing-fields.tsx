import {
  CATEGORIES,
  CATEGORY_LABELS,
  type CategoryField,
  CONDITION_LABELS,
  CONDITIONS,
  FIELD_LABELS,
  MODE_LABELS,
  TITLE_LENGTH,
  TRADE_MODES,
} from '@campus-market/core/listing-labels';
import { formatDueDate } from '@campus-market/core/rentals';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { useMe } from '@/platform/me';
import { Choice } from '@/ui/choice';
import { Field } from '@/ui/field';
import { FormInput } from '@/ui/form-input';
import { AMOUNT_INPUT } from '@/ui/keyboards';
import { Select } from '@/ui/select';
import { space } from '@/ui/theme';
import { DemandNote } from './demand-note';
import { canRent, fieldsOf, shownValues } from './form-values';
import { PayoutPreview } from './payout-preview';
import { PhotoField } from './photo-field';
import type { ListingForm } from './use-listing-form';

const PICKERS = [
  {
    name: 'category',
    label: 'Category',
    options: CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] })),
  },
  {
    name: 'condition',
    label: 'Condition',
    options: CONDITIONS.map((value) => ({ value, label: CONDITION_LABELS[value] })),
  },
] as const;

const MODE_OPTIONS = TRADE_MODES.map((value) => ({ value, label: MODE_LABELS[value] }));

const TITLE_EXAMPLES = {
  '': 'What are you listing?',
  clothing: 'Navy wool coat',
  furniture: 'Oak writing desk',
  books: 'Calculus: Early Transcendentals',
};

const CODE: TextInputProps = { autoCapitalize: 'characters', autoCorrect: false };
const NAME: TextInputProps = { autoCapitalize: 'words', autoCorrect: false };

const INPUTS: Record<CategoryField, TextInputProps> = {
  // An ISBN can end in X, so a number pad will not do.
  isbn: { ...CODE, placeholder: '978-1-285-74155-0', keyboardType: 'numbers-and-punctuation' },
  author: { ...NAME, placeholder: 'James Stewart' },
  edition: { placeholder: '8th' },
  courseCode: { ...CODE, placeholder: 'MATH 151' },
  brand: { ...NAME, placeholder: "Levi's" },
  size: { ...CODE, placeholder: 'M' },
  dimensions: { placeholder: '48 x 24 x 30 in' },
};

const SHORT_FIELDS: CategoryField[] = ['edition', 'courseCode', 'brand', 'size'];

/** The fields that selling and editing share. They follow the category. */
export function ListingFields({ form: { control }, values, uploads }: ListingForm): ReactElement {
  const { campus } = useMe();
  const forRent = shownValues(values).mode === 'rent';
  const titleLeft = TITLE_LENGTH.max - values.title.length;
  return (
    <>
      <Controller
        control={control}
        name="photos"
        render={({ field, fieldState }) => (
          <PhotoField
            photos={field.value}
            onChange={field.onChange}
            uploads={uploads}
            error={fieldState.error?.message}
          />
        )}
      />
      <View style={styles.grid}>
        {PICKERS.map(({ name, label, options }) => (
          <View key={name} style={styles.half}>
            <Controller
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <Select<string>
                  label={label}
                  options={options}
                  value={field.value}
                  onChange={field.onChange}
                  error={fieldState.error?.message}
                />
              )}
            />
          </View>
        ))}
      </View>
      <FormInput
        control={control}
        name="title"
        label="Title"
        placeholder={TITLE_EXAMPLES[values.category]}
        hint={titleLeft < 0 ? `${-titleLeft} over the limit of ${TITLE_LENGTH.max} characters` : undefined}
      />
      {values.category !== '' && (
        <View style={styles.grid}>
          {fieldsOf(values.category).map((name) => (
            <View key={name} style={SHORT_FIELDS.includes(name) ? styles.half : styles.whole}>
              <FormInput control={control} name={name} label={FIELD_LABELS[name]} {...INPUTS[name]} />
            </View>
          ))}
        </View>
      )}
      <DemandNote values={values} />
      <FormInput
        control={control}
        name="description"
        label="Description"
        placeholder="How old is it? Any marks, notes or missing parts?"
        multiline
      />
      {canRent(values.category) && (
        <Controller
          control={control}
          name="mode"
          render={({ field }) => (
            <Field
              label="Sale or rent"
              hint={forRent ? `It comes back to you by ${formatDueDate(campus.semesterEndDate)}.` : undefined}
            >
              <Choice
                label="Sale or rent"
                options={MODE_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      )}
      <FormInput
        control={control}
        name="price"
        label={forRent ? 'Price per semester' : 'Price'}
        placeholder="$0.00"
        {...AMOUNT_INPUT}
      />
      <PayoutPreview price={values.price} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg, columnGap: space.md },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
});
