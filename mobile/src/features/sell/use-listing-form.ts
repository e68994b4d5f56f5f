import type { ValidListing } from '@campus-market/core/listings';
import { zodResolver } from '@hookform/resolvers/zod';
import { type RefObject, useRef } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { isApiError } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { formSchema } from './form-schema';
import { fieldsOf, type FormValues } from './form-values';
import { markGone, serverIdOf, type Upload, useUploads } from './uploads';

type FieldName = keyof FormValues;

export interface ListingForm {
  form: UseFormReturn<FormValues, unknown, ValidListing>;
  values: FormValues;
  /** One for each of `values.photos`. */
  uploads: Upload[];
  uploading: boolean;
  scrollRef: RefObject<ScrollView | null>;
  /** Changes fields for the student, as a suggestion does. */
  fill: (changes: Partial<FormValues>) => void;
  /** Hands over the listing if it is valid, and otherwise leads to the first fault. */
  submit: (onValid: (listing: ValidListing) => void) => void;
  /** Puts the server's reasons beside their fields. */
  showRefusal: (error: unknown) => void;
}

export function useListingForm(initial: FormValues): ListingForm {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initial,
    shouldFocusError: false,
  });
  const values = useWatch({ control: form.control, compute: (all: FormValues) => all });
  const scrollRef = useRef<ScrollView>(null);
  const uploads = useUploads(values.photos);

  function fill(changes: Partial<FormValues>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as FieldName, value);
      form.clearErrors(name as FieldName);
    }
  }

  function leadToFirst(faulty: string[]): void {
    const chosen: FieldName[] = ['photos', 'category', 'condition'];
    const typed: FieldName[] = ['title', ...fieldsOf(values.category), 'floor', 'description', 'price'];
    const first = [...chosen, ...typed].find((name) => faulty.includes(name));
    haptics.warning();
    if (first && typed.includes(first)) form.setFocus(first);
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  function submit(onValid: (listing: ValidListing) => void): void {
    // A photo that failed is retried or removed, never dropped in silence.
    if (uploads.some(({ problem }) => problem)) leadToFirst(['photos']);
    else void form.handleSubmit(onValid, (errors) => leadToFirst(Object.keys(errors)))();
  }

  function showRefusal(error: unknown): void {
    if (isApiError(error, 'photo_not_found')) {
      const { photoIds } = error.details;
      values.photos.filter((photo) => photoIds.includes(serverIdOf(photo) ?? '')).forEach(markGone);
      return leadToFirst(['photos']);
    }
    if (!isApiError(error)) return;
    const { priceCents, ...others } = error.fields;
    const faults = Object.entries({ ...others, price: priceCents }).filter(
      ([name, why]) => why && name in values,
    );
    for (const [name, message] of faults) form.setError(name as FieldName, { message });
    if (faults.length > 0) leadToFirst(faults.map(([name]) => name));
  }

  const uploading = uploads.some(({ photo, problem }) => !photo && !problem);
  return { form, values, uploads, uploading, scrollRef, fill, submit, showRefusal };
}
