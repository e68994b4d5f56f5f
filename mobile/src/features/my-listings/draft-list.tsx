import { parsePrice } from '@campus-market/core/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { askToDeleteDraft, openDraft, startDrafts, useDrafts } from '@/features/sell/drafts';
import { type Draft, isBlank } from '@/features/sell/form-values';
import { useUploads } from '@/features/sell/uploads';
import { Price } from '@/parts/price';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { DISMISS_KEYBOARD } from '@/ui/keyboards';
import { EmptyState, LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { ItemRow } from './item-row';

function startAnother(): void {
  startDrafts({});
  router.dismissTo('/sell');
}

function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const uploads = useUploads(draft.photos);
  const title = draft.title.trim() || 'No title yet';
  const price = parsePrice(draft.price);

  function handleOpen(): void {
    openDraft(draft);
    router.dismissTo('/sell');
  }

  return (
    <ItemRow
      title={title}
      spoken={`Draft: ${title}`}
      cover={{ url: uploads[0]?.photo?.thumbUrl ?? uploads[0]?.uri }}
      onPress={handleOpen}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Clear the draft ${title}`}
          variant="plain"
          color="secondary"
          onPress={() => void askToDeleteDraft(draft)}
        />
      }
    >
      {price.ok && <Price listing={{ priceCents: price.cents, mode: 'sale' }} />}
      {uploads.some(({ problem }) => problem) && (
        <Text variant="caption" color="danger">
          A photo needs a look
        </Text>
      )}
    </ItemRow>
  );
}

export function DraftList(): ReactElement {
  const drafts = useDrafts()?.filter((draft) => !isBlank(draft));
  if (!drafts) return <LoadingState />;
  if (drafts.length === 0)
    return (
      <EmptyState
        icon="albums-outline"
        title="No drafts"
        message="A listing that you start and don't publish waits here, on this device."
      />
    );
  return (
    <ScrollView {...DISMISS_KEYBOARD} contentContainerStyle={styles.list}>
      {drafts.map((draft) => (
        <DraftRow key={draft.draftId} draft={draft} />
      ))}
      <Button label="Start another" icon="add" variant="secondary" small onPress={startAnother} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.gutter, paddingTop: 6 },
});
