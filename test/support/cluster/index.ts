import path from 'node:path';
import { SECOND_MS } from '@zagaye/contract';
import type { Faults } from '../../../dev/server/bank/faults';
import { createConsoleClient } from '../../../dev/server/client/console';
import { signUp, type SignUpDetails } from '../../../dev/server/client/member';
import { createScratchDatabase } from '../server/world';
import { startChild } from './child';
import { type ClusterServer, serverSlot } from './server';
import type { ServerSettings } from './server-process';
import type { StandInCalls } from './stand-ins-process';

export type { ClusterServer };

interface ClusterOptions extends Partial<Pick<ServerSettings, 'connections' | 'logLevel'>> {
  serverCount?: number;
  /** Hears what each process prints. Left out, that goes to standard error. */
  onLine?(process: string, line: string): void;
  /** Hears of a server that ended without being killed. */
  onDeath?(process: string, how: string): void;
}

const START = new Date('2030-03-05T09:00:00+01:00');

const print = (process: string, text: string) => console.error(`${process}: ${text}`);

/** Real servers and their stand-ins, each a child process, on loopback and a database of their own. */
export async function startCluster(options: ClusterOptions = {}) {
  const { serverCount = 1, connections, logLevel = 'warn' } = options;
  const { onLine = print, onDeath = print } = options;
  const database = await createScratchDatabase();
  const standIns = startChild<StandInCalls>(path.join(__dirname, 'stand-ins-process.ts'), (line) =>
    onLine('stand-ins', line),
  );
  const servers: ClusterServer[] = [];
  const running = () => servers.filter((server) => server.url);

  async function stop() {
    await Promise.allSettled([...servers, standIns].map((child) => child.kill()));
    await database.drop();
  }

  async function start() {
    const started = await standIns.ask('start', database.url, START.getTime());
    const settings = { databaseUrl: database.url, standInsUrl: started.url, connections, logLevel };
    while (servers.length < serverCount) {
      const name = `server-${servers.length + 1}`;
      const urls = () => running().map((server) => server.url!);
      servers.push(
        serverSlot(name, settings, {
          onLine: (line) => onLine(name, line),
          onDeath: (how) => onDeath(name, how),
          onAddressChange: () => standIns.ask('sendWebhooksTo', urls()),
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
    running,
    console: createConsoleClient(consoleUrl).request,
    /** The member's calls go to the first server that is running now. */
    signUp: (details?: SignUpDetails) => signUp({ url: running()[0]!.url!, consoleUrl }, details),
    /** Returns the faults that were still waiting. */
    replaceFaults: (faults: Partial<Faults>) => standIns.ask('replaceFaults', faults),
    now: () => new Date(Date.now() + clock.offsetMs),
    /** Only moves the clock. The servers follow within a moment. */
    async advance(seconds: number) {
      clock.offsetMs = await standIns.ask('advance', seconds * SECOND_MS);
    },
    /** Runs what is due at the bank and the servers until neither has anything left. */
    async settle() {
      await standIns.ask('runDue');
      do await Promise.all(running().map((server) => server.runDue()));
      while ((await standIns.ask('runDue')) > 0);
    },
    audit: () => running()[0]!.audit(),
    stop,
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
