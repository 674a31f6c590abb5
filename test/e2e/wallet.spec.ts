import { naira } from '@zagaye/contract';
import { enterPin, expect, getButton, goOffline, goOnline, shown, test } from './support';
import { confirmTransfer, payerAndFriend, transfersOf } from './wallet-steps';

test('acceptance: payment blocked at tier 0', async ({ world, phones }) => {
  const page = await phones.open(await world.signUp({ tier: 0 }), { path: '/wallet' });
  await expect(shown(page, 'Verify to open your account')).toBeVisible();

  await getButton(page, 'Send').click();

  await expect(shown(page, /You need an account in your own name/)).toBeVisible();
  await expect(page.getByRole('searchbox', { name: 'Name or phone number' })).toHaveCount(0);
  await expect(page.getByLabel('Amount')).toHaveCount(0);
});

test('acceptance: transfer between tier 1 users', async ({ world, phones }) => {
  const { ada, bola, page } = await payerAndFriend(world, phones);
  const bolasPage = await phones.open(bola, { path: '/wallet' });

  await confirmTransfer(page, bola, '2,500');
  await expect(shown(page, /BOLANLE COLE/)).toBeVisible();
  await enterPin(page, ada.pin);
  await expect(shown(page, 'Payment successful')).toBeVisible();
  await getButton(page, 'Done').click();

  for (const [phone, balance, row, other] of [
    [page, '₦7,500', /−₦2,500/, /Bola/],
    [bolasPage, '₦2,500', /\+₦2,500/, /Ada/],
  ]) {
    await expect(getButton(phone, `Balance ${balance}. Hide balance`)).toBeVisible();
    await getButton(phone, row).click();
    await expect(shown(phone, /^Fee$/).locator('..')).toHaveText('Fee₦0');
    await phone.goto(new URL('/', phone.url()).href);
    await getButton(phone, other).click();
    await expect(getButton(phone, /Payment of ₦2,500.*Successful/)).toBeVisible();
  }
});

test('acceptance: per-transaction limit', async ({ world, phones }) => {
  const { ada, bola, page } = await payerAndFriend(world, phones);

  await confirmTransfer(page, bola, '60,000');

  await expect(page.getByRole('alert')).toContainText('Your limit is ₦50,000 per transaction.');
  await expect(page.getByRole('alert')).toContainText('Verify more');
  await expect(page.getByRole('group', { name: 'PIN pad' })).toHaveCount(0);
  expect(await transfersOf(ada)).toEqual([]);
});

test('acceptance: PIN lockout', async ({ world, phones }) => {
  const { ada, bola, page } = await payerAndFriend(world, phones);
  await confirmTransfer(page, bola, '500');

  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, '1111');
    await expect(shown(page, `Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await enterPin(page, '1111');

  await expect(page.getByRole('alert')).toContainText(
    /locked for 30 minutes. You can pay again from \d/,
  );
  const transfer = { purpose: 'transfer', recipient: { userId: bola.id }, amountKobo: 100 };
  await world.advance(29 * 60);
  expect((await ada.attemptPay(transfer)).error.code).toBe('pin_locked');
  await world.advance(60);
  expect((await ada.pay(transfer)).state).toBe('succeeded');
});

test('a short balance leads to Add money and back to the same payment', async ({
  world,
  phones,
}) => {
  const { ada, bola, page } = await payerAndFriend(world, phones);
  await confirmTransfer(page, bola, '12000');

  await page.getByRole('alert').getByText('Add money').click();
  await expect(shown(page, 'You need ₦2,000 more')).toBeVisible();
  await world.fund(ada, naira(2_050), { feeKobo: naira(50) });
  await expect(shown(page, 'You have enough now')).toBeVisible();
  await getButton(page, 'Done').click();
  await enterPin(page, ada.pin);

  await expect(shown(page, 'Payment successful')).toBeVisible();
  expect(await bola.balance()).toBe(naira(12_000));
});

test("a failed payment's card offers to pay it", async ({ world, phones }) => {
  const { ada, bola, page } = await payerAndFriend(world, phones, '/');
  await world.faults('decline');
  await ada.pay({ purpose: 'transfer', recipient: { userId: bola.id }, amountKobo: naira(700) });

  await getButton(page, /Bola/).click();
  await getButton(page, 'Pay ₦700').click();
  await enterPin(page, ada.pin);
  await getButton(page, 'Back to chat').click();

  await expect(getButton(page, /Payment of ₦700.*Successful/)).toBeVisible();
  expect(await bola.balance()).toBe(naira(700));
});

test('a withdrawal is pending, then paid, and comes back when the bank reverses it', async ({
  world,
  phones,
}) => {
  const { ada, page } = await payerAndFriend(world, phones);
  await world.faults('pending');

  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Choose a bank').click();
  await getButton(page, 'GTBank').click();
  await page.getByLabel('Account number', { exact: true }).fill('012 345 6789');
  await shown(page, 'Withdraw all ₦10,000').click();
  await getButton(page, 'Continue').click();
  await expect(shown(page, /BABATUNDE OKORO/)).toBeVisible();
  await enterPin(page, ada.pin);
  await expect(shown(page, /Your money is safe/)).toBeVisible();

  await world.advance(61);
  await expect(shown(page, 'Payment successful')).toBeVisible();

  const reference = await shown(page, /^\w{4}(-\w{4}){3}$/).textContent();
  await world.console('POST', '/bank/reverse', { reference });
  await expect(shown(page, 'Payment reversed')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /Balance ₦10,000/)).toBeVisible();
});

test('offline, the wallet opens from the cache with its age, and payments are off', async ({
  world,
  phones,
}) => {
  const { page } = await payerAndFriend(world, phones);
  await expect(getButton(page, /Balance ₦10,000/)).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('balanceKobo'));

  await goOffline(page);
  await page.reload();

  await expect(shown(page, /as of \d/)).toBeVisible();
  await expect(getButton(page, /Balance ₦10,000/)).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await goOnline(page);
  await expect(getButton(page, 'Send')).toBeEnabled();
});

test('the whole PIN pad is visible on a 320 × 568 screen', async ({ world, phones }) => {
  const { bola, page } = await payerAndFriend(world, phones);
  await page.setViewportSize({ width: 320, height: 568 });

  await confirmTransfer(page, bola, '500');

  await expect(page.getByRole('group', { name: 'PIN pad' })).toBeInViewport({ ratio: 1 });
});
