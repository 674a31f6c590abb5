import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '@/theme';

/** Past this, larger text would leave no room for the cells. The sheets scale all the way. */
export const MAX_GRID_SCALE = 1.4;

const BASE = { row: 46, column: 48, header: 48, names: 128 };
const NAMES_SHARE = 0.45;

export interface GridMetrics {
  rowHeight: number;
  columnWidth: number;
  headerHeight: number;
  namesWidth: number;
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
    const namesWidth = Math.min(BASE.names * scale, width * NAMES_SHARE);
    const viewWidth = width - namesWidth;
    const wholeColumns = Math.max(1, Math.floor(viewWidth / (BASE.column * scale)));
    return {
      rowHeight: BASE.row * scale,
      columnWidth: viewWidth / Math.min(wholeColumns, memberCount),
      headerHeight: BASE.header * scale,
      namesWidth,
      viewWidth,
      viewHeight: height - BASE.header * scale,
    };
  }, [width, height, scale, memberCount]);

  // A screen that another one covers can report no size at all.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setFrame(layout);
  };
  return { metrics, onLayout };
}
