import { screen } from '@testing-library/react-native';
import { naira, routes } from '@zagaye/contract';
import { createPhone, pressButton, renderApp, renderScreen } from '../../support/app';
import { buildWallet } from './fixtures';

function createPhoneWithWallet(walletOverrides = {}) {
  const phone = createPhone();
  phone.api.reply(routes.getWallet, buildWallet(walletOverrides));
  return phone;
}

test('a hidden balance stays hidden after a restart', async () => {
  const phone = createPhoneWithWallet();
  await renderApp(phone, 'wallet');
  await pressButton(/Hide balance/);

  await renderApp(phone, 'wallet');

  expect(screen.getByRole('button', { name: 'Show balance' })).toBeOnTheScreen();
  expect(screen.queryByText('₦10,000')).toBeNull();
});

test.each([
  [{ heldKobo: naira(40_000) }, '₦40,000 held'],
  [{ owedKobo: naira(50) }, 'You owe ₦50'],
  [{ status: 'frozen' }, 'Your wallet is frozen'],
])('a wallet with %j shows "%s"', async (walletOverrides, expectedText) => {
  await renderApp(createPhoneWithWallet(walletOverrides), 'wallet');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [10_000, 300_000, 'Withdraw all ₦10,000'],
  [80_000, 300_000, 'Withdraw my limit, ₦50,000'],
  [80_000, 20_000, 'Withdraw my limit, ₦20,000'],
])(
  'with a balance of ₦%i and ₦%i left today, Withdraw offers "%s"',
  async (balance, leftToday, expectedLabel) => {
    const limits = { ...buildWallet().limits, leftTodayKobo: naira(leftToday) };

    await renderScreen(createPhoneWithWallet({ balanceKobo: naira(balance), limits }), 'Withdraw');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);
