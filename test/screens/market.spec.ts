import { routes } from '@zagaye/contract';
import { field } from '../e2e/market-steps';
import { openShop, plainPhoto } from '../server/shops/fixtures';
import {
  captureFailing,
  captureOffline,
  captureScreen,
  expect,
  failCalls,
  getButton,
  shown,
  test,
} from './support';
import { createBoundaryShop, LONGEST_SHOP_NAME, LONGEST_TITLE } from './support/boundary-shop';

const MY_SHOP_PATH = '/market?segment=myShop';

test('browsing shops', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/market' });
  await expect(shown(page, 'Kemi Fabrics')).toBeVisible();
  await captureScreen(page, 'market/shops');
  await captureOffline(page, 'market/shops-offline');
  await shown(page, 'Kemi Fabrics').click();
  await expect(shown(page, 'Live auctions')).toBeVisible();
  await captureScreen(page, 'market/shop');
  await captureOffline(page, 'market/shop-offline');
  await shown(page, 'Adire, 5 yards').click();
  await expect(getButton(page, 'Order this')).toBeVisible();
  await captureScreen(page, 'market/item-sheet');
});

test('a search with no match', async ({ cast, phones }) => {
  const page = await phones.open(cast.amaka, { path: '/market' });
  await page.getByRole('searchbox').fill('generator');
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await captureScreen(page, 'market/shops-no-match');
});

test('a shop with no items', async ({ world, cast, phones }) => {
  const shop = await openShop(await world.signUp({ tier: 0 }), 'Ada Provisions');
  const page = await phones.open(cast.amaka, { path: `/shops/${shop.id}` });
  await expect(shown(page, 'Nothing for sale yet')).toBeVisible();
  await captureScreen(page, 'market/shop-empty');
});

test('My Shop', async ({ cast, phones }) => {
  const page = await phones.open(cast.kemi, { path: MY_SHOP_PATH });
  await expect(shown(page, 'Live auctions')).toBeVisible();
  await captureScreen(page, 'market/my-shop');
  await captureOffline(page, 'market/my-shop-offline');
  await getButton(page, 'Options for Adire, 5 yards').click();
  await captureScreen(page, 'market/item-actions');
  await getButton(page, 'Edit').click();
  await expect(field(page, 'Title')).toBeVisible();
  await captureScreen(page, 'market/item-editor');
});

test('opening a shop and adding its first item', async ({ cast, phones }) => {
  const page = await phones.open(cast.sade, { path: MY_SHOP_PATH });
  await expect(getButton(page, 'Open a shop')).toBeVisible();
  await captureScreen(page, 'market/my-shop-none');
  await getButton(page, 'Open a shop').click();
  await field(page, 'Shop name').fill('Sade Small Chops');
  await captureScreen(page, 'market/shop-editor');
  await getButton(page, 'Open my shop').click();
  await expect(getButton(page, 'Add your first item')).toBeVisible();
  await captureScreen(page, 'market/my-shop-empty');

  await getButton(page, 'Add your first item').click();
  await field(page, 'Price').fill('2,5');
  await field(page, 'Stock').fill('10000');
  await getButton(page, 'Add to my shop').click();
  await captureScreen(page, 'market/item-editor-invalid');

  await failCalls(page);
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Choose from gallery').click();
  await (
    await chooser
  ).setFiles({ name: 'item.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() });
  await expect(getButton(page, 'Retry upload')).toBeVisible();
  await captureScreen(page, 'market/item-editor-upload-failing');
});

test('screens that fail to load', async ({ cast, phones }) => {
  const shop = await cast.kemi.call(routes.getMyShop);
  await captureFailing(phones, cast.amaka, '/market', 'market/shops-failing');
  await captureFailing(phones, cast.amaka, `/shops/${shop.id}`, 'market/shop-failing');
  await captureFailing(phones, cast.kemi, MY_SHOP_PATH, 'market/my-shop-failing');
});

test('the longest names and the largest amounts', async ({ world, phones }) => {
  const { buyer, seller } = await createBoundaryShop(world);
  const buyerPage = await phones.open(buyer, { path: '/market' });
  await expect(shown(buyerPage, LONGEST_SHOP_NAME)).toBeVisible();
  await captureScreen(buyerPage, 'market/shops-boundary');
  await shown(buyerPage, LONGEST_SHOP_NAME).click();
  await expect(getButton(buyerPage, 'Message the seller')).toBeVisible();
  await captureScreen(buyerPage, 'market/shop-boundary');
  await shown(buyerPage, LONGEST_TITLE).click();
  await captureScreen(buyerPage, 'market/item-sheet-boundary');

  const sellerPage = await phones.open(seller, { path: MY_SHOP_PATH });
  await expect(shown(sellerPage, LONGEST_TITLE)).toBeVisible();
  await captureScreen(sellerPage, 'market/my-shop-boundary');
  await shown(sellerPage, LONGEST_TITLE).click();
  await expect(shown(sellerPage, /No buyer can pay/)).toBeVisible();
  await captureScreen(sellerPage, 'market/item-editor-boundary');
});
