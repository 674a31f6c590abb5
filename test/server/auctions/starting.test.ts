import { randomUUID } from 'node:crypto';
import { after, DAY_MS, HOUR_MS, MINUTE_MS, routes } from '@zagaye/contract';
import { beforeAll, expect, it } from 'vitest';
import { type Member, useWorld } from '../../support/server';
import { join, openRoom, remove } from '../rooms/fixtures';
import { addItem, openShop } from '../shops/fixtures';
import { runDownTo, startAuction, stockOf } from './fixtures';

const world = useWorld();
let kemi: Member;
let ada: Member;

beforeAll(async () => {
  [kemi, ada] = await Promise.all([world.signUp(), world.signUp()]);
  await openShop(kemi);
});

const endingIn = (ms: number) => ({ endsAt: after(world.now(), ms).toISOString() });

it('holds one unit, which can then be neither ordered nor auctioned again', async () => {
  const auction = await startAuction(world, kemi);
  const { itemId, shopId } = auction;

  expect(auction).toMatchObject({ state: 'live', highestBidKobo: null, highestBidderId: null });
  expect(await stockOf(kemi, auction)).toBe(0);
  await expect(startAuction(world, kemi, { itemId })).rejects.toThrow('Only 0 left');
  await expect(
    ada.call(routes.placeOrder, { clientId: randomUUID(), shopId, lines: [{ itemId, qty: 1 }] }),
  ).rejects.toThrow('Only 0 left');
});

it('starts once when the request is sent twice', async () => {
  const terms = { itemId: (await addItem(kemi, { stock: 3 })).id, clientId: randomUUID() };

  const [first, second] = await Promise.all([
    startAuction(world, kemi, terms),
    startAuction(world, kemi, terms),
  ]);

  expect(second.id).toBe(first.id);
  expect(await stockOf(kemi, first)).toBe(2);
});

it.each([HOUR_MS, 7 * DAY_MS])('can end %i ms ahead', async (ms) => {
  const terms = endingIn(ms);
  expect(await startAuction(world, kemi, terms)).toMatchObject(terms);
});

it.each([-HOUR_MS, 59 * MINUTE_MS, 7 * DAY_MS + MINUTE_MS])(
  'cannot end %i ms ahead',
  async (ms) => {
    await expect(startAuction(world, kemi, endingIn(ms))).rejects.toThrow(
      'between 1 hour and 7 days',
    );
  },
);

it.each([
  ['startKobo', 0],
  ['startKobo', 100_000_001],
  ['incrementKobo', 0],
  ['endsAt', 'tomorrow'],
  ['endsAt', '0000-01-01T00:00:00Z'],
])('refuses %s of %s', async (field, value) => {
  await expect(startAuction(world, kemi, { [field]: value })).rejects.toMatchObject({
    error: { code: 'invalid_input', field },
  });
});

it("cannot sell another seller's item, or a deleted one", async () => {
  const { id } = await addItem(kemi);
  await expect(startAuction(world, ada, { itemId: id })).rejects.toMatchObject({ status: 404 });

  await kemi.call(routes.deleteItem, { id });
  await expect(startAuction(world, kemi, { itemId: id })).rejects.toMatchObject({ status: 404 });
});

it('starts nothing if the seller is not in every chosen room', async () => {
  const [never, removedFrom] = [await openRoom(ada), await openRoom(ada)];
  await join(removedFrom, kemi);
  await remove(ada, removedFrom, kemi);
  const itemId = (await addItem(kemi, { stock: 1 })).id;

  for (const room of [never, removedFrom]) {
    await expect(startAuction(world, kemi, { itemId, roomIds: [room.id] })).rejects.toMatchObject({
      status: 404,
    });
  }
  expect(await stockOf(kemi, { itemId })).toBe(1);
});

it('shows its card in the shop while live, and once in each chosen room', async () => {
  const room = await openRoom(ada);
  await join(room, kemi);
  const auction = await startAuction(world, kemi, { roomIds: [room.id, room.id] });
  const inShop = async () =>
    (await ada.call(routes.listAuctions, { shopId: auction.shopId })).items.map(({ id }) => id);
  const inRoom = async () =>
    (await ada.call(routes.listMessages, { id: room.conversationId })).items;

  expect(await inShop()).toContain(auction.id);
  expect(await inRoom()).toMatchObject([
    { kind: 'auction', refId: auction.id, senderId: kemi.id, body: 'Auction · Adire, 5 yards' },
  ]);

  await runDownTo(world, auction, 0);
  expect(await inShop()).not.toContain(auction.id);
  expect(await inRoom()).toMatchObject([{ body: 'Auction ended · Adire, 5 yards' }]);
});
