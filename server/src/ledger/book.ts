import { and, eq, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Tx } from '../platform/context';
import { placeholders, statement } from '../platform/database';
import { ledgerAccounts, postings } from './tables';

interface Move {
  reference: string;
  fromAccountId: string;
  toAccountId: string;
  amountKobo: number;
}

// PLATFORM and OUTSIDE keep no running balance, so that no payment waits for their row locks.
const hasRunningBalance = sql`${ledgerAccounts.kind} in ('wallet', 'pot')`;

/** With `forced`, the partner has taken the money or is owed it: a shortfall becomes a receivable. */
function buildBalanceChange(change: Record<'net' | 'reserved' | 'forced', SQLWrapper>) {
  const netKobo = sql`${ledgerAccounts.netKobo} + (${change.net})`;
  const reservedKobo = sql`${ledgerAccounts.reservedKobo} + (${change.reserved})`;
  const shortfall = sql`greatest(0, (${reservedKobo}) - (${netKobo}))`;
  return {
    netKobo,
    reservedKobo,
    // Unforced, the receivable can only shrink, so the table's constraint rejects an overdraft.
    receivableKobo: sql`case when ${change.forced} then ${shortfall}
      else least(${ledgerAccounts.receivableKobo}, ${shortfall}) end`,
  };
}

/** The query behind `reserve`. Its placeholders are `accountId`, `reserveKobo` and `forced`. */
export function buildReservation(db: Tx['db']) {
  const { accountId, reserveKobo, forced } = placeholders('accountId', 'reserveKobo', 'forced');
  return db
    .update(ledgerAccounts)
    .set(buildBalanceChange({ net: sql`0`, reserved: reserveKobo, forced }))
    .where(and(eq(ledgerAccounts.id, accountId), hasRunningBalance));
}

const updateReservation = statement(buildReservation);

export async function reserve(tx: Tx, accountId: string, kobo: number, { forced = false } = {}) {
  await updateReservation(tx, { accountId, reserveKobo: kobo, forced });
}

export const unreserve = (tx: Tx, move: Move) => reserve(tx, move.fromAccountId, -move.amountKobo);

/** Inserts a posting and updates both accounts, which it locks in id order, in one round trip. */
const applyPosting = statement((db) => {
  const posting = {
    ...placeholders('reference', 'reversal', 'postedAt'),
    ...placeholders('fromAccountId', 'toAccountId', 'amountKobo'),
  };
  const isDebited = eq(ledgerAccounts.id, posting.fromAccountId);
  const isCredited = eq(ledgerAccounts.id, posting.toAccountId);
  const selectAmountIf = (condition: SQLWrapper) =>
    sql`case when ${condition} then ${posting.amountKobo}::bigint else 0 end`;
  const lockedIds = db
    .select({ id: ledgerAccounts.id })
    .from(ledgerAccounts)
    .where(and(or(isDebited, isCredited), hasRunningBalance))
    .orderBy(ledgerAccounts.id)
    .for('no key update');

  return db
    .with(db.$with('posting').as(db.insert(postings).values(posting)))
    .update(ledgerAccounts)
    .set(
      buildBalanceChange({
        net: sql`${selectAmountIf(isCredited)} - ${selectAmountIf(isDebited)}`,
        // A reversal has no reservation behind it.
        reserved: sql`-${selectAmountIf(sql`${isDebited} and not ${posting.reversal}`)}`,
        forced: sql`${isDebited} and ${posting.reversal}`,
      }),
    )
    .where(sql`${ledgerAccounts.id} = any(array${lockedIds})`)
    .returning({
      id: ledgerAccounts.id,
      freeKobo: sql`${ledgerAccounts.netKobo} - ${ledgerAccounts.reservedKobo}`.mapWith(Number),
    });
});

/** Moves reserved money, and returns the unreserved balance of the credited account. */
export async function post(tx: Tx, move: Move): Promise<number> {
  const accounts = await applyPosting(tx, { ...move, reversal: false, postedAt: tx.clock.now() });
  return accounts.find(({ id }) => id === move.toAccountId)?.freeKobo ?? 0;
}

/** Posts the opposite of `move`, whether or not its receiver still has the money. */
export async function postReversal(tx: Tx, move: Move) {
  await applyPosting(tx, {
    ...move,
    fromAccountId: move.toAccountId,
    toAccountId: move.fromAccountId,
    reversal: true,
    postedAt: tx.clock.now(),
  });
}
