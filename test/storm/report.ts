import type { Counts } from './counts';
import type { Runtime } from './runtime';

export type ViolationsByCheck = Record<string, string[]>;

const MAX_PRINTED_PER_CHECK = 8;

const formatCounts = (counts: Iterable<[string, number]>) =>
  [...counts]
    .sort(([, left], [, right]) => right - left)
    .map(([name, count]) => `${name} ${count}`)
    .join(', ');

function printTable(title: string, rows: Iterable<[string, Counts]>) {
  console.log(`\n${title.padEnd(24)}succeeded  other outcomes`);
  for (const [name, counts] of rows) {
    const others = formatCounts([...counts].filter(([outcome]) => outcome !== 'succeeded'));
    console.log(`${name.padEnd(24)}${String(counts.get('succeeded') ?? 0).padStart(9)}  ${others}`);
  }
}

export async function printStatistics({ journal, queryRows, monitor }: Runtime) {
  printTable('Operation response', journal.outcomes);
  const finalStates = await queryRows<{ handler: string; states: Record<string, number> }>(`
    select handler, json_object_agg(state, count) as states
    from (select handler, state, count(*) from payments group by 1, 2) counts group by 1 order by 1`);
  printTable(
    'Final payment state',
    finalStates.map(({ handler, states }) => [handler, new Map(Object.entries(states))]),
  );
  console.log(`\nServer faults: ${formatCounts(journal.serverFaults)}`);
  console.log(`Bank faults: ${formatCounts(journal.bankFaults)}`);
  console.log(`Client retries: ${formatCounts(journal.retries)}`);
  console.log(`Server warnings: ${formatCounts(monitor.warnings)}\n`);
}

export function printViolations(violationsByCheck: ViolationsByCheck) {
  for (const [check, violations] of Object.entries(violationsByCheck)) {
    console.log(`${check}: ${violations.length === 0 ? 'ok' : `FAILED (${violations.length})`}`);
    for (const text of violations.slice(0, MAX_PRINTED_PER_CHECK)) console.log(`  ${text}`);
  }
}
