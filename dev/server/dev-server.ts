import path from 'node:path';
import type { Logger } from 'pino';
import { createDiskMediaStore } from '../../server/src/adapters/disk-media-store';
import { createHttpIdentityRegistry } from '../../server/src/adapters/http-identity';
import { createHttpPartner } from '../../server/src/adapters/http-partner';
import { createServer } from '../../server/src/create-server';
import type { Ports } from '../../server/src/ports';
import { BANK_CREDENTIALS, BANK_PATH } from './bank/terms';
import { createConsoleClient } from './client/console';
import { databaseName } from './database';
import { LOOPBACK } from './stand-ins';

export interface DevServerOptions {
  databaseUrl: string;
  standInsUrl: string;
  log: Logger;
  /** The clock, and any port to use in place of its usual stand-in. */
  ports: Pick<Ports, 'clock'> & Partial<Ports>;
  /** A free one if left out. */
  port?: number;
  /** Listens on every interface, so that a phone can reach it. */
  openToNetwork?: boolean;
  connections?: number;
}

const DEV_SECRET = 'practice-secret-that-protects-nothing';

export const mediaFolderOf = (databaseUrl: string) =>
  path.join(__dirname, '../.data', `media-${encodeURIComponent(databaseName(databaseUrl))}`);

/** The real server, handed the stand-ins. It reaches them over HTTP, so they can be in any process. */
export async function startDevServer(options: DevServerOptions) {
  const { databaseUrl, standInsUrl, log, ports, openToNetwork } = options;
  const bank = { url: standInsUrl + BANK_PATH, ...BANK_CREDENTIALS };
  const { request } = createConsoleClient(standInsUrl);

  const server = await createServer({
    databaseUrl,
    migrationsFolder: path.join(__dirname, '../../server/migrations'),
    hashWorker: {
      filename: path.join(__dirname, '../../server/hash-worker.ts'),
      execArgv: ['--require', 'tsx/cjs'],
    },
    connections: options.connections,
    secret: DEV_SECRET,
    log,
    partner: createHttpPartner(bank),
    identity: createHttpIdentityRegistry(bank),
    sms: { send: (message) => request('POST', '/sms', message) },
    mail: { send: (message) => request('POST', '/mail', message) },
    media: createDiskMediaStore(mediaFolderOf(databaseUrl)),
    ...ports,
  });
  const port = await server.listen(options.port ?? 0, openToNetwork ? undefined : LOOPBACK);
  return { ...server, port, url: `http://${LOOPBACK}:${port}` };
}
