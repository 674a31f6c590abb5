import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@zagaye/contract';
import { parseOptions } from './options';
import { printViolations } from './report';
import { runStorm } from './run';
import { startRuntime } from './runtime';

// The timeout only ends a hung run, so it is far above the expected duration.
const BASE_TIMEOUT_MS = 15 * MINUTE_MS;
const TIMEOUT_PER_OPERATION_MS = 200;
const TIMEOUT_PER_KILL_MS = 20_000;

/** The listeners stay registered: npm forwards Ctrl-C, and that second signal must not end cleanup. */
const waitForSignal = () =>
  new Promise<string>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });

/** Returns whether the run had no violations. */
async function main() {
  const options = parseOptions();
  const { seed, operationCount, killCount } = options;
  console.log(`Storm with --seed ${seed} --operations ${operationCount} --kills ${killCount}`);
  const timeoutMs =
    BASE_TIMEOUT_MS + TIMEOUT_PER_OPERATION_MS * operationCount + TIMEOUT_PER_KILL_MS * killCount;

  const interruption = waitForSignal();
  const runtime = await startRuntime(seed);
  try {
    const results = await Promise.race([
      runStorm(runtime, options),
      interruption.then((signal) => ({ run: [`Interrupted by ${signal}`] })),
      sleep(timeoutMs, { run: [`Timed out after ${timeoutMs} ms`] }),
    ]).catch((error: Error) => ({ run: [`Aborted: ${error.stack}`] }));

    const violationsByCheck = { servers: runtime.monitor.violations, ...results };
    const violationCount = Object.values(violationsByCheck).flat().length;
    printViolations(violationsByCheck);
    console.log(
      `\nSeed ${seed}: ${violationCount} violations in ${Math.round(process.uptime())} s`,
    );
    return violationCount === 0;
  } finally {
    await runtime.stop();
  }
}

void main()
  .catch((error: Error) => console.error(error.message))
  .then((hasPassed) => process.exit(hasPassed ? 0 : 1));
