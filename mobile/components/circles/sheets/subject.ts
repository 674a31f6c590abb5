import type { CircleView } from '@/utils/circles/view';

/** Which sheet stands over the grid, and what it is about. */
export type SheetSubject =
  | { sheet: 'cell'; round: number; position: number }
  | { sheet: 'round' | 'release'; round: number }
  | { sheet: 'member'; position: number }
  | { sheet: 'debts' | 'terms' | 'menu' };

export type OpenSheet = (subject: SheetSubject) => void;

export interface CircleSheetProps {
  view: CircleView;
  /** Puts another sheet in this one's place. */
  onOpen: OpenSheet;
  onClose: () => void;
}
