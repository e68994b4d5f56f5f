import { RESUMABLE_PAUSES } from '@campus-market/core/listing-labels';
import type { Listing } from '@campus-market/core/listings';
import type { BulkAction, BulkResult } from '@campus-market/core/selling';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { messageOf } from '@/platform/api-error';
import { counted } from '@/platform/counted';
import { haptics } from '@/platform/haptics';
import { changeListings } from '@/queries/selling';
import { toast } from '@/ui/toast';

const DONE: Record<BulkAction['action'], string> = {
  pause: 'paused',
  resume: 'back on offer',
  keep: 'kept',
  delete: 'deleted',
};

/** Whether "List again" would put it on offer, which it would not while its seller is away. */
export function canResume({ pausedFor = [] }: Partial<Pick<Listing, 'pausedFor'>>): boolean {
  const resumable = RESUMABLE_PAUSES.filter((reason) => pausedFor.includes(reason));
  return resumable.length > 0 && resumable.length === pausedFor.length;
}

export function tellOutcome(
  asked: number,
  { skippedIds: { length: skipped } }: BulkResult,
  thing: string,
  done: string,
): void {
  haptics.success();
  toast(
    `${counted(asked - skipped, thing)} ${done}${skipped > 0 ? `. ${skipped} had sold or changed meanwhile.` : ''}`,
  );
}

export function useBulkAction(onDone?: () => void): UseMutationResult<BulkResult, Error, BulkAction> {
  return useMutation({
    mutationFn: changeListings,
    onSuccess(result, { action, ids }): void {
      tellOutcome(ids.length, result, 'listing', DONE[action]);
      onDone?.();
    },
    onError: (error) => toast(messageOf(error)),
  });
}
