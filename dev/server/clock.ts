import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../../server/src/platform/database';

const FOLLOW_EVERY_MS = 100;

/** Real time plus the offset in the database, as last read. */
async function readClock(pool: Pool) {
  let offsetMs = 0;
  const clock = {
    now: () => new Date(Date.now() + offsetMs),
    async refresh() {
      const { rows } = await pool.query<{ offset_ms: string }>('select offset_ms from dev.clock');
      offsetMs = Number(rows[0]!.offset_ms);
    },
  };
  await clock.refresh();
  return clock;
}

/** The clock of the process that hosts the stand-ins. */
export async function openMovableClock(pool: Pool) {
  await pool.query(`
    create schema if not exists dev;
    create table if not exists dev.clock as select 0::bigint as offset_ms`);
  const clock = await readClock(pool);
  return {
    now: clock.now,
    async advance(ms: number) {
      await pool.query('update dev.clock set offset_ms = offset_ms + $1', [Math.round(ms)]);
      await clock.refresh();
    },
    /** Without a time, it returns to real time. */
    async moveTo(time?: Date) {
      const offsetMs = time ? time.getTime() - Date.now() : 0;
      await pool.query('update dev.clock set offset_ms = $1', [offsetMs]);
      await clock.refresh();
    },
  };
}

export type MovableClock = Awaited<ReturnType<typeof openMovableClock>>;

/** The same clock, for a server in another process. `refresh` catches up at once. */
export async function followClock(databaseUrl: string, log: Logger) {
  const pool = createPool(databaseUrl, log, 1);
  const clock = await readClock(pool);
  const timer = setInterval(() => {
    clock.refresh().catch((err) => log.warn({ err }, 'could not read the clock'));
  }, FOLLOW_EVERY_MS);
  return {
    ...clock,
    async close() {
      clearInterval(timer);
      await pool.end();
    },
  };
}
