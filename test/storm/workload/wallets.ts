import { naira, routes } from '@zagaye/contract';
import type { ScenarioContext, User } from '../context';
import type { OperationKind } from '../journal';
import { TIER_1_CAP_KOBO, TIER_LIMITS } from '../limits';
import { sendPayment } from '../payments';

const DAILY_LIMIT_PAYMENT_COUNT = 8;
const BALANCE_CAP_PAYER_COUNT = 5;

const sendTransfer = (
  context: ScenarioContext,
  payer: User,
  receiver: User,
  amountKobo: number,
  kind: OperationKind = 'transfer',
) =>
  sendPayment(context, kind, payer, {
    purpose: 'transfer',
    recipient: { userId: receiver.id },
    receiverId: receiver.id,
    amountKobo,
  });

const sendWithdrawal = (context: ScenarioContext, payer: User, amountKobo: number) =>
  sendPayment(context, 'withdrawal', payer, {
    purpose: 'withdrawal',
    recipient: { bankCode: '058', accountNumber: '0123456789' },
    amountKobo,
  });

/** Sometimes transfers in both directions concurrently, which exercises the lock order. */
export async function transferBetweenUsers(context: ScenarioContext) {
  const { random, users } = context;
  const [first, second] = random.pickMany(users, 2) as [User, User];
  const pickAmount = () => random.nextInt(1, naira(20_000));
  await Promise.all([
    sendTransfer(context, first, second, pickAmount()),
    random.nextBoolean(0.4) && sendTransfer(context, second, first, pickAmount()),
  ]);
}

/** Funds a low wallet or withdraws from a high one, so that other scenarios keep succeeding. */
export async function rebalanceWallet(context: ScenarioContext) {
  const { random, shops, users, bank } = context;
  const user = random.nextBoolean(0.4) ? random.pickOne(shops).seller : random.pickOne(users);
  const { perPaymentKobo, dailyKobo } = TIER_LIMITS[user.tier];
  const { balanceKobo, owedKobo } = await user.callOrThrow(routes.getWallet, {});
  if (balanceKobo > dailyKobo / 2) {
    await sendWithdrawal(context, user, random.nextInt(perPaymentKobo / 2, perPaymentKobo));
    return;
  }
  await bank.createInflow(user, owedKobo + random.nextInt(naira(50), Math.floor(dailyKobo / 3)), {
    feeKobo: random.pickOne([0, 1_075, naira(50)]),
    deliveries: random.nextInt(0, 3),
    pending: random.nextBoolean(0.2),
  });
}

/** Sends three concurrent payments from a balance that covers one. */
export async function exceedBalance(context: ScenarioContext) {
  const { random, users, bank } = context;
  const [payer, receiver] = random.pickMany(users, 2) as [User, User];
  const { balanceKobo, heldKobo } = await payer.callOrThrow(routes.getWallet, {});
  const amountKobo = random.nextInt(naira(100), naira(5_000));
  const excessKobo = balanceKobo + heldKobo - amountKobo;
  if (excessKobo > 0) await bank.createCharge(payer, excessKobo);
  await Promise.all([
    sendTransfer(context, payer, receiver, amountKobo),
    sendTransfer(context, payer, receiver, amountKobo),
    sendWithdrawal(context, payer, amountKobo),
  ]);
}

/**
 * Sends concurrent, fully funded transfers that sum to more than the daily limit. The first is also
 * 1 kobo above the per-payment limit.
 */
export async function exceedDailyLimit(context: ScenarioContext) {
  const { random, users, bank } = context;
  const payer = random.pickOne(users);
  const uncappedUsers = users.filter((user) => user.tier === 2 && user !== payer);
  const { perPaymentKobo } = TIER_LIMITS[payer.tier];
  const { balanceKobo, heldKobo, owedKobo } = await payer.callOrThrow(routes.getWallet, {});
  const requiredKobo = DAILY_LIMIT_PAYMENT_COUNT * perPaymentKobo;
  const shortfallKobo = requiredKobo - balanceKobo - heldKobo + owedKobo;
  if (shortfallKobo > 0) await bank.createInflow(payer, shortfallKobo);
  await Promise.all(
    Array.from({ length: DAILY_LIMIT_PAYMENT_COUNT }, (_, index) => {
      const amountKobo = perPaymentKobo + (index === 0 ? 1 : -random.nextInt(0, 1));
      const receiver = random.pickOne(uncappedUsers);
      return sendTransfer(context, payer, receiver, amountKobo, 'transfer near a limit');
    }),
  );
}

/**
 * Sends concurrent transfers that sum to more than fits under `cappedUser`'s cap. A charge lowers
 * her balance first because, unlike a payment, it can't be reversed.
 */
export async function exceedBalanceCap(context: ScenarioContext) {
  const { random, users, cappedUser, bank } = context;
  const { balanceKobo } = await cappedUser.callOrThrow(routes.getWallet, {});
  const excessKobo = balanceKobo - (TIER_1_CAP_KOBO - naira(50_000));
  if (excessKobo > 0) await bank.createCharge(cappedUser, excessKobo);
  await Promise.all(
    random.pickMany(users, BALANCE_CAP_PAYER_COUNT).map((payer) => {
      const amountKobo = naira(25_000) + random.nextInt(-1, 1);
      return sendTransfer(context, payer, cappedUser, amountKobo, 'transfer near a cap');
    }),
  );
}
