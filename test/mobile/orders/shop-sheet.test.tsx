import { randomUUID } from 'node:crypto';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { routes } from '@zagaye/contract';
import { ShopSheet } from '@/components/orders';
import { createPhone, onePage, pass, renderPart } from '../../support/app';
import { adire, anOrder, buyer, press, shop } from './samples';

const { Navigator, Screen } = createNativeStackNavigator();

async function openShop(phone = createPhone(buyer), items = [adire]) {
  phone.api.reply(routes.getShop, shop);
  phone.api.reply(routes.listShopItems, onePage(...items));
  const { navigation } = await renderPart(
    phone,
    <Navigator>
      <Screen name="Shop">
        {() => (
          <ShopSheet visible shopId={adire.shopId} firstItemId={adire.id} onClose={() => {}} />
        )}
      </Screen>
      <Screen name="Conversation">{() => null}</Screen>
    </Navigator>,
  );
  return { phone, navigation };
}

test('the total runs with the quantity, which stops at the stock', async () => {
  await openShop();
  await press('More Adire');
  expect(screen.getByText('₦20,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'More Adire' })).toBeDisabled();
});

test('an order that timed out is sent again as the same order, and ends in its chat', async () => {
  const { phone, navigation } = await openShop();
  const order = anOrder();
  phone.api.timeOut(routes.placeOrder);
  await press('Place order');
  await pass(15_000);
  phone.api.reply(routes.placeOrder, order);
  await press('Try again');

  const [first, second] = phone.api.callsTo(routes.placeOrder);
  expect(second).toEqual(first);
  expect(navigation.getCurrentRoute().params).toEqual({ conversationId: order.conversationId });
});

test('when stock ran low meanwhile, the buyer is told and the basket follows', async () => {
  const { phone } = await openShop();
  await press('More Adire');
  phone.api.refuse(routes.placeOrder, { code: 'out_of_stock', message: 'Only 1 left' });
  phone.api.reply(routes.listShopItems, onePage({ ...adire, stock: 1 }));
  await press('Place order');
  expect(screen.getAllByText('Only 1 left')).toHaveLength(2);
  await press('Place order');

  const [first, second] = phone.api.callsTo(routes.placeOrder);
  expect(second.lines).toEqual([{ itemId: adire.id, qty: 1 }]);
  expect(second.clientId).not.toBe(first.clientId);
});

test('an item deleted while in the basket is named, and the rest can be ordered without it', async () => {
  const headTie = { ...adire, id: randomUUID(), title: 'Head tie' };
  const { phone } = await openShop(createPhone(buyer), [adire, headTie]);
  await press('Add Head tie');
  phone.api.refuse(routes.placeOrder, {
    code: 'not_found',
    message: 'This item is no longer for sale.',
    field: 'lines.1.itemId',
  });
  phone.api.reply(routes.listShopItems, onePage(adire));
  await press('Place order');
  expect(screen.getByText('Head tie')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Remove it'));
  await press('Place order');
  expect(phone.api.callsTo(routes.placeOrder)[1].lines).toEqual([{ itemId: adire.id, qty: 1 }]);
});

test('an order cannot be placed offline', async () => {
  const { phone } = await openShop();
  await phone.setOnline(false);
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
});

test('the last address is remembered after a restart', async () => {
  const { phone } = await openShop();
  await press('Delivery', 'tab');
  fireEvent.changeText(screen.getByLabelText('Address'), '14 Commercial Avenue');
  fireEvent.changeText(screen.getByLabelText('Landmark'), 'Yaba Tech');
  await press('Deliver here');
  await phone.storedValues();
  await cleanupAsync();

  await openShop(phone);
  await press('Delivery', 'tab');
  await press('Place order');
  expect(phone.api.callsTo(routes.placeOrder)[0].deliverTo).toEqual({
    address: '14 Commercial Avenue',
    landmark: 'Yaba Tech',
    phone: buyer.phone,
  });
});
