import { useEffect, useRef, useState } from 'react';
import {
  Animated,
  Easing,
  Platform,
  useWindowDimensions,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';

const RISE_MS = 220;
const CLOSING_DRAG = 96;

function rise(offset: Animated.Value) {
  Animated.timing(offset, {
    toValue: 0,
    duration: RISE_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** Slides a sheet up as it mounts, and lets whichever view takes `grip` drag it down to close. */
export function useSheetMotion(onClose: () => void) {
  const { height } = useWindowDimensions();
  const [translateY] = useState(() => new Animated.Value(height / 2));
  const grabbedAt = useRef(0);

  useEffect(() => {
    rise(translateY);
    return () => translateY.stopAnimation();
  }, [translateY]);

  const dragged = (event: GestureResponderEvent) =>
    Math.max(0, event.nativeEvent.pageY - grabbedAt.current);

  const grip: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      grabbedAt.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => translateY.setValue(dragged(event)),
    onResponderRelease: (event) => {
      // It rises either way, since its owner may decline to close it.
      rise(translateY);
      if (dragged(event) > CLOSING_DRAG) onClose();
    },
    onResponderTerminationRequest: () => false,
    onResponderTerminate: () => rise(translateY),
  };
  return { translateY, grip };
}
