import { LAGOS_ZONE, type SalesFigures, type SalesSummary } from '@zagaye/contract';
import { and, desc, ne, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { orders } from '../orders/tables';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { isSale, itsOrder, type Period, salesIn, takingsIn } from './period';

const BEST_SELLERS = 5;
const NOTHING = { count: 0, grossKobo: 0, feeKobo: 0, refundedKobo: 0 };

const sumOf = (value: SQLWrapper, condition: SQL) =>
  sql`coalesce(sum(${value}) filter (where ${condition}), 0)`.mapWith(Number);

async function addUpByDay({ db }: Context, period: Period) {
  const rows = await db
    .select({
      day: sql<string>`(${payments.settledAt} at time zone ${LAGOS_ZONE})::date`.as('day'),
      count: sumOf(sql`1`, isSale),
      grossKobo: sumOf(payments.amountKobo, isSale),
      feeKobo: sumOf(payments.feeKobo, isSale),
      refundedKobo: sumOf(sql`${payments.amountKobo} - ${payments.feeKobo}`, not(isSale)),
    })
    .from(payments)
    .where(takingsIn(period))
    .groupBy(({ day }) => day);

  const byDay = new Map(rows.map((row) => [row.day, row]));
  return period.days.map((day) => {
    const figures = byDay.get(day) ?? NOTHING;
    return { ...figures, day, netKobo: figures.grossKobo - figures.feeKobo - figures.refundedKobo };
  });
}

const findBestSellers = ({ db }: Context, period: Period) =>
  db
    .select({
      itemId: sql<string>`line."itemId"`,
      title: sql<string>`max(line.title)`,
      photoUrl: sql<string | null>`max(line."photoUrl")`,
      qty: sql`sum(line.qty)`.mapWith(Number),
      grossKobo: sql`sum(line.qty * line."priceKobo")`.mapWith(Number),
    })
    .from(payments)
    .innerJoin(orders, itsOrder)
    .crossJoin(
      sql`jsonb_to_recordset(${orders.lines})
        as line("itemId" uuid, title text, "photoUrl" text, qty int, "priceKobo" bigint)`,
    )
    .where(and(salesIn(period), ne(orders.state, 'refunded')))
    .groupBy(({ itemId }) => itemId)
    .orderBy(({ grossKobo, itemId }) => [desc(grossKobo), itemId])
    .limit(BEST_SELLERS);

export async function summariseSales(ctx: Context, period: Period): Promise<SalesSummary> {
  const [days, bestSellers] = await Promise.all([
    addUpByDay(ctx, period),
    findBestSellers(ctx, period),
  ]);
  const total = (figure: keyof SalesFigures) => days.reduce((sum, day) => sum + day[figure], 0);
  return {
    count: total('count'),
    grossKobo: total('grossKobo'),
    feeKobo: total('feeKobo'),
    refundedKobo: total('refundedKobo'),
    netKobo: total('netKobo'),
    from: period.from,
    to: period.to,
    days,
    bestSellers,
  };
}
