import { after, MINUTE_MS } from '@zagaye/contract';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { createAccount, linkToPartner, openingReference } from '../ledger/accounts';
import { notify } from '../notifications/notify';
import type { Context, Tx } from '../platform/context';
import { transaction } from '../platform/database';
import type { Sweep } from '../platform/sweeps';
import type { AccountOpening } from '../ports/partner';
import { formerOwners, wallets } from './tables';

const unopened = isNull(wallets.accountNumber);
const inAMinute = (ctx: Context) => after(ctx.clock.now(), MINUTE_MS);

/** Records that a verified user is owed an account. It is pending until the partner opens it. */
export async function requestWallet(
  tx: Tx,
  owner: { userId: string; legalName: string; personRef: string },
) {
  const accountId = await createAccount(tx, 'wallet');
  await tx.db.insert(wallets).values({
    ...owner,
    accountId,
    openingReference: openingReference(accountId),
    askAgainAt: inAMinute(tx),
  });
}

/** Returns the wallet's owner if this is the first word that it is open. */
const recordOpening = (ctx: Context, reference: string, opening: AccountOpening) =>
  transaction(ctx, async (tx) => {
    if (opening.status !== 'open') return undefined;
    const [wallet] = await tx.db
      .update(wallets)
      .set({ accountNumber: opening.accountNumber, bankName: opening.bankName })
      .where(and(eq(wallets.openingReference, reference), unopened))
      .returning();
    if (wallet) await linkToPartner(tx, wallet.accountId, opening.accountRef);
    return wallet?.userId;
  });

/** Records an opening that its owner is no longer waiting on, and tells them. */
export const recordLateOpening = (ctx: Context, reference: string, opening: AccountOpening) =>
  transaction(ctx, async (tx) => {
    const userId = await recordOpening(tx, reference, opening);
    if (!userId) return;
    await notify(tx, [userId], {
      title: 'Your account is open',
      body: 'You can now add, send and receive money.',
      link: 'wallet',
    });
  });

/** Asks the partner to open a pending wallet. Without an answer, the sweep asks again. */
export async function openRequestedWallet(
  ctx: Context,
  userId: string,
  record: (
    ctx: Context,
    reference: string,
    opening: AccountOpening,
  ) => Promise<unknown> = recordOpening,
) {
  const [wallet] = await ctx.db
    .update(wallets)
    .set({ askAgainAt: inAMinute(ctx) })
    .where(and(eq(wallets.userId, userId), unopened))
    .returning();
  if (!wallet) return;

  const { openingReference: reference, legalName: name, personRef } = wallet;
  const opening = await ctx.partner
    .openAccount({ reference, name, personRef })
    .catch((err) => ctx.log.warn({ err }, 'the partner did not open an account'));
  if (opening) await record(ctx, reference, opening);
}

export const openPendingWallets: Sweep = {
  name: 'open_wallets',
  async run(ctx) {
    const due = await ctx.db
      .select({ userId: wallets.userId })
      .from(wallets)
      .where(and(unopened, lte(wallets.askAgainAt, ctx.clock.now())))
      .limit(10);
    await Promise.all(due.map(({ userId }) => openRequestedWallet(ctx, userId, recordLateOpening)));
    return due.length;
  },
};

/** Gives a deleted account's frozen wallet to the same person's new account. */
export async function handWalletOn(tx: Tx, fromUserId: string, toUserId: string) {
  const [wallet] = await tx.db
    .update(wallets)
    .set({ userId: toUserId, frozen: false })
    .where(eq(wallets.userId, fromUserId))
    .returning();
  await tx.db.insert(formerOwners).values({ userId: fromUserId, accountId: wallet!.accountId });
}
