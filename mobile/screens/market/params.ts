import type { Item, Shop } from '@zagaye/contract';

export type MarketParams = {
  Shop: { shopId: string };
  ShopEditor: { shop?: Shop };
  ItemEditor: { item?: Item };
};

export type MarketTabParams = { segment?: 'shops' | 'buying' | 'selling' | 'myShop' } | undefined;
