import type { ListingCard } from '@campus-market/core/listings';
import { useMutation } from '@tanstack/react-query';
import { messageOf } from '@/platform/api-error';
import { deleteListing } from '@/queries/listings';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

export function useDeleteListing(
  { id, title }: Pick<ListingCard, 'id' | 'title'>,
  onDeleted?: () => void,
): { ask: () => void; deleting: boolean } {
  const removal = useMutation({
    mutationFn: deleteListing,
    onSuccess: () => {
      toast('Listing deleted');
      onDeleted?.();
    },
    onError: (error) => toast(messageOf(error)),
  });

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete this listing?',
      message: `“${title}” will be taken off the feed. This can't be undone.`,
      confirmLabel: 'Delete listing',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (agreed) removal.mutate(id);
  }

  return { ask: () => void ask(), deleting: removal.isPending };
}
