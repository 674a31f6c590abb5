import { naira, routes } from '@zagaye/contract';
import { expect, getButton, openTab, shown, test } from './support';
import { signInOnScreen } from './support/onboarding';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a link opens after a sign-in, with Chats behind it', async ({ world, phones }) => {
  const [ada, kemi] = await Promise.all([world.signUp(), world.signUp()]);
  const shop = await kemi.call(routes.saveShop, {
    name: 'Kemi Fabrics',
    description: 'Adire by the yard',
  });
  const page = await phones.open(null, { path: `/shops/${shop.id}` });

  await signInOnScreen(page, world, ada);

  await expect(shown(page, 'Adire by the yard')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(heading(page, 'Chats')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a reload during a payment returns to the screen that opened it', async ({
  world,
  phones,
}) => {
  const [ada, kemi] = await Promise.all([
    world.signUp({ balanceKobo: naira(1_000) }),
    world.signUp(),
  ]);
  const details = {
    name: 'Lace Sellers',
    description: 'Prices every morning',
    category: 'trade',
  } as const;
  const room = await kemi.call(routes.createRoom, { ...details, feeKobo: naira(500) });
  const page = await phones.open(ada, { path: `/rooms/${room.id}` });
  const pad = page.getByRole('group', { name: 'PIN pad' });
  const join = page.getByRole('button', { name: /join/i });

  for (const leave of [() => page.goBack(), () => page.reload()]) {
    await join.click();
    await expect(pad).toBeVisible();
    await expect(page).toHaveURL(`/rooms/${room.id}`);
    await leave();
    await expect(join).toBeVisible();
    await expect(pad).toBeHidden();
  }
});

test('each tab has an address, and a broken link leads nowhere worse than Chats', async ({
  world,
  phones,
}) => {
  const page = await phones.open(await world.signUp());

  for (const tab of ['Rooms', 'Circles', 'Market', 'Wallet'] as const) {
    await openTab(page, tab);
    await expect(page).toHaveURL(`/${tab.toLowerCase()}`);
    await page.reload();
    await expect(heading(page, tab)).toBeVisible();
  }
  for (const path of [
    '/nothing/here',
    '/PaymentConfirm?request=1',
    '/?screen=Nope&params=1',
    '/market?segment=x',
  ]) {
    await page.goto(path);
    await expect(heading(page, /^(Chats|Market)$/)).toBeVisible();
  }
  await page.goto('/orders/cut-short');
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(heading(page, 'Chats')).toBeVisible();
});
