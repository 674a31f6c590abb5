import { randomUUID } from 'node:crypto';
import { naira, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { findPerson, peopleById } from '../../../server/src/accounts/people';
import { type Member, useWorld } from '../../support/server';
import { inParallel, newDevice } from '../accounts/steps';

const world = useWorld();
const leave = (member: Member) => member.attempt(routes.deleteMe, { pin: member.pin });
const hundredTo = ({ id }: Member) =>
  ({ purpose: 'transfer', recipient: { userId: id }, amountKobo: naira(100) }) as const;

test('a balance of ₦100 blocks deletion until it is sent away', async () => {
  const [ada, bayo] = [await world.signUp({ balanceKobo: naira(100) }), await world.signUp()];
  const { error } = await leave(ada);
  expect(error).toMatchObject({
    code: 'deletion_blocked',
    reasons: [expect.stringContaining('₦100')],
  });
  expect(await ada.call(routes.getDeletionBlockers)).toEqual({ reasons: error!.reasons });

  await ada.pay(hundredTo(bayo));
  expect((await leave(ada)).status).toBe(200);
});

test('every reason is listed at once', async () => {
  const [ada, kemi] = [await world.signUp({ balanceKobo: naira(300) }), await world.signUp()];
  const shop = await kemi.call(routes.saveShop, { name: 'Kemi Fabrics', description: '' });
  const item = await kemi.call(routes.createItem, {
    title: 'Adire',
    priceKobo: naira(500),
    stock: 1,
  });
  await ada.call(routes.placeOrder, {
    clientId: randomUUID(),
    shopId: shop.id,
    lines: [{ itemId: item.id, qty: 1 }],
  });
  await world.faults('pending');
  await ada.pay(hundredTo(kemi));

  const { reasons } = (await leave(ada)).error!;
  expect(reasons).toHaveLength(3);
  expect(reasons).toContainEqual(expect.stringContaining('₦200'));
  expect(reasons).toContainEqual(expect.stringMatching(/order/i));
  await world.advance(120);
});

test('deletion erases the profile, closes the socket and frees the number', async () => {
  const ada = await world.signUp();
  const socket = await ada.connect();
  await ada.call(routes.deleteMe, { pin: ada.pin });

  expect(await socket.next('session:ended')).toEqual({ message: 'This account was deleted.' });
  expect((await ada.attempt(routes.getMe)).status).toBe(401);
  expect(await findPerson(world.ctx, ada.id)).toBeUndefined();
  expect((await peopleById(world.ctx, [ada.id])).get(ada.id)?.displayName).toBe('Deleted account');

  const { user } = (await newDevice(world, ada.phone)).reply;
  expect(user).toMatchObject({ displayName: '', tier: 0, hasPin: false });
  expect(user!.id).not.toBe(ada.id);
});

test('money that comes late waits in the wallet, which returns with the BVN', async () => {
  const ada = await world.signUp({ tier: 2 });
  const { accountNumber } = await ada.call(routes.getWallet);
  await ada.call(routes.deleteMe, { pin: ada.pin });
  await world.console('POST', '/bank/inflow', { accountNumber, amountKobo: naira(700) });

  const again = await world.signUp({ tier: 0 });
  const { bvn, nin, dateOfBirth } = ada;
  expect((await again.call(routes.verifyIdentity, { bvn, nin, dateOfBirth })).tier).toBe(2);
  expect(await again.call(routes.getWallet)).toMatchObject({
    status: 'open',
    accountNumber,
    balanceKobo: naira(700),
  });
  expect(await world.audit()).toEqual([]);
});

test('of a deletion and a transfer to that account at once, exactly one goes through', async () => {
  await inParallel(5, async () => {
    const [ada, bayo] = [await world.signUp(), await world.signUp({ balanceKobo: naira(100) })];
    const [deletion, transfer] = await Promise.all([leave(ada), bayo.attemptPay(hundredTo(ada))]);
    expect([
      [undefined, 'recipient_unavailable'],
      ['deletion_blocked', undefined],
    ]).toContainEqual([deletion.error?.code, transfer.error?.code]);
  });
});
