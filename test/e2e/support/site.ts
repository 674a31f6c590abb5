import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';

/** Serves a web export on a free port, with every app path leading to its one page. */
export async function serveSite(root: string) {
  const server = express()
    .use(express.static(root))
    .use((_, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
