import type { ApiClient } from './api/api-client';
import type { ServerClock } from './api/server-clock';
import type { Connectivity } from './connectivity/connectivity';
import type { PushService } from './push/push-service';
import type { Realtime } from './realtime/realtime';
import type { TokenStore } from './token/token-store';

/** The app's ways to the outside world, which an entry point hands to `createApp`. */
export interface Services {
  api: ApiClient;
  realtime: Realtime;
  tokens: TokenStore;
  connectivity: Connectivity;
  clock: ServerClock;
  push?: PushService;
}
