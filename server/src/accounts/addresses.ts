import { type CodeChannel, PIN_RULES } from '@zagaye/contract';
import { type Allowance, spendAllowance } from '../platform/allowance';
import type { Caller, Context, Tx } from '../platform/context';
import { transaction, violatesUnique } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { type CodeScope, redeemCode, sendCode } from './codes';
import { presentUser, readUser, updateUser } from './me';
import { checkPin } from './pin';
import { endEverySession, endOtherSessions } from './sessions';
import { ONE_ACCOUNT_A_NUMBER } from './tables';

// Without it, one account could pester any number of strangers with codes.
const CODES_TO_NEW_ADDRESSES: Allowance = {
  name: 'codes-to-new-addresses',
  points: 20,
  per: 'day',
  message: 'We can send 20 codes a day to new numbers and addresses. Try again tomorrow.',
};

const scopeOf = (userId: string, channel: CodeChannel, address: string): CodeScope => ({
  purpose: channel === 'sms' ? 'change_phone' : 'add_email',
  address,
  userId,
});

/** The first half of changing the number or adding an e-mail: the PIN, then a code sent there. */
export async function sendCodeToNewAddress(
  ctx: Context,
  userId: string,
  { channel, to, pin }: { channel: CodeChannel; to: string; pin: string },
) {
  const user = presentUser(ctx, await readUser(ctx, userId));
  // A SIM thief who has reset the PIN must not also cut off the owner's way back in.
  if (user.paymentsPausedUntil) {
    throw new Refusal(
      'wrong_state',
      `You can't change this for ${PIN_RULES.resetPauseHours} hours after a PIN reset.`,
      { until: user.paymentsPausedUntil },
    );
  }
  if (to === user.phone) {
    throw new Refusal('invalid_input', 'That is already your number.', { field: 'phone' });
  }
  await checkPin(ctx, userId, pin);
  await spendAllowance(ctx, CODES_TO_NEW_ADDRESSES, userId);
  await sendCode(ctx, scopeOf(userId, channel, to), { channel, to });
}

async function takeNumber(tx: Tx, userId: string, phone: string) {
  try {
    return await updateUser(tx, userId, { phone });
  } catch (error) {
    if (!violatesUnique(error, ONE_ACCOUNT_A_NUMBER)) throw error;
    throw new Refusal('already_used', 'That number already has a Zagaye account.', {
      field: 'phone',
    });
  }
}

/** Only someone who has the code learns that the number is taken. */
export const changePhone = (ctx: Context, caller: Caller, phone: string, code: string) =>
  redeemCode(ctx, scopeOf(caller.userId, 'sms', phone), code, async (tx) => {
    const user = await takeNumber(tx, caller.userId, phone);
    await endOtherSessions(tx, caller, 'account_change');
    return user;
  });

export const saveEmail = (ctx: Context, userId: string, email: string, code: string) =>
  redeemCode(ctx, scopeOf(userId, 'email', email), code, (tx) => updateUser(tx, userId, { email }));

export const removeEmail = (ctx: Context, userId: string) =>
  updateUser(ctx, userId, { email: null, codeChannel: 'sms' });

/** For an operator, when the owner can no longer get codes. The PIN still guards the account. */
export const moveAccountToNumber = (ctx: Context, userId: string, phone: string) =>
  transaction(ctx, async (tx) => {
    await takeNumber(tx, userId, phone);
    await updateUser(tx, userId, { codeChannel: 'sms' });
    await endEverySession(tx, userId, 'moved_by_operator');
  });
