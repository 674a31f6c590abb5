import {
  dueDateOf,
  formatDueDate,
  formatNaira,
  type CellLook,
  type Circle,
} from '@zagaye/contract';
import { daysUntil, formatDay, formatTime } from '../dates';
import { counted } from '../words';

export const LOOK_WORDS: Record<CellLook, string> = {
  paid: 'Paid',
  paid_late: 'Paid late',
  due: 'Due',
  late: 'Late',
  processing: 'Processing',
  refunded: 'Refunded',
  upcoming: 'Not due',
};

/** Keeps a phrase on one line. */
export const unbroken = (words: string) => words.replaceAll(' ', '\u00a0');

const daysFrom = (today: string, day: string) => daysUntil(day, new Date(today));

const DAYS_WITHOUT_A_YEAR = 300;

/** "11 Jan", with its year only where it is too far off to be clear without. */
export const dateWords = (day: string, today: string) =>
  unbroken(
    Math.abs(daysFrom(today, day)) > DAYS_WITHOUT_A_YEAR ? formatDay(day) : formatDueDate(day),
  );

export const weekdayWords = (day: string) => formatDay(day, 'EEE d MMM');

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** What follows "due": "today", "tomorrow", "11 Jan". */
export const dueWords = (dueDate: string, today: string) =>
  NEAR_DAYS[daysFrom(today, dueDate)] ?? dateWords(dueDate, today);

export const latenessWords = (dueDate: string, today: string) =>
  `${counted(-daysFrom(today, dueDate), 'day')} late`;

type Terms = Pick<Circle, 'amountKobo' | 'frequency' | 'memberCount' | 'startDate'>;

/** "monthly for 6 months from 31 Jan". */
export const scheduleWords = ({ frequency, memberCount, startDate }: Terms, today: string) =>
  `${frequency} for ${counted(memberCount, frequency === 'weekly' ? 'week' : 'month')} from ${dateWords(startDate, today)}`;

/** When a member collects, for a turn that has not been released yet. */
export function turnWords(
  circle: Terms & Pick<Circle, 'state' | 'currentRound'>,
  position: number,
  today: string,
) {
  if (circle.state === 'running' && position === circle.currentRound) return 'Your turn: now';
  const dueDate = dueDateOf(circle, position);
  return `Your turn: ${dueDate < today ? `round ${position}` : dueWords(dueDate, today)}`;
}

export const rateWords = ({ amountKobo, frequency }: Terms) =>
  `${formatNaira(amountKobo)} ${frequency}`;

export const circleWords = (terms: Terms) =>
  `${rateWords(terms)} · ${counted(terms.memberCount, 'member')}`;

/** "27 Dec, 18:02". */
export const momentWords = (instant: string) =>
  `${formatDay(instant, 'd MMM')}, ${formatTime(instant)}`;
