import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { socketAttachments } from './tables';

/**
 * Carries events between server processes. Whatever is sent while its listening connection is
 * down is lost, so `onGap` is called each time that it gets a new one.
 */
export function createRelay(pool: Pool, log: Logger, onGap: () => void) {
  let hasListener = false;
  let hadListener = false;

  async function connect(): Promise<PoolClient> {
    // The library asks twice if a connection drops as it opens. Two would double every event.
    if (hasListener) return new Promise(() => {});
    hasListener = true;
    const client = await pool.connect().catch((error: unknown) => {
      hasListener = false;
      throw error;
    });
    // The library never gives a dead connection back, and a few of those would fill the pool.
    client.once('end', () => {
      hasListener = false;
      client.release(true);
    });
    if (hadListener) onGap();
    hadListener = true;
    return client;
  }

  return createAdapter({ connect, query: pool.query.bind(pool) } as Pool, {
    tableName: getTableName(socketAttachments),
    errorHandler: (err) => log.warn({ err }, 'could not relay an event'),
  });
}
