import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { wallets } from './tables';

/** A frozen wallet can't send, and takes only money that can't be turned away. */
export async function setWalletFrozen(
  ctx: Context,
  userId: string,
  frozen: boolean,
): Promise<boolean> {
  const { rowCount } = await ctx.db
    .update(wallets)
    .set({ frozen })
    .where(eq(wallets.userId, userId));
  return rowCount === 1;
}
