import { after, DAY_MS, HOUR_MS, lagosDay, startOfLagosDay } from '@zagaye/contract';
import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Context } from './context';
import { Refusal } from './refusal';
import { rateLimits } from './tables';

/** How much of something one key may use in an hour or a Lagos day. */
export interface Allowance {
  name: string;
  points: number;
  per: 'hour' | 'day';
  /** The refusal. It names the limit. */
  message: string;
}

// The library only counts. It keeps real time, so our clock's window goes in the key.
export const createLimiter = (pool: Pool) =>
  new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    points: Number.MAX_SAFE_INTEGER,
    duration: DAY_MS / 1000,
  });

function currentWindow(ctx: Context, { name, per }: Allowance, key: string) {
  const now = ctx.clock.now();
  const end =
    per === 'day'
      ? after(startOfLagosDay(lagosDay(now)), DAY_MS)
      : after(now, HOUR_MS - (now.getTime() % HOUR_MS));
  return { counter: `${name}:${key}:${end.getTime()}`, until: end.toISOString() };
}

/**
 * Uses up points, or refuses and uses none. It returns a function that gives them back.
 * It takes a connection of its own, so call it outside any transaction.
 */
export async function spendAllowance(ctx: Context, allowance: Allowance, key: string, points = 1) {
  const { counter, until } = currentWindow(ctx, allowance, key);
  const giveBack = async () => void (await ctx.limiter.reward(counter, points));

  const { consumedPoints } = await ctx.limiter.consume(counter, points);
  if (consumedPoints <= allowance.points) return giveBack;
  await giveBack();
  throw new Refusal('rate_limited', allowance.message, { until });
}
