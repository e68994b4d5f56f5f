import { typedCode } from '@campus-market/core/digits';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { isApiError } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { CODE_STYLE, Input } from '@/ui/input';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

const CODE_LENGTH = 6;

interface CodeEntryProps {
  title: string;
  heading?: string;
  address: string;
  back?: () => void;
  onVerify: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

/** A screen that takes a mailed code, and sends it as soon as it is whole. */
export function CodeEntry({
  title,
  heading = 'Check your email',
  address,
  back,
  onVerify,
  onResend,
}: CodeEntryProps): ReactElement {
  const [code, setCode] = useState('');
  const verify = useMutation({ mutationFn: onVerify, onSuccess: haptics.success, onError: haptics.warning });
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => {
      setCode('');
      verify.reset();
      toast('A new code is on its way');
    },
  });
  const refusal = isApiError(verify.error) && verify.error.status === 422 ? verify.error.message : undefined;

  function handleType(text: string): void {
    const digits = typedCode(text, CODE_LENGTH);
    if (digits === code || verify.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verify.mutate(digits);
    else verify.reset();
  }

  return (
    <Screen
      title={title}
      back={back ?? true}
      footer={
        <Button
          label="Verify"
          needsNetwork
          disabled={code.length < CODE_LENGTH}
          loading={verify.isPending}
          onPress={() => verify.mutate(code)}
        />
      }
    >
      <Text variant="title" level={2}>
        {heading}
      </Text>
      <Text color="secondary">
        Enter the code sent to <Text variant="strong">{address}</Text>
      </Text>
      <Input
        label="6-digit code"
        value={code}
        onChangeText={handleType}
        hint="It works for 10 minutes."
        error={refusal}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={CODE_STYLE}
      />
      {!refusal && <ErrorBanner error={verify.error} onRetry={() => verify.mutate(code)} />}
      <ErrorBanner error={resend.error} onRetry={resend.mutate} />
      <Button
        label="Send a new code"
        variant="plain"
        small
        needsNetwork
        loading={resend.isPending}
        onPress={resend.mutate}
      />
    </Screen>
  );
}
