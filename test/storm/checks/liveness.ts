import { setTimeout as sleep } from 'node:timers/promises';
import { routes } from '@zagaye/contract';
import { createClient } from '../../../dev/server/client/member';
import { cutConnections } from '../havoc';
import type { Town } from '../town';

const PATIENCE_MS = 30_000;

async function eventually(holds: () => Promise<boolean>) {
  for (const endMs = Date.now() + PATIENCE_MS; Date.now() < endMs; await sleep(100)) {
    if (await holds().catch(() => false)) return true;
  }
  return false;
}

/** Whether a socket on each server hears what is sent through the other. */
async function eventsCross({ cluster, people, groupId }: Town) {
  const sockets = await Promise.all(
    cluster.servers.map(({ url }, index) => createClient(url!, people[index]!.token).connect()),
  );
  try {
    const sent = await Promise.all(
      sockets.map(({ send }) => send({ conversationId: groupId, kind: 'text', body: 'You dey?' })),
    );
    await sleep(400);
    return sockets.every(({ heard }, index) =>
      heard('message:new').some(({ id }) => id === sent[1 - index]!.message?.id),
    );
  } finally {
    for (const socket of sockets) socket.close();
  }
}

/** Whether the servers' own workers still book an inflow that has no webhook. */
async function sweepsRun({ cluster, bank, people }: Town, senderName: string) {
  const person = people[0]!;
  await bank.payIn(person, 100, { deliveries: 0, senderName });
  return eventually(async () => {
    for (const server of cluster.servers) await server.wakeSweeps();
    const { items } = await person.read(routes.listPayments, { purpose: 'funding' });
    return items.some((payment) => payment.senderName === senderName);
  });
}

/** No restart comes between these cuts, so whatever each one leaks adds up. */
export async function checkLiveness(town: Town, mostCuts: number) {
  for (let cuts = 0; cuts <= mostCuts; cuts++) {
    const when = cuts === 0 ? 'after the storm' : `after ${cuts} more cuts`;
    if (cuts > 0) for (const server of town.cluster.servers) await cutConnections(town, server);
    if (!(await eventually(() => eventsCross(town)))) {
      return [`Events no longer cross between the servers ${when}`];
    }
    if (!(await sweepsRun(town, when))) return [`The sweeps no longer run ${when}`];
  }
  return [];
}
