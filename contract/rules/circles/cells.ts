import type { CellMark, CellState, Circle, CircleRound } from '../../api/circles';
import { isLateOn } from './schedule';

export type CellLook = CellState | CellMark | 'upcoming';

type UnpaidLook = 'upcoming' | 'due' | 'late';
type Progress = Pick<Circle, 'state' | 'currentRound'>;
type Dated = Pick<CircleRound, 'round' | 'dueDate'>;

/** A finished circle still takes arrears. */
export const takesContributions = ({ state }: Pick<Circle, 'state'>) =>
  state === 'running' || state === 'finished';

export const potKoboOf = (circle: Pick<Circle, 'amountKobo' | 'memberCount'>) =>
  circle.amountKobo * circle.memberCount;

/** How every unpaid cell of a round looks. All but an upcoming one can be paid. */
export function unpaidLook(circle: Progress, { round, dueDate }: Dated, today: string): UnpaidLook {
  if (!takesContributions(circle)) return 'upcoming';
  if (dueDate > today) return round > circle.currentRound ? 'upcoming' : 'due';
  return isLateOn(dueDate, today) ? 'late' : 'due';
}

/** Takes the round's `unpaidLook`, so that a grid works out each column's dates only once. */
export function cellLook(round: CircleRound, position: number, unpaid: UnpaidLook): CellLook {
  return round.marks[position - 1] ?? (round.states[position - 1] === 'paid' ? 'paid' : unpaid);
}

export const paidCountOf = (round: CircleRound) =>
  round.states.filter((state) => state === 'paid').length;

/** The cells of a round share one deadline, so they all turn late together. */
export const canReleaseEarly = (circle: Progress, round: Dated, today: string) =>
  circle.state === 'running' &&
  round.round === circle.currentRound &&
  isLateOn(round.dueDate, today);
