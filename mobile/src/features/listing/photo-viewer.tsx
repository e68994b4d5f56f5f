import type { Photo as ListingPhoto } from '@campus-market/core/listings';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { apiUrl } from '@/platform/api-url';
import { useOnline } from '@/platform/online';
import { IconButton } from '@/ui/icon-button';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { PhotoCarousel } from './photo-carousel';
import { PhotoStrip } from './photo-strip';
import { Zoomable } from './zoomable';

interface PhotoViewerProps {
  title: string;
  photos: ListingPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Each photo whole, on black. */
export function PhotoViewer({ title, onClose, ...pages }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const online = useOnline();
  const [zoomedIndexes, setZoomedIndexes] = useState<Record<number, boolean>>({});
  return (
    <Modal aria-label={`Photos of ${title}`} animationType="fade" onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: top + space.md, paddingBottom: bottom + space.xl }]}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" onPress={onClose} />
          <Text variant="strong" color="onHero" aria-live="polite">
            {pages.index + 1} of {pages.photos.length}
          </Text>
        </View>
        <View style={styles.fill}>
          <PhotoCarousel
            {...pages}
            locked={zoomedIndexes[pages.index]}
            renderPhoto={(photo, position) => (
              <Zoomable
                zoomed={zoomedIndexes[position] ?? false}
                onZoomChange={(zoomed) => setZoomedIndexes((known) => ({ ...known, [position]: zoomed }))}
              >
                <Photo
                  url={photo.url}
                  alt={`${title}, photo ${position + 1}`}
                  contentFit="contain"
                  placeholder={online ? undefined : { uri: apiUrl(photo.thumbUrl) }}
                  placeholderContentFit="contain"
                  style={[styles.fill, styles.photo]}
                />
              </Zoomable>
            )}
          />
        </View>
        <PhotoStrip {...pages} />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  viewer: { flex: 1, gap: space.md, backgroundColor: colors.photoGround },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
  },
  fill: { flex: 1 },
  photo: { backgroundColor: colors.photoGround },
}));
