import { LIMITS } from '@zagaye/contract';
import { and, eq, sql } from 'drizzle-orm';
import { type Allowance, spendAllowance } from '../platform/allowance';
import type { Context, Tx } from '../platform/context';
import { createLookup } from '../platform/lookup';
import { knownRecipients } from './tables';

const NEW_RECIPIENTS: Allowance = {
  name: 'new_recipients',
  points: LIMITS.newRecipientsPerDay,
  per: 'day',
  message: `You can look up ${LIMITS.newRecipientsPerDay} new recipients a day. Try again tomorrow.`,
};

const selectKnown = createLookup((db) =>
  db
    .select()
    .from(knownRecipients)
    .where(
      and(
        eq(knownRecipients.userId, sql.placeholder('userId')),
        eq(knownRecipients.recipientKey, sql.placeholder('recipientKey')),
      ),
    ),
);

/** A quote shows a legal name, so new recipients are rationed to stop anyone harvesting names. */
export async function countNameLookup(ctx: Context, userId: string, recipientKey: string) {
  const [known] = await selectKnown(ctx, { userId, recipientKey });
  if (known) return;
  const giveBack = await spendAllowance(ctx, NEW_RECIPIENTS, userId);
  const { rowCount } = await ctx.db
    .insert(knownRecipients)
    .values({ userId, recipientKey })
    .onConflictDoNothing();
  if (rowCount === 0) await giveBack();
}

export async function forgetNameLookups(tx: Tx, userId: string) {
  await tx.db.delete(knownRecipients).where(eq(knownRecipients.userId, userId));
}
