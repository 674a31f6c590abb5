import type { CheckedInput, Page, Payment, routes } from '@zagaye/contract';
import { and, type Column, desc, eq, inArray, or } from 'drizzle-orm';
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

  // Each side is read from its own index, so a page costs the same however long the history.
  const newestOn = (side: Column) =>
    ctx.db
      .select()
      .from(payments)
      .where(
        and(
          eq(side, wallet.accountId),
          olderThan(payments.serial, cursor),
          purpose && inArray(payments.purpose, purpose),
          idempotencyKey ? eq(payments.scopedKey, scopeKey(userId, idempotencyKey)) : undefined,
        ),
      )
      .orderBy(desc(payments.serial))
      .limit(limit + 1);

  const rows = await unionAll(newestOn(payments.fromAccountId), newestOn(payments.toAccountId))
    .orderBy(desc(payments.serial))
    .limit(limit + 1);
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
