import { randomUUID } from 'node:crypto';
import { type Auction, HOUR_MS, type Item, naira, type Room, type Shop } from '@zagaye/contract';

const kemi = { id: randomUUID(), displayName: 'Kemi Sanni', photoUrl: null };

export const shop: Shop = {
  id: randomUUID(),
  ownerId: kemi.id,
  owner: kemi,
  ownerVerified: true,
  name: 'Kemi Fabrics',
  description: '',
  active: true,
  completedOrders: 132,
};

export const anItem = (details: Partial<Item> = {}): Item => ({
  id: randomUUID(),
  shopId: shop.id,
  title: 'Adire, 5 yards',
  description: '',
  priceKobo: naira(8_500),
  stock: 3,
  photos: [],
  hidden: false,
  ...details,
});

export const aRoom = (details: Partial<Room> = {}): Room => ({
  id: randomUUID(),
  conversationId: randomUUID(),
  ownerId: kemi.id,
  owner: kemi,
  name: 'Yaba Neighbours',
  description: '',
  category: 'neighbourhood',
  feeKobo: 0,
  photoUrl: null,
  memberCount: 12,
  myStanding: null,
  ...details,
});

export const anAuction = (details: Partial<Auction> = {}): Auction => ({
  id: randomUUID(),
  itemId: randomUUID(),
  title: 'Adire, 5 yards',
  description: '',
  photos: [],
  shopId: shop.id,
  shopName: shop.name,
  sellerId: kemi.id,
  startKobo: naira(5_000),
  incrementKobo: naira(500),
  endsAt: new Date(Date.now() + HOUR_MS).toISOString(),
  highestBidKobo: null,
  highestBidderId: null,
  highestBidderName: null,
  bidCount: 0,
  state: 'live',
  orderId: null,
  payBy: null,
  version: 1,
  ...details,
});
