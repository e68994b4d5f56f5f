import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { requestCode, signIn } from '@/queries/sign-in';
import { CodeEntry } from './code-entry';
import { LinkScreen } from './link-screen';

export function CodeScreen(): ReactElement {
  const { email, link } = useLocalSearchParams<{ email?: string; link?: string }>();
  if (link) return <LinkScreen key={link} linkToken={link} />;
  if (!email) return <Redirect href="/email" />;
  return (
    <CodeEntry
      title="Sign up or sign in"
      address={email}
      onVerify={(code) => signIn({ email, code })}
      onResend={() => requestCode(email)}
    />
  );
}
