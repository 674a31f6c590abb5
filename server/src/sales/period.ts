import { addLagosDays, DAY_MS, lagosDay, ORDER_RULES, startOfLagosDay } from '@zagaye/contract';
import { and, eq, gte, isNotNull, lt, or, sql } from 'drizzle-orm';
import { orderRefund } from '../orders/refund';
import { orders } from '../orders/tables';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

/** A seller's run of Lagos days, both ends included. */
export interface Period {
  sellerId: string;
  from: string;
  to: string;
  days: string[];
}

export function readPeriod(
  ctx: Context,
  sellerId: string,
  { to = lagosDay(ctx.clock.now()), from = to }: { from?: string; to?: string },
): Period {
  const length = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  const refuse = (message: string) => new Refusal('invalid_input', message, { field: 'from' });
  if (length < 1) throw refuse("The first day can't be after the last.");
  if (length > ORDER_RULES.takingsDays) {
    throw refuse(`Choose ${ORDER_RULES.takingsDays} days at most.`);
  }
  const days = Array.from({ length }, (_, index) => addLagosDays(from, index));
  return { sellerId, from, to, days };
}

const succeededIn = ({ from, to }: Period) =>
  and(
    eq(payments.state, 'succeeded'),
    gte(payments.settledAt, startOfLagosDay(from)),
    lt(payments.settledAt, startOfLagosDay(addLagosDays(to, 1))),
  );

export const isSale = eq(payments.purpose, 'order');

export const salesIn = (period: Period) =>
  and(eq(payments.toUserId, period.sellerId), isSale, succeededIn(period));

const refundsIn = (period: Period) =>
  and(
    eq(payments.fromUserId, period.sellerId),
    isNotNull(payments.refundOf),
    eq(payments.handler, orderRefund.name),
    succeededIn(period),
    // Once the bank reverses a sale, its refund is taken back too, and neither counts.
    sql`(select sale.state from ${payments} sale where sale.id = payments.refund_of) = 'succeeded'`,
  );

/** The payments that make up the takings: the same rows that Transactions lists. */
export const takingsIn = (period: Period) => or(salesIn(period), refundsIn(period));

export const itsOrder = eq(orders.id, sql`(${payments.recipient} ->> 'orderId')::uuid`);
