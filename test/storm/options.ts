import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

export interface StormOptions {
  seed: string;
  operationCount: number;
  killCount: number;
}

const DEFAULT_OPERATIONS_PER_KILL = 400;

function parseInteger(option: string, value: string, min: number, max: number) {
  if (/^\d+$/.test(value) && Number(value) >= min && Number(value) <= max) return Number(value);
  throw new Error(`--${option} must be an integer from ${min} to ${max}, but is "${value}".`);
}

export function parseOptions(): StormOptions {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(1_000_000)) },
      operations: { type: 'string', default: '2000' },
      kills: { type: 'string' },
    },
  });
  const operationCount = parseInteger('operations', values.operations, 1, 200_000);
  const killCount =
    values.kills === undefined
      ? Math.ceil(operationCount / DEFAULT_OPERATIONS_PER_KILL)
      : parseInteger('kills', values.kills, 0, 1_000);
  return { seed: values.seed, operationCount, killCount };
}
