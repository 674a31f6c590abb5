import { screen } from '@testing-library/react-native';
import { naira, routes } from '@zagaye/contract';
import {
  aUser,
  createPhone,
  onePage,
  pressButton,
  renderScreen,
  typeText,
} from '../../support/app';
import { anItem, shop } from './samples';

describe('the Item Editor', () => {
  test('sends only what was changed', async () => {
    const phone = createPhone();
    const item = anItem({ priceKobo: 102_410 });
    await renderScreen(phone, 'ItemEditor', { item });

    await typeText('Title', 'Adire, 6 yards');
    await pressButton('Save');

    expect(phone.api.callsTo(routes.updateItem)).toEqual([
      { id: item.id, title: 'Adire, 6 yards' },
    ]);
  });

  test('warns of a price that no tier can pay at once, and still saves it', async () => {
    const phone = createPhone();
    await renderScreen(phone, 'ItemEditor', {});
    await typeText('Title', 'Generator');
    await typeText('Stock', ' 1,200 ');

    await typeText('Price', '1,000,000');
    expect(
      screen.getByText('You receive ₦998,000 after the ₦2,000 service fee.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/No buyer can pay/)).toBeNull();

    await typeText('Price', '1,000,001');
    expect(screen.getByText(/No buyer can pay more than ₦1,000,000 at once/)).toBeOnTheScreen();
    await pressButton('Add to my shop');
    expect(phone.api.callsTo(routes.createItem)).toMatchObject([
      { priceKobo: naira(1_000_001), stock: 1_200 },
    ]);
  });

  test.each(['', '1,5', '2.5', '1e3', '10000'])(
    'refuses a stock of "%s" beside its field',
    async (typed) => {
      const phone = createPhone();
      await renderScreen(phone, 'ItemEditor', { item: anItem() });

      await typeText('Stock', typed);
      await pressButton('Save');

      expect(screen.getByText('Stock is a whole number from 0 to 9,999')).toBeOnTheScreen();
      expect(phone.api.callsTo(routes.updateItem)).toEqual([]);
    },
  );
});

test('My Shop asks an unverified seller to verify once she has an item', async () => {
  const phone = createPhone(aUser({ tier: 0 }));
  phone.api.reply(routes.getMyShop, shop);
  phone.api.reply(routes.listShopItems, onePage(anItem()));
  const { navigation } = await renderScreen(phone, 'Tabs', {
    screen: 'Market',
    params: { segment: 'myShop' },
  });

  await screen.findByRole('button', { name: 'Verify to get paid' });
  await pressButton('Verify to get paid');

  expect(navigation.getCurrentRoute()?.name).toBe('Verification');
});

test('a sold-out item can be looked at but not ordered', async () => {
  const phone = createPhone();
  phone.api.reply(routes.getShop, shop);
  phone.api.reply(routes.listShopItems, onePage(anItem({ stock: 0, description: 'Hand dyed' })));
  await renderScreen(phone, 'Shop', { shopId: shop.id });
  expect(await screen.findByText('132 orders completed')).toBeOnTheScreen();

  await pressButton(/Sold out/);

  expect(screen.getByText('Hand dyed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Order this' })).toBeNull();
});

test('a long shop description is collapsed until Read more is pressed', async () => {
  const phone = createPhone();
  const description = 'Adire and lace. '.repeat(20).trim();
  phone.api.reply(routes.getShop, { ...shop, description });
  phone.api.reply(routes.listShopItems, onePage(anItem()));
  await renderScreen(phone, 'Shop', { shopId: shop.id });
  expect(await screen.findByText(description)).toHaveProp('numberOfLines', 3);

  await pressButton('Read more');

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
});

test("a shop's details are drawn while its items load", async () => {
  const phone = createPhone();
  phone.api.reply(routes.getShop, shop);

  await renderScreen(phone, 'Shop', { shopId: shop.id });

  expect(await screen.findByText('132 orders completed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
