import { http } from '@/platform/http';
import { endSession } from '@/platform/session';
import { confirm } from '@/ui/confirm';

const TELL_SERVER_MS = 3_000;

export async function confirmSignOut(): Promise<void> {
  const agreed = await confirm({
    title: 'Sign out?',
    message: 'Drafts and what is saved for offline use are erased from this device.',
    confirmLabel: 'Sign out',
  });
  if (!agreed) return;
  // Leaving a shared device has to work offline too.
  await http.post('/auth/sign-out', undefined, { timeout: TELL_SERVER_MS }).catch(() => undefined);
  await endSession();
}
