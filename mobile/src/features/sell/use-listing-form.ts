import type { ValidListing } from '@campus-market/core/listings';
import { zodResolver } from '@hookform/resolvers/zod';
import { type RefObject, useRef } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { isApiError } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { formSchema } from './form-schema';
import { fieldsOf, type FormValues } from './form-values';
import { type Uploads, useUploads } from './use-uploads';

type FieldName = keyof FormValues;

export interface ListingForm {
  form: UseFormReturn<FormValues, unknown, ValidListing>;
  values: FormValues;
  uploads: Uploads;
  uploading: boolean;
  scrollRef: RefObject<ScrollView | null>;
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
  const uploads = useUploads((photo) => {
    form.setValue('photos', [...form.getValues('photos'), photo], { shouldDirty: true });
    form.clearErrors('photos');
  });

  function leadToFirst(faulty: string[]): void {
    const atTop: FieldName[] = ['photos', 'category', 'condition'];
    const typed: FieldName[] = ['title', ...fieldsOf(values.category), 'description', 'price'];
    const first = [...atTop, ...typed].find((name) => faulty.includes(name));
    haptics.warning();
    if (first && typed.includes(first)) form.setFocus(first);
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  function submit(onValid: (listing: ValidListing) => void): void {
    // A photo that failed to upload is retried or removed, never dropped in silence.
    if (uploads.pending.length > 0) leadToFirst(['photos']);
    else void form.handleSubmit(onValid, (errors) => leadToFirst(Object.keys(errors)))();
  }

  function showRefusal(error: unknown): void {
    if (!isApiError(error)) return;
    const { priceCents, ...others } = error.fields;
    const faults = Object.entries({ ...others, price: priceCents }).filter(
      ([name, why]) => why && name in values,
    );
    for (const [name, message] of faults) form.setError(name as FieldName, { message });
    if (faults.length > 0) leadToFirst(faults.map(([name]) => name));
  }

  const uploading = uploads.pending.some((upload) => !upload.error);
  return { form, values, uploads, uploading, scrollRef, submit, showRefusal };
}
