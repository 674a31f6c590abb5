import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';
import { startCluster } from '../../support/cluster';
import { createScenario } from './scenario';

const HEAP_LIMIT_MB = 512;

/**
 * Runs a server in a child process with a capped heap, and builds a scenario on it. A test fails if
 * that process exits or logs an error.
 */
export function useCappedServer() {
  const fixture = {};
  const failures = [];
  const recordFailure = (processName, text) => failures.push(`${processName}: ${text}`);

  beforeAll(async () => {
    vi.stubEnv('NODE_OPTIONS', `--max-old-space-size=${HEAP_LIMIT_MB} --no-warnings`);
    const cluster = await startCluster({
      logLevel: 'error',
      onLine: recordFailure,
      onUnexpectedExit: recordFailure,
    });
    vi.unstubAllEnvs();
    Object.assign(fixture, { cluster, url: cluster.servers[0].url });
    const advance = (seconds) => cluster.advanceClock(seconds).then(cluster.drainDueJobs);
    fixture.scenario = await createScenario({ ...cluster, url: fixture.url, advance });
  });
  afterEach(() => expect(failures.splice(0)).toEqual([]));
  afterAll(() => fixture.cluster?.stop());

  return fixture;
}
