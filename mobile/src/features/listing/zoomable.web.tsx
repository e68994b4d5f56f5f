import { type CSSProperties, type MouseEvent, type ReactElement, useLayoutEffect, useRef } from 'react';
import type { ZoomableProps } from './zoomable';

const SCALE = 2.5;

/** Double-tap to look closer, and scroll about. A pinch is the browser's own. */
export function Zoomable({ zoomed, onZoomChange, children }: ZoomableProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const tapped = useRef({ x: 0, y: 0 });
  useLayoutEffect(() => {
    frame.current?.scrollTo(tapped.current.x * (SCALE - 1), tapped.current.y * (SCALE - 1));
  }, [zoomed]);

  function toggle({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    tapped.current = { x: clientX - left, y: clientY - top };
    onZoomChange(!zoomed);
  }

  const size = `${zoomed ? SCALE * 100 : 100}%`;
  return (
    <div ref={frame} onDoubleClick={toggle} style={styles.frame}>
      <div style={{ ...styles.picture, width: size, height: size }}>{children}</div>
    </div>
  );
}

const styles = {
  frame: {
    position: 'relative',
    flex: 1,
    overflow: 'auto',
    scrollbarWidth: 'none',
    touchAction: 'manipulation',
  },
  picture: { position: 'absolute', display: 'flex' },
} satisfies Record<string, CSSProperties>;
