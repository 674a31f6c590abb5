import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '@/theme';

/** Past this, larger text would leave no room for the cells. The sheets scale all the way. */
export const MAX_GRID_SCALE = 1.4;

const BASE = { row: 46, column: 48, header: 48, names: 128 };
const MAX_NAMES_RATIO = 0.45;
/** The width in a name cell that the position and avatar take, and the mean width of a letter. */
const NAME_INSET = 60;
const LETTER_WIDTH = 8.6;

export interface GridMetrics {
  rowHeight: number;
  columnWidth: number;
  headerHeight: number;
  namesWidth: number;
  /** The longest name that fits `namesWidth` at the regular font size. */
  maxNameLength: number;
  /** The height of the grid with every row visible. */
  fullHeight: number;
  /** The size of the part that scrolls. */
  viewWidth: number;
  viewHeight: number;
}

/** Fixed sizes let the grid tell what is visible without measuring a cell. */
export function useGridMetrics(memberCount: number) {
  const screen = useWindowDimensions();
  const { sizes } = useTheme();
  // An estimate, so that the first frame already has its cells.
  const [{ width, height }, setFrame] = useState({
    width: Math.min(screen.width, sizes.column),
    height: screen.height / 2,
  });
  const scale = Math.min(Math.max(screen.fontScale, 1), MAX_GRID_SCALE);

  const metrics = useMemo((): GridMetrics => {
    // In a small circle, the names take the width that the rounds do not need.
    const unusedWidth = width - memberCount * BASE.column * scale;
    const namesWidth = Math.floor(
      Math.min(Math.max(BASE.names * scale, unusedWidth), width * MAX_NAMES_RATIO),
    );
    const viewWidth = width - namesWidth;
    const wholeColumns = Math.max(1, Math.floor(viewWidth / (BASE.column * scale)));
    return {
      rowHeight: BASE.row * scale,
      columnWidth: viewWidth / Math.min(wholeColumns, memberCount),
      headerHeight: BASE.header * scale,
      namesWidth,
      maxNameLength: Math.floor((namesWidth - NAME_INSET) / (LETTER_WIDTH * scale)),
      fullHeight: (BASE.header + memberCount * BASE.row) * scale + 2 * sizes.border,
      viewWidth,
      viewHeight: height - BASE.header * scale,
    };
  }, [width, height, scale, memberCount, sizes.border]);

  // A screen that another one covers can report no size at all.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setFrame(layout);
  };
  return { metrics, onLayout };
}
