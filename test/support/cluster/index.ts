import path from 'node:path';
import { SECOND_MS } from '@zagaye/contract';
import type { Faults } from '../../../dev/server/bank/faults';
import { createConsoleClient } from '../../../dev/server/client/console';
import { signUp, type SignUpDetails } from '../../../dev/server/client/member';
import { createScratchDatabase } from '../server/world';
import { forkChild } from './child';
import { type ClusterServer, createClusterServer } from './server';
import type { ServerSettings } from './server-process';
import type { StandInMethods } from './stand-ins-process';

export type { ClusterServer };

interface ClusterOptions extends Partial<Pick<ServerSettings, 'connections' | 'logLevel'>> {
  serverCount?: number;
  /** A build of `server-process.ts` to run in place of its source. */
  serverModulePath?: string;
  /** Receives each output line of each child process. The default writes it to stderr. */
  onLine?(processName: string, line: string): void;
  /** Called when a server exits without a call to its `kill`. */
  onUnexpectedExit?(processName: string, exitReason: string): void;
}

export const SERVER_SOURCE_PATH = path.join(__dirname, 'server-process.ts');

const START_TIME = new Date('2030-03-05T09:00:00+01:00');

const printLine = (processName: string, text: string) => console.error(`${processName}: ${text}`);

/** Starts `serverCount` servers and the stand-ins as child processes on a temporary database. */
export async function startCluster(options: ClusterOptions = {}) {
  const { serverCount = 1, connections, logLevel = 'warn' } = options;
  const { onLine = printLine, onUnexpectedExit = printLine } = options;
  const { serverModulePath = SERVER_SOURCE_PATH } = options;
  const database = await createScratchDatabase();
  const standIns = forkChild<StandInMethods>(path.join(__dirname, 'stand-ins-process.ts'), (line) =>
    onLine('stand-ins', line),
  );
  const servers: ClusterServer[] = [];
  const listRunningServers = () => servers.filter((server) => server.url);

  async function stop() {
    await Promise.allSettled([...servers.map((server) => server.dispose()), standIns.kill()]);
    await database.drop();
  }

  async function start() {
    const started = await standIns.callMethod('start', database.url, START_TIME.getTime());
    const settings = { databaseUrl: database.url, standInsUrl: started.url, connections, logLevel };
    while (servers.length < serverCount) {
      const name = `server-${servers.length + 1}`;
      const listUrls = () => listRunningServers().map((server) => server.url!);
      servers.push(
        createClusterServer(name, serverModulePath, settings, {
          onLine: (line) => onLine(name, line),
          onUnexpectedExit: (exitReason) => onUnexpectedExit(name, exitReason),
          onAddressChange: () => standIns.callMethod('sendWebhooksTo', listUrls()),
        }),
      );
    }
    await Promise.all(servers.map((server) => server.start()));
    return started;
  }

  const { url: consoleUrl, ...clock } = await start().catch(async (error) => {
    await stop();
    throw error;
  });

  return {
    databaseUrl: database.url,
    consoleUrl,
    servers,
    listRunningServers,
    requestConsole: createConsoleClient(consoleUrl).request,
    /** The returned client is bound to the first running server. */
    signUp: (details?: SignUpDetails) =>
      signUp({ url: listRunningServers()[0]!.url!, consoleUrl }, details),
    /** Returns the previous fault queues, which hold the faults not yet consumed. */
    replaceFaults: (faults: Partial<Faults>) => standIns.callMethod('replaceFaults', faults),
    now: () => new Date(Date.now() + clock.offsetMs),
    /** Runs no jobs. The servers pick up the new time asynchronously. */
    async advanceClock(seconds: number) {
      clock.offsetMs = await standIns.callMethod('advanceClock', seconds * SECOND_MS);
    },
    /** Runs due jobs at the bank and on the servers until none remain. */
    async drainDueJobs() {
      await standIns.callMethod('runDue');
      do await Promise.all(listRunningServers().map((server) => server.runDue()));
      while ((await standIns.callMethod('runDue')) > 0);
    },
    audit: () => listRunningServers()[0]!.audit(),
    stop,
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
