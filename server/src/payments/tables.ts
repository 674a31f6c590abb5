import type { Payment, PaymentPurpose, PaymentRecipient } from '@zagaye/contract';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { ledgerAccounts } from '../ledger/tables';
import { koboColumn, primaryId, serialColumn, timeColumn } from '../platform/columns';
import type { StatementLine } from '../ports/partner';

const accountId = () =>
  uuid()
    .notNull()
    .references(() => ledgerAccounts.id);

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    serial: serialColumn(),
    purpose: text().$type<PaymentPurpose>().notNull(),
    /** The `name` of the Purpose that settles it. */
    handler: text().notNull(),
    startedBy: text({ enum: ['user', 'server', 'partner'] }).notNull(),
    state: text().$type<Payment['state']>().notNull(),
    /** `<owner>:<key>`, so that a key belongs to its user. */
    scopedKey: text().notNull().unique('one_payment_a_key'),
    /** Tells a retry from a key used again with other details. */
    fingerprint: text(),
    /** The thing paid for, where it can have only one live payment. */
    slot: text(),
    fromUserId: uuid().references(() => users.id),
    toUserId: uuid().references(() => users.id),
    fromAccountId: accountId(),
    toAccountId: accountId(),
    amountKobo: koboColumn().notNull(),
    feeKobo: koboColumn().notNull(),
    /** The payment that this one gives back. */
    refundOf: uuid().references((): AnyPgColumn => payments.id),
    /** The payment that this one takes back, because a reversal had already done its work. */
    correctionOf: uuid().references((): AnyPgColumn => payments.id),
    providerRef: text().notNull(),
    recipient: jsonb().$type<PaymentRecipient>().notNull(),
    conversationId: uuid(),
    fromLabel: text().notNull(),
    toLabel: text().notNull(),
    senderName: text().notNull(),
    recipientName: text().notNull(),
    description: text().notNull(),
    note: text(),
    createdAt: timeColumn().notNull(),
    /** When it succeeded. A reversal keeps it. */
    settledAt: timeColumn(),
    reversedAt: timeColumn(),
  },
  (payment) => [
    uniqueIndex('one_live_payment')
      .on(payment.slot)
      .where(sql`${payment.slot} is not null and ${payment.state} in ('processing', 'succeeded')`),
    check('fee_within_amount', sql`${payment.feeKobo} between 0 and ${payment.amountKobo}`),
    index().on(payment.fromAccountId, payment.purpose, payment.serial),
    index().on(payment.toAccountId, payment.purpose, payment.serial),
    index().on(payment.fromAccountId, payment.createdAt),
    index().on(payment.toUserId, payment.purpose, payment.settledAt),
    index('refunds_given')
      .on(payment.fromUserId, payment.settledAt)
      .where(sql`${payment.refundOf} is not null`),
    index()
      .on(payment.refundOf)
      .where(sql`${payment.refundOf} is not null`),
    index()
      .on(payment.correctionOf)
      .where(sql`${payment.correctionOf} is not null`),
  ],
);
export type PaymentRow = Omit<typeof payments.$inferSelect, 'serial'>;

/** One transfer at the partner. While it is waiting or sending, its amount is reserved. */
export const legs = pgTable(
  'legs',
  {
    reference: text().primaryKey(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    /** The main leg decides the payment. Fee legs follow it. */
    role: text({ enum: ['main', 'fee'] }).notNull(),
    fromAccountId: accountId(),
    toAccountId: accountId(),
    amountKobo: koboColumn().notNull(),
    state: text({
      enum: ['waiting', 'sending', 'succeeded', 'failed', 'reversed', 'dropped'],
    }).notNull(),
    /** How often it has been taken up. After the first time, the partner may have it. */
    tries: integer().notNull(),
    /** How many legs before this one the partner refused. */
    refusals: integer().notNull(),
    nextTryAt: timeColumn().notNull(),
  },
  (leg) => [
    index().on(leg.paymentId),
    index('due_legs')
      .on(leg.nextTryAt)
      .where(sql`${leg.state} = 'sending'`),
    index('incoming_legs')
      .on(leg.toAccountId)
      .where(sql`${leg.state} in ('waiting', 'sending')`),
  ],
);
export type Leg = typeof legs.$inferSelect;

/** How far the partner's statement has been booked. It has one row. */
export const statementMark = pgTable('statement_mark', {
  id: integer().primaryKey().default(1),
  cursor: text(),
});

/** Lines behind the mark that could not be booked. The audit lists them. */
export const unbookedLines = pgTable('unbooked_lines', {
  digest: text().primaryKey(),
  // Not jsonb, which refuses some of the very text that can stop a booking.
  line: json().$type<StatementLine>().notNull(),
  retryAt: timeColumn().notNull(),
});
