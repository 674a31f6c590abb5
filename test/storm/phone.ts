import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Input, Reply, Route } from '@zagaye/contract';
import { createClient } from '../../dev/server/client/member';
import type { Cluster, ClusterServer } from '../support/cluster';
import type { Journal, Kind } from './journal';
import type { Watch } from './watch';

export interface Stage {
  cluster: Cluster;
  journal: Journal;
  watch: Watch;
}

const GIVE_UP_WAITING_MS = 15_000;
const RESEND_AFTER_MS = 200;
const MOST_SENDS = 40;

type Socket = Awaited<ReturnType<ReturnType<typeof createClient>['connect']>>;

/** One user's client. Like the app, it sends the very same thing again until it is answered. */
export function createPhone({ cluster, journal, watch }: Stage, token: string) {
  const sockets = new Map<ClusterServer, Socket>();
  let turn = 0;

  async function untilAnswered<Answer extends { error?: { code: string } }>(
    call: string,
    send: (server: ClusterServer) => Promise<Answer>,
  ) {
    for (let sends = 1; sends <= MOST_SENDS; sends++) {
      const server = cluster.listRunningServers()[turn++ % cluster.listRunningServers().length];
      if (!server) throw new Error('No server is running');
      const sentAtMs = Date.now();
      const answer = await Promise.race([
        send(server).catch(() => undefined),
        sleep(GIVE_UP_WAITING_MS, undefined, { ref: false }),
      ]);
      if (answer?.error?.code === 'server_error') watch.onServerError(server.name, sentAtMs, call);
      else if (answer) return { ...answer, resent: sends > 1 };
      await sleep(RESEND_AFTER_MS);
    }
    throw new Error(`${call} got no answer in ${MOST_SENDS} sends`);
  }

  const ask = <R extends Route>(route: R, input: Input<R>) =>
    untilAnswered(`${route.method} ${route.path}`, async ({ url }) => {
      const { body, error } = await createClient(url!, token).attempt<Route>(route, input);
      return { reply: error ? undefined : (body as Reply<R>), error };
    });

  async function socketOn(server: ClusterServer) {
    if (!sockets.get(server)?.io.connected) {
      const opened = await createClient(server.url!, token).connect();
      if (sockets.get(server)?.io.connected) opened.close();
      else sockets.set(server, opened);
    }
    return sockets.get(server)!;
  }

  return {
    ask,
    /** For a call that nothing should refuse. It is not counted as an operation. */
    async read<R extends Route>(route: R, input: Input<R>) {
      const { reply, error } = await ask(route, input);
      if (error) throw new Error(`${route.method} ${route.path} was refused: ${error.message}`);
      return reply as Reply<R>;
    },
    /** One operation. It gives nothing if it was refused. */
    async act<R extends Route>(kind: Kind, route: R, input: Input<R>) {
      const { reply, error } = await ask(route, input);
      journal.count(kind, error?.code ?? 'succeeded');
      return reply;
    },
    async say(conversationId: string, body: string) {
      const draft = { clientId: randomUUID(), conversationId, kind: 'text', body } as const;
      const { message, error } = await untilAnswered('message:send', async (server) =>
        (await socketOn(server)).send(draft),
      );
      if (message) journal.messages.push({ ...message, ...draft });
      journal.count('message', error?.code ?? 'succeeded');
    },
  };
}
