import { hash, randomUUID } from 'node:crypto';
import { naira, REVALIDATION, routes, toCanonicalJson } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { useWorld } from '../../support/server';
import { openStall } from '../orders/stall';

const world = useWorld();

const toReplyDigest = ({ path }, reply, input?) => ({
  path,
  input,
  digest: hash('sha256', toCanonicalJson(reply)).slice(0, REVALIDATION.digestLength),
});

const findStaleIndexes = async (member, ...replies) =>
  (await member.call(routes.revalidate, { replies })).staleIndexes;

test('only a reply that has changed is stale', async () => {
  const ada = await world.signUp();
  const replies = [
    toReplyDigest(routes.getMe, await ada.call(routes.getMe)),
    toReplyDigest(routes.getWallet, await ada.call(routes.getWallet)),
  ];
  await world.advance(60);
  expect(await findStaleIndexes(ada, ...replies)).toEqual([]);

  await world.fund(ada, naira(1));

  expect(await findStaleIndexes(ada, ...replies)).toEqual([1]);
});

test('an order received as an event is current', async () => {
  const { buyer, paidOrder } = await openStall(world);
  const socket = await buyer.connect();
  await paidOrder();
  const order = await socket.next('order:update', ({ state }) => state === 'paid');
  socket.close();

  const reply = toReplyDigest(routes.getOrder, order, { id: order.id });

  expect(await findStaleIndexes(buyer, reply)).toEqual([]);
});

test("another user's order cannot be told from one that does not exist", async () => {
  const order = await (await openStall(world)).order();
  const stranger = await world.signUp();

  const staleIndexes = await findStaleIndexes(
    stranger,
    toReplyDigest(routes.getOrder, order, { id: order.id }),
    toReplyDigest(routes.getOrder, null, { id: order.id }),
    toReplyDigest(routes.getOrder, null, { id: randomUUID() }),
  );

  expect(staleIndexes).toEqual([0]);
});

test('a route that writes is stale, and is not run', async () => {
  const ada = await world.signUp();

  expect(await findStaleIndexes(ada, toReplyDigest(routes.signOut, null))).toEqual([0]);
  expect((await ada.attempt(routes.getMe)).status).toBe(200);
});

test('invalid input makes only its own reply stale', async () => {
  const ada = await world.signUp();
  const page = await ada.call(routes.listCircles);

  const staleIndexes = await findStaleIndexes(
    ada,
    toReplyDigest(routes.listCircles, page, { limit: -1 }),
    toReplyDigest(routes.listCircles, page),
  );

  expect(staleIndexes).toEqual([0]);
});

test('too many replies are refused', async () => {
  const ada = await world.signUp();
  const replies = Array(REVALIDATION.maxReplies + 1).fill(toReplyDigest(routes.getMe, null));

  const { error } = await ada.attempt(routes.revalidate, { replies });

  expect(error?.code).toBe('invalid_input');
});
