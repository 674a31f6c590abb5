import { withConnection } from '../../../dev/server/database';
import { forkChild } from './child';
import type { ServerMethods, ServerSettings } from './server-process';

interface Listeners {
  onLine(line: string): void;
  onUnexpectedExit(exitReason: string): void;
  onAddressChange(): Promise<void>;
}

/** A restartable server process. Each `start` binds a new ephemeral port. */
export function createClusterServer(
  name: string,
  modulePath: string,
  settings: ServerSettings,
  listeners: Listeners,
) {
  // application_name lets `cutConnections` select only this server's connections.
  const separator = settings.databaseUrl.includes('?') ? '&' : '?';
  const databaseUrl = `${settings.databaseUrl}${separator}application_name=${name}`;
  let child: ReturnType<typeof forkChild<ServerMethods>> | undefined;
  let killed = false;
  let disposed = false;

  const server = {
    name,
    /** Undefined while the process is down. */
    url: undefined as string | undefined,
    getPid: () => child!.pid,
    async start() {
      if (disposed) throw new Error(`${name} can't start after its cluster has stopped`);
      killed = false;
      child = forkChild<ServerMethods>(modulePath, listeners.onLine);
      void child.exited.then((exitReason) => {
        server.url = undefined;
        if (!killed) listeners.onUnexpectedExit(exitReason);
      });
      server.url = await child.callMethod('start', { ...settings, databaseUrl });
      await listeners.onAddressChange();
    },
    /** Sends SIGKILL and waits for the exit. */
    async kill() {
      killed = true;
      server.url = undefined;
      await Promise.all([child?.kill(), listeners.onAddressChange()]);
    },
    /** Kills the process and makes any later `start` throw. */
    dispose(): Promise<void> {
      disposed = true;
      return server.kill();
    },
    /** Terminates this server's PostgreSQL backends and returns their count. */
    cutConnections: () =>
      withConnection(settings.databaseUrl, async (client) => {
        const { rows } = await client.query(
          `select pg_terminate_backend(pid) from pg_stat_activity
           where datname = current_database() and application_name = $1`,
          [name],
        );
        return rows.length;
      }),
    runDue: () => child!.callMethod('runDue'),
    /** Enqueues the per-minute sweeps without waiting for them to run. */
    wakeSweeps: () => child!.callMethod('wakeSweeps'),
    audit: () => child!.callMethod('audit'),
    getUsage: () => child!.callMethod('getUsage'),
  };
  return server;
}

export type ClusterServer = ReturnType<typeof createClusterServer>;
