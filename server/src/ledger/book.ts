import { and, eq, notInArray, sql, type WithSubquery } from 'drizzle-orm';
import type { Tx } from '../platform/context';
import { placeholders, statement } from '../platform/database';
import { OUTSIDE, PLATFORM } from './accounts';
import { ledgerAccounts, postings } from './tables';

interface Move {
  reference: string;
  fromAccountId: string;
  toAccountId: string;
  amountKobo: number;
}

type BalanceChange = {
  accountId: string;
  netChangeKobo: number;
  reservedChangeKobo: number;
  /** The partner has taken the money or is owed it, so a shortfall becomes a receivable. */
  forced: boolean;
};

// These keep no running balance, so that no payment waits for their row locks.
const SYSTEM_ACCOUNT_IDS = [PLATFORM, OUTSIDE];

/** Builds the update of one account. Its placeholders are the fields of `BalanceChange`. */
export function buildBalanceUpdate(db: Tx['db'], ...ctes: WithSubquery[]) {
  const change = placeholders('accountId', 'netChangeKobo', 'reservedChangeKobo', 'forced');
  const netKobo = sql`${ledgerAccounts.netKobo} + ${change.netChangeKobo}`;
  const reservedKobo = sql`${ledgerAccounts.reservedKobo} + ${change.reservedChangeKobo}`;
  const shortfall = sql`greatest(0, (${reservedKobo}) - (${netKobo}))`;
  return db
    .with(...ctes)
    .update(ledgerAccounts)
    .set({
      netKobo,
      reservedKobo,
      // Unforced, the receivable can only shrink, so the table's constraint rejects an overdraft.
      receivableKobo: sql`case when ${change.forced} then ${shortfall}
        else least(${ledgerAccounts.receivableKobo}, ${shortfall}) end`,
    })
    .where(
      and(
        eq(ledgerAccounts.id, change.accountId),
        notInArray(ledgerAccounts.id, SYSTEM_ACCOUNT_IDS),
      ),
    );
}

const updateBalance = statement((db) => buildBalanceUpdate(db));

const updateBalanceAndInsertPosting = statement((db) => {
  const insert = db.insert(postings).values({
    ...placeholders('reference', 'reversal', 'postedAt'),
    ...placeholders('fromAccountId', 'toAccountId', 'amountKobo'),
  });
  return buildBalanceUpdate(db, db.$with('posting').as(insert));
});

export function reserve(tx: Tx, accountId: string, kobo: number, { forced = false } = {}) {
  updateBalance.defer(tx, { accountId, netChangeKobo: 0, reservedChangeKobo: kobo, forced });
}

export const unreserve = (tx: Tx, move: Pick<Move, 'fromAccountId' | 'amountKobo'>) =>
  reserve(tx, move.fromAccountId, -move.amountKobo);

/**
 * Inserts the posting, and updates its accounts in id order. Each account has its own
 * statement: one that locks both rows and then updates them deadlocks on a contended account.
 */
function applyPosting(tx: Tx, posting: Move & { reversal: boolean }) {
  const { fromAccountId, toAccountId, amountKobo, reversal } = posting;
  const debit: BalanceChange = {
    accountId: fromAccountId,
    netChangeKobo: -amountKobo,
    // A reversal has no reservation behind it.
    reservedChangeKobo: reversal ? 0 : -amountKobo,
    forced: reversal,
  };
  const credit: BalanceChange = {
    accountId: toAccountId,
    netChangeKobo: amountKobo,
    reservedChangeKobo: 0,
    forced: false,
  };
  const [first, second] = fromAccountId < toAccountId ? [debit, credit] : [credit, debit];

  if (!SYSTEM_ACCOUNT_IDS.includes(first.accountId)) updateBalance.defer(tx, first);
  updateBalanceAndInsertPosting.defer(tx, { ...posting, ...second, postedAt: tx.clock.now() });
}

/** Moves reserved money. */
export const post = (tx: Tx, move: Move) => applyPosting(tx, { ...move, reversal: false });

/** Posts the opposite of `move`, whether or not its receiver still has the money. */
export function postReversal(tx: Tx, move: Move) {
  const { fromAccountId: toAccountId, toAccountId: fromAccountId } = move;
  applyPosting(tx, { ...move, fromAccountId, toAccountId, reversal: true });
}
