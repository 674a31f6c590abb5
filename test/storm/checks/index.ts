import type { Town } from '../town';
import { checkBalances } from './balances';
import { checkCircles } from './circles';
import { checkPayments } from './payments';
import { checkRecords } from './records';

/** What each check finds once all is quiet. Only the last leans on the server's own audit. */
export async function checkEverything(town: Town): Promise<Record<string, string[]>> {
  const { outcomes, problems: payments } = await checkPayments(town);
  const { outflows, problems: circles } = await checkCircles(town, outcomes);
  return {
    mix: town.journal.neverSucceeded().map((kind) => `"${kind}" never succeeded`),
    payments,
    circles,
    balances: await checkBalances(town, outcomes, outflows),
    records: await checkRecords(town),
    audit: await town.cluster.audit(),
  };
}
