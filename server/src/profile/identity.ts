import { eq } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { keyedHash } from '../platform/keyed-hash';
import { identities, identityChecks } from './tables';

// With the user's id in it, the table does not show who shares a birthday.
export const hashBirth = (ctx: Context, userId: string, dateOfBirth: string) =>
  keyedHash(ctx, 'birth', `${userId}:${dateOfBirth}`);

export async function findIdentity(ctx: Context, userId: string) {
  const [identity] = await ctx.db.select().from(identities).where(eq(identities.userId, userId));
  return identity;
}

/** Frees a deleted account's BVN and NIN for their owner's next account. */
export async function releaseIdentity(tx: Tx, userId: string) {
  await tx.db.delete(identityChecks).where(eq(identityChecks.userId, userId));
  await tx.db
    .update(identities)
    .set({ released: true, ninHash: null, ninLastFour: null })
    .where(eq(identities.userId, userId));
}
