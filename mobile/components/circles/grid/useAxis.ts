import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

/** Items rendered beyond each edge. Fewer before the first scroll, so that the grid opens fast. */
const OVERSCAN = { initial: 1, scrolling: 4 };

interface AxisOptions {
  axis: 'x' | 'y';
  itemCount: number;
  itemSize: number;
  viewportSize: number;
  /** The initial offset is the smallest that shows the item with this 1-based, fractional index. */
  initialItem: number;
}

/** Virtualises one axis of the grid: returns its ScrollView's ref, handlers and range to render. */
export function useAxis({ axis, itemCount, itemSize, viewportSize, initialItem }: AxisOptions) {
  const scrollViewRef = useRef<ScrollView>(null);
  const initialOffset = Math.max(0, Math.min(initialItem, itemCount) * itemSize - viewportSize);
  const hasUserScrolled = useRef(false);
  const [scrolledIndex, setScrolledIndex] = useState<number>();

  // Also for `onContentSizeChange`: a view that is hidden or not laid out yet ignores a scroll.
  const applyInitialOffset = useCallback(() => {
    if (hasUserScrolled.current) return;
    scrollViewRef.current?.scrollTo({ [axis]: initialOffset, animated: false });
  }, [axis, initialOffset]);
  useLayoutEffect(applyInitialOffset, [applyInitialOffset]);

  const handleScroll = useCallback(
    (offset: number) => {
      const isAtInitialOffset = Math.abs(offset - initialOffset) < 1;
      hasUserScrolled.current = !isAtInitialOffset;
      setScrolledIndex((previous) =>
        previous === undefined && isAtInitialOffset ? previous : Math.floor(offset / itemSize),
      );
    },
    [initialOffset, itemSize],
  );

  const firstIndex = scrolledIndex ?? Math.floor(initialOffset / itemSize);
  const overscan = scrolledIndex === undefined ? OVERSCAN.initial : OVERSCAN.scrolling;
  const from = Math.max(0, firstIndex - overscan);
  const to = Math.min(itemCount, firstIndex + Math.ceil(viewportSize / itemSize) + overscan + 1);
  return [scrollViewRef, { from, to, applyInitialOffset, handleScroll }] as const;
}
