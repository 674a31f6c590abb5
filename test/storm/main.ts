import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@zagaye/contract';
import { startCluster } from '../support/cluster';
import { createJournal } from './journal';
import { printViolations } from './report';
import { type Plan, runStorm } from './storm';
import { createWatch } from './watch';

const OPERATIONS_A_KILL = 400;

function wholeNumber(option: string, given: string, least: number, most: number) {
  if (/^\d+$/.test(given) && Number(given) >= least && Number(given) <= most) return Number(given);
  throw new Error(`--${option} takes a whole number from ${least} to ${most}.`);
}

function readPlan(): Plan {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ options: { seed: text, operations: text, kills: text } });
  const operations = wholeNumber('operations', values.operations ?? '2000', 1, 200_000);
  const usualKills = String(Math.ceil(operations / OPERATIONS_A_KILL));
  return {
    seed: values.seed ?? String(randomInt(1_000_000)),
    operations,
    kills: wholeNumber('kills', values.kills ?? usualKills, 0, 1_000),
  };
}

async function main() {
  const plan = readPlan();
  const { seed, operations, kills } = plan;
  console.log(`Storm with --seed ${seed} --operations ${operations} --kills ${kills}`);
  const interrupted = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  // npm passes Ctrl-C on, so the signal comes twice. The second must not cut the clean-up short.
  process.on('SIGINT', () => {});
  // Only to end a hang.
  const limitMs = 10 * MINUTE_MS + 200 * operations + 20_000 * kills;

  const watch = createWatch();
  const { onLine, onUnexpectedExit } = watch;
  const cluster = await startCluster({ serverCount: 2, connections: 6, onLine, onUnexpectedExit });
  try {
    const found = await Promise.race([
      runStorm({ cluster, watch, journal: createJournal() }, plan),
      interrupted.then(() => ({ run: ['It was interrupted'] })),
      sleep(limitMs, { run: ['It ran out of time'] }),
    ]).catch((error: Error) => ({ run: [`It broke off: ${error.stack}`] }));

    const count = printViolations({ servers: watch.violations, ...found });
    console.log(`\nSeed ${seed}: ${count} violations in ${Math.round(process.uptime())} s`);
    return count === 0;
  } finally {
    await cluster.stop();
  }
}

void main()
  .catch((error: Error) => console.error(error.message))
  .then((passed) => process.exit(passed ? 0 : 1));
