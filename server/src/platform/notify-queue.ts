import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';

// Only other servers wait: the relay delivers to this server's sockets at once.
const BATCH_WINDOW_MS = 20;

const NOTIFY_BATCH = {
  name: 'notify_batch',
  text: `select count(pg_notify($1, payload)) from unnest(string_to_array($2, E'\\n')) payload`,
};

/**
 * Returns a function that queues a PostgreSQL notification, and resolves when the queue is empty.
 * Notifications go out in order, in batches. `payload` must not contain a newline.
 */
export function createNotifyQueue(pool: Pool, onError: (error: unknown) => void) {
  const batches: { channel: string; payloads: Set<string> }[] = [];
  let sending: Promise<void> | undefined;

  async function sendBatches() {
    await sleep(BATCH_WINDOW_MS);
    while (batches.length > 0) {
      const { channel, payloads } = batches.shift()!;
      await pool.query(NOTIFY_BATCH, [channel, [...payloads].join('\n')]).catch(onError);
    }
    sending = undefined;
  }

  return (channel: string, payload: string) => {
    const last = batches.at(-1);
    // PostgreSQL drops a payload that repeats within a transaction, so a repeat starts a batch.
    if (last?.channel === channel && !last.payloads.has(payload)) last.payloads.add(payload);
    else batches.push({ channel, payloads: new Set([payload]) });
    return (sending ??= sendBatches());
  };
}
