export type MarketParams = {
  Shop: { shopId: string };
};

export type MarketTabParams = { segment?: 'shops' | 'buying' | 'selling' | 'myShop' } | undefined;
