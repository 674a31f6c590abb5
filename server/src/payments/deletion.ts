import { formatNaira } from '@zagaye/contract';
import { eq } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { readWallet } from '../wallets/read';
import { incomingKobo } from './receiver';
import { payments } from './tables';

export async function moneyLeftBehind(ctx: Context, userId: string): Promise<string[]> {
  const wallet = await readWallet(ctx, userId);
  if (!wallet) return [];

  const totalKobo = wallet.balanceKobo + wallet.heldKobo;
  const inFlightKobo = wallet.reservedKobo + (await incomingKobo(ctx, wallet.accountId));
  return [
    totalKobo > 0 &&
      `Your wallet still has a balance of ${formatNaira(totalKobo)}. Send or withdraw it first.`,
    inFlightKobo > 0 && 'A payment is still processing.',
    wallet.receivableKobo > 0 &&
      `Your wallet is short by ${formatNaira(wallet.receivableKobo)}. Add that much first.`,
    // Otherwise deleting and verifying again would thaw it.
    wallet.frozen && 'Your wallet is frozen.',
  ].filter((reason) => reason !== false);
}

/** Payment records stay, as financial law requires, but only under the legal name. */
export async function keepLegalNameOnly(tx: Tx, userId: string) {
  const wallet = await readWallet(tx, userId);
  if (!wallet) return;
  await tx.db
    .update(payments)
    .set({ fromLabel: wallet.legalName })
    .where(eq(payments.fromAccountId, wallet.accountId));
  await tx.db
    .update(payments)
    .set({ toLabel: wallet.legalName })
    .where(eq(payments.toAccountId, wallet.accountId));
}
