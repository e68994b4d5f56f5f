import type { CodedItem } from '@campus-market/core/hand-off-qr';
import { confirmOrderSchema, type Order } from '@campus-market/core/orders';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/ui/button';
import { FormInput } from '@/ui/form-input';
import { CODE_STYLE } from '@/ui/input';

/** A blank field is an item that stays behind. */
const codesSchema = z
  .object({
    codes: z.array(
      z
        .string()
        .transform((typed): string | undefined => typed.trim() || undefined)
        .pipe(confirmOrderSchema.shape.code),
    ),
  })
  .refine(({ codes }) => codes.some(Boolean), {
    path: ['codes', 0],
    message: 'Type the six digits on their screen.',
  });

interface CodeFormProps {
  items: Order[];
  busy: boolean;
  onSubmit: (coded: CodedItem[]) => void;
}

export function CodeForm({ items: offered, busy, onSubmit }: CodeFormProps): ReactElement {
  // A field stays with its item, whatever happens to the others meanwhile.
  const [items] = useState(offered);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codesSchema),
    defaultValues: { codes: items.map(() => '') },
  });
  const submit = handleSubmit(({ codes }) =>
    onSubmit(items.flatMap(({ id }, index) => (codes[index] ? { orderId: id, code: codes[index] } : []))),
  );
  return (
    <>
      {items.map(({ id, listing }, index) => (
        <FormInput
          key={id}
          control={control}
          name={`codes.${index}`}
          label={items.length > 1 ? listing.title : '6-digit code'}
          placeholder={items.length > 1 ? 'Its 6 digits, if they take it' : undefined}
          autoFocus={index === 0}
          inputMode="numeric"
          autoComplete="off"
          onSubmitEditing={submit}
          style={items.length === 1 && CODE_STYLE}
        />
      ))}
      <Button label="Confirm hand-off" needsNetwork loading={busy} onPress={submit} />
    </>
  );
}
