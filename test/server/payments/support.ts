import { naira, routes } from '@zagaye/contract';

export const transferTo = (receiver, amount, details = {}) => ({
  purpose: 'transfer',
  recipient: { userId: receiver.id },
  amountKobo: naira(amount),
  ...details,
});

export const twoUsers = (world, balance = 10_000, tier = 1) =>
  Promise.all([
    world.signUp({ name: 'Ada Obi', balanceKobo: naira(balance), tier }),
    world.signUp({ name: 'Bola', legalName: 'BOLANLE A. COLE' }),
  ]);

export const balancesOf = async (...users) =>
  (await Promise.all(users.map((user) => user.balance()))).map((kobo) => kobo / 100);

export const historyOf = async (user, query = {}) =>
  (await user.call(routes.listPayments, query)).items;

export const stateOf = async (user, { id }) => (await user.call(routes.getPayment, { id })).state;

export const noticeTitles = async (user) =>
  (await user.call(routes.listNotices, {})).items.map((notice) => notice.title);

export const reverse = (world, { providerRef }) =>
  world.console('POST', '/bank/reverse', { reference: providerRef });
