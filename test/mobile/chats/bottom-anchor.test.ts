import { renderHook } from '@testing-library/react-native';
import { useBottomAnchor } from '@/hooks/chats/useBottomAnchor';

const CONTENT_HEIGHT = 2_000;

/** Sends each `[offset, viewportHeight]` as a scroll event, then resizes the list. */
function scrollThenResize(...scrollPositions: [number, number][]) {
  const scrollToEnd = jest.fn();
  const { onScroll, onLayout } = renderHook(() => useBottomAnchor(scrollToEnd)).result.current;
  for (const [y, height] of scrollPositions) {
    onScroll({
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: CONTENT_HEIGHT },
        layoutMeasurement: { height },
      },
    });
  }
  onLayout();
  return scrollToEnd;
}

test('a resize keeps a list at the bottom, despite a scroll event during the resize', () => {
  expect(scrollThenResize([1_400, 600], [1_400, 300])).toHaveBeenCalled();
});

test('a resize does not move a list that the user has scrolled up', () => {
  expect(scrollThenResize([1_400, 600], [900, 600])).not.toHaveBeenCalled();
});

test('scrolling back to the bottom anchors the list again', () => {
  expect(scrollThenResize([1_400, 600], [900, 600], [1_400, 600])).toHaveBeenCalled();
});
