import type { Me, VerifySignIn } from '@campus-market/core/accounts';
import { api } from '@/platform/api';
import { endSession, startSession } from '@/platform/session';

const TELL_SERVER_MS = 3_000;

export function requestCode(email: string): Promise<void> {
  return api('POST /auth/start', { body: { email } });
}

export async function signIn(proof: VerifySignIn): Promise<Me> {
  const signedIn = await api('POST /auth/verify', { body: proof });
  await startSession(signedIn);
  return signedIn.user;
}

export function signOutOthers(): Promise<void> {
  return api('POST /auth/sign-out', { body: { others: true } });
}

export async function signOut(): Promise<void> {
  // Leaving a shared device has to work offline too.
  await api('POST /auth/sign-out', { timeout: TELL_SERVER_MS }).catch(() => undefined);
  await endSession();
}
