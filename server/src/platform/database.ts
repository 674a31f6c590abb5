import { type Placeholder, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Context, Tx } from './context';

const MIGRATION_LOCK = 0x5a616761;
const UNIQUE_VIOLATION = '23505';
const DEADLOCK = '40P01';
// The default cost models a spinning disk, and has the planner scan a table to join a page of rows.
const SET_PLANNER_COST = 'set random_page_cost = 1.1';

const databaseErrorIn = (error: unknown) =>
  error instanceof Error && error.cause instanceof pg.DatabaseError ? error.cause : undefined;

export function createPool(databaseUrl: string, log: Logger, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max,
    application_name: 'zagaye',
    // Not a startup option, which a pooler such as PgBouncer would reject.
    onConnect: (client) => client.query(SET_PLANNER_COST),
  });
  // Without both listeners, a dropped connection would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'lost a database connection')),
  );
  return pool;
}

/** Servers that start together take turns, and the later ones find nothing left to do. */
export async function migrateDatabase(
  pool: pg.Pool,
  migrationsFolder: string,
  andThen: () => Promise<void>,
) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
    await andThen();
  } finally {
    // Closing the connection gives the lock back.
    client.release(true);
  }
}

const handles = new WeakMap<pg.Pool | pg.PoolClient, NodePgDatabase>();

/** One lasting handle a connection, so that its prepared statements outlive a transaction. */
export function databaseOn(connection: pg.Pool | pg.PoolClient): NodePgDatabase {
  if (!handles.has(connection))
    handles.set(connection, drizzle(connection, { casing: 'snake_case' }));
  return handles.get(connection)!;
}

async function runTransaction<T>(ctx: Context, work: (tx: Tx) => Promise<T>): Promise<T> {
  const client = await ctx.pool.connect();
  const effects: (() => unknown)[] = [];
  let result: T;
  try {
    await client.query('begin');
    result = await work({
      ...ctx,
      db: databaseOn(client),
      afterCommit: (effect) => effects.push(effect),
      inTransaction: true,
    });
    await client.query('commit');
  } catch (error) {
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
  client.release();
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

type Values = Record<string, unknown>;
interface Prepared<Result> {
  execute(values: Values): Promise<Result>;
}

let statementCount = 0;

/** A hot query, built and planned once a connection. Its values are `sql.placeholder`s. */
export function statement<Result>(
  build: (db: NodePgDatabase) => { prepare(name: string): Prepared<Result> },
) {
  const name = `statement_${++statementCount}`;
  const prepared = new WeakMap<NodePgDatabase, Prepared<Result>>();
  return ({ db }: Context, values: Values) => {
    if (!prepared.has(db)) prepared.set(db, build(db).prepare(name));
    return prepared.get(db)!.execute(values);
  };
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
