import { routes } from '@zagaye/contract';
import type { PayingArea } from '../payments/purpose';
import { endpoint } from '../platform/endpoint';
import { forgetNameLookups } from './name-lookups';
import { transfer } from './transfer';
import { listBanks, withdrawal } from './withdrawal';

export const transfersArea: PayingArea = {
  endpoints: [
    endpoint(routes.listBanks, async (ctx) => ({ items: await listBanks(ctx), nextCursor: null })),
  ],
  purposes: [transfer, withdrawal],
  forgetUser: forgetNameLookups,
};
