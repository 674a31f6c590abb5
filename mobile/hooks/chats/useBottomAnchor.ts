import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const BOTTOM_THRESHOLD_POINTS = 48;

/**
 * Returns list props that call `scrollToEnd` on a resize, such as the keyboard opening, unless the
 * user has scrolled up. FlashList's own autoscroll misses a resize that follows a data change.
 */
export function useBottomAnchor(scrollToEnd: () => void) {
  const isAnchored = useRef(true);
  const previousOffset = useRef(0);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToBottom = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToBottom <= BOTTOM_THRESHOLD_POINTS) isAnchored.current = true;
    else if (contentOffset.y < previousOffset.current) isAnchored.current = false;
    previousOffset.current = contentOffset.y;
  }

  function onLayout() {
    if (isAnchored.current) scrollToEnd();
  }

  return { onScroll, onLayout };
}
