import { routes } from '@zagaye/contract';
import { PLATFORM_REF } from '../bank';
import { CAP_KOBO, type Town } from '../town';
import type { Outflow } from './circles';
import type { Outcome } from './payments';

// The bank writes an account's lines under that account's lock, so their ids give their order.
const HIGHEST_BALANCE = `
  select max(balance) as kobo from (
    select sum(m.amount_kobo
      * case when m.to_ref = $1 then 1 else -1 end
      * case when s.line ->> 'status' = 'reversed' then -1 else 1 end) over (order by s.id) as balance
    from practice_bank.statement s
    join practice_bank.movements m on m.reference = coalesce(s.line ->> 'reference', s.line ->> 'id')
    where $1 in (m.from_ref, m.to_ref)
  ) history`;

/** What each account should hold, worked out from what the clients did and never from the ledger. */
async function expectedBalances(town: Town, outcomes: Outcome[], outflows: Outflow[]) {
  const balances = new Map<string, number>();
  const add = (ref: string, kobo: number) => balances.set(ref, (balances.get(ref) ?? 0) + kobo);
  const refOf = (userId: string) => town.person(userId).accountRef;

  const settled = await town.query<{ reference: string }>(
    `select reference from practice_bank.movements where status = 'succeeded'`,
  );
  for (const { reference } of settled) {
    const posting = town.journal.postings.get(reference);
    if (posting) add(posting.accountRef, posting.kobo);
  }

  const standing = outcomes.filter(({ atBank }) => atBank === 'succeeded');
  const paidOrders = new Set(
    standing.filter(({ purpose }) => purpose === 'order').map(({ recipient }) => recipient.orderId),
  );
  for (const { purpose, recipient, payerId, receiverId, toRef, amountKobo, feeKobo } of standing) {
    // The refund of a payment that the bank also reversed must have been taken back.
    if (purpose === 'refund' && !paidOrders.has(recipient.orderId)) continue;
    const debitKobo = purpose === 'refund' ? amountKobo - feeKobo : amountKobo;
    const creditKobo = purpose === 'refund' ? amountKobo : amountKobo - feeKobo;
    add(refOf(payerId), -debitKobo);
    add(PLATFORM_REF, debitKobo - creditKobo);
    if (purpose !== 'withdrawal') add(receiverId ? refOf(receiverId) : toRef!, creditKobo);
  }

  for (const { potRef, userId, kobo } of outflows) {
    add(potRef, -kobo);
    add(refOf(userId), kobo);
  }
  return balances;
}

/** The clients' records, the bank's books and each user's Wallet screen must all agree. */
export async function checkBalances(town: Town, outcomes: Outcome[], outflows: Outflow[]) {
  const problems: string[] = [];
  const expected = await expectedBalances(town, outcomes, outflows);
  const accounts = await town.query<{ ref: string; name: string; kobo: number }>(
    'select ref, name, balance_kobo as kobo from practice_bank.accounts',
  );
  for (const { ref, name, kobo } of accounts) {
    const has = `${name} (${ref}) has ${kobo} kobo at the bank`;
    const dueKobo = expected.get(ref) ?? 0;
    if (kobo !== dueKobo) problems.push(`${has}, and ${dueKobo} by the clients' records`);

    const owner = town.everyone.find(({ accountRef }) => accountRef === ref);
    if (!owner) continue;
    const { balanceKobo, heldKobo, owedKobo } = await owner.read(routes.getWallet, {});
    const spendable = Math.min(Math.max(kobo, 0), owner.tier === 1 ? CAP_KOBO : Infinity);
    if (balanceKobo !== spendable || balanceKobo + heldKobo - owedKobo !== kobo) {
      problems.push(`${has}, but sees ${balanceKobo}, with ${heldKobo} held and ${owedKobo} owed`);
    }
  }

  const [highest] = await town.query<{ kobo: number }>(HIGHEST_BALANCE, town.saver.accountRef);
  if (highest!.kobo > CAP_KOBO) problems.push(`Transfers passed a cap, to ${highest!.kobo} kobo`);
  return problems;
}
