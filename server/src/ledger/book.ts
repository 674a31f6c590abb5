import { eq, sql } from 'drizzle-orm';
import type { Tx } from '../platform/context';
import { placeholders, statement } from '../platform/database';
import { OUTSIDE, PLATFORM } from './accounts';
import { ledgerAccounts, postings } from './tables';

export interface Move {
  reference: string;
  fromAccountId: string;
  toAccountId: string;
  amountKobo: number;
}

interface Change {
  accountId: string;
  net: number;
  reserved: number;
  /** The partner has taken the money or is owed it, so a shortfall becomes a receivable. */
  forced: boolean;
}

const changeAccount = statement((db) => {
  const netKobo = sql`${ledgerAccounts.netKobo} + ${sql.placeholder('net')}`;
  const reservedKobo = sql`${ledgerAccounts.reservedKobo} + ${sql.placeholder('reserved')}`;
  const shortfall = sql`greatest(0, (${reservedKobo}) - (${netKobo}))`;
  return db
    .update(ledgerAccounts)
    .set({
      netKobo,
      reservedKobo,
      // Unforced, the receivable can only shrink, so the table's constraint refuses an overdraft.
      receivableKobo: sql`case when ${sql.placeholder('forced')} then ${shortfall}
        else least(${ledgerAccounts.receivableKobo}, ${shortfall}) end`,
    })
    .where(eq(ledgerAccounts.id, sql.placeholder('accountId')))
    .returning({ netKobo: ledgerAccounts.netKobo, reservedKobo: ledgerAccounts.reservedKobo });
});

const insertPosting = statement((db) =>
  db
    .insert(postings)
    .values(
      placeholders(
        'reference',
        'reversal',
        'fromAccountId',
        'toAccountId',
        'amountKobo',
        'postedAt',
      ),
    ),
);

/** Locks accounts by id as it goes, and returns what each then has free. */
async function apply(tx: Tx, ...changes: Change[]): Promise<Map<string, number>> {
  const free = new Map<string, number>();
  for (const change of changes.sort((a, b) => (a.accountId < b.accountId ? -1 : 1))) {
    // These two keep no running balance, so that no payment ever waits on their lock.
    if (change.accountId === PLATFORM || change.accountId === OUTSIDE) continue;
    const [account] = await changeAccount(tx, { ...change });
    free.set(change.accountId, account!.netKobo - account!.reservedKobo);
  }
  return free;
}

export async function reserve(tx: Tx, accountId: string, kobo: number, { forced = false } = {}) {
  await apply(tx, { accountId, net: 0, reserved: kobo, forced });
}

export const unreserve = (tx: Tx, move: Move) => reserve(tx, move.fromAccountId, -move.amountKobo);

/** Moves reserved money, and returns what the receiving account then has free. */
export async function post(tx: Tx, move: Move): Promise<number> {
  const { fromAccountId, toAccountId, amountKobo } = move;
  await insertPosting(tx, { ...move, reversal: false, postedAt: tx.clock.now() });
  const free = await apply(
    tx,
    { accountId: fromAccountId, net: -amountKobo, reserved: -amountKobo, forced: false },
    { accountId: toAccountId, net: amountKobo, reserved: 0, forced: false },
  );
  return free.get(toAccountId) ?? 0;
}

/** Takes a posted move back, whether or not its receiver still has the money. */
export async function postReversal(tx: Tx, move: Move) {
  const { fromAccountId: toAccountId, toAccountId: fromAccountId, amountKobo } = move;
  await insertPosting(tx, {
    ...move,
    fromAccountId,
    toAccountId,
    reversal: true,
    postedAt: tx.clock.now(),
  });
  await apply(
    tx,
    { accountId: fromAccountId, net: -amountKobo, reserved: 0, forced: true },
    { accountId: toAccountId, net: amountKobo, reserved: 0, forced: false },
  );
}
