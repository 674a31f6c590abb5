import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, ERROR_STATUS, HOUR_MS, MINUTE_MS, routes, SECOND_MS } from '@zagaye/contract';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { useWorld } from '../../support/server';
import { POLL_OPTIONS } from './blocked-calls';
import { createScenario, PRICE_KOBO } from './scenario';

const ROLES = ['owner', 'member', 'formerMember', 'stranger', 'newUser'];
const PARTIES = ['owner', 'member'];

const world = useWorld();
let scenario;
beforeAll(async () => {
  scenario = await createScenario(world);
});

const sendTransfer = ({ member, owner }) =>
  member.pay({ purpose: 'transfer', recipient: { userId: owner.id }, amountKobo: PRICE_KOBO });

/** Posts a one-hour auction in the shared room, and returns when `secondsLeft` remain. */
async function runAuctionUntil({ createAuction, room }, secondsLeft) {
  const durationMs = HOUR_MS + MINUTE_MS;
  const endsAt = after(world.now(), durationMs).toISOString();
  const auction = await createAuction({ endsAt, roomIds: [room.id] });
  await world.advance(durationMs / SECOND_MS - secondsLeft);
  return auction;
}

const bidWithSecondsLeft = (secondsLeft) => async (users) => {
  const { id } = await runAuctionUntil(users, secondsLeft);
  await users.overdue.stranger.call(routes.placeBid, { id, amountKobo: PRICE_KOBO });
};

/** Each row is `[event, variant, receivers, trigger]`. Nobody else may receive the event. */
const SERVER_EVENTS = [
  ['session:ended', 'sign-out', ['newUser'], ({ newUser }) => newUser.call(routes.signOut)],
  [
    'me:update',
    'verification',
    ['newUser'],
    ({ newUser: { call, bvn, dateOfBirth } }) => call(routes.verifyIdentity, { bvn, dateOfBirth }),
  ],
  [
    'chat:ready',
    "another socket's handshake",
    [],
    async ({ owner }) => (await owner.connect()).close(),
  ],
  ['message:new', 'direct', PARTIES, ({ sendMessage, order }) => sendMessage(order.conversationId)],
  ['message:new', 'group', PARTIES, ({ sendMessage, group }) => sendMessage(group.id)],
  ['message:new', 'room', PARTIES, ({ sendMessage, room }) => sendMessage(room.conversationId)],
  [
    'message:new',
    'circle',
    PARTIES,
    ({ sendMessage, circle }) => sendMessage(circle.conversationId),
  ],
  [
    'message:status',
    'send',
    ['owner'],
    ({ group }, sockets) =>
      sockets.owner.send({ conversationId: group.id, kind: 'text', body: 'Hello' }),
  ],
  ['message:revised', 'transfer', PARTIES, sendTransfer],
  ['notice:new', 'transfer', ['owner'], sendTransfer],
  ['payment:update', 'transfer', PARTIES, sendTransfer],
  ['payment:update', 'funding', ['member'], ({ member }) => world.fund(member, PRICE_KOBO)],
  [
    'conversation:update',
    'rename',
    PARTIES,
    ({ owner, room }) => owner.call(routes.updateRoom, { id: room.id, name: 'Dyers' }),
  ],
  ['conversation:left', 'removal', ['formerMember'], ({ createGroup }) => createGroup()],
  [
    'order:update',
    'shipping',
    PARTIES,
    ({ owner, order }) => owner.call(routes.shipOrder, { id: order.id }),
  ],
  [
    'circle:update',
    'contribution',
    PARTIES,
    ({ member, circle }) =>
      member.pay({ purpose: 'ajo_contribution', recipient: { circleId: circle.id, round: 1 } }),
  ],
  ['auction:bid', 'in a room', PARTIES, bidWithSecondsLeft(1_800)],
  ['auction:extended', 'in a room', PARTIES, bidWithSecondsLeft(110)],
  ['auction:update', 'in a room', PARTIES, (users) => runAuctionUntil(users, 0)],
];

/** Events exist only as types, so their names are read from the contract's source. */
function listContractEvents() {
  const directory = path.join(__dirname, '../../../contract/api');
  const source = readdirSync(directory)
    .map((file) => readFileSync(path.join(directory, file)))
    .join('\n');
  const interfaces = source.match(/^export interface \w+Events \{.*?^\}/gms).join('\n');
  return [...interfaces.matchAll(/^ {2}'?([\w:-]+?)'?: \(/gm)].map(([, event]) => event);
}

async function connect(user) {
  const socket = await user.connect();
  onTestFinished(socket.close);
  return socket;
}

/** Resolves once every event emitted so far has arrived: a connection delivers in order. */
async function flushEvents(sockets) {
  await world.settle();
  const marker = randomUUID();
  world.ctx.io.emit('test:flush', marker);
  const isFlushed = ({ io, heard }) => io.disconnected || heard('test:flush').includes(marker);
  await expect.poll(() => sockets.every(isFlushed), POLL_OPTIONS).toBe(true);
}

test('the tables cover every event in the contract', () => {
  const covered = ['message:send', ...SERVER_EVENTS.map(([event]) => event)];
  expect(new Set(covered)).toEqual(new Set(listContractEvents()));
});

test('docs/api.md lists every event and error code', () => {
  const page = readFileSync(path.join(__dirname, '../../../docs/api.md'), 'utf8');
  const names = [...listContractEvents(), ...Object.keys(ERROR_STATUS)];
  expect(names.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});

test('the server listens for no client event but message:send', async () => {
  const { io } = await connect(scenario.stranger);
  const serverSocket = world.ctx.io.sockets.sockets.get(io.id);

  const lifecycleEvents = ['error', 'disconnect', 'disconnecting'];
  expect(serverSocket.eventNames().filter((event) => !lifecycleEvents.includes(event))).toEqual([
    'message:send',
  ]);
  expect(serverSocket.listenersAny()).toEqual([]);
});

test.for(SERVER_EVENTS)('%s (%s) reaches only %j', async ([event, , expectedRoles, trigger]) => {
  const users = { ...scenario, newUser: await scenario.createUser() };
  const sockets = {};
  const receivers = new Set();
  for (const role of ROLES) {
    sockets[role] = await connect(users[role]);
    sockets[role].io.on(event, () => receivers.add(role));
  }

  await trigger(users, sockets);
  await expect
    .poll(() => [...receivers], POLL_OPTIONS)
    .toEqual(expect.arrayContaining(expectedRoles));
  await flushEvents(Object.values(sockets));

  expect(receivers).toEqual(new Set(expectedRoles));
});

describe('the handshake', () => {
  test.for([undefined, '', 'unknown', 7, { $ne: null }, ['token']].map((token) => [token]))(
    'refuses the token %j',
    async ([token]) => {
      await expect(world.withToken(token).connect()).rejects.toMatchObject({
        data: { code: 'unauthenticated' },
      });
    },
  );

  test('refuses a session that has ended', async () => {
    const user = await scenario.createUser();
    await user.call(routes.signOut);
    await expect(user.connect()).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
  });

  test('refuses a session that has not given its PIN', async () => {
    const session = await scenario.createLockedSession(scenario.owner);
    await expect(session.connect()).rejects.toMatchObject({ data: { code: 'pin_required' } });
  });
});

describe.for(['group', 'order', 'room', 'circle'])(
  "message:send to the %s's conversation",
  (record) => {
    test.for([
      ['stranger', 'not_found'],
      ['formerMember', 'not_found'],
      ['member', 'ok'],
    ])('by the %s is %s', async ([role, expected]) => {
      const { id, conversationId = id } = scenario[record];
      const socket = await connect(scenario[role]);

      const { error } = await socket.send({ conversationId, kind: 'text', body: role });

      const { items } = await scenario.owner.call(routes.listMessages, { id: conversationId });
      expect(error?.code ?? 'ok').toBe(expected);
      expect(items.some(({ body }) => body === role)).toBe(expected === 'ok');
    });
  },
);
