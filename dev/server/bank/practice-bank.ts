import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after } from '@zagaye/contract';
import type { Pool } from 'pg';
import type { Clock } from '../../../server/src/ports/clock';
import { createAccounts } from './accounts';
import { createBooks } from './books';
import { createFaults } from './faults';
import { createRegistry } from './registry';
import { DELAY_MS } from './terms';
import { createWebhooks } from './webhooks';

/** The stand-in for the partner and the identity registry. `webhookAddress` is asked at each delivery. */
export async function openPracticeBank(pool: Pool, clock: Clock, webhookAddress: () => string) {
  await pool.query(await readFile(path.join(__dirname, 'schema.sql'), 'utf8'));

  const faults = createFaults();
  const accounts = createAccounts(pool);
  const books = createBooks(pool);
  const registry = createRegistry(pool);
  const webhooks = createWebhooks(clock, faults, webhookAddress);

  async function finishDue() {
    let count = await webhooks.sendDue();
    for (const desk of [registry, accounts, books]) {
      const events = await desk.finishDue(clock.now());
      for (const event of events) await webhooks.send(event);
      count += events.length;
    }
    return count;
  }
  let latestRun = Promise.resolve(0);

  return {
    faults,
    accounts,
    books,
    registry,
    webhooks,
    afterDelay: () => after(clock.now(), DELAY_MS),
    /** Waits its turn, does what is due, and returns how much that was. */
    runDue: () => (latestRun = latestRun.then(finishDue, finishDue)),
  };
}

export type PracticeBank = Awaited<ReturnType<typeof openPracticeBank>>;
