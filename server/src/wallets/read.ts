import { splitAtCap, type Wallet } from '@zagaye/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { ledgerAccounts } from '../ledger/tables';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { createLookup } from '../platform/lookup';
import { formerOwners, wallets } from './tables';

const selectWallets = (db: Context['db']) =>
  db
    .select({
      userId: wallets.userId,
      accountId: wallets.accountId,
      legalName: wallets.legalName,
      accountNumber: wallets.accountNumber,
      bankName: wallets.bankName,
      frozen: wallets.frozen,
      partnerRef: ledgerAccounts.partnerRef,
      netKobo: ledgerAccounts.netKobo,
      reservedKobo: ledgerAccounts.reservedKobo,
      receivableKobo: ledgerAccounts.receivableKobo,
      displayName: users.displayName,
      tier: users.tier,
      paymentsPausedUntil: users.paymentsPausedUntil,
    })
    .from(wallets)
    .innerJoin(ledgerAccounts, eq(ledgerAccounts.id, wallets.accountId))
    .innerJoin(users, eq(users.id, wallets.userId));

function withStanding(row: Awaited<ReturnType<typeof selectWallets>>[number]) {
  const opened = row.accountNumber ? 'open' : 'pending';
  const status: Wallet['status'] = row.frozen ? 'frozen' : opened;
  return { ...row, status, ...splitAtCap(Math.max(0, row.netKobo - row.reservedKobo), row.tier) };
}

export type WalletState = ReturnType<typeof withStanding>;

const byUser = createLookup((db) =>
  selectWallets(db).where(eq(wallets.userId, sql.placeholder('userId'))),
);

const byAccount = statement((db) =>
  selectWallets(db).where(eq(wallets.accountId, sql.placeholder('accountId'))),
);

// Two placeholders, because PostgreSQL plans a query with an array parameter on every call.
const lockedByUsers = statement((db) =>
  selectWallets(db)
    .where(inArray(wallets.userId, [sql.placeholder('userId'), sql.placeholder('otherUserId')]))
    .orderBy(wallets.accountId)
    .for('no key update', { of: [wallets, ledgerAccounts] }),
);

/** Undefined until the user has verified. */
export const readWallet = async (ctx: Context, userId: string) =>
  (await byUser(ctx, { userId })).map(withStanding)[0];

/** Undefined for a ledger account that is not a wallet. */
export const readWalletOfAccount = async (ctx: Context, accountId: string) =>
  (await byAccount(ctx, { accountId })).map(withStanding)[0];

/** Locks the wallets of one or two users in account id order, and returns those that exist. */
export const lockWallets = async (tx: Tx, userId: string, otherUserId = userId) =>
  (await lockedByUsers(tx, { userId, otherUserId })).map(withStanding);

/** Where money owed to someone who once paid must go, even if that account has since been deleted. */
export async function readCreditorsWallet(ctx: Context, userId: string): Promise<WalletState> {
  const own = await readWallet(ctx, userId);
  if (own) return own;
  const [former] = await ctx.db.select().from(formerOwners).where(eq(formerOwners.userId, userId));
  const handedOn = former && (await readWalletOfAccount(ctx, former.accountId));
  if (!handedOn) throw new Error(`User ${userId} is owed money but never had a wallet`);
  return handedOn;
}
