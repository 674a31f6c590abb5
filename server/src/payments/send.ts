import { BankAccount } from '@zagaye/contract';
import { inArray, sql } from 'drizzle-orm';
import { OUTSIDE, PLATFORM } from '../ledger/accounts';
import { ledgerAccounts } from '../ledger/tables';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import type { TransferStatus } from '../ports/partner';
import type { Leg, PaymentRow } from './tables';

const selectPartnerRefs = statement((db) =>
  db
    .select({ id: ledgerAccounts.id, partnerRef: ledgerAccounts.partnerRef })
    .from(ledgerAccounts)
    .where(
      inArray(ledgerAccounts.id, [
        sql.placeholder('fromAccountId'),
        sql.placeholder('toAccountId'),
      ]),
    ),
);

/** Asks the partner to carry out a leg. Call it with no transaction open. */
export async function sendLeg(
  ctx: Context,
  leg: Leg,
  payment: Pick<PaymentRow, 'recipient' | 'description'>,
): Promise<TransferStatus> {
  const accounts = await selectPartnerRefs(ctx, leg);
  const refOf = (accountId: string) =>
    accountId === PLATFORM
      ? ctx.partner.platformAccountRef
      : accounts.find(({ id }) => id === accountId)?.partnerRef;

  const fromAccountRef = refOf(leg.fromAccountId);
  const accountRef = refOf(leg.toAccountId);
  const to =
    leg.toAccountId === OUTSIDE
      ? BankAccount.parse(payment.recipient)
      : accountRef && { accountRef };
  // A payout can be owed to a wallet that the partner is still opening.
  if (!fromAccountRef || !to) return 'unknown';

  return ctx.partner.transfer({
    reference: leg.reference,
    fromAccountRef,
    to,
    amountKobo: leg.amountKobo,
    narration: leg.role === 'fee' ? 'Service fee' : payment.description,
  });
}
