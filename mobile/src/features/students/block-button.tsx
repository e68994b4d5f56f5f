import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { messageOf } from '@/platform/api-error';
import { setBlocked, useStudent } from '@/queries/students';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

export function useBlocking(username: string): { busy: boolean; block(): Promise<void>; unblock(): void } {
  const change = useMutation({
    mutationFn: (blocked: boolean) => setBlocked(username, blocked),
    onSuccess: (_, blocked) => toast(blocked ? 'Blocked' : 'Unblocked'),
    onError: (error) => toast(messageOf(error)),
  });

  async function block(): Promise<void> {
    const agreed = await confirm({
      title: `Block ${username}?`,
      message:
        "Neither of you will see, offer on or buy the other's listings. Open orders carry on, and they are not told.",
      confirmLabel: 'Block',
      danger: true,
    });
    if (agreed) change.mutate(true);
  }

  return { busy: change.isPending, block, unblock: () => change.mutate(false) };
}

export function UnblockButton({ username }: { username: string }): ReactElement {
  const { busy, unblock } = useBlocking(username);
  return (
    <Button
      label="Unblock"
      spokenLabel={`Unblock ${username}`}
      variant="secondary"
      small
      needsNetwork
      loading={busy}
      onPress={unblock}
    />
  );
}

/** Block or Unblock, whichever fits. Nothing for a deleted account. */
export function BlockButton({ username }: { username: string }): ReactElement | null {
  const { data: student } = useStudent(username);
  const { busy, block } = useBlocking(username);
  if (!student) return null;
  if (student.blocked) return <UnblockButton username={username} />;
  return (
    <Button
      label="Block"
      spokenLabel={`Block ${username}`}
      icon="ban-outline"
      variant="plain"
      small
      needsNetwork
      loading={busy}
      onPress={block}
    />
  );
}
