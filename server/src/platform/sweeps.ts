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
  /** Sweeps with a run that is queued but has not started. */
  const queuedSweeps = new Set<Sweep>();
  let isStopping = false;

  /** Runs `sweep` until it finds no rows, after any run in progress. Returns the row count. */
  function drainSweep(sweep: Sweep): Promise<number> {
    const runUntilEmpty = async () => {
      queuedSweeps.delete(sweep);
      let total = 0;
      for (let count; !isStopping && (count = await sweep.run(ctx)) > 0;) total += count;
      return total;
    };
    queuedSweeps.add(sweep);
    const next = (latestRuns.get(sweep) ?? Promise.resolve(0)).then(runUntilEmpty, runUntilEmpty);
    latestRuns.set(sweep, next);
    return next;
  }

  /**
   * The task does not await the run. Otherwise the jobs of one slow sweep would occupy every worker
   * slot and block the other sweeps.
   */
  const createTask = (sweep: Sweep) => () => {
    if (queuedSweeps.has(sweep)) return;
    drainSweep(sweep).catch((err) => ctx.log.error({ err, sweep: sweep.name }, 'a sweep failed'));
  };

  return {
    /** Runs the every-minute sweeps until none finds work. */
    async runDue() {
      const frequent = sweeps.filter((sweep) => !sweep.schedule);
      for (let busy = true; busy;) {
        busy = false;
        for (const sweep of frequent) busy = (await drainSweep(sweep)) > 0 || busy;
      }
    },

    /** Starts the worker. The returned function stops it and awaits the batches in progress. */
    async start(pool: Pool) {
      const startRunner = () =>
        run({
          ...workerOptions(pool, ctx.log),
          concurrency: 3,
          pollInterval: 2 * TICK_MS,
          // Unbatched, a connection lost as a job ends is an unhandled rejection, which ends the
          // process. Batched, it only stops the worker.
          preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
          taskList: Object.fromEntries(sweeps.map((sweep) => [sweep.name, createTask(sweep)])),
          parsedCronItems: parseCronItems(
            sweeps.map(({ name, schedule = '* * * * *' }) => ({ task: name, match: schedule })),
          ),
        });

      let requestStop: () => void;
      const stopRequested = new Promise<void>((resolve) => (requestStop = resolve));

      async function superviseRunner(runner: Runner | void) {
        for (;;) {
          await Promise.race([runner?.promise, stopRequested]);
          if (!isStopping) await Promise.race([sleep(RESTART_AFTER_MS), stopRequested]);
          // `stop` rejects only if the runner has already stopped.
          if (isStopping) return runner?.stop().catch(() => {});
          runner = await startRunner().catch((err) =>
            ctx.log.warn({ err }, 'the sweeps are stopped'),
          );
        }
      }

      const runnerStopped = superviseRunner(await startRunner());
      return async () => {
        isStopping = true;
        requestStop();
        await runnerStopped;
        await Promise.allSettled(latestRuns.values());
      };
    },
  };
}
