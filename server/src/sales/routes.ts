import { routes, takingsFileName } from '@zagaye/contract';
import type { Area } from '../platform/area';
import { sendCsv } from '../platform/csv';
import { endpoint } from '../platform/endpoint';
import { salesRows } from './export';
import { readPeriod } from './period';
import { summariseSales } from './summary';

export const salesArea: Area = {
  endpoints: [
    endpoint(routes.getSalesSummary, async (ctx, { userId, input }) =>
      summariseSales(ctx, readPeriod(ctx, userId, input)),
    ),
    endpoint(routes.exportSales, async (ctx, { userId, input, response }) => {
      const period = readPeriod(ctx, userId, input);
      await sendCsv(response, takingsFileName(period), salesRows(ctx, period));
    }),
  ],
};
