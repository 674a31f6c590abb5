import type { PoolClient } from 'pg';

const waitForNextTick = () => new Promise((resolve) => process.nextTick(resolve));

/** Tracks the statements that a transaction has sent on `client` without awaiting them. */
export function createPipeline(client: PoolClient) {
  const { stream } = client.connection;
  const results: Promise<unknown>[] = [];

  /** Rejects with the error of the first statement that failed. */
  const waitForResults = () => Promise.all(results);

  /** `sendStatement` must send exactly one statement, synchronously. */
  function deferStatement(sendStatement: () => Promise<unknown>) {
    // The statements of one tick go out in one system call.
    stream.cork();
    process.nextTick(() => stream.uncork());

    const result = sendStatement();
    // Not an unhandled rejection: `waitForResults` reports it.
    result.catch(() => {});
    results.push(result);
  }

  /** If a deferred statement fails, PostgreSQL turns the COMMIT into a rollback and this rejects. */
  async function commitTransaction() {
    stream.cork();
    try {
      // PostgreSQL can't know of a statement that failed before it was sent, as when a value is
      // missing. That failure involves no I/O, so it rejects before the next tick.
      await Promise.race([waitForResults(), waitForNextTick()]);
      deferStatement(() => client.query('commit'));
    } finally {
      stream.uncork();
    }
    await waitForResults();
  }

  return { deferStatement, commitTransaction, waitForResults };
}

/**
 * `Promise.all` for steps that share a round trip in a transaction. It waits for every step, so none
 * outlives the transaction, and rejects with the first one's error, which is the cause of the rest.
 */
export async function waitForSteps<Steps extends unknown[] | []>(steps: Steps) {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
