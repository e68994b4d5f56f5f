import { paypalAddressSchema } from '@campus-market/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useMe } from '@/platform/me';
import { mailPaypalCodes, useAwaitedAddress } from '@/queries/paypal-address';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { FormInput } from '@/ui/form-input';
import { EMAIL_INPUT } from '@/ui/keyboards';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { PaypalCodes } from './paypal-codes';

export function PaypalScreen(): ReactElement | null {
  const { paypalEmail } = useMe();
  const awaited = useAwaitedAddress();
  const form = useForm({ resolver: zodResolver(paypalAddressSchema), defaultValues: { email: '' } });
  const send = useMutation({ mutationFn: mailPaypalCodes });
  const handleSend = form.handleSubmit(({ email }) => send.mutate(email));
  const title = paypalEmail ? 'Change PayPal' : 'Link PayPal';

  if (awaited === undefined) return null;
  if (awaited) return <PaypalCodes title={title} address={awaited} />;
  return (
    <Screen
      title={title}
      back
      footer={<Button label="Send code" needsNetwork loading={send.isPending} onPress={handleSend} />}
    >
      <Text variant="title" level={2}>
        Where should we pay you?
      </Text>
      <Text color="secondary">
        We mail a code to this address first, so that a typo can never send your money to a stranger.
      </Text>
      {paypalEmail && <Banner tone="success" title="Linked at the moment" message={paypalEmail} />}
      <FormInput
        control={form.control}
        name="email"
        label="PayPal email"
        placeholder="you@example.com"
        hint="Buyers never see it."
        autoFocus
        readOnly={send.isPending}
        onSubmitEditing={() => handleSend()}
        {...EMAIL_INPUT}
      />
      <ErrorBanner error={send.error} onRetry={handleSend} />
    </Screen>
  );
}
