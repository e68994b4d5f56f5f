import { api } from '@/platform/api';
import { endSession, startSession } from '@/platform/session';

const TELL_SERVER_MS = 3_000;

export function requestCode(email: string): Promise<void> {
  return api('POST /auth/start', { body: { email } });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await startSession(await api('POST /auth/verify', { body: { email, code } }));
}

export async function signOut(): Promise<void> {
  // Leaving a shared device has to work offline too.
  await api('POST /auth/sign-out', { timeout: TELL_SERVER_MS }).catch(() => undefined);
  await endSession();
}
