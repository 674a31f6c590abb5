import { routes } from '@zagaye/contract';
import type { Area } from '../platform/area';
import { endpoint } from '../platform/endpoint';
import { listBids, placeBid } from './bidding';
import { openAuctionsOf } from './deletion';
import { endAuctions } from './ending';
import { startAuction } from './start';
import { watchAuction, watchShopAuctions } from './watching';

export const auctionsArea: Area = {
  endpoints: [
    endpoint(routes.createAuction, (ctx, { userId, input }) => startAuction(ctx, userId, input)),
    endpoint(routes.listAuctions, (ctx, { userId, input }) =>
      watchShopAuctions(ctx, userId, input),
    ),
    endpoint(routes.getAuction, (ctx, { userId, input }) => watchAuction(ctx, userId, input.id)),
    endpoint(routes.placeBid, (ctx, { userId, input }) => placeBid(ctx, userId, input)),
    endpoint(routes.listBids, (ctx, { input }) => listBids(ctx, input)),
  ],
  sweeps: [endAuctions],
  deletionBlockers: openAuctionsOf,
};
