import { randomUUID } from 'node:crypto';
import { lagosDay, naira, routes } from '@zagaye/contract';
import { expect, shown, test } from './support';
import { holdCalls } from './support/network';
import { signInOnScreen } from './support/onboarding';

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** A buyer with a chat, an order, a circle and a wallet, and what each of their screens shows. */
async function busyBuyer(world) {
  const ada = await world.signUp({ name: 'Ada Obi', balanceKobo: naira(54_200) });
  const kemi = await world.signUp({ name: 'Kemi Sanni' });
  const shop = await kemi.call(routes.saveShop, { name: 'Kemi Fabrics', description: '' });
  const item = await kemi.call(routes.createItem, {
    title: 'Adire',
    priceKobo: naira(900),
    stock: 5,
  });
  const order = await ada.call(routes.placeOrder, {
    clientId: randomUUID(),
    shopId: shop.id,
    lines: [{ itemId: item.id, qty: 1 }],
  });
  const circle = await ada.call(routes.createCircle, {
    name: 'Market Ajo',
    amountKobo: naira(5_000),
    frequency: 'weekly',
    startDate: lagosDay(world.now()),
    memberIds: [ada.id, kemi.id],
  });
  await kemi.call(routes.acceptCircle, { id: circle.id, termsVersion: circle.termsVersion });
  const screens = [
    ['/', 'Order #1'],
    [`/chats/${order.conversationId}`, 'Adire'],
    ['/wallet', '₦54,200'],
    [`/circles/${circle.id}`, '0 of 2 paid'],
    ['/market?segment=buying', 'Unpaid'],
  ];
  return { ada, kemi, screens };
}

async function visit(page, screens) {
  for (const [path, text] of screens) {
    await page.goto(path);
    await expect(shown(page, text).first()).toBeVisible();
    // Saving is batched. Run the page's timers on, as a user's pause would.
    await page.clock.runFor(3_000);
  }
}

test('Chats, a thread and its card, Wallet, a circle and Orders draw before any request returns', async ({
  world,
  phones,
}) => {
  const { ada, screens } = await busyBuyer(world);
  const page = await phones.open(ada);
  await page.clock.install();
  await visit(page, screens);

  await holdCalls(page);

  await visit(page, screens);
});

test('a second account on the same phone sees nothing of the first', async ({ world, phones }) => {
  const { ada, kemi, screens } = await busyBuyer(world);
  const bola = await world.signUp({ name: 'Bola Ade' });
  const page = await phones.open(ada);
  await page.clock.install();
  await visit(page, screens);
  const traces = [ada.id, ada.token, ada.phone, kemi.id, 'Adire', 'Market Ajo', '5420000'];
  const tracesLeft = () =>
    stored(page).then((all) => traces.filter((trace) => all.includes(trace)));
  expect(await tracesLeft()).toEqual(traces);

  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out' }).nth(1).click();
  await expect.poll(tracesLeft).toEqual([]);
  await signInOnScreen(page, world, bola);

  await expect(shown(page, 'No chats yet')).toBeVisible();
  await page.clock.runFor(3_000);
  expect(await tracesLeft()).toEqual([]);
});
