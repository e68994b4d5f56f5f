import type { SignedIn } from '@campus-market/core/accounts';
import { http } from '@/platform/http';
import { startSession } from '@/platform/session';

export async function requestCode(email: string): Promise<void> {
  await http.post('/auth/start', { email });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const { data } = await http.post<SignedIn>('/auth/verify', { email, code });
  await startSession(data);
}
