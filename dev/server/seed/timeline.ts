import {
  addLagosDays,
  after,
  HOUR_MS,
  lagosDay,
  MINUTE_MS,
  startOfLagosDay,
} from '@zagaye/contract';

type Step = () => Promise<unknown>;

/** The cast signs up at the start of the day this many days ago. */
const HISTORY_DAYS = 30;

export function createTimeline(end: Date) {
  const day = (daysAgo: number) => addLagosDays(lagosDay(end), -daysAgo);
  const planned: { daysAgo: number; sinceMidnightMs: number; step: Step }[] = [];

  return {
    start: startOfLagosDay(day(HISTORY_DAYS)),
    day,

    at(daysAgo: number, time: string, step: Step) {
      const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
      if (!(daysAgo >= 0 && daysAgo <= HISTORY_DAYS && hours < 24 && minutes < 60)) {
        throw new Error(`${time}, ${daysAgo} days ago, is not on the seed's timeline`);
      }
      planned.push({ daysAgo, sinceMidnightMs: hours * HOUR_MS + minutes * MINUTE_MS, step });
    },

    /** Oldest first. Today's are squeezed into as much of the day as has passed. */
    steps() {
      const ordered = planned.toSorted(
        (a, b) => b.daysAgo - a.daysAgo || a.sinceMidnightMs - b.sinceMidnightMs,
      );
      const passedMs = end.getTime() - startOfLagosDay(day(0)).getTime();
      const squeeze = Math.min(1, passedMs / (ordered.at(-1)?.sinceMidnightMs || 1));
      return ordered.map(({ daysAgo, sinceMidnightMs, step }) => ({
        time: after(startOfLagosDay(day(daysAgo)), sinceMidnightMs * (daysAgo === 0 ? squeeze : 1)),
        step,
      }));
    },
  };
}
