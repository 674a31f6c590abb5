import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Input, Reply, Route } from '@zagaye/contract';
import { createClient } from '../../dev/server/client/member';
import type { ClusterServer } from '../support/cluster';
import { incrementCount } from './counts';
import type { OperationKind } from './journal';
import { createRandom } from './random';
import type { Runtime } from './runtime';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 200;
const MAX_ATTEMPTS = 40;
const RESPONSE_LOSS_PROBABILITY = 0.04;

type Socket = Awaited<ReturnType<ReturnType<typeof createClient>['connect']>>;

const formatRoute = ({ method, path }: Route) => `${method} ${path}`;

/**
 * One user's client, which alternates between the servers. Like the app, it repeats the identical
 * request after a network error, a timeout or a 500. It also discards some responses and retries,
 * to simulate a mobile network that loses them.
 */
export function createRetryingClient(runtime: Runtime, userName: string, token: string) {
  const { cluster, journal, monitor, seed } = runtime;
  const random = createRandom(`${seed}:client:${userName}`);
  const sockets = new Map<ClusterServer, Socket>();
  let requestCount = 0;

  function selectServer() {
    const servers = cluster.listRunningServers();
    if (servers.length === 0) throw new Error('No server is running');
    return servers[requestCount++ % servers.length]!;
  }

  async function sendWithRetry<Response extends { error?: { code: string } }>(
    requestName: string,
    sendTo: (server: ClusterServer) => Promise<Response>,
  ) {
    let hasUnansweredRequest = false;
    for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
      const server = selectServer();
      const response = await Promise.race([
        sendTo(server).catch(() => undefined),
        sleep(REQUEST_TIMEOUT_MS, undefined, { ref: false }),
      ]);

      if (!response || response.error?.code === 'server_error') {
        if (response) monitor.onServerError(server.name, requestName);
        incrementCount(journal.retries, response ? 'status 500' : 'no response');
        hasUnansweredRequest = true;
        await sleep(RETRY_DELAY_MS);
      } else if (random.nextBoolean(RESPONSE_LOSS_PROBABILITY)) {
        incrementCount(journal.retries, 'discarded response');
      } else {
        return { ...response, hasUnansweredRequest };
      }
    }
    throw new Error(`${requestName} got no response in ${MAX_ATTEMPTS} attempts`);
  }

  const sendRequest = <R extends Route>(route: R, input: Input<R>) =>
    sendWithRetry(formatRoute(route), async ({ url }) => {
      const { body, error } = await createClient(url!, token).attempt<Route>(route, input);
      return { reply: error ? undefined : (body as Reply<R>), error };
    });

  async function getSocket(server: ClusterServer) {
    if (!sockets.get(server)?.io.connected) {
      const socket = await createClient(server.url!, token).connect();
      // A concurrent call may have connected first.
      if (sockets.get(server)?.io.connected) socket.close();
      else sockets.set(server, socket);
    }
    return sockets.get(server)!;
  }

  return {
    sendRequest,
    /** For a request that must succeed. It does not count as an operation. */
    async callOrThrow<R extends Route>(route: R, input: Input<R>) {
      const { reply, error } = await sendRequest(route, input);
      if (error) throw new Error(`${formatRoute(route)} returned ${error.code}: ${error.message}`);
      return reply as Reply<R>;
    },
    /** Counts as one operation. Returns undefined if the server refuses it. */
    async runOperation<R extends Route>(kind: OperationKind, route: R, input: Input<R>) {
      const { reply, error } = await sendRequest(route, input);
      journal.recordOutcome(kind, error?.code ?? 'succeeded');
      return reply;
    },
    async sendMessage(conversationId: string, body: string) {
      const draft = { clientId: randomUUID(), conversationId, kind: 'text', body } as const;
      const { message, error } = await sendWithRetry('message:send', async (server) =>
        (await getSocket(server)).send(draft),
      );
      if (message) journal.messages.push({ ...message, ...draft });
      journal.recordOutcome('message', error?.code ?? 'succeeded');
    },
  };
}
