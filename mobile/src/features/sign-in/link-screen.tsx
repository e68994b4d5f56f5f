import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { isApiError } from '@/platform/api-error';
import { signIn } from '@/queries/sign-in';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { toast } from '@/ui/toast';

/** Only the button spends the link, as mail scanners open every address in a mail and run its scripts. */
export function LinkScreen({ linkToken }: { linkToken: string }): ReactElement {
  const enter = useMutation({
    mutationFn: () => signIn({ linkToken }),
    // Somebody else's link would sign in to their account.
    onSuccess: ({ email }) => toast(`Signed in as ${email}`),
  });
  const spent = isApiError(enter.error, 'code_expired');
  return (
    <Screen
      title="Sign up or sign in"
      back={() => router.replace('/welcome')}
      footer={
        spent ? (
          <Button label="Get a new code" onPress={() => router.replace('/email')} />
        ) : (
          <Button label="Sign in" needsNetwork loading={enter.isPending} onPress={enter.mutate} />
        )
      }
    >
      {spent ? (
        <EmptyState
          icon="time-outline"
          title="This link no longer works"
          message="It was used already, or is over an hour old."
        />
      ) : (
        <>
          <EmptyState
            icon="mail-open-outline"
            title="Sign in on this device?"
            message="The link from your email works once."
          />
          <ErrorBanner error={enter.error} />
        </>
      )}
    </Screen>
  );
}
