import { randomUUID } from 'node:crypto';
import { naira, routes } from '@zagaye/contract';
import { afterEach, describe, expect, it } from 'vitest';
import { useWorld } from '../../support/server';
import { balancesOf, historyOf, reverse, transferTo, twoUsers } from './support';

const world = useWorld();
afterEach(async () => expect(await world.audit()).toEqual([]));

async function platformNaira() {
  const { partner } = world.ctx;
  return Object.values(await partner.readBalances([partner.platformAccountRef]))[0] / 100;
}

/** A ₦10,000 order, paid with the buyer's last naira while the bank plays these faults. */
async function sale(...faults) {
  const [buyer, seller] = await twoUsers(world);
  const shop = await seller.call(routes.saveShop, { name: 'Bola Fabrics', description: '' });
  const item = await seller.call(routes.createItem, {
    title: 'Adire',
    priceKobo: naira(10_000),
    stock: 1,
  });
  const order = await buyer.call(routes.placeOrder, {
    clientId: randomUUID(),
    shopId: shop.id,
    lines: [{ itemId: item.id, qty: 1 }],
  });
  await world.faults(...faults);
  const platformBefore = await platformNaira();
  const payment = await buyer.pay({ purpose: 'order', recipient: { orderId: order.id } });

  return {
    buyer,
    seller,
    payment,
    async refund() {
      await seller.call(routes.cancelOrder, {
        id: order.id,
        pin: seller.pin,
        idempotencyKey: randomUUID(),
      });
      await world.settle();
      return (await historyOf(buyer, { purpose: 'refund' }))[0];
    },
    /** What the buyer, the seller and the platform hold once every retry has had its turn. */
    async outcome() {
      for (let turn = 0; turn < 4; turn++) await world.advance(600);
      return [...(await balancesOf(buyer, seller)), (await platformNaira()) - platformBefore];
    },
  };
}

const PAID = [0, 9_850, 150];
const UNDONE = [10_000, 0, 0];

describe('the fee', () => {
  it.each([
    [[]],
    [['decline', 'decline']],
    [['drop_reply']],
    [['drop_request']],
    [['reverse']],
    [['pending_decline']],
  ])('reaches the platform once through %j', async (faults) => {
    const { outcome } = await sale('none', ...faults);
    expect(await outcome()).toEqual(PAID);
  });

  it("can't be spent while it waits", async () => {
    const { buyer, seller, outcome } = await sale('none', 'decline');
    await world.settle();

    expect((await buyer.attemptPay(transferTo(seller, 150))).error.code).toBe('insufficient_funds');
    expect(await outcome()).toEqual(PAID);
  });

  it('is not taken for a declined payment', async () => {
    expect(await (await sale('decline')).outcome()).toEqual(UNDONE);
  });

  it.each(['none', 'decline', 'pending', 'reverse'])(
    'goes back with a reversed payment, having met %s',
    async (fault) => {
      const { payment, outcome } = await sale('none', fault);
      await world.settle();
      await reverse(world, payment);

      expect(await outcome()).toEqual(UNDONE);
    },
  );
});

describe('a payment that is refunded and then reversed', () => {
  async function returnedTwice() {
    const sold = await sale();
    const refund = await sold.refund();
    await reverse(world, sold.payment);
    await world.settle();
    const [correction] = await historyOf(sold.buyer, { purpose: 'charge' });
    return { ...sold, refund, correction };
  }

  it.each([
    [[]],
    [['refund']],
    [['correction']],
    [['refund', 'correction']],
    [['correction', 'refund']],
  ])('goes back once, with further reversals of %j', async (further) => {
    const story = await returnedTwice();
    for (const which of further) await reverse(world, story[which]);

    expect(await story.outcome()).toEqual(UNDONE);
  });
});
