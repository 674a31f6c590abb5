import { createContext, use } from 'react';
import { useTheme } from '@/theme';

/** True inside a screen or sheet that keeps its content 16 points from the sides. */
export const InsideGutter = createContext(false);

/** The margin that lets a part with side padding of its own reach the edges of the screen. */
export function useBleed() {
  const { spacing } = useTheme();
  return use(InsideGutter) ? { marginHorizontal: -spacing.lg } : undefined;
}
