import { type CSSProperties, type ReactElement, useLayoutEffect, useRef } from 'react';
import type { PhotoCarouselProps } from './photo-carousel';

const pageOf = ({ scrollLeft, clientWidth }: HTMLElement): number => Math.round(scrollLeft / clientWidth);

/** The browser's own scroll snapping, which spares the first load the gesture and animation libraries. */
export function PhotoCarousel({
  photos,
  index,
  onIndexChange,
  locked,
  renderPhoto,
}: PhotoCarouselProps): ReactElement {
  const track = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const { current } = track;
    if (current && pageOf(current) !== index) current.scrollLeft = index * current.clientWidth;
  }, [index]);
  return (
    <div
      ref={track}
      role="group"
      aria-label="Photos"
      tabIndex={0}
      onScroll={({ currentTarget }) => currentTarget.clientWidth > 0 && onIndexChange(pageOf(currentTarget))}
      style={{ ...styles.track, overflowX: locked ? 'hidden' : 'auto' }}
    >
      {photos.map((photo, position) => (
        <div key={photo.id} style={styles.page}>
          {Math.abs(position - index) <= 1 && renderPhoto(photo, position)}
        </div>
      ))}
    </div>
  );
}

const styles = {
  track: {
    position: 'absolute',
    inset: 0,
    display: 'flex',
    scrollSnapType: 'x mandatory',
    scrollbarWidth: 'none',
  },
  page: {
    display: 'flex',
    flex: '0 0 100%',
    minWidth: 0,
    scrollSnapAlign: 'start',
    scrollSnapStop: 'always',
  },
} satisfies Record<string, CSSProperties>;
