import { formatNaira, LAGOS_ZONE } from '@zagaye/contract';
import { and, sql } from 'drizzle-orm';
import { orders } from '../orders/tables';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { type CsvRow, nairaCell } from '../platform/csv';
import { itsOrder, type Period, takingsIn } from './period';

const BATCH = 2_000;

const readBatch = (
  { db }: Context,
  period: Period,
  last?: Pick<typeof payments.$inferSelect, 'serial' | 'settledAt'>,
) =>
  db
    .select({
      payment: {
        serial: payments.serial,
        settledAt: payments.settledAt,
        purpose: payments.purpose,
        amountKobo: payments.amountKobo,
        feeKobo: payments.feeKobo,
        fromLabel: payments.fromLabel,
        toLabel: payments.toLabel,
        providerRef: payments.providerRef,
      },
      order: { number: orders.number, lines: orders.lines, deliveryKobo: orders.deliveryKobo },
      lagosTime: sql<string>`to_char(${payments.settledAt} at time zone ${LAGOS_ZONE}, 'YYYY-MM-DD HH24:MI')`,
    })
    .from(payments)
    .innerJoin(orders, itsOrder)
    .where(
      and(
        takingsIn(period),
        last &&
          sql`(${payments.settledAt}, ${payments.serial}) > (${last.settledAt}, ${last.serial})`,
      ),
    )
    .orderBy(payments.settledAt, payments.serial)
    .limit(BATCH);

type Entry = Awaited<ReturnType<typeof readBatch>>[number];

const HEADINGS = [
  'Date (Lagos)',
  'Type',
  'Order',
  'Customer',
  'Items',
  'Gross (NGN)',
  'Service fee (NGN)',
  'Refunded (NGN)',
  'Net (NGN)',
  'Reference',
];

const describeGoods = ({ lines, deliveryKobo }: Entry['order']) =>
  [
    ...lines.map(({ title, qty, priceKobo }) => `${title} (${qty} × ${formatNaira(priceKobo)})`),
    ...(deliveryKobo ? [`Delivery (${formatNaira(deliveryKobo)})`] : []),
  ].join('; ');

function toRow({ payment, order, lagosTime }: Entry): CsvRow {
  const isSale = payment.purpose === 'order';
  const netKobo = payment.amountKobo - payment.feeKobo;
  const figures = isSale
    ? [payment.amountKobo, payment.feeKobo, 0, netKobo]
    : [0, 0, netKobo, -netKobo];
  return [
    lagosTime,
    isSale ? 'Sale' : 'Refund',
    order.number,
    isSale ? payment.fromLabel : payment.toLabel,
    describeGoods(order),
    ...figures.map(nairaCell),
    payment.providerRef,
  ];
}

/** Oldest first. Each money column adds up to the summary's figure of that name. */
export async function* salesRows(ctx: Context, period: Period): AsyncGenerator<CsvRow> {
  yield HEADINGS;
  let batch: Entry[] = [];
  do {
    batch = await readBatch(ctx, period, batch.at(-1)?.payment);
    yield* batch.map(toRow);
  } while (batch.length === BATCH);
}
