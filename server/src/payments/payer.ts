import { formatNaira, lagosDay, startOfLagosDay, TIER_LIMITS } from '@zagaye/contract';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { readWallet, type WalletState } from '../wallets/read';
import { debitOf } from './present';
import type { Terms } from './purpose';
import { payments } from './tables';

const sumSentSince = statement((db) =>
  db
    .select({ kobo: sql`coalesce(sum(${payments.amountKobo}), 0)`.mapWith(Number) })
    .from(payments)
    .where(
      and(
        eq(payments.fromAccountId, sql.placeholder('accountId')),
        gte(payments.createdAt, sql.placeholder('since')),
        sql`${payments.startedBy} = 'user' and ${payments.state} in ('processing', 'succeeded')`,
        isNull(payments.refundOf),
      ),
    ),
);

/** What is left of the Lagos day's limit. Payments in flight count against it. */
export async function leftTodayKobo(ctx: Context, { accountId, tier }: WalletState) {
  const [sent] = await sumSentSince(ctx, {
    accountId,
    since: startOfLagosDay(lagosDay(ctx.clock.now())),
  });
  return Math.max(0, TIER_LIMITS[tier].dailyKobo - sent!.kobo);
}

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

async function breachedLimit(ctx: Context, payer: WalletState, amountKobo: number) {
  const { perPaymentKobo, dailyKobo } = TIER_LIMITS[payer.tier];
  if (amountKobo > perPaymentKobo) {
    return new Refusal(
      'limit_exceeded',
      `Your limit is ${formatNaira(perPaymentKobo)} per transaction.`,
      { limitKobo: perPaymentKobo },
    );
  }
  const leftKobo = await leftTodayKobo(ctx, payer);
  if (amountKobo <= leftKobo) return null;
  return new Refusal(
    'limit_exceeded',
    `Your limit is ${formatNaira(dailyKobo)} per day. You have ${formatNaira(leftKobo)} left today.`,
    { limitKobo: dailyKobo },
  );
}

/** The first thing on the payer's own side that stops this payment. */
export async function payerObstacle(
  ctx: Context,
  payer: WalletState,
  terms: Terms,
): Promise<Refusal | null> {
  if (payer.frozen)
    return new Refusal('wallet_frozen', "Your wallet is frozen, so it can't send money.");

  if (payer.paymentsPausedUntil && payer.paymentsPausedUntil > ctx.clock.now()) {
    return new Refusal('payments_paused', 'Payments are paused for 24 hours after a PIN reset.', {
      until: payer.paymentsPausedUntil.toISOString(),
    });
  }

  const breach = terms.refundOf ? null : await breachedLimit(ctx, payer, terms.amountKobo);
  if (breach) return breach;

  if (debitOf(terms) <= payer.balanceKobo) return null;
  const shortfallKobo = debitOf(terms) - payer.balanceKobo + payer.receivableKobo;
  return new Refusal(
    'insufficient_funds',
    `Your balance is too low. Add ${formatNaira(shortfallKobo)} to continue.`,
    { shortfallKobo },
  );
}
