import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import type { Pool, PoolClient } from 'pg';
import type { Context } from './context';
import { createNotifyQueue } from './notify-queue';
import { socketAttachments } from './tables';

export type RelayContext = Pick<Context, 'pool' | 'log' | 'afterCommit'>;

// The statement that the adapter runs for each event.
const NOTIFY_STATEMENT = 'SELECT pg_notify($1, $2)';

/**
 * Relays events between server processes. Events published while its LISTEN connection is down
 * are lost, so `onGap` is called after each reconnection.
 */
export function createRelay({ pool, log, afterCommit }: RelayContext, onGap: () => void) {
  const logError = (err: unknown) => log.warn({ err }, 'could not relay an event');
  const enqueueNotification = createNotifyQueue(pool, logError);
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

  // The adapter waits for its NOTIFY before it emits to local sockets, so that is only queued.
  async function runQuery(text: string, values: [string, string]) {
    if (text !== NOTIFY_STATEMENT) return pool.query(text, values);
    afterCommit(() => enqueueNotification(...values));
  }

  return createAdapter({ connect, query: runQuery } as Pool, {
    tableName: getTableName(socketAttachments),
    errorHandler: logError,
  });
}
