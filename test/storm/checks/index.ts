import type { StormContext } from '../context';
import type { ViolationsByCheck } from '../report';
import { checkBalances } from './balances';
import { checkCircles } from './circles';
import { checkLimits } from './limits';
import { checkPayments } from './payments';
import { checkRecords } from './records';

/** Call it when no work is pending. Only `audit` relies on the server's own checking code. */
export async function checkInvariants(context: StormContext): Promise<ViolationsByCheck> {
  const { outcomes, violations: payments } = await checkPayments(context);
  const { outflows, violations: circles } = await checkCircles(context, outcomes);
  return {
    coverage: context.journal.listUncoveredKinds().map((kind) => `"${kind}" never succeeded`),
    payments,
    limits: await checkLimits(context, outcomes),
    circles,
    balances: await checkBalances(context, outcomes, outflows),
    records: await checkRecords(context),
    audit: await context.cluster.audit(),
  };
}
