import type { ListingCard } from '@campus-market/core/listings';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '@/platform/api-error';
import { deleteListing } from '@/queries/listings';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { space } from '@/ui/theme';
import { toast } from '@/ui/toast';

interface OwnerActionsProps {
  listing: Pick<ListingCard, 'id' | 'title'>;
  /** For a row in a list, where each button also speaks the listing's title. */
  inRow?: boolean;
  onDeleted?: () => void;
}

export function OwnerActions({ listing: { id, title }, inRow, onDeleted }: OwnerActionsProps): ReactElement {
  const removal = useMutation({
    mutationFn: deleteListing,
    onSuccess: () => {
      toast('Listing deleted');
      onDeleted?.();
    },
    onError: (error) => toast(messageOf(error)),
  });

  async function handleDelete(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete this listing?',
      message: `“${title}” will be taken off the feed. This can't be undone.`,
      confirmLabel: 'Delete listing',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (agreed) removal.mutate(id);
  }

  return (
    <View style={styles.actions}>
      <Button
        label="Edit"
        spokenLabel={inRow ? `Edit ${title}` : undefined}
        icon="create-outline"
        variant={inRow ? 'secondary' : 'primary'}
        small={inRow}
        needsNetwork
        onPress={() => router.push(`/edit/${id}`)}
        style={styles.action}
      />
      <Button
        label="Delete"
        spokenLabel={inRow ? `Delete ${title}` : undefined}
        icon="trash-outline"
        variant={inRow ? 'secondary' : 'danger'}
        small={inRow}
        needsNetwork
        loading={removal.isPending && removal.variables === id}
        onPress={() => void handleDelete()}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.md },
  action: { flex: 1 },
});
