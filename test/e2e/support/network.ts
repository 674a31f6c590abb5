import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';
import { ERROR_STATUS, routes } from '@zagaye/contract';
import { EXPORTED_API_PORT } from './web-export';

interface Link {
  ends: WebSocketRoute[];
  sends: boolean;
  receives: boolean;
}

const networks = new WeakMap<BrowserContext, { offline: boolean; links: Link[] }>();
const networkOf = (page: Page) => networks.get(page.context())!;

/** Relays a profile's sockets, which the browser's own offline switch leaves open. */
export async function relaySockets(context: BrowserContext) {
  const network = { offline: false, links: [] as Link[] };
  networks.set(context, network);
  await context.routeWebSocket(/socket\.io/, (phone) => {
    if (network.offline) return phone.close();
    const server = phone.connectToServer();
    const link = { ends: [phone, server], sends: true, receives: true };
    phone.onMessage((frame) => link.sends && server.send(frame));
    server.onMessage((frame) => link.receives && phone.send(frame));
    network.links.push(link);
  });
}

const isApiCall = (url: URL) => url.port === String(EXPORTED_API_PORT);

/** Cuts the phone off from the server. The app itself still loads, as an installed one would. */
export async function goOffline(page: Page) {
  const network = networkOf(page);
  network.offline = true;
  await page.context().route(isApiCall, (call) => call.abort('internetdisconnected'));
  const ends = network.links.splice(0).flatMap((link) => link.ends);
  await Promise.all(ends.map((end) => end.close()));
}

export async function goOnline(page: Page) {
  networkOf(page).offline = false;
  await page.context().unroute(isApiCall);
}

/** The open socket loses frames from now on, with no sign to either end. The next one works. */
export function stallSocket(page: Page, lose: 'everything' | 'replies' = 'everything') {
  for (const link of networkOf(page).links) {
    link.receives = false;
    link.sends = lose === 'replies';
  }
}

/** No REST call is answered from now on. */
export const holdCalls = (page: Page) => page.context().route(isApiCall, () => {});

/** Answers every REST call except the health check with a 500, until `goOnline`. */
export async function failCalls(page: Page) {
  const error = { code: 'server_error', message: 'Something went wrong. Please try again.' };
  await page.context().route(isApiCall, (call) =>
    new URL(call.request().url()).pathname === routes.health.path
      ? call.continue()
      : call.fulfill({
          status: ERROR_STATUS.server_error,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { error },
        }),
  );
}
