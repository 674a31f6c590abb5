import { devDatabaseUrl, siblingDatabase, withConnection } from '../../../dev/server/database';
import { prepareDatabase } from '../../../dev/server/prepare-database';
import type { Cast } from '../../../dev/server/seed/part';
import { playHistory } from '../../../dev/server/seed/play';
import { createLogger } from '../../../server/src/platform/log';

const getTemplateUrl = () => siblingDatabase(devDatabaseUrl(), process.env.SEED_DATABASE!);

/** Seeds the database that SEED_DATABASE names, unless an earlier run did. */
export async function prepareSeedTemplate() {
  const url = getTemplateUrl();
  await prepareDatabase(url, async () => {
    const accounts = await playHistory(url, createLogger('warn'));
    await withConnection(url, (client) =>
      client.query(
        'create table dev.seed_result as select $1::json as accounts, now() as ended_at',
        [accounts],
      ),
    );
  });
}

/** Returns the template's URL, its signed-in accounts, and the time at which its history ends. */
export async function readSeedTemplate() {
  const url = getTemplateUrl();
  const { rows } = await withConnection(url, (client) =>
    client.query<{ accounts: Cast; ended_at: Date }>('table dev.seed_result'),
  );
  return { url, accounts: rows[0].accounts, endedAt: rows[0].ended_at };
}
