import {
  type Category,
  CATEGORY_FIELDS,
  type CategoryField,
  type Condition,
  modesOf,
  type TradeMode,
} from '@campus-market/core/listing-labels';
import type { Listing, Photo } from '@campus-market/core/listings';
import { typedAmount } from '@/parts/price-range';
import { newId } from '@/platform/new-id';

/** The form as it is typed, which is also what a draft keeps. */
export interface FormValues extends Record<CategoryField, string> {
  photos: Photo[];
  category: Category | '';
  condition: Condition | '';
  title: string;
  description: string;
  mode: TradeMode;
  price: string;
  draftId?: string;
}

function categoryFields(listing?: Listing): Record<CategoryField, string> {
  return {
    isbn: listing?.isbn ?? '',
    author: listing?.author ?? '',
    edition: listing?.edition ?? '',
    courseCode: listing?.courseCode ?? '',
    brand: listing?.brand ?? '',
    size: listing?.size ?? '',
    dimensions: listing?.dimensions ?? '',
  };
}

export function blankValues(): FormValues {
  return {
    photos: [],
    category: '',
    condition: '',
    title: '',
    description: '',
    mode: 'sale',
    price: '',
    ...categoryFields(),
    draftId: newId(),
  };
}

export function valuesOf(listing: Listing): FormValues {
  const { photos, category, condition, title, description, mode, priceCents } = listing;
  return {
    photos,
    category,
    condition,
    title,
    description,
    mode,
    price: typedAmount(priceCents),
    ...categoryFields(listing),
  };
}

export function isBlank({ draftId, mode, ...entered }: FormValues): boolean {
  return Object.values(entered).every((value) => value.length === 0);
}

export function fieldsOf(category: Category | ''): readonly CategoryField[] {
  return category ? CATEGORY_FIELDS[category] : [];
}

export function canRent(category: Category | ''): boolean {
  return category !== '' && modesOf(category).includes('rent');
}

/** What was typed under another category stays in the form, in case of a change of mind, but does not count. */
export function shownValues(values: FormValues): FormValues {
  const shown = Object.fromEntries(fieldsOf(values.category).map((field) => [field, values[field]]));
  return { ...values, ...categoryFields(), ...shown, mode: canRent(values.category) ? values.mode : 'sale' };
}
