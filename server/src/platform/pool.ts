import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

const MIGRATION_LOCK = 0x5a616761;
// The default cost models a spinning disk, and has the planner scan a table to join a page of rows.
const SET_PLANNER_COST = 'set random_page_cost = 1.1';

export function createPool(databaseUrl: string, log: Logger, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max,
    application_name: 'zagaye',
    // Sends a statement without waiting for the previous result, which `Statement.defer` relies on.
    pipeline: true,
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
