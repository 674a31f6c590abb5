import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
} from 'graphile-worker';
import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from '../ports/clock';
import type { Context } from './context';

/**
 * Acts on whatever its rows say is due, so a missed run loses nothing. Several processes may run
 * one at the same time: lock each row and check it again.
 */
export interface Sweep {
  name: string;
  /** A cron pattern in UTC. Every minute if left out. */
  schedule?: string;
  /** Does one batch and returns how many rows it dealt with. It is called until that is none. */
  run(ctx: Context): Promise<number>;
}

const TICK_MS = 250;
const RESTART_AFTER_MS = 1_000;

/** Acts on a sweep's rows in turn, so that one that fails holds up no other. Counts those done. */
export async function forEachDue<Row>(
  ctx: Context,
  rows: Row[],
  act: (row: Row) => Promise<unknown>,
): Promise<number> {
  let done = 0;
  for (const row of rows) {
    await act(row).then(
      () => done++,
      (err) => ctx.log.error({ err, row }, 'a sweep could not deal with a row'),
    );
  }
  return done;
}

/** Has a sweep run at this time, without waiting for its next turn. */
export function wake(ctx: Context, sweepName: string, at = ctx.clock.now()) {
  ctx.afterCommit(() => ctx.queueSweep(sweepName, at));
}

/** Wakes that fall in one tick share a job, so a rush of payments queues only a few. */
export function createSweepQueue(db: NodePgDatabase, clock: Clock): Context['queueSweep'] {
  const justQueued = new Set<string>();
  return async (name, at) => {
    // The worker keeps real time.
    const waitMs = Math.max(0, at.getTime() - clock.now().getTime());
    const tick = Math.floor((Date.now() + waitMs) / TICK_MS) + 1;
    const key = `${name}:${tick}`;
    if (justQueued.has(key)) return;
    justQueued.add(key);
    setTimeout(() => justQueued.delete(key), TICK_MS).unref();
    await db.execute(
      sql`select graphile_worker.add_job(${name}, run_at => ${new Date(tick * TICK_MS)}, job_key => ${key}, max_attempts => 1)`,
    );
  };
}

const workerOptions = (pgPool: Pool, log: Logger) => ({
  pgPool,
  noHandleSignals: true,
  logger: new WorkerLogger(() => (level, message) => {
    if (level === 'error') log.warn(message);
  }),
});

export const migrateSweepQueue = (pool: Pool, log: Logger) =>
  runMigrations(workerOptions(pool, log));

export function createSweeper(ctx: Context, sweeps: Sweep[]) {
  const latestRuns = new Map<Sweep, Promise<number>>();
  let stopping = false;

  /** Queues behind a run in progress, so that "nothing left" is true when it returns. */
  function drain(sweep: Sweep): Promise<number> {
    const untilEmpty = async () => {
      let total = 0;
      for (let count; !stopping && (count = await sweep.run(ctx)) > 0;) total += count;
      return total;
    };
    const next = (latestRuns.get(sweep) ?? Promise.resolve(0)).then(untilEmpty, untilEmpty);
    latestRuns.set(sweep, next);
    return next;
  }

  const taskFor = (sweep: Sweep) => async () => {
    await drain(sweep).catch((err) => ctx.log.error({ err, sweep: sweep.name }, 'a sweep failed'));
  };

  return {
    /** Runs the every-minute sweeps until none finds work. */
    async runDue() {
      const frequent = sweeps.filter((sweep) => !sweep.schedule);
      for (let busy = true; busy;) {
        busy = false;
        for (const sweep of frequent) busy = (await drain(sweep)) > 0 || busy;
      }
    },

    /** Starts the worker, and returns the function that stops it after its current batch. */
    async start(pool: Pool) {
      const launch = () =>
        run({
          ...workerOptions(pool, ctx.log),
          concurrency: 3,
          pollInterval: 2 * TICK_MS,
          // Unbatched, a connection lost as a job ends is an unhandled rejection, which ends the
          // process. Batched, it only stops the worker.
          preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
          taskList: Object.fromEntries(sweeps.map((sweep) => [sweep.name, taskFor(sweep)])),
          parsedCronItems: parseCronItems(
            sweeps.map(({ name, schedule = '* * * * *' }) => ({ task: name, match: schedule })),
          ),
        });

      let askToStop: () => void;
      const askedToStop = new Promise<void>((resolve) => (askToStop = resolve));

      async function keepRunning(runner: Runner | void) {
        for (;;) {
          await Promise.race([runner?.promise, askedToStop]);
          if (!stopping) await Promise.race([sleep(RESTART_AFTER_MS), askedToStop]);
          // It refuses only if it has stopped already.
          if (stopping) return runner?.stop().catch(() => {});
          runner = await launch().catch((err) => ctx.log.warn({ err }, 'the sweeps are stopped'));
        }
      }

      const stopped = keepRunning(await launch());
      return async () => {
        stopping = true;
        askToStop();
        await stopped;
      };
    },
  };
}
