import { naira, type Room, routes } from '@zagaye/contract';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { type Member, useWorld } from '../../support/server';
import { join, openRoom, remove, standingOf } from './fixtures';

const world = useWorld();
let owner: Member;
let ada: Member;
let room: Room;

beforeEach(async () => {
  [owner, ada] = await Promise.all([
    world.signUp({ name: 'Bisi Adeyemi' }),
    world.signUp({ balanceKobo: naira(2_000) }),
  ]);
  room = await openRoom(owner, { feeKobo: naira(500) });
});

afterEach(async () => {
  await world.advance(120);
  expect(await world.audit()).toEqual([]);
});

const payFee = (payer = ada) =>
  payer.attemptPay({ purpose: 'room_fee', recipient: { roomId: room.id }, amountKobo: naira(500) });
const setFee = (feeKobo: number) => owner.call(routes.updateRoom, { id: room.id, feeKobo });
const adaNow = async () => [await standingOf(ada, room), await ada.balance()];

async function reverse({ providerRef }: { providerRef: string }) {
  await world.console('POST', '/bank/reverse', { reference: providerRef });
  await world.settle();
}

it('admits the payer with her payment linked, and pays the owner the fee less 1.5%', async () => {
  const quote = await ada.call(routes.quotePayment, {
    purpose: 'room_fee',
    recipient: { roomId: room.id },
  });
  expect(quote).toMatchObject({ totalKobo: 50_000, feeKobo: 750, netKobo: 49_250 });

  const { body: payment } = await payFee();

  const { items } = await ada.call(routes.listRoomMembers, { id: room.id });
  expect(items[0]).toMatchObject({ userId: ada.id, role: 'member', paymentId: payment.id });
  expect([await ada.balance(), await owner.balance()]).toEqual([naira(1_500), 49_250]);
  expect((await owner.call(routes.listNotices)).items[0]).toMatchObject({
    title: 'You received ₦492.50',
  });
});

it('cannot be joined for nothing, or by someone unverified', async () => {
  const { error } = await ada.attempt(routes.joinRoom, { id: room.id });
  expect(error).toMatchObject({ code: 'wrong_state', amountKobo: naira(500) });
  expect((await payFee(await world.signUp({ tier: 0 }))).error?.code).toBe('verification_required');
});

it('charges once for several keys at once, and never charges a member', async () => {
  const outcomes = await Promise.all([payFee(), payFee(), payFee()]);

  expect(outcomes.flatMap(({ error }) => error?.code ?? [])).toEqual([
    'already_paid',
    'already_paid',
  ]);
  expect((await payFee()).error?.code).toBe('already_paid');
  expect((await payFee(owner)).error?.message).toBe('You are already in this room.');
  expect(await adaNow()).toEqual(['member', naira(1_500)]);
});

it('refunds nothing on leaving, and charges again to rejoin', async () => {
  await payFee();
  await remove(ada, room, ada);
  expect(await adaNow()).toEqual([null, naira(1_500)]);

  await payFee();
  expect(await adaNow()).toEqual(['member', naira(1_000)]);
});

it('does not charge someone removed until she is allowed back', async () => {
  await payFee();
  await remove(owner, room, ada);
  expect((await payFee()).error?.code).toBe('forbidden');
  expect(await adaNow()).toEqual(['removed', naira(1_500)]);

  await owner.call(routes.allowBackInRoom, { id: room.id, userId: ada.id });
  await payFee();
  expect(await adaNow()).toEqual(['member', naira(1_000)]);
});

it('takes nothing if the fee changed after she saw it', async () => {
  await setFee(naira(800));
  expect((await payFee()).error).toMatchObject({ code: 'amount_changed', amountKobo: naira(800) });

  await setFee(0);
  expect((await payFee()).error?.code).toBe('wrong_state');
  expect(await adaNow()).toEqual([null, naira(2_000)]);
});

it('leaves her outside after a declined payment, free to try again', async () => {
  await world.faults('decline');
  expect((await payFee()).body.state).toBe('failed');
  expect(await adaNow()).toEqual([null, naira(2_000)]);

  expect((await payFee()).body.state).toBe('succeeded');
});

it('lets her in only when a slow payment lands, and nobody can shut her out before', async () => {
  await world.faults('pending');
  await payFee();

  expect(await standingOf(ada, room)).toBe('joining');
  expect((await ada.attempt(routes.listMessages, { id: room.conversationId })).status).toBe(404);
  expect((await remove(owner, room, ada)).error?.code).toBe('wrong_state');
  await setFee(0);
  await expect(join(room, ada)).rejects.toThrow('Your fee is still processing.');
  expect((await owner.attempt(routes.deleteMe, { pin: owner.pin })).error?.code).toBe(
    'deletion_blocked',
  );

  await world.restart();
  await world.advance(120);
  expect(await adaNow()).toEqual(['member', naira(1_500)]);
});

it('ends the membership when the bank reverses its payment', async () => {
  await reverse((await payFee()).body);

  expect(await adaNow()).toEqual([null, naira(2_000)]);
  expect((await ada.attempt(routes.listMessages, { id: room.conversationId })).status).toBe(404);
});

it('keeps a later membership, or a removal, when an earlier payment is reversed', async () => {
  const first = await payFee();
  await remove(ada, room, ada);
  const second = await payFee();

  await reverse(first.body);
  expect(await adaNow()).toEqual(['member', naira(1_500)]);

  await remove(owner, room, ada);
  await reverse(second.body);
  expect(await adaNow()).toEqual(['removed', naira(2_000)]);
  expect(await owner.call(routes.getRoom, { id: room.id })).toMatchObject({ memberCount: 1 });
});

it('holds the last place for a fee in flight, and turns others away uncharged', async () => {
  await world.ctx.pool.query('update rooms set member_count = 9999 where id = $1', [room.id]);
  const late = await world.signUp({ balanceKobo: naira(500) });
  await world.faults('pending');
  await payFee();

  expect((await payFee(late)).error?.message).toContain('10,000 members');
  expect(await late.balance()).toBe(naira(500));

  await world.advance(120);
  expect(await setFee(0)).toMatchObject({ memberCount: 10_000 });
  await expect(join(room, late)).rejects.toThrow('This room is full.');
});
