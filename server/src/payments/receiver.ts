import { formatNaira, lagosDay, TIER_LIMITS } from '@zagaye/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { UserRow } from '../accounts/tables';
import { notify } from '../notifications/notify';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { readCreditorsWallet, readWallet, type WalletState } from '../wallets/read';
import type { Terms } from './purpose';
import { legs } from './tables';

const WARN_AT_SHARE_OF_CAP = 0.8;

/** One message for every cause, so that a payer learns nothing of the receiver's balance. */
class TurnedAway extends Refusal {
  constructor(
    readonly receiverId: string,
    readonly advice: string | null,
  ) {
    const told = advice ? " We've asked them to verify their account." : '';
    super('recipient_unavailable', `They can't receive this payment now.${told}`);
  }
}

/** For a `catch` outside the transaction that the refusal rolled back. It always throws. */
export async function tellReceiverAndRethrow(ctx: Context, error: unknown): Promise<never> {
  if (error instanceof TurnedAway && error.advice) {
    await notify(ctx, [error.receiverId], {
      title: 'Someone tried to pay you',
      body: error.advice,
      link: 'verification',
      onceKey: `turned-away:${lagosDay(ctx.clock.now())}:${error.advice}`,
    });
  }
  throw error;
}

/** Who the terms pay. `wallet` is missing for a pot or another bank. */
export async function findReceiver(ctx: Context, { to, toLabel, refundOf }: Terms) {
  if ('accountId' in to) return { ...to, label: toLabel ?? to.name, wallet: undefined };

  const wallet = await (refundOf ? readCreditorsWallet : readWallet)(ctx, to.userId);
  if (!wallet)
    throw new TurnedAway(to.userId, 'Verify to open your account, then ask them to pay again.');
  if (wallet.status !== 'open' && !refundOf) throw new TurnedAway(to.userId, null);
  return {
    accountId: wallet.accountId,
    name: wallet.legalName,
    label: toLabel ?? wallet.displayName,
    wallet,
  };
}

export const capOf = (wallet: WalletState) => TIER_LIMITS[wallet.tier].balanceCapKobo;

const sumIncoming = statement((db) =>
  db
    .select({ kobo: sql`coalesce(sum(${legs.amountKobo}), 0)`.mapWith(Number) })
    .from(legs)
    .where(
      and(
        eq(legs.toAccountId, sql.placeholder('accountId')),
        sql`${legs.state} in ('waiting', 'sending')`,
      ),
    ),
);

export async function incomingKobo(ctx: Context, accountId: string) {
  const [incoming] = await sumIncoming(ctx, { accountId });
  return incoming!.kobo;
}

/** Call it with the wallet locked and the new payment recorded, so that its credit counts. */
export async function refuseIfOverCap(tx: Tx, wallet: WalletState) {
  const capKobo = capOf(wallet);
  const totalKobo =
    wallet.netKobo - wallet.reservedKobo + (await incomingKobo(tx, wallet.accountId));
  if (capKobo === null || totalKobo <= capKobo) return;
  throw new TurnedAway(
    wallet.userId,
    `It would have passed your ${formatNaira(capKobo)} balance limit. Verify more to lift it.`,
  );
}

/** After a credit: tells a capped wallet's owner, once a day, that it is filling up or is over. */
export async function warnIfNearCap(tx: Tx, { id: userId, tier }: Pick<UserRow, 'id' | 'tier'>) {
  // An uncapped wallet is not read, so that a busy seller's account stays locked for less time.
  if (tier !== 1) return;
  const capKobo = TIER_LIMITS[tier].balanceCapKobo;
  const wallet = await readWallet(tx, userId);
  if (!wallet || wallet.balanceKobo < capKobo * WARN_AT_SHARE_OF_CAP) return;

  const isOver = wallet.heldKobo > 0;
  const limit = `Your balance limit is ${formatNaira(capKobo)}.`;
  await notify(tx, [userId], {
    title: isOver
      ? `${formatNaira(wallet.heldKobo)} is held for you`
      : 'Your balance is near its limit',
    body: isOver
      ? `${limit} Held money joins your balance as you spend, or when you verify more.`
      : `${limit} Verify more so that no payment is turned away.`,
    link: 'verification',
    onceKey: `${isOver ? 'over' : 'near'}-cap:${lagosDay(tx.clock.now())}`,
  });
}
