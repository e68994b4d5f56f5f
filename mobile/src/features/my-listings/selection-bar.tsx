import type { BulkAction, OwnListing } from '@campus-market/core/selling';
import { type ReactElement, useState } from 'react';
import { canResume, useBulkAction } from '@/features/listing/use-bulk-action';
import { counted } from '@/platform/counted';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { confirm } from '@/ui/confirm';
import { Text } from '@/ui/text';
import { CutPricesSheet } from './cut-prices-sheet';

export function SelectionBar({
  selected,
  onDone,
}: {
  selected: OwnListing[];
  onDone: () => void;
}): ReactElement {
  // The sheet keeps the prices that it opened with, so a retry after a lost reply cuts nothing twice.
  const [cutting, setCutting] = useState<OwnListing[]>();
  const change = useBulkAction(onDone);
  const ids = selected.map(({ id }) => id);
  const allPaused = selected.every(canResume);
  const pausing = allPaused ? 'resume' : 'pause';
  const isDoing = (action: BulkAction['action']): boolean =>
    change.isPending && change.variables.action === action;
  const shared = { small: true, needsNetwork: true, disabled: change.isPending };

  async function handleDelete(): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${counted(ids.length, 'listing')}?`,
      message: "This can't be undone. Pausing hides a listing until you want it back.",
      confirmLabel: `Delete ${counted(ids.length, 'listing')}`,
      danger: true,
    });
    if (agreed) change.mutate({ action: 'delete', ids });
  }

  return (
    <>
      <Text variant="control" color="secondary" aria-live="polite">
        {ids.length} selected
      </Text>
      <ButtonRow>
        <Button {...shared} label="Cut prices" onPress={() => setCutting(selected)} />
        <Button
          {...shared}
          label={allPaused ? 'List again' : 'Pause'}
          variant="secondary"
          loading={isDoing(pausing)}
          onPress={() => change.mutate({ action: pausing, ids })}
        />
        <Button
          {...shared}
          label="Delete"
          variant="danger"
          loading={isDoing('delete')}
          onPress={() => void handleDelete()}
        />
      </ButtonRow>
      {cutting && <CutPricesSheet listings={cutting} onClose={() => setCutting(undefined)} onDone={onDone} />}
    </>
  );
}
