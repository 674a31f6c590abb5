import { setTimeout as sleep } from 'node:timers/promises';
import type { ClusterServer } from '../support/cluster';
import { incrementCount } from './counts';
import { createRandom } from './random';
import type { Runtime } from './runtime';

const TRANSFER_FAULT_WEIGHTS = {
  none: 70,
  decline: 5,
  drop_request: 3,
  drop_reply: 4,
  pending: 5,
  pending_decline: 3,
  reverse: 4,
  rate_limit: 2,
  webhook_first: 4,
  stall: 0.2,
};
const WEBHOOK_FAULT_WEIGHTS = { none: 55, lose: 15, repeat: 12, delay: 8, reorder: 10 };
const OPENING_FAULT_WEIGHTS = { none: 92, pending: 4, unavailable: 4 };

const CUTS_PER_KILL = 2;
const POLL_INTERVAL_MS = 20;

/**
 * Fills the bank's fault queues with every fault once, then `queueLength` random entries. The
 * returned function empties the queues and records the consumed faults in the journal.
 */
export async function enableBankFaults({ cluster, journal, seed }: Runtime, queueLength: number) {
  const random = createRandom(`${seed}:bank`);
  const buildQueue = <Fault extends string>(weights: Record<Fault, number>) => [
    ...(Object.keys(weights) as Fault[]),
    ...Array.from({ length: queueLength }, () => random.pickWeighted(weights)),
  ];
  const queues = {
    transfers: buildQueue(TRANSFER_FAULT_WEIGHTS),
    webhooks: buildQueue(WEBHOOK_FAULT_WEIGHTS),
    openings: buildQueue(OPENING_FAULT_WEIGHTS),
  };
  await cluster.replaceFaults(queues);

  return async function disableBankFaults() {
    const remaining = await cluster.replaceFaults({ transfers: [], webhooks: [], openings: [] });
    for (const name of ['transfers', 'webhooks', 'openings'] as const) {
      const consumedCount = queues[name].length - remaining[name].length;
      for (const fault of queues[name].slice(0, consumedCount)) {
        if (fault !== 'none') incrementCount(journal.bankFaults, `${name} ${fault}`);
      }
    }
  };
}

export async function cutConnections({ monitor }: Runtime, server: ClusterServer) {
  monitor.allowConnectionErrors(server.name);
  await server.cutConnections();
}

async function killAndRestart(server: ClusterServer) {
  await server.kill();
  await server.start();
}

/** Spreads `killCount` kills and their connection cuts evenly over `operationCount` operations. */
export async function injectServerFaults(
  runtime: Runtime,
  operationCount: number,
  killCount: number,
) {
  const { cluster, journal, seed } = runtime;
  const random = createRandom(`${seed}:servers`);
  const faultCount = (CUTS_PER_KILL + 1) * killCount;

  for (let index = 1; index <= faultCount; index++) {
    const threshold = (operationCount * index) / (faultCount + 1);
    while (journal.operationCount < threshold) await sleep(POLL_INTERVAL_MS);

    const server = random.pickOne(cluster.servers);
    const isKill = index % (CUTS_PER_KILL + 1) === 0;
    await (isKill ? killAndRestart(server) : cutConnections(runtime, server));
    incrementCount(journal.serverFaults, isKill ? 'kills' : 'connection cuts');
  }
}
