import { screen } from '@testing-library/react-native';
import { naira, routes } from '@zagaye/contract';
import { PaymentCard } from '@/components/payments';
import { createPhone, onePage, pass, renderPart } from '../../support/app';
import { buildTransfer } from './fixtures';

const EARLIER = '2027-01-03T09:00:00.000Z';
const LATER = '2027-01-05T09:00:00.000Z';

async function renderFailedCard(otherTransferOverrides) {
  const phone = createPhone();
  const failedTransfer = buildTransfer(phone.user.id, { state: 'failed' });
  const otherTransfer = buildTransfer(phone.user.id, otherTransferOverrides);
  phone.api.reply(routes.getPayment, failedTransfer);
  phone.api.reply(routes.listPayments, onePage(otherTransfer, failedTransfer));
  await renderPart(phone, <PaymentCard paymentId={failedTransfer.id} />);
  await pass();
}

test.each(['succeeded', 'processing'])(
  'a failed transfer has no Pay button when its retry is %s',
  async (state) => {
    await renderFailedCard({ state, createdAt: LATER });

    expect(screen.getByText('You sent it again. See receipt')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pay ₦2,500' })).toBeNull();
  },
);

test.each([
  ['also failed', { state: 'failed', createdAt: LATER }],
  ['has a different amount', { amountKobo: naira(100), createdAt: LATER }],
  ['is older', { createdAt: EARLIER }],
])('a failed transfer keeps its Pay button when the other transfer %s', async (_, overrides) => {
  await renderFailedCard(overrides);

  expect(screen.getByRole('button', { name: 'Pay ₦2,500' })).toBeEnabled();
});
