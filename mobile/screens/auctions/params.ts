export type AuctionsParams = {
  Auction: { auctionId: string };
};
