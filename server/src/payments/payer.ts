import { formatNaira, lagosDay, startOfLagosDay, type Tier, TIER_LIMITS } from '@zagaye/contract';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { createLookup } from '../platform/lookup';
import { Refusal } from '../platform/refusal';
import { readWallet, type WalletState } from '../wallets/read';
import { wallets } from '../wallets/tables';
import { debitOf } from './present';
import type { Terms } from './purpose';
import { payments } from './tables';

const sumSentSince = createLookup((db) => {
  const accountId = db
    .select({ accountId: wallets.accountId })
    .from(wallets)
    .where(eq(wallets.userId, sql.placeholder('userId')));
  return db
    .select({ kobo: sql`coalesce(sum(${payments.amountKobo}), 0)`.mapWith(Number) })
    .from(payments)
    .where(
      and(
        eq(payments.fromAccountId, accountId),
        gte(payments.createdAt, sql.placeholder('since')),
        sql`${payments.startedBy} = 'user' and ${payments.state} in ('processing', 'succeeded')`,
        isNull(payments.refundOf),
      ),
    );
});

/** What counts against the Lagos day's limit, including payments in flight. */
export async function sumSentTodayKobo(ctx: Context, userId: string) {
  const since = startOfLagosDay(lagosDay(ctx.clock.now()));
  const [sent] = await sumSentSince(ctx, { userId, since });
  return sent!.kobo;
}

export const getLeftTodayKobo = (tier: Tier, sentTodayKobo: number) =>
  Math.max(0, TIER_LIMITS[tier].dailyKobo - sentTodayKobo);

/** Only a verified user may ask for a price, which shows the receiver's legal name. */
export async function requireWallet(ctx: Context, userId: string): Promise<WalletState> {
  const wallet = await readWallet(ctx, userId);
  if (!wallet) throw new Refusal('verification_required', 'Verify to open your account.');
  if (wallet.status === 'pending') {
    throw new Refusal(
      'verification_required',
      "Your account is still being opened. We'll tell you when it is ready.",
    );
  }
  return wallet;
}

function findBreachedLimit(tier: Tier, sentTodayKobo: number, amountKobo: number) {
  const { perPaymentKobo, dailyKobo } = TIER_LIMITS[tier];
  if (amountKobo > perPaymentKobo) {
    return new Refusal(
      'limit_exceeded',
      `Your limit is ${formatNaira(perPaymentKobo)} per transaction.`,
      { limitKobo: perPaymentKobo },
    );
  }
  const leftKobo = getLeftTodayKobo(tier, sentTodayKobo);
  if (amountKobo <= leftKobo) return null;
  return new Refusal(
    'limit_exceeded',
    `Your limit is ${formatNaira(dailyKobo)} per day. You have ${formatNaira(leftKobo)} left today.`,
    { limitKobo: dailyKobo },
  );
}

/** The first thing on the payer's own side that stops this payment. */
export function findPayerObstacle(
  ctx: Context,
  payer: WalletState,
  sentTodayKobo: number,
  terms: Terms,
): Refusal | null {
  if (payer.frozen)
    return new Refusal('wallet_frozen', "Your wallet is frozen, so it can't send money.");

  if (payer.paymentsPausedUntil && payer.paymentsPausedUntil > ctx.clock.now()) {
    return new Refusal('payments_paused', 'Payments are paused for 24 hours after a PIN reset.', {
      until: payer.paymentsPausedUntil.toISOString(),
    });
  }

  const breach = terms.refundOf
    ? null
    : findBreachedLimit(payer.tier, sentTodayKobo, terms.amountKobo);
  if (breach) return breach;

  if (debitOf(terms) <= payer.balanceKobo) return null;
  const shortfallKobo = debitOf(terms) - payer.balanceKobo + payer.receivableKobo;
  return new Refusal(
    'insufficient_funds',
    `Your balance is too low. Add ${formatNaira(shortfallKobo)} to continue.`,
    { shortfallKobo },
  );
}
