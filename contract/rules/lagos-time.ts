export const LAGOS_ZONE = 'Africa/Lagos';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Lagos keeps UTC+1 all year, so days need no zone tables, which are slow on cheap phones.
const LAGOS_OFFSET_MS = HOUR_MS;

export const after = (time: Date, ms: number) => new Date(time.getTime() + ms);

/** The calendar day in Lagos, as YYYY-MM-DD. */
export const lagosDay = (time: Date) => after(time, LAGOS_OFFSET_MS).toISOString().slice(0, 10);

/** The hour in Lagos, 0 to 23. */
export const lagosHour = (time: Date) => after(time, LAGOS_OFFSET_MS).getUTCHours();

/** The moment that a YYYY-MM-DD day begins in Lagos. */
export const startOfLagosDay = (day: string) => new Date(Date.parse(day) - LAGOS_OFFSET_MS);

export const addLagosDays = (day: string, days: number) =>
  lagosDay(after(startOfLagosDay(day), days * DAY_MS));
