import DataLoader from 'dataloader';
import type { Pool, PoolClient } from 'pg';
import type { Context } from './context';
import { type BuildStatement, databaseOn, statement, type Values } from './database';

type RunQuery = (client: PoolClient) => Promise<unknown>;

const MAX_BATCH_SIZE = 32;

const batchers = new WeakMap<Pool, DataLoader<RunQuery, unknown>>();

/** Returns the result or the error of each of `queries`. They go out in one system call. */
async function runBatch(pool: Pool, queries: readonly RunQuery[]) {
  const client = await pool.connect();
  client.connection.stream.cork();
  const pending = queries.map((runQuery) => runQuery(client).catch((error: Error) => error));
  client.connection.stream.uncork();

  const results = await Promise.all(pending);
  // As `pool.query` does, it discards a connection that returned an error.
  client.release(results.some((result) => result instanceof Error));
  return results;
}

function getBatcher(pool: Pool) {
  if (!batchers.has(pool)) {
    const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate };
    batchers.set(pool, new DataLoader((queries) => runBatch(pool, queries), options));
  }
  return batchers.get(pool)!;
}

/**
 * A `statement` for a short read that takes no lock. Outside a transaction, the lookups of one turn
 * of the event loop share a connection and a round trip.
 */
export function createLookup<Result>(build: BuildStatement<Result>) {
  const execute = statement(build);
  return (ctx: Context, values: Values) => {
    if ('inTransaction' in ctx) return execute(ctx, values);
    const runQuery: RunQuery = async (client) => execute({ db: databaseOn(client) }, values);
    return getBatcher(ctx.pool).load(runQuery) as Promise<Result>;
  };
}
