import { setTimeout as sleep } from 'node:timers/promises';
import { routes } from '@zagaye/contract';
import { createClient } from '../../../dev/server/client/member';
import type { StormContext } from '../context';
import { cutConnections } from '../faults';

const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

/** Returns false if `predicate` has not returned true within TIMEOUT_MS. A rejection is retried. */
async function waitUntil(predicate: () => Promise<boolean>) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    if (await predicate().catch(() => false)) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

/** Returns whether a socket on each server receives a message sent through the other server. */
async function probeRelay({ cluster, users, groupId }: StormContext) {
  const sockets = await Promise.all(
    cluster.servers.map(({ url }, index) => createClient(url!, users[index]!.token).connect()),
  );
  // A server disconnects its sockets when its relay reconnects.
  const disconnections = sockets.map(
    ({ io }) => new Promise<boolean>((resolve) => io.once('disconnect', () => resolve(false))),
  );
  const deliveries = sockets.map(async (sender, index) => {
    const { message } = await sender.send({ conversationId: groupId, kind: 'text', body: 'Ping' });
    await sockets[1 - index]!.next('message:new', ({ id }) => id === message?.id);
  });
  try {
    return await Promise.race([Promise.all(deliveries).then(() => true), ...disconnections]);
  } finally {
    for (const socket of sockets) socket.close();
  }
}

/** Returns whether the job workers book an inflow that has no webhook. */
async function probeSweeps({ cluster, bank, users }: StormContext, senderName: string) {
  const user = users[0]!;
  await bank.createInflow(user, 100, { deliveries: 0, senderName });
  return waitUntil(async () => {
    for (const server of cluster.servers) await server.wakeSweeps();
    const { items } = await user.callOrThrow(routes.listPayments, { purpose: 'funding' });
    return items.some((payment) => payment.senderName === senderName);
  });
}

/** Cuts connections `maxCutCount` times with no restart between, so that any leak accumulates. */
export async function checkLiveness(context: StormContext, maxCutCount: number) {
  for (let cutCount = 0; cutCount <= maxCutCount; cutCount++) {
    if (cutCount > 0) {
      for (const server of context.cluster.servers) await cutConnections(context, server);
    }
    if (!(await waitUntil(() => probeRelay(context)))) {
      return [`Events are not relayed between the servers after ${cutCount} consecutive cuts`];
    }
    if (!(await probeSweeps(context, `Probe ${cutCount}`))) {
      return [`Sweeps do not run after ${cutCount} consecutive cuts`];
    }
  }
  return [];
}
