import type { LevelWithSilent } from 'pino';
import { followClock } from '../../../dev/server/clock';
import { startDevServer } from '../../../dev/server/dev-server';
import { assembleAreas } from '../../../server/src/areas';
import { createLogger } from '../../../server/src/platform/log';
import { wake } from '../../../server/src/platform/sweeps';
import { serveRpc } from './child';

export interface ServerSettings {
  databaseUrl: string;
  standInsUrl: string;
  logLevel: LevelWithSilent;
  connections?: number;
}

let clock: Awaited<ReturnType<typeof followClock>>;
let server: Awaited<ReturnType<typeof startDevServer>>;

const methods = {
  async start({ logLevel, ...settings }: ServerSettings) {
    const log = createLogger(logLevel);
    clock = await followClock(settings.databaseUrl, log);
    server = await startDevServer({ ...settings, log, ports: { clock } });
    return server.url;
  },
  async runDue() {
    await clock.refresh();
    await server.runDue();
  },
  async wakeSweeps() {
    for (const sweep of assembleAreas().flatMap((area) => area.sweeps ?? [])) {
      if (!sweep.schedule) wake(server.ctx, sweep.name);
    }
  },
  audit: () => server.audit(),
  getUsage: async () => ({ cpu: process.cpuUsage(), memory: process.memoryUsage() }),
};

export type ServerMethods = typeof methods;

serveRpc(methods);
