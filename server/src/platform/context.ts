import type { ClientEvents, ServerEvents } from '@zagaye/contract';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Server, Socket } from 'socket.io';
import type { Ports } from '../ports';
import type { HashPool } from './hash-pool';

export interface Caller {
  userId: string;
  sessionId: string;
  /** The code was right but the PIN has not been given yet. */
  locked: boolean;
}

/** Turns a bearer token into its caller, or refuses with the reason that the session ended. */
export type Authenticate = (ctx: Context, token: string) => Promise<Caller>;

type NoEvents = Record<never, never>;
export type SocketServer = Server<ClientEvents, ServerEvents, NoEvents, Caller>;
export type UserSocket = Socket<ClientEvents, ServerEvents, NoEvents, Caller>;

/** The first argument of nearly every server function. */
export interface Context extends Ports {
  db: NodePgDatabase;
  pool: Pool;
  io: SocketServer;
  log: Logger;
  limiter: RateLimiterPostgres;
  hashPool: HashPool;
  /** Keys every hash of a PIN, code, BVN or NIN. It is never in the database. */
  secret: string;
  /** Runs once the transaction has committed, or at once outside one. A failure is logged. */
  afterCommit(effect: () => unknown): void;
  /** Makes a shutdown wait for `task`, even if its client has disconnected. Returns `task`. */
  trackTask<Result>(task: Promise<Result>): Promise<Result>;
  /** Queues a run of a sweep. Use `wake`, which waits for the commit. */
  queueSweep(name: string, at: Date): Promise<void>;
}

/** A context whose `db` is inside one open transaction. */
export interface Tx extends Context {
  inTransaction: true;
  /** Sends a statement without waiting for its result. Use `Statement.defer`. */
  deferStatement(sendStatement: () => Promise<unknown>): void;
}
