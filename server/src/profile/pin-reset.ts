import {
  after,
  type CheckedInput,
  HOUR_MS,
  PIN_RULES,
  type profileRoutes,
  VERIFICATION_TRIES_PER_DAY,
} from '@zagaye/contract';
import { chosenDestination, type CodeScope, redeemCode, sendCode } from '../accounts/codes';
import { presentUser, readUser, updateUser } from '../accounts/me';
import { freshPin } from '../accounts/pin';
import { unlockSession } from '../accounts/sessions';
import type { UserRow } from '../accounts/tables';
import { notify } from '../notifications/notify';
import { type Allowance, spendAllowance } from '../platform/allowance';
import type { Caller, Context } from '../platform/context';
import { keyedHash } from '../platform/keyed-hash';
import { Refusal } from '../platform/refusal';
import { findIdentity, hashBirth } from './identity';

type Reset = CheckedInput<typeof profileRoutes.resetPin>;

const IDENTITY_TRIES: Allowance = {
  name: 'pin-reset',
  points: VERIFICATION_TRIES_PER_DAY,
  per: 'day',
  message: `You can try to reset your PIN ${VERIFICATION_TRIES_PER_DAY} times a day. Try again tomorrow.`,
};

const scopeOf = (user: UserRow): CodeScope => ({
  purpose: 'reset_pin',
  address: user.phone!,
  userId: user.id,
});

export async function sendResetCode(ctx: Context, userId: string) {
  const user = await readUser(ctx, userId);
  await sendCode(ctx, scopeOf(user), chosenDestination(user));
  return { sentBy: user.codeChannel, needsIdentity: user.tier > 0 };
}

async function requireOwnIdentity(ctx: Context, userId: string, { bvn, dateOfBirth }: Reset) {
  const identity = await findIdentity(ctx, userId);
  if (!identity) return;
  if (!bvn || !dateOfBirth) {
    throw new Refusal('invalid_input', 'Enter your BVN and date of birth.', { field: 'bvn' });
  }
  if (
    keyedHash(ctx, 'bvn', bvn) !== identity.bvnHash ||
    hashBirth(ctx, userId, dateOfBirth) !== identity.birthHash
  ) {
    throw new Refusal(
      'identity_mismatch',
      "That BVN and date of birth aren't the ones this account was verified with.",
      { field: 'bvn' },
    );
  }
}

/** Someone with a swapped SIM can get this far, so the new PIN pays nobody for a while. */
export async function resetPin(ctx: Context, caller: Caller, reset: Reset) {
  const user = await readUser(ctx, caller.userId);
  const giveTryBack = await spendAllowance(ctx, IDENTITY_TRIES, user.id);
  const pinColumns = await freshPin(ctx, reset.pin);

  try {
    return await redeemCode(ctx, scopeOf(user), reset.code, async (tx) => {
      await unlockSession(tx, caller);
      await requireOwnIdentity(tx, user.id, reset);
      const paymentsPausedUntil = after(tx.clock.now(), PIN_RULES.resetPauseHours * HOUR_MS);
      await notify(tx, [user.id], {
        title: 'Your PIN was reset',
        body: `To keep your money safe, payments are paused for ${PIN_RULES.resetPauseHours} hours. You can still receive.`,
        link: 'wallet',
      });
      return presentUser(tx, await updateUser(tx, user.id, { ...pinColumns, paymentsPausedUntil }));
    });
  } catch (error) {
    // Wrong codes have their own count.
    const wasGuess = error instanceof Refusal && error.body.code === 'identity_mismatch';
    if (!wasGuess) await giveTryBack();
    throw error;
  }
}
