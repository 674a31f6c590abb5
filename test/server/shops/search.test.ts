import { routes } from '@zagaye/contract';
import { beforeAll, expect, it } from 'vitest';
import { type Member, useWorld } from '../../support/server';
import { addItem, openShop } from './fixtures';

const world = useWorld();
let kemi: Member;

async function sellerOf(shopName: string, titles: string[]) {
  const seller = await world.signUp({ tier: 0 });
  await openShop(seller, shopName);
  for (const title of titles) await addItem(seller, { title });
  return seller;
}

beforeAll(async () => {
  kemi = await sellerOf('Kemi Fabrics', ['Aṣọ òkè set', 'Lace', 'Ankara', "Men's cap"]);
  await sellerOf('Lace Palace', ['Thread', 'Haberdasheries']);
  await sellerOf('Ɗanjuma Stores', ['Shoe laces', 'Cord lace']);
});

const namesFor = async (search: string) =>
  (await kemi.call(routes.listShops, { search })).items.map((shop) => shop.name);

it.each([
  ['', ['Ɗanjuma Stores', 'Lace Palace', 'Kemi Fabrics']],
  ['  FAB ', ['Kemi Fabrics']],
  ['oke aso', ['Kemi Fabrics']],
  ['mens cap', ['Kemi Fabrics']],
  ['men’s', ['Kemi Fabrics']],
  ['ɗanj', ['Ɗanjuma Stores']],
  ['lace', ['Ɗanjuma Stores', 'Lace Palace', 'Kemi Fabrics']],
  ['haberdasheries', ['Lace Palace']],
  ['rice', []],
  ['%', []],
  ["') | !x:* & \\", []],
])('searching for "%s" finds %j', async (search, names) => {
  expect(await namesFor(search)).toEqual(names);
});

it('previews the items that matched, or else the newest three', async () => {
  const previewFor = async (search: string) =>
    (await kemi.call(routes.listShops, { search })).items[0]!.preview.map((item) => item.title);

  expect(await previewFor('aso')).toEqual(['Aṣọ òkè set']);
  expect(await previewFor('kemi')).toEqual(["Men's cap", 'Ankara', 'Lace']);
});

it('follows an item through renaming, hiding and deletion', async () => {
  const { id } = await addItem(kemi, { title: 'Velvet' });
  await kemi.call(routes.updateItem, { id, title: 'Chiffon' });
  expect([await namesFor('velvet'), await namesFor('chiffon')]).toEqual([[], ['Kemi Fabrics']]);

  await kemi.call(routes.updateItem, { id, hidden: true });
  expect(await namesFor('chiffon')).toEqual([]);

  await kemi.call(routes.updateItem, { id, hidden: false });
  await kemi.call(routes.deleteItem, { id });
  expect(await namesFor('chiffon')).toEqual([]);
});

it.each([undefined, 'lace'])('pages without a gap or a repeat (search: %s)', async (search) => {
  const names = [];
  let cursor: string | undefined;
  do {
    const page = await kemi.call(routes.listShops, { search, cursor, limit: 1 });
    names.push(...page.items.map((shop) => shop.name));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(names).toEqual(['Ɗanjuma Stores', 'Lace Palace', 'Kemi Fabrics']);
});

it("finds one person's shop, and searches within it", async () => {
  const { items: shops } = await kemi.call(routes.listShops, { ownerId: kemi.id });
  expect(shops).toMatchObject([{ name: 'Kemi Fabrics' }]);

  const { items } = await kemi.call(routes.listShopItems, { id: shops[0]!.id, search: 'ank' });
  expect(items).toMatchObject([{ title: 'Ankara' }]);
});

it('lists a shop with no item on sale only when it is searched for', async () => {
  await sellerOf('Vacant Stall', []);

  expect(await namesFor('')).not.toContain('Vacant Stall');
  expect(await namesFor('vacant')).toEqual(['Vacant Stall']);
});
