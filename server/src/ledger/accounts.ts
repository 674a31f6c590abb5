import { eq } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { ledgerAccounts } from './tables';

/** Collects service fees. */
export const PLATFORM = '00000000-0000-4000-8000-000000000001';
/** Every account that is not ours: other banks, and the partner's own charges. */
export const OUTSIDE = '00000000-0000-4000-8000-000000000002';

export async function createAccount(tx: Tx, kind: 'wallet' | 'pot'): Promise<string> {
  const [account] = await tx.db.insert(ledgerAccounts).values({ kind }).returning();
  return account!.id;
}

/** Derived from the id, so that asking the partner twice opens one account. */
export const openingReference = (accountId: string) => accountId.replaceAll('-', '').slice(0, 30);

export async function linkToPartner(ctx: Context, accountId: string, partnerRef: string) {
  await ctx.db.update(ledgerAccounts).set({ partnerRef }).where(eq(ledgerAccounts.id, accountId));
}

export async function findAccountId(ctx: Context, partnerRef: string): Promise<string | undefined> {
  if (partnerRef === ctx.partner.platformAccountRef) return PLATFORM;
  const [account] = await ctx.db
    .select({ id: ledgerAccounts.id })
    .from(ledgerAccounts)
    .where(eq(ledgerAccounts.partnerRef, partnerRef));
  return account?.id;
}
