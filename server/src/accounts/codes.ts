import { randomInt } from 'node:crypto';
import { after, CODE_RULES, type CodeChannel, HOUR_MS, MINUTE_MS } from '@zagaye/contract';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { transaction } from '../platform/database';
import { keyedHash } from '../platform/keyed-hash';
import { orUnavailable, Refusal } from '../platform/refusal';
import type { Sweep } from '../platform/sweeps';
import { codes, type UserRow } from './tables';

type Purpose = typeof codes.$inferSelect.purpose;

/** What a code is good for. It works for nothing else, and for no other user. */
export interface CodeScope {
  purpose: Purpose;
  /** The number or e-mail address that it is counted against. */
  address: string;
  userId?: string;
  /** If set, the redeemed code stays valid for this client alone, so that it can retry. */
  clientId?: string;
}

interface Destination {
  channel: CodeChannel;
  to: string;
}

// Saying what a code does warns someone who is being talked into reading it out.
const WHAT_IT_DOES: Record<Purpose, string> = {
  sign_in: 'sign in',
  change_phone: 'move an account to this number',
  add_email: 'add this e-mail address',
  reset_pin: 'reset your PIN',
};

/** Where an account's owner chose to get codes. */
export const chosenDestination = (user: UserRow): Destination => ({
  channel: user.codeChannel,
  to: (user.codeChannel === 'email' ? user.email : user.phone)!,
});

const hashCode = (ctx: Context, { address, userId = '' }: CodeScope, code: string) =>
  keyedHash(ctx, 'code', `${address}:${userId}:${code}`);

/** Requests about one address take turns, so none of its limits can be raced. */
async function lockAddress(tx: Tx, address: string): Promise<string> {
  const addressHash = keyedHash(tx, 'code-address', address);
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${addressHash}, 0))`);
  return addressHash;
}

async function storeCode(tx: Tx, scope: CodeScope, code: string): Promise<string> {
  const addressHash = await lockAddress(tx, scope.address);
  const now = tx.clock.now();
  const lastHour = await tx.db
    .select({ sentAt: codes.sentAt })
    .from(codes)
    .where(and(eq(codes.addressHash, addressHash), gt(codes.sentAt, after(now, -HOUR_MS))))
    .orderBy(codes.sentAt);

  if (lastHour.length >= CODE_RULES.perHour) {
    const until = after(lastHour[0]!.sentAt, HOUR_MS);
    const minutes = Math.ceil((until.getTime() - now.getTime()) / MINUTE_MS);
    throw new Refusal(
      'rate_limited',
      `We can send ${CODE_RULES.perHour} codes an hour. Try again in ${minutes} min.`,
      { until: until.toISOString() },
    );
  }

  const [stored] = await tx.db
    .insert(codes)
    .values({
      addressHash,
      purpose: scope.purpose,
      codeHash: hashCode(tx, scope, code),
      triesLeft: CODE_RULES.tries,
      sentAt: now,
    })
    .returning({ id: codes.id });
  return stored!.id;
}

export async function sendCode(ctx: Context, scope: CodeScope, { channel, to }: Destination) {
  const code = String(randomInt(10 ** CODE_RULES.digits)).padStart(CODE_RULES.digits, '0');
  const codeId = await transaction(ctx, (tx) => storeCode(tx, scope, code));

  const text =
    `${code} is your Zagaye code to ${WHAT_IT_DOES[scope.purpose]}. ` +
    `It lasts ${CODE_RULES.minutes} minutes. Never share it, not even with Zagaye.`;
  const delivery =
    channel === 'email'
      ? ctx.mail.send({ to, subject: 'Your Zagaye code', text })
      : ctx.sms.send({ to, text });
  try {
    await orUnavailable(ctx.log, delivery, "We couldn't send your code. Try again in a moment.");
  } catch (refusal) {
    // A code that never left does not count toward the hour's limit.
    await ctx.db.delete(codes).where(eq(codes.id, codeId));
    throw refusal;
  }
}

const wrongCode = (triesLeft: number) =>
  new Refusal(
    'wrong_code',
    triesLeft > 0
      ? "That code isn't right. Check it and try again."
      : 'That code has expired or is used up. Ask for a new one.',
    { field: 'code', triesLeft },
  );

/**
 * Consumes `code` and runs `work` in one transaction, so the code stays valid if `work` throws. An
 * SMS often arrives after the user has requested another, so every unexpired code is accepted; a
 * mismatch decrements `triesLeft` on all of them, and a match invalidates all of them.
 */
export async function redeemCode<Result>(
  ctx: Context,
  scope: CodeScope,
  code: string,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const outcome = await transaction(ctx, async (tx) => {
    const usable = and(
      eq(codes.addressHash, await lockAddress(tx, scope.address)),
      eq(codes.purpose, scope.purpose),
      gt(codes.sentAt, after(tx.clock.now(), -CODE_RULES.minutes * MINUTE_MS)),
      gt(codes.triesLeft, 0),
    );
    const candidates = await tx.db.select().from(codes).where(usable);
    const typedHash = hashCode(tx, scope, code);
    const clientBoundHash = scope.clientId && hashCode(tx, scope, `${code}:${scope.clientId}`);
    const match = candidates.find(
      ({ codeHash }) => codeHash === typedHash || codeHash === clientBoundHash,
    );

    await tx.db
      .update(codes)
      .set({ triesLeft: match ? 0 : sql`${codes.triesLeft} - 1` })
      .where(usable);
    if (match && clientBoundHash) {
      await tx.db
        .update(codes)
        .set({ codeHash: clientBoundHash, triesLeft: match.triesLeft - 1 })
        .where(eq(codes.id, match.id));
    }
    if (match) return work(tx);
    // Returned, not thrown, so that the try stays counted.
    return wrongCode(Math.max(0, ...candidates.map(({ triesLeft }) => triesLeft - 1)));
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export const dropOldCodes: Sweep = {
  name: 'drop_old_codes',
  schedule: '10 * * * *',
  async run(ctx) {
    const uncounted = lte(codes.sentAt, after(ctx.clock.now(), -HOUR_MS));
    return (await ctx.db.delete(codes).where(uncounted)).rowCount ?? 0;
  },
};
