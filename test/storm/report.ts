import type { Town } from './town';

const SHOWN_OF_EACH_CHECK = 8;

const listed = (counts: Iterable<[string, number]>) =>
  [...counts]
    .sort(([, one], [, other]) => other - one)
    .map(([name, count]) => `${name} ${count}`)
    .join(', ');

function printTable(title: string, rows: Iterable<[string, Map<string, number>]>) {
  console.log(`\n${title.padEnd(24)}succeeded  otherwise`);
  for (const [name, counts] of rows) {
    const others = listed([...counts].filter(([outcome]) => outcome !== 'succeeded'));
    console.log(`${name.padEnd(24)}${String(counts.get('succeeded') ?? 0).padStart(9)}  ${others}`);
  }
}

export async function printCounts({ journal, query, watch }: Town, faults: Map<string, number>) {
  printTable('Operation, as answered', journal.outcomes);
  const ended = await query<{ handler: string; states: Record<string, number> }>(`
    select handler, json_object_agg(state, count) as states
    from (select handler, state, count(*) from payments group by 1, 2) counts group by 1 order by 1`);
  printTable(
    'Payment, as it ended',
    ended.map(({ handler, states }) => [handler, new Map(Object.entries(states))]),
  );
  console.log(`\nBank faults: ${listed(faults)}\nServer warnings: ${listed(watch.warnings)}\n`);
}

/** Returns how many there are. */
export function printViolations(byCheck: Record<string, string[]>) {
  for (const [check, found] of Object.entries(byCheck)) {
    console.log(`${check}: ${found.length === 0 ? 'ok' : `${found.length} found`}`);
    for (const violation of found.slice(0, SHOWN_OF_EACH_CHECK)) console.log(`  ${violation}`);
  }
  return Object.values(byCheck).flat().length;
}
