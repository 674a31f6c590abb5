import { availableParallelism } from 'node:os';
import type { hashSync, verifySync } from '@node-rs/argon2';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';

type HashArgs = Parameters<typeof hashSync>;
type VerifyArgs = Parameters<typeof verifySync>;
export type HashTask = { type: 'hash'; args: HashArgs } | { type: 'verify'; args: VerifyArgs };

/** The `hash-worker` module, and any Node options that a thread needs to load it. */
export interface HashWorkerEntry {
  filename: string;
  execArgv?: string[];
}

// One core is left to the event loop, which can't feed more than four threads.
const THREAD_COUNT = Math.min(4, Math.max(1, availableParallelism() - 1));
// Against other work on its core, a hash still gets about a tenth of the time.
const NICE_INCREMENT = 10;

/**
 * Runs argon2 on its own low-priority threads. On Node's thread pool, queued hashes would delay
 * gzip and file reads, and take CPU time from transactions that hold locks.
 */
export function createHashPool(workerEntry: HashWorkerEntry, log: Logger) {
  const pool = new Piscina<HashTask>({
    ...workerEntry,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: Infinity,
    niceIncrement: NICE_INCREMENT,
    // A thread has its next task at hand, so it never waits for the event loop.
    concurrentTasksPerWorker: 2,
    recordTiming: false,
  });
  pool.on('error', (err) => log.error({ err }, 'a hash worker failed'));

  return {
    createHash: (...args: HashArgs): Promise<string> => pool.run({ type: 'hash', args }),
    verifyHash: (...args: VerifyArgs): Promise<boolean> => pool.run({ type: 'verify', args }),
    close: () => pool.destroy(),
  };
}

export type HashPool = ReturnType<typeof createHashPool>;
