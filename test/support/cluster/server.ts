import path from 'node:path';
import { withConnection } from '../../../dev/server/database';
import { startChild } from './child';
import type { ServerCalls, ServerSettings } from './server-process';

interface Listeners {
  onLine(line: string): void;
  onDeath(how: string): void;
  onAddressChange(): Promise<void>;
}

/** A place for one server process. Each start takes a new free port. */
export function serverSlot(name: string, settings: ServerSettings, listeners: Listeners) {
  // Its connections carry its name, so that a cut reaches no others.
  const separator = settings.databaseUrl.includes('?') ? '&' : '?';
  const databaseUrl = `${settings.databaseUrl}${separator}application_name=${name}`;
  let child: ReturnType<typeof startChild<ServerCalls>> | undefined;
  let killed = false;

  const server = {
    name,
    /** Missing while it is down. */
    url: undefined as string | undefined,
    pid: () => child!.pid,
    async start() {
      killed = false;
      child = startChild<ServerCalls>(path.join(__dirname, 'server-process.ts'), listeners.onLine);
      void child.ended.then((how) => {
        server.url = undefined;
        if (!killed) listeners.onDeath(how);
      });
      server.url = await child.ask('start', { ...settings, databaseUrl });
      await listeners.onAddressChange();
    },
    /** With SIGKILL. */
    async kill() {
      killed = true;
      server.url = undefined;
      await Promise.all([child?.kill(), listeners.onAddressChange()]);
    },
    /** Ends each of its database connections from PostgreSQL's side, and counts them. */
    cutConnections: () =>
      withConnection(settings.databaseUrl, async (client) => {
        const { rows } = await client.query(
          `select pg_terminate_backend(pid) from pg_stat_activity
           where datname = current_database() and application_name = $1`,
          [name],
        );
        return rows.length;
      }),
    runDue: () => child!.ask('runDue'),
    /** Queues the sweeps as the turn of a minute does, and doesn't wait for them. */
    wakeSweeps: () => child!.ask('wakeSweeps'),
    audit: () => child!.ask('audit'),
    usage: () => child!.ask('usage'),
  };
  return server;
}

export type ClusterServer = ReturnType<typeof serverSlot>;
