import { MAX_PHOTOS } from '@campus-market/core/listing-labels';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { counted } from '@/platform/counted';
import type { PickedPhoto } from '@/platform/pick-photos';
import { toggled } from '@/platform/toggled';
import { Button } from '@/ui/button';
import { Photo } from '@/ui/photo';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { startDrafts } from './drafts';
import { Tile, Tiles } from './photo-tile';
import { startUploads } from './uploads';

/** Each photo starts an item, unless it is joined to the one before and that item has room. */
function itemsOf(photos: PickedPhoto[], joined: PickedPhoto[]): PickedPhoto[][] {
  const items: PickedPhoto[][] = [];
  for (const photo of photos) {
    const last = items.at(-1);
    if (last && last.length < MAX_PHOTOS && joined.includes(photo)) last.push(photo);
    else items.push([photo]);
  }
  return items;
}

interface ManyItemsSheetProps {
  photos: PickedPhoto[];
  notice: ReactNode;
  onClose: () => void;
}

export function ManyItemsSheet({ photos, notice, onClose }: ManyItemsSheetProps): ReactElement {
  const [joined, setJoined] = useState<PickedPhoto[]>([]);
  const items = itemsOf(photos, joined);

  function toggle(photo: PickedPhoto): void {
    setJoined(toggled(joined, photo));
  }

  function handleStart(): void {
    onClose();
    startDrafts(...items.map((item) => ({ photos: startUploads(item), inBatch: true })));
  }

  return (
    <Sheet
      visible
      title="List many"
      onClose={onClose}
      footer={<Button label={`Make ${counted(items.length, 'draft')}`} onPress={handleStart} />}
    >
      <Text variant="subtitle">
        Each photo is an item. Tap one that shows the same item as the photo before it.
      </Text>
      {notice}
      <Tiles>
        {items.flatMap((item, at) =>
          item.map((photo, position) => (
            <Tile key={photos.indexOf(photo)} badge={`${position > 0 ? 'Also item' : 'Item'} ${at + 1}`}>
              <Touchable
                role="checkbox"
                aria-checked={position > 0}
                aria-label={`Photo ${photos.indexOf(photo) + 1} shows the same item as the one before`}
                onPress={() => toggle(photo)}
                style={styles.fill}
              >
                <Photo url={photo.uri} alt="" style={[styles.fill, position > 0 && styles.joined]} />
              </Touchable>
            </Tile>
          )),
        )}
      </Tiles>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  joined: { margin: space.md, borderRadius: radius.badge },
});
