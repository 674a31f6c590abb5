import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@zagaye/contract';
import type { Logger } from 'pino';
import { createExpressServer } from '../../server/src/platform/express-server';
import { createPool } from '../../server/src/platform/pool';
import { WEBHOOK_PATH } from '../../server/src/platform/http';
import { Refusal } from '../../server/src/platform/refusal';
import { openPracticeBank } from './bank/practice-bank';
import { openMovableClock } from './clock';
import { createConsoleApp } from './console/app';

/** A server that the stand-ins serve. It can be in this process, or stand for one in another. */
interface AttachedServer {
  url: string;
  runDue(): Promise<void>;
  audit(): Promise<string[]>;
}

interface StandInOptions {
  databaseUrl: string;
  log: Logger;
  /** A free one if left out. */
  port?: number;
  connections?: number;
}

export const LOOPBACK = '127.0.0.1';

/** Starts the practice bank, the inboxes, the clock and the console. Add each server to `servers`. */
export async function startStandIns(options: StandInOptions) {
  const { databaseUrl, log, port = 0, connections = 8 } = options;
  const servers = new Set<AttachedServer>();
  let turn = 0;

  function nextServer() {
    const server = [...servers][turn++ % servers.size];
    if (!server) throw new Refusal('service_unavailable', 'No server is running.');
    return server;
  }

  const pool = createPool(databaseUrl, log, connections);
  const clock = await openMovableClock(pool, log);
  const bank = await openPracticeBank(pool, clock, () => nextServer().url + WEBHOOK_PATH);

  /** Runs what is due on both sides until neither has anything left. */
  async function settle() {
    await bank.runDue();
    do {
      for (const server of servers) await server.runDue();
    } while ((await bank.runDue()) > 0);
  }

  const audit = () => nextServer().audit();
  const app = createConsoleApp({ bank, clock, log, settle, audit });
  // Callers close their own idle connections, so none is closed under a request that is on its way.
  const http = createExpressServer(app, { keepAliveTimeout: 0 });
  await once(http.listen(port, LOOPBACK), 'listening');

  let latestTick: Promise<unknown> = Promise.resolve();
  const ticker = setInterval(() => {
    latestTick = bank.runDue().catch((err) => log.warn({ err }, "the bank's due work failed"));
  }, SECOND_MS);

  return {
    url: `http://${LOOPBACK}:${(http.address() as AddressInfo).port}`,
    servers,
    bank,
    clock,
    settle,
    async close() {
      clearInterval(ticker);
      http.close().closeAllConnections();
      await Promise.all([latestTick, clock.close()]);
      await pool.end();
    },
  };
}
