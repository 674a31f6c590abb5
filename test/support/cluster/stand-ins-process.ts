import type { Faults } from '../../../dev/server/bank/faults';
import { startStandIns } from '../../../dev/server/stand-ins';
import { createLogger } from '../../../server/src/platform/log';
import { serveRpc } from './child';

let standIns: Awaited<ReturnType<typeof startStandIns>>;

const rejectRemoteCall = () =>
  Promise.reject(
    new Error('The servers run in other processes: call cluster.drainDueJobs or cluster.audit.'),
  );

const getClockOffsetMs = () => standIns.clock.now().getTime() - Date.now();

const methods = {
  async start(databaseUrl: string, startAtMs: number) {
    standIns = await startStandIns({ databaseUrl, log: createLogger('warn'), connections: 5 });
    await standIns.clock.moveTo(new Date(startAtMs));
    return { url: standIns.url, offsetMs: getClockOffsetMs() };
  },
  async sendWebhooksTo(urls: string[]) {
    standIns.servers.clear();
    for (const url of urls)
      standIns.servers.add({ url, runDue: rejectRemoteCall, audit: rejectRemoteCall });
  },
  async advanceClock(ms: number) {
    await standIns.clock.advance(ms);
    return getClockOffsetMs();
  },
  async replaceFaults(faults: Partial<Faults>) {
    const unused = { ...standIns.bank.faults };
    Object.assign(standIns.bank.faults, faults);
    return unused;
  },
  runDue: () => standIns.bank.runDue(),
};

export type StandInMethods = typeof methods;

serveRpc(methods);
