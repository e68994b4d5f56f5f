import type { PaypalCodes } from '@campus-market/core/accounts';
import { useQuery } from '@tanstack/react-query';
import { accountStorage } from '@/platform/account-storage';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { storeMe } from './me';

// Stored, because the app may be restarted while the student fetches the code.
const AWAITED = 'awaited-paypal-address';
const CODE_LIFE_MS = 10 * 60_000;

async function readAwaited(): Promise<string | null> {
  const stored = await accountStorage.getItem(AWAITED);
  const awaited = stored ? (JSON.parse(stored) as { email: string; until: number }) : null;
  return awaited && awaited.until > Date.now() ? awaited.email : null;
}

/** The address whose code is on its way, or null. Undefined until that is known. */
export function useAwaitedAddress(): string | null | undefined {
  const { data, isError } = useQuery({
    queryKey: [AWAITED],
    queryFn: readAwaited,
    staleTime: 'static',
    gcTime: 0,
  });
  return isError ? null : data;
}

export async function forgetAwaitedAddress(): Promise<void> {
  await accountStorage.removeItem(AWAITED);
  queryClient.setQueryData([AWAITED], null);
}

export async function mailPaypalCodes(email: string): Promise<void> {
  await api('PUT /me/paypal', { body: { email } });
  await accountStorage.setItem(AWAITED, JSON.stringify({ email, until: Date.now() + CODE_LIFE_MS }));
  queryClient.setQueryData([AWAITED], email);
}

export async function linkPaypal(codes: PaypalCodes): Promise<void> {
  await storeMe(await api('POST /me/paypal/verify', { body: codes }));
}
