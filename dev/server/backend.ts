import type { Ports } from '../../server/src/ports';
import { type DevServerOptions, startDevServer } from './dev-server';
import { startStandIns } from './stand-ins';

export interface BackendOptions extends Omit<DevServerOptions, 'standInsUrl' | 'ports'> {
  consolePort?: number;
  bankConnections?: number;
  ports?: Partial<Omit<Ports, 'clock'>>;
  /** Sets the clock before the server starts. */
  startAt?: Date;
}

/** One server and its stand-ins, in this process. */
export async function startBackend(options: BackendOptions) {
  const { databaseUrl, log, consolePort, bankConnections, startAt } = options;
  const standIns = await startStandIns({
    databaseUrl,
    log,
    port: consolePort,
    connections: bankConnections,
  });
  if (startAt) await standIns.clock.moveTo(startAt);

  async function startServer(port?: number) {
    const ports = { ...options.ports, clock: standIns.clock };
    const started = await startDevServer({ ...options, port, ports, standInsUrl: standIns.url });
    standIns.servers.add(started);
    return started;
  }
  let server = await startServer(options.port);

  async function stopServer() {
    if (standIns.servers.delete(server)) await server.close();
  }

  return {
    url: server.url,
    consoleUrl: standIns.url,
    standIns,
    server: () => server,
    stopServer,
    /** A new server on the same port. The stand-ins carry on. */
    async restart() {
      await stopServer();
      server = await startServer(server.port);
    },
    async close() {
      await stopServer();
      await standIns.close();
    },
  };
}
