import { confirmOrderSchema, type Order } from '@campus-market/core/orders';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { isApiError } from '@/platform/api-error';
import { useOrderStep } from '@/queries/order-steps';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { FormInput } from '@/ui/form-input';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { otherSide } from './next-step-words';

export function EnterCodeSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const confirmation = useOrderStep(order.id, 'confirm');
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(confirmOrderSchema),
    defaultValues: { code: '' },
  });
  const locked = order.codeAttemptsLeft === 0;
  const other = otherSide(order);

  const submit = handleSubmit((body) => {
    if (confirmation.isPending) return;
    confirmation.mutate(body, {
      onSuccess: onClose,
      onError: (error) => isApiError(error, 'wrong_code') && setError('code', { message: error.message }),
    });
  });

  return (
    <Sheet
      visible
      title="Hand-off code"
      onClose={onClose}
      footer={
        <Button
          label="Confirm hand-off"
          needsNetwork
          disabled={locked}
          loading={confirmation.isPending}
          onPress={submit}
        />
      }
    >
      <Text color="secondary">
        Ask the {other} to check the item and tap Show code. Typing it here confirms for you both.
      </Text>
      {locked ? (
        <Banner
          tone="danger"
          message={`Too many wrong codes. Confirm drop-off instead, and ask the ${other} to confirm pick-up.`}
        />
      ) : (
        <>
          <FormInput
            control={control}
            name="code"
            label="6-digit code"
            autoFocus
            inputMode="numeric"
            autoComplete="off"
            onSubmitEditing={submit}
            style={styles.code}
          />
          {!isApiError(confirmation.error, 'wrong_code') && <ErrorBanner error={confirmation.error} />}
        </>
      )}
      <Banner tone="warning" message="Let go of the item only once this screen shows the confirmation." />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 68, fontSize: 30, fontWeight: '700', letterSpacing: 8, textAlign: 'center' },
});
