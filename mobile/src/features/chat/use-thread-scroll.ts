import { type RefObject, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_END = 60;

interface ThreadScroll {
  scrollRef: RefObject<ScrollView | null>;
  scrollProps: ScrollViewProps;
  endInView: boolean;
  showEnd: () => void;
}

/** The order opens at its top. Once the student goes down to the chat, the view stays with the newest message. */
export function useThreadScroll(): ThreadScroll {
  const scrollRef = useRef<ScrollView>(null);
  const view = useRef({ offset: 0, height: 0, content: 0, following: false });
  const [endInView, setEndInView] = useState(false);

  function isNearEnd(): boolean {
    const { offset, height, content } = view.current;
    return content > 0 && content - height - offset < NEAR_END;
  }

  function showEnd(): void {
    view.current.following = true;
    scrollRef.current?.scrollToEnd({ animated: false });
    setEndInView(true);
  }

  function resize(size: { height: number } | { content: number }): void {
    Object.assign(view.current, size);
    if (view.current.following) showEnd();
    else setEndInView(isNearEnd());
  }

  function scroll(offset: number): void {
    const wentUp = offset < view.current.offset;
    view.current.offset = offset;
    view.current.following = isNearEnd() || (view.current.following && !wentUp);
    setEndInView(view.current.following);
  }

  return {
    scrollRef,
    endInView,
    showEnd,
    scrollProps: {
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => scroll(nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => resize({ height: nativeEvent.layout.height }),
      onContentSizeChange: (_width, content) => resize({ content }),
    },
  };
}
