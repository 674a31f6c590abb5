import { BankAccount } from '@zagaye/contract';
import { type Column, sql } from 'drizzle-orm';
import { OUTSIDE, PLATFORM } from '../ledger/accounts';
import { ledgerAccounts } from '../ledger/tables';
import type { Context } from '../platform/context';
import type { TransferStatus } from '../ports/partner';
import type { Leg, PaymentRow } from './tables';

export type SendableLeg = Leg & Record<'fromPartnerRef' | 'toPartnerRef', string | null>;

const selectPartnerRef = (accountId: Column) =>
  sql<string | null>`(select partner_ref from ${ledgerAccounts} where id = ${accountId})`;

/** The fields that `sendLeg` needs beside a leg, for the `returning` clause that yields the leg. */
export const selectPartnerRefs = (table: Record<'fromAccountId' | 'toAccountId', Column>) => ({
  fromPartnerRef: selectPartnerRef(table.fromAccountId),
  toPartnerRef: selectPartnerRef(table.toAccountId),
});

/** Asks the partner to carry out a leg. Call it with no transaction open. */
export async function sendLeg(
  ctx: Context,
  leg: SendableLeg,
  payment: Pick<PaymentRow, 'recipient' | 'description'>,
): Promise<TransferStatus> {
  const { platformAccountRef } = ctx.partner;
  const fromAccountRef = leg.fromAccountId === PLATFORM ? platformAccountRef : leg.fromPartnerRef;
  const accountRef = leg.toAccountId === PLATFORM ? platformAccountRef : leg.toPartnerRef;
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
