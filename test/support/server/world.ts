import { randomBytes } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { type BackendOptions, startBackend } from '../../../dev/server/backend';
import type { Faults } from '../../../dev/server/bank/faults';
import { createConsoleClient } from '../../../dev/server/client/console';
import {
  createClient,
  fund,
  newPhone,
  signUp,
  type SignUpDetails,
} from '../../../dev/server/client/member';
import {
  createDatabase,
  databaseName,
  devDatabaseUrl,
  dropDatabase,
  siblingDatabase,
  withConnection,
} from '../../../dev/server/database';
import { mediaFolderOf } from '../../../dev/server/dev-server';
import { createLogger } from '../../../server/src/platform/log';

export type WorldOptions = Pick<BackendOptions, 'port' | 'consolePort' | 'ports' | 'startAt'> & {
  /** The URL of a database to start from a copy of, with its uploads. */
  templateUrl?: string;
  /** SQL to restore into the empty database before the server migrates it. */
  sqlDump?: string;
};

/** A Tuesday, 09:00 in Lagos. The clock runs on from here. */
const WORLD_START = new Date('2030-03-05T09:00:00+01:00');
const ERROR_LEVEL = 50;

/** Creates a database on the server that DATABASE_URL names: empty, or a copy of `templateUrl`. */
export async function createScratchDatabase(templateUrl?: string) {
  const url = siblingDatabase(devDatabaseUrl(), `zagaye_test_${randomBytes(8).toString('hex')}`);
  await createDatabase(url, templateUrl && databaseName(templateUrl));
  if (templateUrl) await cp(mediaFolderOf(templateUrl), mediaFolderOf(url), { recursive: true });
  return {
    url,
    async drop() {
      await dropDatabase(url);
      await rm(mediaFolderOf(url), { recursive: true, force: true });
    },
  };
}

/** A real server and its stand-ins, on free ports and a database of their own. */
export async function startWorld({ templateUrl, sqlDump, ...options }: WorldOptions = {}) {
  const logs: Record<string, unknown>[] = [];
  const log = createLogger('info', {
    write(line) {
      const entry = JSON.parse(line);
      logs.push(entry);
      if (entry.level >= ERROR_LEVEL) console.error(JSON.stringify(entry, null, 1));
    },
  });

  const database = await createScratchDatabase(templateUrl);
  if (sqlDump) await withConnection(database.url, (client) => client.query(sqlDump));
  const backend = await startBackend({
    databaseUrl: database.url,
    log,
    connections: 6,
    bankConnections: 3,
    startAt: WORLD_START,
    ...options,
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const { url, consoleUrl, standIns } = backend;
  const { request, ...inboxesAndRegistry } = createConsoleClient(consoleUrl);

  return {
    url,
    consoleUrl,
    databaseUrl: database.url,
    /** Every line that the server logged, parsed. */
    logs,
    get ctx() {
      return backend.server().ctx;
    },

    guest: createClient(url),
    withToken: (token: string) => createClient(url, token),
    signUp: (details?: SignUpDetails) => signUp(backend, details),
    newPhone,
    fund: fund.bind(null, consoleUrl),

    ...inboxesAndRegistry,
    console: request,
    faults: (...next: Faults['transfers']) => request('POST', '/bank/faults', { next }),
    now: standIns.clock.now,
    advance: (advanceSeconds: number) => request('POST', '/clock', { advanceSeconds }),
    settle: standIns.settle,
    /** The problems found: none when the books are right. */
    audit: () => backend.server().audit(),

    stopServer: backend.stopServer,
    restart: backend.restart,
    stop: () => backend.close().finally(database.drop),
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
