import type { Account } from './bank';
import type { StormContext } from './context';

const MAX_STEPS = 12;
// Just over the longest retry interval of a declined transfer.
const STEP_SECONDS = 3_601;

const SELECT_PENDING_WORK = `
  select from legs where state in ('waiting', 'sending')
  union all select from circle_rounds where retry_at is not null
  union all select from practice_bank.movements where later_at is not null`;

// The bank declines a fee or a correction until its payer's balance covers it.
const SELECT_DEBTORS = `
  select b.ref as "accountRef", b.number::text as "accountNumber",
    sum(l.amount_kobo) - b.balance_kobo as "shortfallKobo"
  from legs l
  join ledger_accounts a on a.id = l.from_account_id and a.kind <> 'pot'
  join practice_bank.accounts b on b.ref = coalesce(a.partner_ref, a.kind)
  where l.state = 'sending' and l.refusals > 0
  group by b.ref having sum(l.amount_kobo) > b.balance_kobo`;

/** Advances the clock until no work is pending. The checks report what is left after MAX_STEPS. */
export async function drainPendingWork({ cluster, queryRows, bank }: StormContext) {
  for (let step = 1; step <= MAX_STEPS; step++) {
    await cluster.advanceClock(STEP_SECONDS);
    await cluster.drainDueJobs();
    if ((await queryRows(SELECT_PENDING_WORK)).length === 0) return;
    for (const debtor of await queryRows<Account & { shortfallKobo: number }>(SELECT_DEBTORS)) {
      await bank.createInflow(debtor, debtor.shortfallKobo);
    }
  }
}
