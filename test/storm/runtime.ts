import { startCluster } from '../support/cluster';
import { openDatabase } from './database';
import { createJournal } from './journal';
import { createMonitor } from './monitor';

/** Starts two servers and the practice bank on a temporary database. `stop` removes them all. */
export async function startRuntime(seed: string) {
  const monitor = createMonitor();
  const { onLine, onUnexpectedExit } = monitor;
  const cluster = await startCluster({ serverCount: 2, connections: 6, onLine, onUnexpectedExit });
  const database = openDatabase(cluster.databaseUrl);
  return {
    seed,
    cluster,
    monitor,
    journal: createJournal(),
    queryRows: database.queryRows,
    stop: () => database.close().finally(cluster.stop),
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
