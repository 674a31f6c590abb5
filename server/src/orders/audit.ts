import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { shops } from '../shops/tables';
import { orderRefund } from './refund';
import { orders } from './tables';

const payment = alias(payments, 'payment');
const refund = alias(payments, 'refund');

const FAULTS: Record<string, SQL> = {
  'has a total that is not its lines and delivery': sql`${orders.totalKobo} <>
    coalesce(${orders.deliveryKobo}, 0) + (
      select sum(qty * "priceKobo")
      from jsonb_to_recordset(${orders.lines}) as line(qty int, "priceKobo" bigint)
    )`,
  'is in a state that its payment contradicts': sql`
    coalesce(nullif(${payment.state}, 'reversed'), 'none') <> case
      when ${orders.processing} = 'payment' then 'processing'
      when ${orders.state} in ('pending', 'cancelled') then 'none'
      else 'succeeded'
    end`,
  'is in a state that its refund contradicts': sql`${orders.state} <> 'cancelled' and
    coalesce(${refund.state}, 'none') <> case
      when ${orders.processing} = 'refund' then 'processing'
      when ${orders.state} = 'refunded' then 'succeeded'
      else 'none'
    end`,
  'was paid with another amount or fee': sql`
    (${payment.amountKobo}, ${payment.feeKobo}) <> (${orders.totalKobo}, ${orders.feeKobo})`,
  'was refunded with another amount or fee': sql`
    (${refund.amountKobo}, ${refund.feeKobo}) <> (${orders.totalKobo}, ${orders.feeKobo})`,
};

async function findFaultyOrders({ db }: Context) {
  const problems: string[][] = [];
  for (const [fault, condition] of Object.entries(FAULTS)) {
    const faulty = await db
      .select({ id: orders.id })
      .from(orders)
      .leftJoin(payment, eq(payment.id, orders.paymentId))
      .leftJoin(refund, eq(refund.id, orders.refundId))
      .where(condition);
    problems.push(faulty.map(({ id }) => `Order ${id} ${fault}.`));
  }
  return problems.flat();
}

async function findStrayPayments({ db }: Context) {
  const stray = await db
    .select({ id: payments.id })
    .from(payments)
    .leftJoin(orders, eq(orders.id, sql`(${payments.recipient} ->> 'orderId')::uuid`))
    .where(
      and(
        inArray(payments.handler, ['order', orderRefund.name]),
        inArray(payments.state, ['processing', 'succeeded']),
        sql`(${payments.id} in (${orders.paymentId}, ${orders.refundId})) is not true`,
      ),
    );
  return stray.map(({ id }) => `Payment ${id} is for an order that does not know of it.`);
}

async function findMiscountedShops({ db }: Context) {
  const miscounted = await db
    .select({ id: shops.id })
    .from(shops)
    .leftJoin(orders, and(eq(orders.shopId, shops.id), eq(orders.state, 'completed')))
    .groupBy(shops.id)
    .having(sql`count(${orders.id}) <> ${shops.completedOrders}`);
  return miscounted.map(({ id }) => `Shop ${id} shows a wrong count of completed orders.`);
}

export const auditOrders = async (ctx: Context) => [
  ...(await findFaultyOrders(ctx)),
  ...(await findStrayPayments(ctx)),
  ...(await findMiscountedShops(ctx)),
];
