import {
  type CellMark,
  type CellState,
  lagosDay,
  lateDateOf,
  startOfLagosDay,
  unpaidLook,
} from '@zagaye/contract';
import type { CellRow, CircleRow, RoundRow } from './tables';

type Stored = Pick<CellRow, 'paymentId' | 'paidAt' | 'refunded'>;

/** Returns the function that tells how a stored cell of this round stands now. */
export function cellReader(
  circle: CircleRow,
  round: Pick<RoundRow, 'round' | 'dueDate'>,
  now: Date,
) {
  const lateAt = startOfLagosDay(lateDateOf(round.dueDate));
  const unpaid = unpaidLook(circle, round, lagosDay(now)) === 'late' ? 'late' : 'due';

  return (cell: Stored | undefined): { state: CellState; mark: CellMark | null } => {
    if (!cell?.paidAt) return { state: unpaid, mark: cell?.paymentId ? 'processing' : null };
    if (cell.refunded) return { state: 'paid', mark: 'refunded' };
    return { state: 'paid', mark: cell.paidAt >= lateAt ? 'paid_late' : null };
  };
}
