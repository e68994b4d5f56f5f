import { type CategoryField, FIELD_LABELS } from '@campus-market/core/listing-labels';
import type { Hints } from '@campus-market/core/selling';
import { type ReactElement, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { Field } from '@/ui/field';
import { FormInput } from '@/ui/form-input';
import { IconButton } from '@/ui/icon-button';
import { space } from '@/ui/theme';
import { fieldsOf } from './form-values';
import { ScanBookSheet } from './scan-book-sheet';
import type { ListingForm } from './use-listing-form';

const CODE: TextInputProps = { autoCapitalize: 'characters', autoCorrect: false };
const NAME: TextInputProps = { autoCapitalize: 'words', autoCorrect: false };

const INPUTS: Partial<Record<CategoryField, TextInputProps>> = {
  author: NAME,
  courseCode: CODE,
  brand: NAME,
  size: CODE,
};

const SHORT_FIELDS: CategoryField[] = ['edition', 'courseCode', 'brand', 'size'];

interface CategoryFieldsProps {
  listingForm: ListingForm;
  hints: Hints | undefined;
  isbnNote: string | undefined;
}

function IsbnField({ listingForm, isbnNote }: CategoryFieldsProps): ReactElement {
  const [scanning, setScanning] = useState(false);
  return (
    <View style={gridStyles.whole}>
      <FormInput
        control={listingForm.form.control}
        name="isbn"
        label={FIELD_LABELS.isbn}
        placeholder="Type or scan it"
        hint={isbnNote}
        // An ISBN can end in X, so a number pad will not do.
        keyboardType="numbers-and-punctuation"
        {...CODE}
        trailing={
          <IconButton
            icon="barcode-outline"
            label="Scan the barcode"
            variant="plain"
            color="accent"
            onPress={() => setScanning(true)}
          />
        }
      />
      {scanning && <ScanBookSheet listingForm={listingForm} onClose={() => setScanning(false)} />}
    </View>
  );
}

/** Two books can share a title, so what the campus knows by that name is offered and not filled in. */
function KnownByTitle({ listingForm: { values, fill }, hints }: CategoryFieldsProps): ReactElement | null {
  const known = {
    author: hints?.author ?? '',
    edition: hints?.edition ?? '',
    courseCode: hints?.courseCode ?? '',
  };
  const label = Object.values(known).filter(Boolean).join(' · ');
  if (!label || values.isbn || values.author || values.edition || values.courseCode) return null;
  return (
    <ChipRow>
      <Chip icon="add" label={label} onPress={() => fill(known)} />
    </ChipRow>
  );
}

function Carrying({ form, values: { lift, helpsCarry }, fill }: ListingForm): ReactElement {
  return (
    <>
      <View style={styles.floor}>
        <FormInput
          control={form.control}
          name="floor"
          label="Floor"
          placeholder="Optional"
          inputMode="numeric"
        />
      </View>
      <View style={gridStyles.whole}>
        <Field label="Getting it out">
          <ChipRow>
            <Chip label="Elevator" selected={lift} onPress={() => fill({ lift: !lift })} />
            <Chip
              label="I'll help carry"
              selected={helpsCarry}
              onPress={() => fill({ helpsCarry: !helpsCarry })}
            />
          </ChipRow>
        </Field>
      </View>
    </>
  );
}

export function CategoryFields(props: CategoryFieldsProps): ReactElement | null {
  const { form, values } = props.listingForm;
  if (!values.category) return null;
  const widthOf = (name: CategoryField): object =>
    name === 'dimensions'
      ? styles.dimensions
      : SHORT_FIELDS.includes(name)
        ? gridStyles.half
        : gridStyles.whole;
  return (
    <>
      {values.category === 'books' && <KnownByTitle {...props} />}
      <View style={gridStyles.grid}>
        {fieldsOf(values.category).map((name) =>
          name === 'isbn' ? (
            <IsbnField key={name} {...props} />
          ) : (
            <View key={name} style={widthOf(name)}>
              <FormInput
                control={form.control}
                name={name}
                label={FIELD_LABELS[name]}
                placeholder="Optional"
                {...INPUTS[name]}
              />
            </View>
          ),
        )}
        {values.category === 'furniture' && <Carrying {...props.listingForm} />}
      </View>
    </>
  );
}

export const gridStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg, columnGap: space.md },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
});

const styles = StyleSheet.create({
  dimensions: { flexGrow: 3, flexBasis: '50%' },
  floor: { flexGrow: 1, flexBasis: 110 },
});
