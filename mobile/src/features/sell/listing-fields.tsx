import {
  CATEGORIES,
  CATEGORY_LABELS,
  CONDITION_LABELS,
  CONDITIONS,
  TITLE_LENGTH,
} from '@campus-market/core/listing-labels';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { FormInput } from '@/ui/form-input';
import { Select } from '@/ui/select';
import { CategoryFields, gridStyles } from './category-fields';
import { DescriptionField } from './description-field';
import { canRent, modeOf } from './form-values';
import { PayoutPreview } from './payout-preview';
import { PhotoField } from './photo-field';
import { ModeField, PriceField } from './price-field';
import { useAutofill } from './use-autofill';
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

interface ListingFieldsProps {
  listingForm: ListingForm;
  /** When editing, so that a listing's price is not compared with itself. */
  listingId?: string;
}

/** The fields that selling and editing share. They follow the category. */
export function ListingFields({ listingForm, listingId }: ListingFieldsProps): ReactElement {
  const { form, values, fill } = listingForm;
  const { hints, isbnNote } = useAutofill(listingForm, listingId);
  const titleLeft = TITLE_LENGTH.max - values.title.length;
  return (
    <>
      <PhotoField {...listingForm} />
      <FormInput
        control={form.control}
        name="title"
        label="Title"
        placeholder="What are you listing?"
        hint={titleLeft < 0 ? `${-titleLeft} over the limit of ${TITLE_LENGTH.max} characters` : undefined}
      />
      <View style={gridStyles.grid}>
        {PICKERS.map(({ name, label, options }) => (
          <View key={name} style={gridStyles.half}>
            <Controller
              control={form.control}
              name={name}
              render={({ field, fieldState }) => (
                <Select<string>
                  label={label}
                  options={options}
                  value={field.value}
                  onChange={(chosen) =>
                    fill({ suggested: { ...values.suggested, [name]: '' }, [name]: chosen })
                  }
                  error={fieldState.error?.message}
                />
              )}
            />
          </View>
        ))}
      </View>
      <CategoryFields listingForm={listingForm} hints={hints} isbnNote={isbnNote} />
      <DescriptionField {...listingForm} />
      {canRent(values.category) && <ModeField {...listingForm} />}
      <PriceField listingForm={listingForm} guide={hints?.prices} />
      <PayoutPreview price={values.price} mode={modeOf(values)} />
    </>
  );
}
