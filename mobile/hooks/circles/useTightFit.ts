import { useWindowDimensions } from 'react-native';

const ROOMY = { width: 360, height: 520 };

/** Whether the screen is small for its text size, so that lesser details should give way. */
export function useTightFit() {
  const { width, height, fontScale } = useWindowDimensions();
  return { narrow: width / fontScale < ROOMY.width, short: height / fontScale < ROOMY.height };
}
