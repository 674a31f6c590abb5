import { naira, routes } from '@zagaye/contract';
import { afterEach, describe, expect, it } from 'vitest';
import { useWorld } from '../../support/server';
import { balancesOf, historyOf, noticeTitles, transferTo, twoUsers } from './support';

const world = useWorld();
afterEach(async () => expect(await world.audit()).toEqual([]));

describe('money from another bank', () => {
  it("is credited once, less the partner's fee, however often its webhook comes", async () => {
    const ada = await world.signUp();
    await world.fund(ada, naira(5_000), { feeKobo: naira(50), deliveries: 10 });
    await world.settle();

    expect(await balancesOf(ada)).toEqual([4_950]);
    expect(await historyOf(ada)).toMatchObject([
      {
        purpose: 'funding',
        state: 'succeeded',
        amountKobo: naira(5_000),
        feeKobo: naira(50),
        netKobo: naira(4_950),
      },
    ]);
  });

  it('is found on the statement when its webhook is lost', async () => {
    const ada = await world.signUp();
    await world.fund(ada, naira(5_000), { deliveries: 0 });
    await world.settle();

    expect(await balancesOf(ada)).toEqual([5_000]);
  });

  it('is credited only once it has settled', async () => {
    const ada = await world.signUp();
    await world.fund(ada, naira(5_000), { pending: true });
    expect(await balancesOf(ada)).toEqual([0]);

    await world.advance(61);
    expect(await balancesOf(ada)).toEqual([5_000]);
  });

  it('still gets a receipt when the fee takes all of it', async () => {
    const ada = await world.signUp();
    await world.fund(ada, naira(50), { feeKobo: naira(50) });

    expect(await historyOf(ada)).toMatchObject([{ state: 'succeeded', netKobo: 0 }]);
  });

  it('leaves again when the bank reverses it', async () => {
    const ada = await world.signUp();
    await world.console('POST', '/bank/reverse', await world.fund(ada, naira(5_000)));

    expect(await balancesOf(ada)).toEqual([0]);
    expect(await historyOf(ada)).toMatchObject([{ state: 'reversed' }]);
  });
});

it("records the partner's own debit as a charge, also against money that is reserved", async () => {
  const [ada, bola] = await twoUsers(world);
  const { accountNumber } = await ada.call(routes.getWallet);
  await world.faults('pending_decline');
  await ada.pay(transferTo(bola, 10_000));

  await world.console('POST', '/bank/charge', {
    accountNumber,
    amountKobo: naira(50),
    deliveries: 3,
  });
  expect(await ada.call(routes.getWallet)).toMatchObject({ balanceKobo: 0, owedKobo: naira(50) });

  await world.advance(61);
  expect(await ada.call(routes.getWallet)).toMatchObject({
    balanceKobo: naira(9_950),
    owedKobo: 0,
  });
  expect(await historyOf(ada, { purpose: 'charge' })).toMatchObject([
    { amountKobo: naira(50), description: 'Stamp duty' },
  ]);
});

it.each(['pending', 'unavailable'])(
  'opens an account later when the partner is %s',
  async (fault) => {
    await world.console('POST', '/bank/openings', { next: [fault] });
    const ada = await world.signUp();
    expect(await ada.call(routes.getWallet)).toMatchObject({
      status: 'pending',
      accountNumber: null,
    });

    await world.advance(61);

    expect(await ada.call(routes.getWallet)).toMatchObject({
      status: 'open',
      accountNumber: expect.stringMatching(/^\d{10}$/),
    });
    expect(await noticeTitles(ada)).toContain('Your account is open');
  },
);
