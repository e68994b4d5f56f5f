import type { Photo as ListingPhoto } from '@campus-market/core/listings';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';

const SWIPE_START = 10;

export interface PhotoCarouselProps {
  photos: ListingPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
  /** Called as a swipe begins, which must not also count as a tap. */
  onSwipe?: () => void;
  locked?: boolean;
  renderPhoto: (photo: ListingPhoto, index: number) => ReactElement;
}

/** A drag up or down belongs to the page. */
function swipeSidewaysOnly(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_START, SWIPE_START]);
}

/** Fills its parent, and follows `index`. */
export function PhotoCarousel({
  photos,
  index,
  onIndexChange,
  onSwipe,
  locked,
  renderPhoto,
}: PhotoCarouselProps): ReactElement {
  const carousel = useRef<CarouselRef>(null);
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: false });
  }, [index]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <Carousel
        ref={carousel}
        data={photos}
        defaultIndex={index}
        loop={false}
        scrollEnabled={photos.length > 1 && !locked}
        onConfigurePanGesture={swipeSidewaysOnly}
        onScrollStart={onSwipe}
        onSnapToItem={onIndexChange}
        renderItem={({ item, index: position }) => renderPhoto(item, position)}
        style={styles.fill}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, width: '100%', height: '100%' },
});
