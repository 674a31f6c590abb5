import { type CellState, lagosDay, unpaidLook } from '@zagaye/contract';
import type { Context } from '../platform/context';
import type { CircleRow, RoundRow } from './tables';

/** The state, right now, of each unpaid cell of a round. */
export const unpaidState = (
  ctx: Context,
  circle: CircleRow,
  round: Pick<RoundRow, 'round' | 'dueDate'>,
): CellState => (unpaidLook(circle, round, lagosDay(ctx.clock.now())) === 'late' ? 'late' : 'due');
