import { DAY_MS, HOUR_MS, lagosDay, lagosHour, MINUTE_MS, SECOND_MS } from '@zagaye/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

/** An instant, or a YYYY-MM-DD day. All are shown in Lagos time, wherever the phone is. */
type When = Date | string | number;

const uses24HourClock = getCalendars()[0].uses24hourClock ?? true;

const twoDigits = (value: number) => String(value).padStart(2, '0');
const dayOf = (when: When) => lagosDay(new Date(when));

/** Calendar days in Lagos from `now` to `when`: 1 for tomorrow, -1 for yesterday. */
export const daysUntil = (when: When, now: Date) =>
  (Date.parse(dayOf(when)) - Date.parse(dayOf(now))) / DAY_MS;

/** "4 Jan 2027", or the day in another date-fns pattern. */
export const formatDay = (when: When, pattern = 'd MMM yyyy') =>
  format(parseISO(dayOf(when)), pattern);

/** "14:05" or "2:05 pm", as the phone is set. */
export function formatTime(when: When): string {
  const time = new Date(when);
  const hour = lagosHour(time);
  const minutes = twoDigits(time.getUTCMinutes());
  if (uses24HourClock) return `${twoDigits(hour)}:${minutes}`;
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "4 Jan 2027, 10:05". */
export const formatDateTime = (when: When) => `${formatDay(when)}, ${formatTime(when)}`;

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Yesterday", "Tomorrow", "Sat 2 Jan", or "2 Jan 2026" in another year. */
export function formatRelativeDay(when: When, now: Date): string {
  const sameYear = dayOf(when).slice(0, 4) === dayOf(now).slice(0, 4);
  return NEAR_DAYS[daysUntil(when, now)] ?? formatDay(when, sameYear ? 'EEE d MMM' : undefined);
}

/** For a list row: "10:05" today, then "Yesterday", "Sat" within the week, then the date. */
export function formatRecent(when: When, now: Date): string {
  const daysAgo = -daysUntil(when, now);
  if (daysAgo <= 0) return formatTime(when);
  return daysAgo > 1 && daysAgo < 7 ? formatDay(when, 'EEE') : formatRelativeDay(when, now);
}

/** A countdown in its two largest units: "2d 4h", "3h 20m", "1m 05s". */
export function formatTimeLeft(until: When, now: Date): string {
  const left = Math.max(0, new Date(until).getTime() - now.getTime());
  const days = Math.floor(left / DAY_MS);
  const hours = Math.floor((left % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((left % HOUR_MS) / MINUTE_MS);
  if (days > 0) return `${days}d ${hours}h`;
  if (hours > 0) return `${hours}h ${minutes}m`;
  return `${minutes}m ${twoDigits(Math.floor((left % MINUTE_MS) / SECOND_MS))}s`;
}
