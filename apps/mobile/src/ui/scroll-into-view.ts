import { createContext, use, useCallback, useEffect, useRef, type RefObject } from 'react';
import type { HostInstance, ScrollViewInstance, ScrollViewProps } from 'react-native';
import { SPACING } from './theme';

type ScrollIntoView = (view: HostInstance) => Promise<void>;

interface ScrollContainer {
  scrollIntoView: ScrollIntoView;
  scrollViewProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
    ref: (scrollView: ScrollViewInstance | null) => void;
  };
}

const SCROLL_EVENT_INTERVAL_MS = 16;

/** Null outside the scrolling content of a `Screen`. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

function measureEdges(view: HostInstance): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

export function useScrollContainer(): ScrollContainer {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const offsetRef = useRef(0);

  const scrollIntoView = useCallback(async (view: HostInstance) => {
    const scrollView = scrollViewRef.current;
    if (!scrollView) return;

    const [viewport, target] = await Promise.all([measureEdges(scrollView), measureEdges(view)]);
    if (target.top >= viewport.top && target.bottom <= viewport.bottom) return;

    // A view that is taller than the viewport shows its top.
    const topDistance = target.top - SPACING.lg - viewport.top;
    const bottomDistance = Math.max(0, target.bottom + SPACING.lg - viewport.bottom);
    scrollView.scrollTo({
      y: Math.max(0, offsetRef.current + Math.min(topDistance, bottomDistance)),
    });
  }, []);

  return {
    scrollIntoView,
    scrollViewProps: {
      ref: (scrollView) => {
        scrollViewRef.current = scrollView;
      },
      onScroll: (event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      },
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    },
  };
}

/** Scrolls to the view that has the returned ref when `message` appears or changes. */
export function useScrollIntoView(message: string | undefined): RefObject<HostInstance | null> {
  const scrollIntoView = use(ScrollIntoViewContext);
  const viewRef = useRef<HostInstance>(null);

  useEffect(() => {
    if (!message || !scrollIntoView) return;

    // A scroll in this frame would be limited to the content size before the view was mounted.
    const frameId = requestAnimationFrame(() => {
      if (viewRef.current) void scrollIntoView(viewRef.current);
    });
    return () => cancelAnimationFrame(frameId);
  }, [message, scrollIntoView]);

  return viewRef;
}
