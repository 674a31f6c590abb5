import { naira } from '@zagaye/contract';
import { enterPin, expect, getButton, shown, test } from './support';
import { confirmTransfer, payerAndFriend, transfersOf } from './wallet-steps';

/** Pays ₦2,500 over a network that loses every reply, or every request, until it is mended. */
async function payOverBadNetwork(world, phones, lost) {
  const { ada, bola, page } = await payerAndFriend(world, phones);
  const network = { mended: false, keys: [] };
  await page.route('**/payments', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    network.keys.push(route.request().postDataJSON().idempotencyKey);
    if (network.mended) return route.fallback();
    if (lost === 'reply') await route.fetch({ url: `${world.url}/payments` });
    return route.abort();
  });

  await confirmTransfer(page, bola, '2500');
  await enterPin(page, ada.pin);
  await expect(shown(page, /Your money is safe/)).toBeVisible();

  async function expectOnePayment() {
    await expect(shown(page, 'Payment successful')).toBeVisible();
    expect(new Set(network.keys).size).toBe(1);
    expect(await transfersOf(ada)).toHaveLength(1);
    expect(await ada.balance()).toBe(naira(7_500));
  }
  return { ada, page, network, expectOnePayment };
}

test('acceptance: retry after timeout', async ({ world, phones }) => {
  const { network, expectOnePayment } = await payOverBadNetwork(world, phones, 'reply');
  network.mended = true;

  await expectOnePayment();
  expect(network.keys.length).toBeGreaterThan(1);
});

test('a payment whose reply was lost is found after a restart', async ({ world, phones }) => {
  const { page, expectOnePayment } = await payOverBadNetwork(world, phones, 'reply');

  await page.reload();
  await getButton(page, 'See receipt').click();

  await expectOnePayment();
});

test('a payment that never arrived asks for the PIN after a restart, and keeps its key', async ({
  world,
  phones,
}) => {
  const { ada, page, network, expectOnePayment } = await payOverBadNetwork(
    world,
    phones,
    'request',
  );
  const stored = await page.evaluate(() => Object.values(localStorage).join());
  expect(stored).toContain(network.keys[0]);
  expect(stored).not.toMatch(new RegExp(`"${ada.pin}\\\\*"`));

  await page.reload();
  network.mended = true;
  await getButton(page, 'Finish paying').click();
  await enterPin(page, ada.pin);

  await expectOnePayment();
});
