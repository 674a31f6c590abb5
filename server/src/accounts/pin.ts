import { randomUUID } from 'node:crypto';
import { after, MINUTE_MS, PIN_RULES } from '@zagaye/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Caller, Context } from '../platform/context';
import { statement, transaction } from '../platform/database';
import { keyedHash } from '../platform/keyed-hash';
import { createKeyedQueue } from '../platform/keyed-queue';
import { createLookup } from '../platform/lookup';
import { Refusal } from '../platform/refusal';
import { lockUser, updateUser } from './me';
import { endOtherSessions } from './sessions';
import { users } from './tables';

// The library's default algorithm is argon2id.
export const HASH_COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// With only 10,000 PINs, a hash without a key would fall to anyone who had the database.
const pinKey = (ctx: Context) => Buffer.from(keyedHash(ctx, 'pin', 'key'), 'base64url');

const NO_MISSES = { pinFailCount: 0, pinMisses: [], pinLockedUntil: null };

const isUser = eq(users.id, sql.placeholder('userId'));
const whileUnlocked = and(
  isUser,
  sql`(${isNull(users.pinLockedUntil)} or ${users.pinLockedUntil} <= ${sql.placeholder('now')})`,
);

const selectPin = createLookup((db) =>
  db
    .select({
      hash: users.pinHash,
      failCount: users.pinFailCount,
      lockedUntil: users.pinLockedUntil,
    })
    .from(users)
    .where(isUser),
);

const recordRight = statement((db) =>
  db.update(users).set(NO_MISSES).where(whileUnlocked).returning({ id: users.id }),
);

const miss = sql`${sql.placeholder('miss')}::text`;
const misses = sql`array_append(array_remove(${users.pinMisses}, ${miss}), ${miss})`;
const locks = sql`cardinality(${misses}) >= ${PIN_RULES.tries}`;

// The lock clears the count as it falls, so its end needs no second write.
const recordWrong = statement((db) =>
  db
    .update(users)
    .set({
      pinMisses: sql`case when ${locks} then '{}' else ${misses} end`,
      pinFailCount: sql`case when ${locks} then 0 else cardinality(${misses}) end`,
      pinLockedUntil: sql`case when ${locks} then ${sql.placeholder('until')}::timestamptz end`,
    })
    .where(whileUnlocked)
    .returning({ failCount: users.pinFailCount, lockedUntil: users.pinLockedUntil }),
);

function pinLocked(now: Date, until: Date) {
  const minutesLeft = Math.ceil((until.getTime() - now.getTime()) / MINUTE_MS);
  const minutes = Math.min(minutesLeft, PIN_RULES.lockMinutes);
  const wait = minutes > 1 ? `${minutes} minutes` : '1 minute';
  return new Refusal('pin_locked', `Too many wrong PINs. Payments are locked for ${wait}.`, {
    until: until.toISOString(),
  });
}

function wrongPin(failCount: number) {
  const triesLeft = PIN_RULES.tries - failCount;
  const tries = triesLeft === 1 ? '1 try' : `${triesLeft} tries`;
  return new Refusal('wrong_pin', `Wrong PIN. ${tries} left.`, { triesLeft });
}

// `acceptPin` takes no lock, so it could otherwise overtake wrong guesses that are waiting for one.
const runInVerdictOrder = createKeyedQueue();

/** Clears any misses. Returns false if a parallel guess has locked the PIN. */
async function acceptPin(ctx: Context, userId: string, now: Date) {
  const [current] = await selectPin(ctx, { userId });
  if (current?.failCount === 0 && !current.lockedUntil) return true;
  const [recorded] = await recordRight(ctx, { userId, now });
  return recorded !== undefined;
}

/**
 * Hashes first, then records the verdict, which counts only if the PIN is still unlocked. So
 * parallel guesses get no extra tries and parallel right PINs all pass. A wrong PIN sent again
 * under the same `attemptKey` counts once. Call it with no transaction open: a rollback would
 * forget the miss.
 */
export async function checkPin(
  ctx: Context,
  userId: string,
  pin: string,
  attemptKey: string = randomUUID(),
): Promise<void> {
  const now = ctx.clock.now();
  const [stored] = await selectPin(ctx, { userId });
  if (!stored?.hash) throw new Refusal('wrong_state', 'Set your PIN first.');
  if (stored.lockedUntil && stored.lockedUntil > now) throw pinLocked(now, stored.lockedUntil);

  if (await ctx.hashPool.verifyHash(stored.hash, pin, { secret: pinKey(ctx) })) {
    if (await runInVerdictOrder(userId, () => acceptPin(ctx, userId, now))) return;
  } else {
    const values = {
      userId,
      now,
      miss: keyedHash(ctx, 'pin-miss', `${userId}:${attemptKey}:${pin}`),
      until: after(now, PIN_RULES.lockMinutes * MINUTE_MS),
    };
    const [recorded] = await runInVerdictOrder(userId, () => recordWrong(ctx, values));
    if (recorded && !recorded.lockedUntil) throw wrongPin(recorded.failCount);
  }

  const [latest] = await selectPin(ctx, { userId });
  throw pinLocked(now, latest?.lockedUntil ?? now);
}

/** The columns of an account that has just been given this PIN. */
export const freshPin = async (ctx: Context, pin: string) => ({
  ...NO_MISSES,
  pinHash: await ctx.hashPool.createHash(pin, { ...HASH_COST, secret: pinKey(ctx) }),
});

export async function setPin(ctx: Context, caller: Caller, pin: string, currentPin?: string) {
  if (currentPin) await checkPin(ctx, caller.userId, currentPin);
  const columns = await freshPin(ctx, pin);

  await transaction(ctx, async (tx) => {
    const user = await lockUser(tx, caller.userId);
    if (user.pinHash && !currentPin) {
      throw new Refusal('invalid_input', 'Enter your current PIN to change it.', {
        field: 'currentPin',
      });
    }
    await updateUser(tx, user.id, columns);
    if (currentPin) await endOtherSessions(tx, caller, 'account_change');
  });
}
