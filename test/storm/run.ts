import { DAY_MS } from '@zagaye/contract';
import { checkInvariants } from './checks';
import { checkLiveness } from './checks/liveness';
import { createContext, type StormContext } from './context';
import { drainPendingWork } from './drain';
import { enableBankFaults, injectServerFaults } from './faults';
import type { StormOptions } from './options';
import { printStatistics, type ViolationsByCheck } from './report';
import type { Runtime } from './runtime';
import { runScenario } from './workload';

const WORKER_COUNT = 8;
const PROGRESS_INTERVAL = 2_000;
// A short run is extended by up to this many operations until every kind has succeeded once.
const MAX_EXTRA_OPERATIONS = 8_000;
const MAX_CONSECUTIVE_CUTS = 6;

async function runWorkload(context: StormContext, { operationCount, killCount }: StormOptions) {
  const { journal, monitor } = context;
  let scenarioCount = 0;
  let nextProgressCount = PROGRESS_INTERVAL;
  let hasInjectedAllFaults = false;

  function isComplete() {
    const extraCount = journal.listUncoveredKinds().length > 0 ? MAX_EXTRA_OPERATIONS : 0;
    return hasInjectedAllFaults && journal.operationCount >= operationCount + extraCount;
  }

  async function runWorker() {
    while (!isComplete()) {
      await runScenario(context, scenarioCount++);
      if (journal.operationCount < nextProgressCount) continue;
      console.log(
        `${nextProgressCount} operations, ${monitor.violations.length} server violations`,
      );
      nextProgressCount += PROGRESS_INTERVAL;
    }
  }

  async function runFaultInjector() {
    await injectServerFaults(context, operationCount, killCount);
    hasInjectedAllFaults = true;
  }

  await Promise.all([runFaultInjector(), ...Array.from({ length: WORKER_COUNT }, runWorker)]);
}

/** Runs the workload under faults, lets pending work finish, and then runs the checks. */
export async function runStorm(
  runtime: Runtime,
  options: StormOptions,
): Promise<ViolationsByCheck> {
  const { cluster, journal } = runtime;
  const context = await createContext(runtime);
  const startTimeMs = cluster.now().getTime();

  const queueLength = 2 * (options.operationCount + MAX_EXTRA_OPERATIONS);
  const disableBankFaults = await enableBankFaults(runtime, queueLength);
  await runWorkload(context, options);
  await disableBankFaults();
  const dayCount = Math.round((cluster.now().getTime() - startTimeMs) / DAY_MS);
  console.log(`Ran ${journal.operationCount} operations over ${dayCount} simulated days`);

  const liveness = await checkLiveness(context, Math.min(options.killCount, MAX_CONSECUTIVE_CUTS));
  await drainPendingWork(context);
  await printStatistics(runtime);
  return { liveness, ...(await checkInvariants(context)) };
}
