import { addLagosDays, lagosDay } from '@zagaye/contract';
import { formatDay, formatRelativeDay } from '@/utils/dates';

/** A run of Lagos days, both ends included. */
export interface Period {
  span: 'day' | 'week' | 'month' | 'dates';
  from: string;
  to: string;
}

const firstOfMonth = (day: string) => `${day.slice(0, 8)}01`;

/** That day, its calendar month, or else the seven days that end on it. */
export function periodAround(span: Period['span'], day: string): Period {
  if (span === 'day') return { span, from: day, to: day };
  if (span !== 'month') return { span, from: addLagosDays(day, -6), to: day };
  const from = firstOfMonth(day);
  return { span, from, to: addLagosDays(firstOfMonth(addLagosDays(from, 31)), -1) };
}

export const periodBefore = ({ span, from }: Period) => periodAround(span, addLagosDays(from, -1));

export const periodAfter = ({ span, to }: Period) =>
  periodAround(span, addLagosDays(to, span === 'week' ? 7 : 1));

export function describePeriod({ span, from, to }: Period, now: Date) {
  if (span === 'day') return formatRelativeDay(from, now);
  if (span === 'month') return formatDay(from, 'MMMM yyyy');
  return to === lagosDay(now) ? 'Last 7 days' : `${formatDay(from, 'd MMM')} – ${formatDay(to)}`;
}
