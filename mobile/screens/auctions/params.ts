import type { Item } from '@zagaye/contract';

export type AuctionsParams = {
  Auction: { auctionId: string };
  AuctionEditor: { shopId: string; item?: Item };
};
