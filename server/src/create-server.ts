import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { Logger } from 'pino';
import { authenticate } from './accounts/sessions';
import { assembleAreas } from './areas';
import { createLimiter } from './platform/allowance';
import { auditAreas, dailyAudit } from './platform/audit';
import type { Context } from './platform/context';
import { databaseOn } from './platform/database';
import { createExpressServer } from './platform/express-server';
import { createHashPool, type HashWorkerEntry } from './platform/hash-pool';
import { serveHttp } from './platform/http';
import { trackInFlightWork } from './platform/in-flight';
import { createPool, migrateDatabase } from './platform/pool';
import { createSocketServer, serveSockets } from './platform/realtime';
import { createSweeper, createSweepQueue, migrateSweepQueue } from './platform/sweeps';
import type { Ports } from './ports';

export interface ServerOptions extends Ports {
  databaseUrl: string;
  migrationsFolder: string;
  hashWorker: HashWorkerEntry;
  secret: string;
  log: Logger;
  /** How many proxies stand between a phone and this process. */
  trustedProxies?: number;
  /** The size of the connection pool for requests. Sockets get half as many again. */
  connections?: number;
}

// The job queue and the event relay each keep one connection listening.
const BACKGROUND_CONNECTIONS = 4;
// Above the usual 60 s idle timeout of a proxy, which must close first to avoid spurious 502s.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Migrates the database and assembles the server. Nothing is served or swept until `listen`. */
export async function createServer({
  databaseUrl,
  migrationsFolder,
  hashWorker,
  trustedProxies = 0,
  connections = 10,
  ...given
}: ServerOptions) {
  const { log, clock } = given;
  const pool = createPool(databaseUrl, log, connections);
  // A separate pool, so that messages never queue behind payments that are waiting for a row lock.
  const socketPool = createPool(databaseUrl, log, Math.ceil(connections / 2));
  const backgroundPool = createPool(databaseUrl, log, BACKGROUND_CONNECTIONS);
  await migrateDatabase(pool, migrationsFolder, () => migrateSweepQueue(backgroundPool, log));

  const app = express().set('trust proxy', trustedProxies).set('etag', false);
  const http = createExpressServer(app, { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  const inFlight = trackInFlightWork(http);
  const db = databaseOn(pool);
  const runningEffects = new Set<Promise<unknown>>();
  function runEffect(effect: () => unknown) {
    const running = (async () => effect())()
      .catch((err) => log.warn({ err }, 'a step after a commit failed'))
      .finally(() => runningEffects.delete(running));
    runningEffects.add(running);
  }
  const ctx: Context = {
    ...given,
    db,
    pool,
    io: createSocketServer(http, { pool: backgroundPool, log, afterCommit: runEffect }),
    limiter: createLimiter(pool),
    hashPool: createHashPool(hashWorker, log),
    queueSweep: createSweepQueue(db, clock),
    trackTask: inFlight.trackTask,
    afterCommit: runEffect,
  };

  const areas = assembleAreas();
  serveHttp(app, ctx, areas, authenticate);
  serveSockets({ ...ctx, pool: socketPool, db: databaseOn(socketPool) }, areas, authenticate);
  const sweeper = createSweeper(ctx, [
    ...areas.flatMap((area) => area.sweeps ?? []),
    dailyAudit(areas),
  ]);
  let stopSweeping: (() => Promise<void>) | undefined;

  return {
    ctx,
    audit: () => auditAreas(ctx, areas),

    /** Does all that is due now, with whatever follows from it. */
    async runDue() {
      await Promise.all(runningEffects);
      await sweeper.runDue();
      await Promise.all(runningEffects);
    },

    /** Returns the port, which the system picks if asked for 0. */
    async listen(port: number, host?: string): Promise<number> {
      await once(http.listen(port, host), 'listening');
      stopSweeping = await sweeper.start(backgroundPool);
      return (http.address() as AddressInfo).port;
    },

    /** Stops listening, disconnects sockets, and waits for requests, messages and jobs in flight. */
    async close() {
      http.close();
      await Promise.all([ctx.io.close(), inFlight.drain(), Promise.resolve(stopSweeping?.())]);
      await Promise.all(runningEffects);
      await Promise.all([pool.end(), socketPool.end(), backgroundPool.end(), ctx.hashPool.close()]);
    },
  };
}
