import {
  useEffect,
  useMemo,
  useReducer,
  useRef,
  useState,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import { Animated, Platform, ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

const SCROLL_IDLE_MS = 100;

/** Ties the round headers to the cells' sideways scroll. On a phone it never waits for JavaScript. */
export function useSidewaysScroll(onMove: (offset: number) => void) {
  const [offset] = useState(() => new Animated.Value(0));
  const onScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: offset } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }) => onMove(nativeEvent.contentOffset.x),
      }),
    [offset, onMove],
  );
  return { offset, onScroll };
}

/**
 * Re-renders the caller once `offset` stops changing. Presses are tested against the last rendered
 * position, and Android does not re-render a native-driven transform after `scrollTo`.
 */
function useRenderWhenIdle(offset: Animated.Value) {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const listenerId = offset.addListener(() => {
      clearTimeout(timer);
      timer = setTimeout(rerender, SCROLL_IDLE_MS);
    });
    return () => {
      clearTimeout(timer);
      offset.removeListener(listenerId);
    };
  }, [offset]);
}

interface HeaderStripProps extends PropsWithChildren {
  /** How far the cells have scrolled. */
  offset: Animated.Value;
  /** The view that scrolls them. */
  cells: RefObject<ScrollView | null>;
  /** The width of all the rounds together. */
  width: number;
}

export function HeaderStrip({ offset, cells, width, children }: HeaderStripProps) {
  const strip = useRef<ScrollView>(null);
  const translateX = useMemo(() => Animated.multiply(offset, -1), [offset]);
  useRenderWhenIdle(offset);

  // A browser scrolls a focused header into view, which would set it over another round's cells.
  function handOver(distance: number) {
    if (distance === 0) return;
    strip.current?.scrollTo({ x: 0, animated: false });
    offset.stopAnimation((x) => cells.current?.scrollTo({ x: x + distance, animated: false }));
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      scrollEnabled={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => handOver(nativeEvent.contentOffset.x)}
      style={styles.strip}
    >
      <Animated.View style={{ width, transform: [{ translateX }] }}>{children}</Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flex: 1 } });
