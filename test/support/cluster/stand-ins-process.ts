import type { Faults } from '../../../dev/server/bank/faults';
import { startStandIns } from '../../../dev/server/stand-ins';
import { createLogger } from '../../../server/src/platform/log';
import { answerParent } from './child';

let standIns: Awaited<ReturnType<typeof startStandIns>>;

const outOfReach = () =>
  Promise.reject(new Error("The servers are in other processes: use the cluster's own calls."));

const clockOffsetMs = () => standIns.clock.now().getTime() - Date.now();

const calls = {
  async start(databaseUrl: string, startAtMs: number) {
    standIns = await startStandIns({ databaseUrl, log: createLogger('warn'), connections: 5 });
    await standIns.clock.moveTo(new Date(startAtMs));
    return { url: standIns.url, offsetMs: clockOffsetMs() };
  },
  async sendWebhooksTo(urls: string[]) {
    standIns.servers.clear();
    for (const url of urls) standIns.servers.add({ url, runDue: outOfReach, audit: outOfReach });
  },
  async advance(ms: number) {
    await standIns.clock.advance(ms);
    return clockOffsetMs();
  },
  async replaceFaults(faults: Partial<Faults>) {
    const unused = { ...standIns.bank.faults };
    Object.assign(standIns.bank.faults, faults);
    return unused;
  },
  runDue: () => standIns.bank.runDue(),
};

export type StandInCalls = typeof calls;

answerParent(calls);
