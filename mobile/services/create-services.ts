import { createAxiosClient } from './api/axios-client';
import { createServerClock } from './api/server-clock';
import { createNetInfoConnectivity } from './connectivity/net-info';
import { createSocketClient } from './realtime/socket-client';
import type { Services } from './services';
import { createTokenStore } from './token/token-store';

/** The real clients of the server at this address. */
export function createServices(address: string): Services {
  const url = address.replace(/\/+$/, '');
  const tokens = createTokenStore();
  const clock = createServerClock();
  return {
    tokens,
    clock,
    api: createAxiosClient(url, tokens, clock),
    realtime: createSocketClient(url),
    connectivity: createNetInfoConnectivity(url),
  };
}
