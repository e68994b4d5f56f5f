import type { Photo as ListingPhoto } from '@campus-market/core/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '@/ui/photo';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { toggleState } from '@/ui/toggle-state';
import { Touchable } from '@/ui/touchable';

interface PhotoStripProps {
  photos: ListingPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Thumbnails that lead to each photo, for those who cannot swipe too. */
export function PhotoStrip({ photos, index, onIndexChange }: PhotoStripProps): ReactElement | null {
  const styles = useStyles();
  if (photos.length < 2) return null;
  return (
    <View style={styles.strip}>
      {photos.map((photo, position) => (
        <Touchable
          key={photo.id}
          aria-label={`Show photo ${position + 1} of ${photos.length}`}
          {...toggleState(position === index)}
          onPress={() => onIndexChange(position)}
          style={[styles.frame, position === index && styles.shown]}
        >
          <Photo url={photo.thumbUrl} alt="" style={styles.thumb} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', justifyContent: 'center', gap: space.xs },
  frame: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.page,
  },
  shown: { borderWidth: 3, borderColor: colors.accentOnHero },
  thumb: { flex: 1 },
}));
