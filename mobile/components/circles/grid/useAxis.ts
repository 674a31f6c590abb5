import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

/** Drawn beyond each edge once it scrolls. Until then there is one, so that it opens fast. */
const SPARE = 4;

interface Axis {
  axis: 'x' | 'y';
  count: number;
  /** The size of one row or column, and of the space that shows them. */
  step: number;
  viewport: number;
  /** Scrolls just far enough to show this many, counting from the first. */
  reveal: number;
}

/** One direction of the grid: where it opens, and which of its rows or columns to draw. */
export function useAxis({ axis, count, step, viewport, reveal }: Axis) {
  const scroller = useRef<ScrollView>(null);
  const opening = Math.max(0, Math.min(reveal, count) * step - viewport);
  const [scrolledTo, setScrolledTo] = useState<number>();

  // Also for `onContentSizeChange`: a view that is hidden or not laid out yet ignores a scroll.
  const open = useCallback(() => {
    scroller.current?.scrollTo({ [axis]: opening, animated: false });
  }, [axis, opening]);
  useLayoutEffect(open, [open]);

  const follow = useCallback(
    (offset: number) =>
      setScrolledTo((was) =>
        was === undefined && Math.abs(offset - opening) < 1 ? was : Math.floor(offset / step),
      ),
    [opening, step],
  );

  const first = scrolledTo ?? Math.floor(opening / step);
  const spare = scrolledTo === undefined ? 1 : SPARE;
  const from = Math.max(0, first - spare);
  const to = Math.min(count, first + Math.ceil(viewport / step) + spare + 1);
  return [scroller, { from, to, open, follow }] as const;
}
