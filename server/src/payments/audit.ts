import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';

const BALANCES_A_CALL = 500;

// Each check is one statement, so it sees one moment of the books while payments go on.

const POSTED = sql`(
  select id, sum(kobo) as kobo from (
    select to_account_id as id, amount_kobo as kobo from postings
    union all select from_account_id, -amount_kobo from postings
  ) entries group by id
)`;

const CHECKS: SQL[] = [
  sql`select format('account %s shows %s kobo, but its postings sum to %s', a.id, a.net_kobo, coalesce(posted.kobo, 0)) as problem
    from ledger_accounts a left join ${POSTED} posted using (id)
    where a.kind in ('wallet', 'pot') and a.net_kobo <> coalesce(posted.kobo, 0)`,

  sql`select format('account %s reserves %s kobo for open transfers of %s', a.id, a.reserved_kobo, coalesce(sum(l.amount_kobo), 0)) as problem
    from ledger_accounts a
    left join legs l on l.from_account_id = a.id and l.state in ('waiting', 'sending')
    where a.kind in ('wallet', 'pot')
    group by a.id having a.reserved_kobo <> coalesce(sum(l.amount_kobo), 0)`,

  sql`select format('transfer %s is %s, which its %s postings do not show', reference, coalesce(l.state, 'unknown'), count(p.serial)) as problem
    from legs l full join postings p using (reference)
    group by reference, l.state, l.amount_kobo
    having count(p.serial) <> case l.state when 'succeeded' then 1 when 'reversed' then 2 * least(count(p.serial), 1) else 0 end
      or bool_or(p.amount_kobo <> l.amount_kobo)`,

  sql`select format('payment %s is %s, which its transfers do not show', p.id, p.state) as problem
    from payments p left join legs l on l.payment_id = p.id and l.role = 'main'
    group by p.id
    having count(*) filter (where l.state = 'succeeded') <> (p.state = 'succeeded')::int
      or count(*) filter (where l.state = 'sending') <> (p.state = 'processing')::int
      or bool_or(l.amount_kobo <> p.amount_kobo - p.fee_kobo)`,

  sql`select format('the fee of payment %s is in the wrong place, and no transfer is on its way', p.id) as problem
    from payments p left join legs l on l.payment_id = p.id and l.role = 'fee'
    where p.fee_kobo > 0 and p.started_by <> 'partner'
    group by p.id
    having count(*) filter (where l.state in ('waiting', 'sending')) = 0
      and p.fee_kobo * (p.state = 'succeeded')::int <> coalesce(sum(
        case when l.from_account_id = p.from_account_id or l.to_account_id = p.to_account_id
          then l.amount_kobo else -l.amount_kobo end
      ) filter (where l.state = 'succeeded'), 0)`,

  sql`select format('the statement line %s is not booked: %s', digest, line) as problem
    from unbooked_lines`,
];

/** What the partner may hold for each account: a transfer in flight may or may not have moved. */
const EXPECTED_AT_PARTNER = sql`
  select a.id, a.kind, a.partner_ref as ref,
    (coalesce(posted.kobo, 0) - coalesce(outgoing.kobo, 0))::float8 as least,
    (coalesce(posted.kobo, 0) + coalesce(incoming.kobo, 0))::float8 as most
  from ledger_accounts a
  left join ${POSTED} posted using (id)
  left join (select from_account_id as id, sum(amount_kobo) as kobo from legs where state = 'sending' group by 1) outgoing using (id)
  left join (select to_account_id as id, sum(amount_kobo) as kobo from legs where state = 'sending' group by 1) incoming using (id)
  where a.partner_ref is not null or a.kind = 'platform'`;

type Expected = { id: string; kind: string; ref: string | null; least: number; most: number };

async function differencesFromPartner(ctx: Context, only?: Map<string, string>) {
  const { rows } = await ctx.db.execute<Expected>(EXPECTED_AT_PARTNER);
  const accounts = only ? rows.filter((account) => only.has(account.id)) : rows;
  const refOf = (account: Expected) => account.ref ?? ctx.partner.platformAccountRef;

  const differences = new Map<string, string>();
  for (let start = 0; start < accounts.length; start += BALANCES_A_CALL) {
    const batch = accounts.slice(start, start + BALANCES_A_CALL);
    const balances = await ctx.partner.readBalances(batch.map(refOf));
    for (const account of batch) {
      const theirs = balances[refOf(account)];
      if (theirs !== undefined && theirs >= account.least && theirs <= account.most) continue;
      differences.set(
        account.id,
        `${account.kind} ${account.id} has ${account.least} kobo in our books and ${theirs ?? 'no account'} at the partner`,
      );
    }
  }
  return differences;
}

/** Checks the books against themselves and against the partner. It changes nothing. */
export async function auditBooks(ctx: Context): Promise<string[]> {
  const problems: string[][] = [];
  for (const check of CHECKS) {
    const { rows } = await ctx.db.execute<{ problem: string }>(check);
    problems.push(rows.map((row) => row.problem));
  }

  // A payment made between reading our side and theirs looks like a difference, but not twice.
  const suspects = await differencesFromPartner(ctx);
  const confirmed = suspects.size > 0 ? await differencesFromPartner(ctx, suspects) : suspects;
  return [...problems.flat(), ...confirmed.values()];
}
