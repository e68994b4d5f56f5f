import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { requestCode, signInWithCode } from '@/queries/sign-in';
import { CodeEntry } from './code-entry';

export function CodeScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  if (!email) return <Redirect href="/email" />;
  return (
    <CodeEntry
      title="Sign up or sign in"
      address={email}
      onVerify={(code) => signInWithCode(email, code)}
      onResend={() => requestCode(email)}
    />
  );
}
