import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool } from '../../server/src/platform/pool';

const FOLLOW_EVERY_MS = 100;

/** Real time plus the offset in the database, which any process may move. */
async function watchClock(pool: Pool, log: Logger) {
  let offsetMs = 0;

  async function read() {
    const { rows } = await pool.query<{ offset_ms: string }>('select offset_ms from dev.clock');
    offsetMs = Number(rows[0]!.offset_ms);
  }
  // One read at a time, or a slow one could put an old offset back.
  let latestRead = read();
  const refresh = () => (latestRead = latestRead.then(read, read));
  await latestRead;

  const timer = setInterval(() => {
    refresh().catch((err) => log.debug({ err }, 'could not read the clock'));
  }, FOLLOW_EVERY_MS);

  return {
    now: () => new Date(Date.now() + offsetMs),
    /** Catches up at once. */
    refresh,
    async close() {
      clearInterval(timer);
      await Promise.allSettled([latestRead]);
    },
  };
}

/** The clock of a process that hosts the stand-ins. */
export async function openMovableClock(pool: Pool, log: Logger) {
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('dev.clock'));
    create schema if not exists dev;
    create table if not exists dev.clock as select 0::bigint as offset_ms`);
  const clock = await watchClock(pool, log);
  return {
    ...clock,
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

/** The same clock, for a server in another process. */
export async function followClock(databaseUrl: string, log: Logger) {
  const pool = createPool(databaseUrl, log, 1);
  const clock = await watchClock(pool, log);
  return { ...clock, close: () => clock.close().then(() => pool.end()) };
}
