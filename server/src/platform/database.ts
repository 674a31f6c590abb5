import { type Placeholder, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Context, Tx } from './context';
import { createPipeline } from './pipeline';

const UNIQUE_VIOLATION = '23505';
const DEADLOCK = '40P01';

const databaseErrorIn = (error: unknown) =>
  error instanceof Error && error.cause instanceof pg.DatabaseError ? error.cause : undefined;

const handles = new WeakMap<pg.Pool | pg.PoolClient, NodePgDatabase>();

/** One lasting handle a connection, so that its prepared statements outlive a transaction. */
export function databaseOn(connection: pg.Pool | pg.PoolClient): NodePgDatabase {
  if (!handles.has(connection))
    handles.set(connection, drizzle(connection, { casing: 'snake_case' }));
  return handles.get(connection)!;
}

async function runTransaction<T>(ctx: Context, work: (tx: Tx) => Promise<T>): Promise<T> {
  const client = await ctx.pool.connect();
  const pipeline = createPipeline(client);
  const effects: (() => unknown)[] = [];
  const tx: Tx = {
    ...ctx,
    db: databaseOn(client),
    afterCommit: (effect) => effects.push(effect),
    deferStatement: pipeline.deferStatement,
    inTransaction: true,
  };

  let result: T;
  try {
    pipeline.deferStatement(() => client.query('begin'));
    result = await work(tx);
    await pipeline.commitTransaction();
  } catch (error) {
    await client.query('rollback').then(() => client.release(), client.release);
    // A deferred statement that failed is the cause of any later error.
    await pipeline.waitForResults();
    throw error;
  }
  client.release();

  // An effect can register further effects.
  tx.afterCommit = ctx.afterCommit;
  for (const effect of effects) ctx.afterCommit(effect);
  return result;
}

/** Runs `work` in a transaction, or in the caller's if one is open. Call nothing outside from it. */
export async function transaction<T>(ctx: Context | Tx, work: (tx: Tx) => Promise<T>): Promise<T> {
  if ('inTransaction' in ctx) return work(ctx);
  try {
    return await runTransaction(ctx, work);
  } catch (error) {
    // A reversal or a deletion can't always keep to the lock order. The loser goes again.
    if (databaseErrorIn(error)?.code !== DEADLOCK) throw error;
    ctx.log.warn({ err: error }, 'a transaction lost a deadlock');
    return runTransaction(ctx, work);
  }
}

export type Values = Record<string, unknown>;
interface Prepared<Result> {
  execute(values: Values): Promise<Result>;
}

export type BuildStatement<Result> = (db: NodePgDatabase) => {
  prepare(name: string): Prepared<Result>;
};

export interface Statement<Result> {
  (ctx: Pick<Context, 'db'>, values: Values): Promise<Result>;
  /**
   * Sends a write without waiting for its result, so that locks are not held over a round trip.
   * Later statements see the write, and its failure fails the transaction. `onCommit` can emit
   * events, but must not query through `tx`.
   */
  defer(tx: Tx, values: Values, onCommit?: (result: Result) => void): void;
}

let statementCount = 0;

/** A hot query, built and planned once a connection. Its values are `sql.placeholder`s. */
export function statement<Result>(build: BuildStatement<Result>): Statement<Result> {
  const name = `statement_${++statementCount}`;
  const prepared = new WeakMap<NodePgDatabase, Prepared<Result>>();

  function execute({ db }: Pick<Context, 'db'>, values: Values) {
    if (!prepared.has(db)) prepared.set(db, build(db).prepare(name));
    return prepared.get(db)!.execute(values);
  }

  function defer(tx: Tx, values: Values, onCommit?: (result: Result) => void) {
    let result: Result;
    tx.deferStatement(async () => (result = await execute(tx, values)));
    if (onCommit) tx.afterCommit(() => onCommit(result));
  }

  return Object.assign(execute, { defer });
}

/** Whether a failed query broke the unique constraint or index of this name. */
export function violatesUnique(error: unknown, constraint: string): boolean {
  const cause = databaseErrorIn(error);
  return cause?.code === UNIQUE_VIOLATION && cause.constraint === constraint;
}

/** A placeholder for each of these keys, named after it: the values of a prepared insert. */
export const placeholders = <Key extends string>(...keys: Key[]) =>
  Object.fromEntries(keys.map((key) => [key, sql.placeholder(key)])) as Record<
    Key,
    Placeholder<Key>
  >;
