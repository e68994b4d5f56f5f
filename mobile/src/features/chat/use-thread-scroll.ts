import { type RefObject, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, ScrollView, ScrollViewProps, View } from 'react-native';

const NEAR_END = 60;
/** A message counts as seen once this much of it has come into view. */
const GLIMPSE = 28;
/** Shown above the first unread message, for context. */
const LEAD_IN = 72;

interface Reading {
  firstUnread: number | undefined;
  /** The positions that are still unread. */
  unread: number[];
  /** A sheet hides the thread. */
  covered: boolean;
  onSeen: (position: number) => void;
}

interface ThreadScroll {
  frameRef: RefObject<View | null>;
  contentRef: RefObject<View | null>;
  scrollRef: RefObject<ScrollView | null>;
  scrollProps: ScrollViewProps;
  placeMessage: (position: number, view: View | null) => void;
  endInView: boolean;
  showEnd: () => void;
}

// A browser reports a view's layout when its size changes but not when it moves, so places are measured afresh.
function placeOf(view: View | null | undefined): Promise<{ top: number; height: number }> {
  return new Promise((resolve) =>
    view?.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );
}

/** Opens at the first unread message, or else at the end, where it then stays. Tells which messages have been on screen. */
export function useThreadScroll({ firstUnread, unread, covered, onSeen }: Reading): ThreadScroll {
  const frameRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const messages = useRef(new Map<number, View | null>());
  const view = useRef({ offset: 0, following: true });
  const [endInView, setEndInView] = useState(true);

  function follow(following: boolean): void {
    view.current.following = following;
    setEndInView(following);
  }

  async function noteSeen(): Promise<void> {
    if (covered || unread.length === 0) return;
    const frame = await placeOf(frameRef.current);
    const places = await Promise.all(unread.map((position) => placeOf(messages.current.get(position))));
    const seen = unread[places.filter(({ top }) => top + GLIMPSE <= frame.top + frame.height).length - 1];
    if (seen) onSeen(seen);
  }

  function showEnd(): void {
    follow(true);
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  async function showMessage(position: number): Promise<void> {
    view.current.following = false;
    const [frame, content, message] = await Promise.all([
      placeOf(frameRef.current),
      placeOf(contentRef.current),
      placeOf(messages.current.get(position)),
    ]);
    const y = Math.max(0, message.top - content.top - LEAD_IN);
    scrollRef.current?.scrollTo({ y, animated: false });
    follow(y + frame.height >= content.height);
  }

  function handleResize(): void {
    if (view.current.following) showEnd();
    void noteSeen();
  }

  function handleScroll({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const wentUp = y < view.current.offset;
    view.current.offset = y;
    follow(
      contentSize.height - layoutMeasurement.height - y < NEAR_END || (view.current.following && !wentUp),
    );
    void noteSeen();
  }

  const anchor = unread.find((position) => position >= (firstUnread ?? Infinity)) && firstUnread;
  const anchored = useRef<number>(undefined);
  const handleThreadChange = useEffectEvent(async () => {
    if (anchor && anchor !== anchored.current && unread[0]) {
      anchored.current = anchor;
      await showMessage(unread[0]);
    }
    await noteSeen();
  });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the rule predates effect events
  useLayoutEffect(() => void handleThreadChange(), [anchor, unread.length, covered]);

  return {
    ...{ frameRef, contentRef, scrollRef, endInView, showEnd },
    placeMessage: (position, message) => void messages.current.set(position, message),
    scrollProps: {
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => handleScroll(nativeEvent),
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
  };
}
