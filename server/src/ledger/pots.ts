import { eq, sql } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { orUnavailable, Refusal } from '../platform/refusal';
import { createAccount, linkToPartner, openingReference } from './accounts';
import { ledgerAccounts } from './tables';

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

/** Makes sure that the partner can take money into a pot. Call it with no transaction open. */
export async function openPot(ctx: Context, accountId: string, name: string) {
  const [pot] = await selectAccount(ctx, { accountId });
  if (pot!.partnerRef) return;

  const request = ctx.partner.openAccount({ reference: openingReference(accountId), name });
  const opening = await orUnavailable(ctx.log, request, NOT_OPEN_YET);
  if (opening.status !== 'open') throw new Refusal('service_unavailable', NOT_OPEN_YET);
  await linkToPartner(ctx, accountId, opening.accountRef);
}

/**
 * Locks an account and tells what it can pay out, which a charge could otherwise change meanwhile.
 * It is below zero after a reversal that the account could not cover.
 */
export async function freeKobo(tx: Tx, accountId: string): Promise<number> {
  const [account] = await lockAccount(tx, { accountId });
  return account!.netKobo - account!.reservedKobo;
}
