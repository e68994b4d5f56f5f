import type { ListingCard } from '@campus-market/core/listings';
import { type ReactElement, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { Photo } from '@/ui/photo';
import { space, themedStyles } from '@/ui/theme';
import { PhotoCarousel } from './photo-carousel';
import { PhotoStrip } from './photo-strip';
import { PhotoViewer } from './photo-viewer';

export function Gallery({ listing: { title, photos, thumbhash } }: { listing: ListingCard }): ReactElement {
  const styles = useStyles();
  const [chosen, setChosen] = useState(0);
  const [fullScreen, setFullScreen] = useState(false);
  const swiped = useRef(false);
  // An edit can take away the photo that was on show.
  const index = Math.min(chosen, photos.length - 1);
  const pages = { photos, index, onIndexChange: setChosen };

  return (
    <View style={styles.gallery}>
      <PhotoCarousel
        {...pages}
        onSwipe={() => (swiped.current = true)}
        renderPhoto={(photo, position) => (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPointerDown={() => (swiped.current = false)}
            onTouchStart={() => (swiped.current = false)}
            onPress={() => !swiped.current && setFullScreen(true)}
            style={styles.fill}
          >
            {/* The thumbnail is at hand from the card, offline too. */}
            <Photo
              url={photo.thumbUrl}
              alt=""
              thumbhash={position === 0 ? thumbhash : null}
              style={styles.fill}
            />
            <Photo url={photo.url} alt={`${title}, photo ${position + 1}`} style={styles.sharp} />
          </Pressable>
        )}
      />
      <View style={styles.strip}>
        <PhotoStrip {...pages} />
      </View>
      <IconButton
        icon="expand-outline"
        label="View photos full screen"
        variant="page"
        onPress={() => setFullScreen(true)}
        style={styles.expand}
      />
      {fullScreen && <PhotoViewer title={title} {...pages} onClose={() => setFullScreen(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  gallery: {
    aspectRatio: 1,
    marginHorizontal: -space.gutter,
    marginTop: -space.sm,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  sharp: { ...StyleSheet.absoluteFillObject, backgroundColor: 'transparent' },
  strip: { position: 'absolute', bottom: space.md, left: space.gutter },
  expand: { position: 'absolute', top: space.md, right: space.gutter },
}));
