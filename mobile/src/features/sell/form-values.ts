import { toIsbn13 } from '@campus-market/core/isbn';
import {
  type Category,
  CATEGORY_FIELDS,
  type CategoryField,
  type Condition,
  modesOf,
  type TradeMode,
} from '@campus-market/core/listing-labels';
import type { Listing, Photo } from '@campus-market/core/listings';
import type { Order } from '@campus-market/core/orders';
import { typedAmount } from '@/parts/price-range';
import { newId } from '@/platform/new-id';

/** A photo on the server, or one picked on this device, which `uploads` knows by its id. */
export type FormPhoto = Photo | { id: string };

/** The form as it is typed. */
export interface FormValues extends Record<CategoryField, string> {
  photos: FormPhoto[];
  category: Category | '';
  condition: Condition | '';
  title: string;
  description: string;
  mode: TradeMode;
  price: string;
  floor: string;
  lift: boolean;
  helpsCarry: boolean;
  /** What the app filled in, and so may replace; `isbn` is the one that it looked up. */
  suggested: Partial<Record<CategoryField | 'title' | 'category', string>>;
  draftId?: string;
}

export interface Draft extends FormValues {
  draftId: string;
  /** Made with others from one pick of photos: publishing one opens the next. */
  inBatch?: boolean;
}

function categoryFields(item?: Record<CategoryField, string | null>): Record<CategoryField, string> {
  return {
    isbn: item?.isbn ?? '',
    author: item?.author ?? '',
    edition: item?.edition ?? '',
    courseCode: item?.courseCode ?? '',
    brand: item?.brand ?? '',
    size: item?.size ?? '',
    dimensions: item?.dimensions ?? '',
  };
}

const NOTHING_TO_CARRY = { floor: '', lift: false, helpsCarry: false };

export function newDraft(values: Partial<Draft> = {}): Draft {
  return {
    photos: [],
    category: '',
    condition: '',
    title: '',
    description: '',
    mode: 'sale',
    price: '',
    ...categoryFields(),
    ...NOTHING_TO_CARRY,
    suggested: {},
    draftId: newId(),
    ...values,
  };
}

export function valuesOf(listing: Listing): FormValues {
  const { photos, category, condition, title, description, mode, lift, helpsCarry } = listing;
  return {
    photos,
    category,
    condition,
    title,
    description,
    mode,
    price: typedAmount(listing.priceCents),
    ...categoryFields(listing),
    floor: String(listing.floor ?? ''),
    lift,
    helpsCarry,
    suggested: { isbn: toIsbn13(listing.isbn ?? '') ?? '' },
  };
}

/** What the next thing from the same room is likely to share. */
export function repeatedValues({
  condition,
  mode,
  size,
  floor,
  lift,
  helpsCarry,
}: FormValues): Partial<FormValues> {
  return { condition, mode, size, floor, lift, helpsCarry };
}

export function valuesLike(listing: Listing): Partial<FormValues> {
  const { category } = listing;
  return { ...repeatedValues(valuesOf(listing)), category, suggested: { category } };
}

/** Its photos, condition and description told of the item as it was then, so they are not taken. */
export function valuesOfPurchase({ listing, itemCents }: Order): Partial<FormValues> {
  return {
    ...categoryFields(listing),
    title: listing.title,
    category: listing.category,
    price: typedAmount(itemCents),
  };
}

/** What was only carried over or chosen from a menu is no loss, and so no draft. */
export function isBlank(values: FormValues): boolean {
  const { size, ...typed } = categoryFields(values);
  return [values.photos, values.title, values.description, values.price, ...Object.values(typed)].every(
    (value) => value.length === 0,
  );
}

export function fieldsOf(category: Category | ''): readonly CategoryField[] {
  return category ? CATEGORY_FIELDS[category] : [];
}

export function canRent(category: Category | ''): boolean {
  return category !== '' && modesOf(category).includes('rent');
}

export function modeOf({ category, mode }: FormValues): TradeMode {
  return canRent(category) ? mode : 'sale';
}

/** What was typed under another category stays in the form, in case of a change of mind, but does not count. */
export function shownValues(values: FormValues): FormValues {
  const shown = Object.fromEntries(fieldsOf(values.category).map((field) => [field, values[field]]));
  return {
    ...values,
    ...categoryFields(),
    ...shown,
    ...(values.category !== 'furniture' && NOTHING_TO_CARRY),
    mode: modeOf(values),
  };
}
