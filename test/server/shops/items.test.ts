import { randomUUID } from 'node:crypto';
import { naira, routes, type Shop } from '@zagaye/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { transaction } from '../../../server/src/platform/database';
import { returnStock, takeStock } from '../../../server/src/shops/stock';
import { type Member, useWorld } from '../../support/server';
import { addItem, openShop, uploadPhoto } from './fixtures';

const world = useWorld();
let kemi: Member;
let ada: Member;
let shop: Shop;

beforeAll(async () => {
  [kemi, ada] = await Promise.all([world.signUp({ name: 'Kemi Sanni' }), world.signUp()]);
  shop = await openShop(kemi);
});

const stockOf = async ({ id }: { id: string }) => (await kemi.call(routes.getItem, { id })).stock;
const take = (...lines: { itemId: string; qty: number }[]) =>
  transaction(world.ctx, (tx) => takeStock(tx, lines));

describe('a shop', () => {
  it('is opened once, by anyone, and changed in place', async () => {
    const sade = await world.signUp({ tier: 0 });
    expect((await sade.attempt(routes.getMyShop)).status).toBe(404);
    await expect(addItem(sade)).rejects.toThrow('Open your shop before you add an item.');

    const opened = await openShop(sade, 'Sade Beads');
    await openShop(sade, 'Sade Jewels');

    expect(await ada.call(routes.getShop, { id: opened.id })).toMatchObject({
      ownerId: sade.id,
      name: 'Sade Jewels',
      active: true,
      ownerVerified: false,
      completedOrders: 0,
    });
  });

  it('is erased, with its items, when its owner deletes her account', async () => {
    const bisi = await world.signUp();
    const { id } = await openShop(bisi, 'Bisi Baskets');
    const item = await addItem(bisi, { title: 'Raffia basket' });

    await bisi.call(routes.deleteMe, { pin: bisi.pin });

    expect((await ada.attempt(routes.getShop, { id })).status).toBe(404);
    expect((await ada.attempt(routes.listShopItems, { id })).status).toBe(404);
    expect((await ada.attempt(routes.getItem, { id: item.id })).status).toBe(404);
    expect((await ada.call(routes.listShops, { search: 'basket' })).items).toEqual([]);
  });
});

describe('an item', () => {
  it.each([
    ['title', ' '],
    ['title', 'x'.repeat(81)],
    ['priceKobo', naira(50) - 1],
    ['priceKobo', naira(5_000_000) + 1],
    ['priceKobo', 5000.5],
    ['stock', -1],
    ['stock', 10_000],
    ['stock', 1.5],
    ['photos', Array.from({ length: 6 }, () => `/media/${randomUUID()}`)],
  ])('is refused for a bad %s (case %#)', async (field, value) => {
    await expect(addItem(kemi, { [field]: value })).rejects.toMatchObject({
      error: { code: 'invalid_input', field },
    });
  });

  it.each([
    { title: 'ẹ́'.repeat(80), priceKobo: naira(5_000_000), stock: 9_999 },
    { title: '🧺', priceKobo: naira(50), stock: 0 },
    { title: `Men's \\ "cap": 50% & more!`, priceKobo: 102_410, stock: 1 },
  ])('is kept as given at the edge of its limits (case %#)', async (details) => {
    expect(await addItem(kemi, details)).toMatchObject({ ...details, photos: [], hidden: false });
  });

  it('is added once when the request is sent twice', async () => {
    const clientId = randomUUID();
    const [first, second] = await Promise.all([
      addItem(kemi, { clientId }),
      addItem(kemi, { clientId }),
    ]);
    expect(second.id).toBe(first.id);
  });

  it('keeps the stock that an edit does not name', async () => {
    const item = await addItem(kemi, { stock: 3, description: 'Hand dyed' });
    await take({ itemId: item.id, qty: 2 });

    const edited = await kemi.call(routes.updateItem, { id: item.id, priceKobo: naira(9_000) });

    expect(edited).toEqual({ ...item, priceKobo: naira(9_000), stock: 1 });
    expect(await kemi.call(routes.updateItem, { id: item.id })).toEqual(edited);
  });

  it('is seen only by its owner while hidden, and by nobody once deleted', async () => {
    const { id } = await addItem(kemi, { hidden: true });
    const sight = async (member: Member) => [
      (await member.attempt(routes.getItem, { id })).status,
      (await member.call(routes.listShopItems, { id: shop.id })).items.some(
        (item) => item.id === id,
      ),
    ];
    expect(await sight(kemi)).toEqual([200, true]);
    expect(await sight(ada)).toEqual([404, false]);

    await kemi.call(routes.updateItem, { id, hidden: false });
    expect(await sight(ada)).toEqual([200, true]);

    await kemi.call(routes.deleteItem, { id });
    expect(await sight(kemi)).toEqual([404, false]);
    expect(await sight(ada)).toEqual([404, false]);
  });

  it('cannot be changed or deleted by another seller', async () => {
    await openShop(ada, 'Ada Shoes');
    const item = await addItem(kemi);

    expect((await ada.attempt(routes.updateItem, { id: item.id, stock: 0 })).status).toBe(404);
    expect((await ada.attempt(routes.deleteItem, { id: item.id })).status).toBe(404);
    expect(await ada.call(routes.getItem, { id: item.id })).toEqual(item);
  });

  it("shows its photos to everyone, and takes none but its seller's", async () => {
    const [hers, others] = await Promise.all([uploadPhoto(kemi), uploadPhoto(ada)]);
    expect((await ada.request(hers)).status).toBe(404);

    const { id } = await addItem(kemi, { photos: [hers] });

    expect((await ada.request(hers)).status).toBe(200);
    expect((await kemi.attempt(routes.updateItem, { id, photos: [others] })).status).toBe(400);
    expect((await kemi.request(others)).status).toBe(404);
  });
});

describe('stock', () => {
  it('is taken for every line or for none', async () => {
    const [plenty, scarce] = await Promise.all([
      addItem(kemi, { stock: 9 }),
      addItem(kemi, { stock: 2 }),
    ]);

    await expect(
      take({ itemId: plenty.id, qty: 1 }, { itemId: scarce.id, qty: 3 }),
    ).rejects.toThrow('Only 2 left');

    expect([await stockOf(plenty), await stockOf(scarce)]).toEqual([9, 2]);
  });

  it('is never oversold by takers who name the items in opposite orders', async () => {
    const pair = await Promise.all([addItem(kemi, { stock: 5 }), addItem(kemi, { stock: 5 })]);
    const lines = pair.map((item) => ({ itemId: item.id, qty: 1 }));

    const outcomes = await Promise.allSettled(
      Array.from({ length: 12 }, (_, turn) => take(...(turn % 2 ? lines : lines.toReversed()))),
    );

    const refusals = outcomes.flatMap((outcome) =>
      outcome.status === 'rejected' ? outcome.reason.message : [],
    );
    expect(refusals).toEqual(Array(7).fill('Only 0 left'));
    await transaction(world.ctx, (tx) => returnStock(tx, lines));
    expect(await Promise.all(pair.map(stockOf))).toEqual([1, 1]);
  });
});
