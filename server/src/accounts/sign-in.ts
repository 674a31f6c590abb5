import type { accountRoutes, CheckedInput, Reply, User } from '@zagaye/contract';
import { eq } from 'drizzle-orm';
import { type Allowance, spendAllowance } from '../platform/allowance';
import type { Caller, Context } from '../platform/context';
import { transaction } from '../platform/database';
import { chosenDestination, redeemCode, sendCode } from './codes';
import { presentUser } from './me';
import { checkPin } from './pin';
import { startSession, unlockSession } from './sessions';
import { users } from './tables';

// A carrier puts thousands of phones behind one address, so this only stops a flood.
const CODES_FROM_A_NETWORK: Allowance = {
  name: 'codes-from-network',
  points: 50_000,
  per: 'hour',
  message: 'Too many codes were asked for from your network this hour. Try again later.',
};

/** It answers alike whether or not the number has an account. */
export async function sendSignInCode(ctx: Context, phone: string, networkAddress = '') {
  await spendAllowance(ctx, CODES_FROM_A_NETWORK, networkAddress);
  const [user] = await ctx.db.select().from(users).where(eq(users.phone, phone));
  await sendCode(
    ctx,
    { purpose: 'sign_in', address: phone },
    user ? chosenDestination(user) : { channel: 'sms', to: phone },
  );
}

export function signIn(
  ctx: Context,
  { phone, code, clientId }: CheckedInput<typeof accountRoutes.verifyCode>,
) {
  const scope = { purpose: 'sign_in', address: phone, clientId } as const;
  return redeemCode<Reply<typeof accountRoutes.verifyCode>>(ctx, scope, code, async (tx) => {
    // For an account that exists, the idle update returns its row and locks it.
    const [user] = await tx.db
      .insert(users)
      .values({ phone, createdAt: tx.clock.now() })
      .onConflictDoUpdate({ target: users.phone, set: { deletedAt: null } })
      .returning();
    const { token, locked } = await startSession(tx, user!);
    return locked ? { token, needsPin: true } : { token, user: presentUser(tx, user!) };
  });
}

export async function unlockWithPin(ctx: Context, caller: Caller, pin: string): Promise<User> {
  await checkPin(ctx, caller.userId, pin);
  return presentUser(ctx, await transaction(ctx, (tx) => unlockSession(tx, caller)));
}
