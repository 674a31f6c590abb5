import { randomUUID } from 'node:crypto';
import { naira, routes } from '@zagaye/contract';
import { addItem, openShop } from '../server/shops/fixtures';
import { addPhotos, field, openSegment } from './market-steps';
import { expect, getButton, shown, test } from './support';

test('a seller opens a shop and lists an item with photos, and a buyer finds and orders it', async ({
  world,
  phones,
}) => {
  const kemi = await world.signUp({ name: 'Kemi Sanni' });
  const seller = await phones.open(kemi, { path: '/market' });
  await openSegment(seller, 'My Shop');
  await getButton(seller, 'Open a shop').click();
  await field(seller, 'Shop name').fill('Iseyin Looms');
  await getButton(seller, 'Open my shop').click();

  await getButton(seller, 'Add your first item').click();
  await addPhotos(seller, 'maroon', 'gold');
  await field(seller, 'Title').fill('Aṣọ òkè set');
  await field(seller, 'Price').fill('1,024.10');
  await field(seller, 'Stock').fill('4');
  await field(seller, 'Description').fill('Woven by hand');
  await getButton(seller, 'Add to my shop').click();
  await expect(shown(seller, '₦1,024.10 · 4 in stock')).toBeVisible();

  const ada = await world.signUp();
  const buyer = await phones.open(ada, { path: '/market' });
  const search = buyer.getByRole('searchbox', { name: 'Search shops and items' });
  await search.fill('plantain');
  await expect(shown(buyer, 'Nothing found')).toBeVisible();
  await search.fill('aso oke');
  await buyer.getByRole('button', { name: 'Iseyin Looms' }).click();
  await buyer.getByRole('button', { name: 'Only 4 left' }).click();
  await expect(shown(buyer, 'Woven by hand')).toBeVisible();
  await expect(getButton(buyer, 'Photo 2 of 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  await getButton(buyer, 'Order this').click();
  await buyer.getByRole('button', { name: 'Place order' }).click();
  await expect(getButton(buyer, 'Pay ₦1,024.10')).toBeVisible();
});

test('an edit keeps a sale made meanwhile, and an item can be hidden and deleted', async ({
  world,
  phones,
}) => {
  const kemi = await world.signUp();
  const ada = await world.signUp({ balanceKobo: naira(10_000) });
  await openShop(kemi);
  const { id, shopId } = await addItem(kemi, { title: 'Head tie', stock: 3 });
  const page = await phones.open(kemi, { path: '/market' });
  await openSegment(page, 'My Shop');
  await page.getByRole('button', { name: '3 in stock' }).click();
  await field(page, 'Price').fill('9000');

  const order = await ada.call(routes.placeOrder, {
    clientId: randomUUID(),
    shopId,
    lines: [{ itemId: id, qty: 1 }],
  });
  await ada.pay({ purpose: 'order', recipient: { orderId: order.id } });
  await getButton(page, 'Save').click();
  await expect(shown(page, '₦9,000 · 2 in stock')).toBeVisible();

  await getButton(page, 'Options for Head tie').click();
  await getButton(page, 'Hide').click();
  await expect(shown(page, 'Hidden · ₦9,000')).toBeVisible();
  expect((await ada.attempt(routes.getItem, { id })).status).toBe(404);

  await getButton(page, 'Options for Head tie').click();
  await getButton(page, 'Delete').click();
  await expect(shown(page, 'Delete Head tie?')).toBeVisible();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Add your first item')).toBeVisible();
});

test('typing survives Back and a lost reply, and the item is added once', async ({
  world,
  phones,
}) => {
  const kemi = await world.signUp();
  const shop = await openShop(kemi);
  const page = await phones.open(kemi, { path: '/market' });
  await openSegment(page, 'My Shop');
  await getButton(page, 'Add your first item').click();
  await field(page, 'Title').fill('Head tie');
  await field(page, 'Price').fill('1500');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await page.route(
    (url) => url.pathname === '/items',
    async (route) => {
      await route.fetch({ url: `${world.url}/items` });
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Add to my shop').click();
  await getButton(page, 'Try again').click();

  await expect(shown(page, '₦1,500 · 1 in stock')).toBeVisible();
  expect((await kemi.call(routes.listShopItems, { id: shop.id })).items).toHaveLength(1);
});
