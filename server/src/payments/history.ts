import {
  type CheckedInput,
  type Page,
  type Payment,
  PaymentPurpose,
  type routes,
} from '@zagaye/contract';
import { and, type Column, desc, eq, inArray, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { readWallet, type WalletState } from '../wallets/read';
import { presentPayment, scopeKey } from './present';
import { type PaymentRow, payments } from './tables';

/** History follows the wallet, which outlives a deleted account and returns to its next one. */
const presentTo = ({ accountId, userId }: WalletState, payment: PaymentRow) =>
  presentPayment({
    ...payment,
    fromUserId: payment.fromAccountId === accountId ? userId : payment.fromUserId,
    toUserId: payment.toAccountId === accountId ? userId : payment.toUserId,
  });

export async function listPayments(
  ctx: Context,
  userId: string,
  { purpose, idempotencyKey, cursor, limit }: CheckedInput<typeof routes.listPayments>,
): Promise<Page<Payment>> {
  const wallet = await readWallet(ctx, userId);
  if (!wallet) return { items: [], nextCursor: null };

  // One index range for each side and purpose, so a page costs the same however long the history.
  const selectNewest = (side: Column) =>
    ctx.db
      .select({ id: payments.id, serial: payments.serial })
      .from(payments)
      .where(
        and(
          eq(side, wallet.accountId),
          olderThan(payments.serial, cursor),
          eq(payments.purpose, sql`requested_purpose`),
          idempotencyKey ? eq(payments.scopedKey, scopeKey(userId, idempotencyKey)) : undefined,
        ),
      )
      .orderBy(desc(payments.serial))
      .limit(limit + 1);

  const newest = unionAll(
    selectNewest(payments.fromAccountId),
    selectNewest(payments.toAccountId),
  ).as('newest');
  const purposes = [...new Set(purpose ?? PaymentPurpose.options)];
  const pageIds = ctx.db
    .select({ id: newest.id })
    .from(sql`unnest(${sql.param(purposes)}::text[]) requested_purpose`)
    .crossJoinLateral(newest)
    .orderBy(desc(newest.serial))
    .limit(limit + 1);

  const rows = await ctx.db
    .select()
    .from(payments)
    .where(inArray(payments.id, pageIds))
    .orderBy(desc(payments.serial));
  return toPage(
    rows,
    limit,
    (row) => row.serial,
    (row) => presentTo(wallet, row),
  );
}

export async function readPayment(
  ctx: Context,
  userId: string,
  paymentId: string,
): Promise<Payment> {
  const wallet = await readWallet(ctx, userId);
  if (!wallet) throw notFound('payment');
  const isParty = or(
    eq(payments.fromAccountId, wallet.accountId),
    eq(payments.toAccountId, wallet.accountId),
  );
  const [payment] = await ctx.db
    .select()
    .from(payments)
    .where(and(eq(payments.id, paymentId), isParty));
  if (!payment) throw notFound('payment');
  return presentTo(wallet, payment);
}
