import { signOut } from '@/queries/sign-in';
import { confirm } from '@/ui/confirm';

export async function confirmSignOut(): Promise<void> {
  const agreed = await confirm({
    title: 'Sign out?',
    message: 'Drafts and what is saved for offline use are erased from this device.',
    confirmLabel: 'Sign out',
  });
  if (agreed) await signOut();
}
