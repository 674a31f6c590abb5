import { after, type Auction, HOUR_MS, type Input, naira, routes } from '@zagaye/contract';
import type { Member, World } from '../../support/server';
import { addItem, openShop } from '../shops/fixtures';

/** Unless given an item, it auctions a new one with a stock of 1, from ₦5,000 in steps of ₦500. */
export async function startAuction(
  world: World,
  seller: Member,
  terms: Partial<Input<typeof routes.createAuction>> = {},
) {
  await openShop(seller);
  return seller.call(routes.createAuction, {
    itemId: terms.itemId ?? (await addItem(seller, { stock: 1 })).id,
    startKobo: naira(5_000),
    incrementKobo: naira(500),
    endsAt: after(world.now(), 2 * HOUR_MS).toISOString(),
    ...terms,
  });
}

export const bid = (bidder: Member, { id }: Auction, amount: number) =>
  bidder.attempt(routes.placeBid, { id, amountKobo: naira(amount) });

export const reread = (reader: Member, { id }: Auction) => reader.call(routes.getAuction, { id });

export const stockOf = async (seller: Member, { itemId }: { itemId: string }) =>
  (await seller.call(routes.getItem, { id: itemId })).stock;

/** Moves the clock until this many seconds are left. */
export const runDownTo = (world: World, { endsAt }: Auction, secondsLeft: number) =>
  world.advance(Math.ceil((Date.parse(endsAt) - world.now().getTime()) / 1000) - secondsLeft);
