import { z } from 'zod';
import { day, id, kobo } from './fields';
import type { Routes } from './route';

const SalesFigures = z.object({
  count: z
    .int()
    .describe(
      'Order payments that succeeded on these Lagos days. One refunded later still counts; one that the bank reversed does not.',
    ),
  grossKobo: kobo.describe('What buyers paid in those payments, delivery included.'),
  feeKobo: kobo.describe('The service fees taken from those payments.'),
  refundedKobo: kobo.describe(
    "What left the seller's wallet in refunds made on these days: each order's total less its fee, which Zagaye returns.",
  ),
  netKobo: kobo.describe(
    "Gross less fees less refunds: what the seller's wallet gained. It can be negative.",
  ),
});
export type SalesFigures = z.infer<typeof SalesFigures>;

export const SalesSummary = SalesFigures.extend({
  from: day,
  to: day,
  days: z
    .array(SalesFigures.extend({ day }))
    .describe('Every day of the period, oldest first. They add up to the totals.'),
  bestSellers: z
    .array(
      z.object({
        itemId: id,
        title: z.string(),
        photoUrl: z.string().nullable(),
        qty: z.int(),
        grossKobo: kobo,
      }),
    )
    .describe('The five items that brought in most, leaving out refunded orders.'),
}).meta({ id: 'SalesSummary' });
export type SalesSummary = z.infer<typeof SalesSummary>;

const SalesPeriod = z.object({
  from: day.optional().describe('The first Lagos day. The same as `to` if left out.'),
  to: day.optional().describe('The last Lagos day. Today if left out.'),
});

export const salesRoutes = {
  getSalesSummary: {
    method: 'GET',
    path: '/sales/summary',
    summary: 'Add up my takings',
    input: SalesPeriod,
    reply: SalesSummary,
  },
  exportSales: {
    method: 'GET',
    path: '/sales/export.csv',
    summary: 'Download my takings, with a row for each sale and each refund',
    input: SalesPeriod,
    produces: 'text/csv',
  },
} as const satisfies Routes;

export const takingsFileName = ({ from, to }: { from: string; to: string }) =>
  `takings-${from === to ? from : `${from}-to-${to}`}.csv`;
