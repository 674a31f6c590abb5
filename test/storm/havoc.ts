import { setTimeout as sleep } from 'node:timers/promises';
import type { ClusterServer } from '../support/cluster';
import type { Dice } from './dice';
import type { Stage } from './phone';

const TRANSFER_FAULTS = {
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
const WEBHOOK_FAULTS = { none: 55, lose: 15, repeat: 12, delay: 8, reorder: 10 };
const OPENING_FAULTS = { none: 92, pending: 4, unavailable: 4 };

/** Queues faults for the whole run. The function that it gives ends them and counts those met. */
export async function unsettleBank({ cluster }: Stage, dice: Dice, operations: number) {
  const draw = <Fault extends string>(weights: Record<Fault, number>) =>
    Array.from({ length: 2 * operations + 2_000 }, () => dice.weighted(weights));
  const queued = {
    transfers: draw(TRANSFER_FAULTS),
    webhooks: draw(WEBHOOK_FAULTS),
    openings: draw(OPENING_FAULTS),
  };
  await cluster.replaceFaults(queued);

  return async () => {
    const unused = await cluster.replaceFaults({ transfers: [], webhooks: [], openings: [] });
    const met = new Map<string, number>();
    for (const queue of ['transfers', 'webhooks', 'openings'] as const) {
      for (const fault of queued[queue].slice(0, queued[queue].length - unused[queue].length)) {
        const name = `${queue} ${fault}`;
        if (fault !== 'none') met.set(name, (met.get(name) ?? 0) + 1);
      }
    }
    return met;
  };
}

export function cutConnections({ watch }: Stage, server: ClusterServer) {
  watch.noteCut(server.name);
  return server.cutConnections();
}

/** Spreads the kills over the run, with two cuts before each. One server is always up. */
export async function killAndCut(stage: Stage, dice: Dice, operations: number, kills: number) {
  const blows = 3 * kills;
  for (let blow = 1; blow <= blows; blow++) {
    while (stage.journal.operations < (operations * blow) / (blows + 1)) await sleep(20);
    const server = dice.pick(stage.cluster.servers);
    if (blow % 3 > 0) {
      await cutConnections(stage, server);
    } else {
      await server.kill();
      await server.start();
    }
  }
  return { kills, cuts: blows - kills };
}
