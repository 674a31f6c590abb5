import { rm } from 'node:fs/promises';
import type pg from 'pg';
import { createDatabaseIfMissing, databaseName, withConnection } from './database';
import { mediaFolderOf } from './dev-server';
import { SetupError } from './setup-error';

async function inspect(client: pg.Client) {
  const { rows } = await client.query<{ name: string }>(
    `select schemaname || '.' || relname as name from pg_stat_user_tables`,
  );
  const tables = new Set(rows.map((row) => row.name));
  if (tables.has('dev.seed_finished')) return 'seeded';
  if (tables.has('dev.seed_started')) return 'half seeded';
  if (!tables.has('dev.clock')) return tables.size === 0 ? 'empty' : 'foreign';
  const used = tables.has('public.users') && (await client.query('table users limit 1')).rowCount;
  return used ? 'used' : 'empty';
}

async function wipe(client: pg.Client, url: string) {
  await rm(mediaFolderOf(url), { recursive: true, force: true });
  await client.query(`
    drop schema if exists public, drizzle, graphile_worker, practice_bank, dev cascade;
    create schema public`);
}

/**
 * Creates the database if it is missing, throws away a seed that was interrupted, and runs `seed`
 * if nobody has signed up yet. Returns whether the database holds the sample market.
 */
export async function prepareDatabase(
  url: string,
  seed?: () => Promise<unknown>,
): Promise<boolean> {
  await createDatabaseIfMissing(url);
  return withConnection(url, async (client) => {
    // A second run waits here, so that it never takes a seed in progress for an interrupted one.
    await client.query(`select pg_advisory_lock(hashtext('dev.seed'))`);
    const state = await inspect(client);
    if (state === 'foreign') {
      throw new SetupError(
        `The database "${databaseName(url)}" holds tables that a dev run didn't make: name a new one in DATABASE_URL.`,
      );
    }
    if (state === 'half seeded') await wipe(client, url);
    if (state === 'seeded' || state === 'used' || !seed) return state === 'seeded';

    await client.query('create schema if not exists dev; create table dev.seed_started ()');
    await seed();
    await client.query('alter table dev.seed_started rename to seed_finished');
    return true;
  });
}
