import { after, MINUTE_MS } from '@zagaye/contract';
import { eq, lte, sql } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { orUnavailable, Refusal } from '../platform/refusal';
import type { Sweep } from '../platform/sweeps';
import { createAccount, linkToPartner, openingReference } from './accounts';
import { ledgerAccounts, potOpenings } from './tables';

const SWEEP_BATCH_SIZE = 10;
const NOT_OPEN_YET =
  "The bank hasn't opened this round's pot yet. Nothing was taken. Try again soon.";

const withId = (db: Context['db']) =>
  db
    .select()
    .from(ledgerAccounts)
    .where(eq(ledgerAccounts.id, sql.placeholder('accountId')));
const selectAccount = statement(withId);
const lockAccount = statement((db) => withId(db).for('no key update'));

/** An account that belongs to no user. The partner opens its side in `openPot`. */
export const createPot = (tx: Tx) => createAccount(tx, 'pot');

async function isLinked(ctx: Context, accountId: string) {
  const [pot] = await selectAccount(ctx, { accountId });
  return pot!.partnerRef !== null;
}

/** Returns false if the partner's account is still pending. */
async function requestAndLinkAccount(ctx: Context, accountId: string, name: string) {
  const opening = await ctx.partner.openAccount({ reference: openingReference(accountId), name });
  if (opening.status !== 'open') return false;
  await linkToPartner(ctx, accountId, opening.accountRef);
  return true;
}

/** Opens the pot's partner account if needed, or throws. Call it with no transaction open. */
export async function openPot(ctx: Context, accountId: string, name: string) {
  if (await isLinked(ctx, accountId)) return;

  const retryAt = after(ctx.clock.now(), MINUTE_MS);
  await ctx.db.insert(potOpenings).values({ accountId, name, retryAt }).onConflictDoNothing();
  const request = requestAndLinkAccount(ctx, accountId, name);
  if (!(await orUnavailable(ctx.log, request, NOT_OPEN_YET))) {
    throw new Refusal('service_unavailable', NOT_OPEN_YET);
  }
}

/**
 * Links pots whose opening was pending or got no response. The partner can charge such an account
 * even if nobody pays into it, and a movement can be booked only on a linked account.
 */
export const completePotOpenings: Sweep = {
  name: 'open_pots',
  async run(ctx) {
    const due = await ctx.db
      .select()
      .from(potOpenings)
      .where(lte(potOpenings.retryAt, ctx.clock.now()))
      .orderBy(potOpenings.retryAt)
      .limit(SWEEP_BATCH_SIZE);

    await Promise.all(
      due.map(async ({ accountId, name }) => {
        const isOpen =
          (await isLinked(ctx, accountId)) ||
          (await requestAndLinkAccount(ctx, accountId, name).catch((err) =>
            ctx.log.warn({ err, accountId }, 'could not open a pot at the partner'),
          ));
        const isThisPot = eq(potOpenings.accountId, accountId);
        const retryAt = after(ctx.clock.now(), MINUTE_MS);
        if (isOpen) await ctx.db.delete(potOpenings).where(isThisPot);
        else await ctx.db.update(potOpenings).set({ retryAt }).where(isThisPot);
      }),
    );
    return due.length;
  },
};

/**
 * Locks an account and tells what it can pay out, which a charge could otherwise change meanwhile.
 * It is below zero after a reversal that the account could not cover.
 */
export async function freeKobo(tx: Tx, accountId: string): Promise<number> {
  const [account] = await lockAccount(tx, { accountId });
  return account!.netKobo - account!.reservedKobo;
}
