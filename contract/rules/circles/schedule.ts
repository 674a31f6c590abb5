import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addLagosDays } from '../lagos-time';

export const GRACE_DAYS = 2;
export const AUTO_RELEASE_DAYS = 14;

export interface CircleSchedule {
  frequency: 'weekly' | 'monthly';
  startDate: string;
}

/** Counted from the start each time, so a short month never pulls the later rounds forward. */
export function dueDateOf({ frequency, startDate }: CircleSchedule, round: number): string {
  if (frequency === 'weekly') return addLagosDays(startDate, 7 * (round - 1));
  // The day is read and written in one zone, so it does not matter which.
  return format(addMonths(parseISO(startDate), round - 1), 'yyyy-MM-dd');
}

/** The day at whose first moment an unpaid contribution turns late. */
export const lateDateOf = (dueDate: string) => addLagosDays(dueDate, GRACE_DAYS);

/** The day on which the server releases a round that the organiser has not. */
export const autoReleaseDateOf = (dueDate: string) =>
  addLagosDays(lateDateOf(dueDate), AUTO_RELEASE_DAYS);

export const isLateOn = (dueDate: string, day: string) => day >= lateDateOf(dueDate);

/** 2027-01-04 as 4 Jan. */
export const formatDueDate = (day: string) => format(parseISO(day), 'd MMM');
