import { startSignInSchema } from '@campus-market/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { isApiError } from '@/platform/api-error';
import { requestCode } from '@/queries/sign-in';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { FormInput } from '@/ui/form-input';
import { EMAIL_INPUT } from '@/ui/keyboards';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

function askForCode(email: string): void {
  router.push({ pathname: '/code', params: { email } });
}

export function EmailScreen(): ReactElement {
  const form = useForm({ resolver: zodResolver(startSignInSchema), defaultValues: { email: '' } });
  const start = useMutation({ mutationFn: requestCode, onSuccess: (_, email) => askForCode(email) });
  const handleSend = form.handleSubmit(({ email }) => start.mutate(email));
  const handleHaveCode = form.handleSubmit(({ email }) => askForCode(email));

  return (
    <Screen
      title="Sign up or sign in"
      back
      footer={<Button label="Send code" needsNetwork loading={start.isPending} onPress={handleSend} />}
    >
      <Text variant="title" level={2}>
        What&apos;s your college email?
      </Text>
      <Text color="secondary">
        It tells us your campus. We mail you a code, so there is no password to remember.
      </Text>
      <FormInput
        control={form.control}
        name="email"
        label="College email"
        placeholder="you@college.edu"
        hint="Other students only ever see your anonymous username."
        autoFocus
        readOnly={start.isPending}
        onChange={start.reset}
        onSubmitEditing={() => handleSend()}
        {...EMAIL_INPUT}
      />
      {isApiError(start.error, 'campus_not_live') ? (
        <Banner
          tone="warning"
          icon="school-outline"
          title="Your campus isn't live yet"
          message="Check the spelling, and use the address that your college gave you."
        />
      ) : (
        <ErrorBanner error={start.error} onRetry={handleSend} />
      )}
      <Button label="I already have a code" variant="plain" small onPress={handleHaveCode} />
    </Screen>
  );
}
