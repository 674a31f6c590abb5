import { afterAll, beforeAll } from 'vitest';
import { BANK_CREDENTIALS, BANK_PATH } from '../../../dev/server/bank/terms';
import { createConsoleClient } from '../../../dev/server/client/console';
import { startStandIns } from '../../../dev/server/stand-ins';
import { createHttpIdentityRegistry } from '../../../server/src/adapters/http-identity';
import { createHttpPartner } from '../../../server/src/adapters/http-partner';
import { createLogger } from '../../../server/src/platform/log';
import { serveLocally } from './local-http';
import { createScratchDatabase } from './world';

async function start() {
  const database = await createScratchDatabase();
  const standIns = await startStandIns({ databaseUrl: database.url, log: createLogger('error') });
  const webhooks = [];
  const receiver = await serveLocally(async (request, response) => {
    webhooks.push({ rawBody: Buffer.concat(await request.toArray()), headers: request.headers });
    response.writeHead(bench.webhookStatus).end();
  });
  standIns.servers.add({ url: receiver.url, runDue: async () => {}, audit: async () => [] });

  const address = { url: standIns.url + BANK_PATH, ...BANK_CREDENTIALS };
  const bench = {
    databaseUrl: database.url,
    consoleUrl: standIns.url,
    address,
    partner: createHttpPartner(address),
    identity: createHttpIdentityRegistry(address),
    webhooks,
    webhookStatus: 200,
    post: (path: string, body: object) =>
      createConsoleClient(standIns.url).request('POST', path, body),
    async stop() {
      await standIns.close();
      receiver.close();
      await database.drop();
    },
  };
  return bench;
}

/** The stand-ins with no server behind them: the real adapters call them, and their webhooks are kept. */
export function useStandIns() {
  let bench: Awaited<ReturnType<typeof start>>;
  beforeAll(async () => {
    bench = await start();
  });
  afterAll(() => bench?.stop());
  return () => bench;
}
