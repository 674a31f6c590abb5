import { formatPhone, naira, routes } from '@zagaye/contract';
import { getButton } from './support';

export async function payerAndFriend(world, phones, path = '/wallet') {
  const ada = await world.signUp({ name: 'Ada Obi', balanceKobo: naira(10_000) });
  const bola = await world.signUp({ name: 'Bola', legalName: 'BOLANLE COLE' });
  return { ada, bola, page: await phones.open(ada, { path }) };
}

/** From the Wallet tab to Payment Confirm. */
export async function confirmTransfer(page, receiver, amount) {
  await getButton(page, 'Send').click();
  await page
    .getByRole('searchbox', { name: 'Name or phone number' })
    .fill(formatPhone(receiver.phone));
  await getButton(page, new RegExp(`^${receiver.name}`)).click();
  await page.getByLabel('Amount').fill(amount);
  await getButton(page, 'Continue').click();
}

export const transfersOf = async (user) =>
  (await user.call(routes.listPayments, { purpose: 'transfer' })).items;
