import type { Account } from './bank';
import type { Town } from './town';

const MOST_HOURS = 12;

const UNFINISHED = `
  select from legs where state in ('waiting', 'sending')
  union all select from circle_rounds where retry_at is not null
  union all select from practice_bank.movements where later_at is not null`;

// A fee or a correction rightly waits for as long as its payer has nothing at the bank.
const DEBTORS = `
  select b.ref as "accountRef", b.number::text as "accountNumber",
    sum(l.amount_kobo) - b.balance_kobo as "shortKobo"
  from legs l
  join ledger_accounts a on a.id = l.from_account_id and a.kind <> 'pot'
  join practice_bank.accounts b on b.ref = coalesce(a.partner_ref, a.kind)
  where l.state = 'sending' and l.refusals > 0
  group by b.ref having sum(l.amount_kobo) > b.balance_kobo`;

/** Lets hours pass at a well-behaved bank. Whatever is still unfinished is for the checks to find. */
export async function waitForQuiet({ cluster, query, bank }: Town) {
  for (let hour = 1; hour <= MOST_HOURS; hour++) {
    await cluster.advanceClock(3_601);
    await cluster.drainDueJobs();
    if ((await query(UNFINISHED)).length === 0) return;
    for (const debtor of await query<Account & { shortKobo: number }>(DEBTORS)) {
      await bank.payIn(debtor, debtor.shortKobo);
    }
  }
}
