import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { gzipSync } from 'node:zlib';
import { routes } from '@zagaye/contract';
import { expect, onTestFinished, test } from 'vitest';
import { withConnection } from '../../../dev/server/database';
import { WEBHOOK_PATH } from '../../../server/src/platform/http';
import { inParallel, tally } from '../accounts/steps';
import { POLL_OPTIONS } from './blocked-calls';
import { useCappedServer } from './capped-server';
import { createPhoto, PRICE_KOBO, readRecording } from './scenario';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const server = useCappedServer();
const createIds = (count) => Array.from({ length: count }, () => randomUUID());
const createJson = (byteCount) => JSON.stringify({ padding: 'x'.repeat(byteCount) });
const matchContacts = (user, count) =>
  user.attempt(routes.matchContacts, { phones: Array(count).fill('08031234567') });

async function connect() {
  const { owner, group } = server.scenario;
  const socket = await owner.connect();
  onTestFinished(socket.close);
  const sendText = (details) =>
    socket.io.emitWithAck('message:send', {
      clientId: randomUUID(),
      conversationId: group.id,
      kind: 'text',
      body: 'Hello',
      ...details,
    });
  return { ...socket, sendText };
}

/** Each row is `[subject, the limit as the error names it, a function that exceeds it]`. */
const LIMIT_CASES = [
  [
    'a compressed body',
    '100 KB',
    ({ guest }) =>
      guest.request('/auth/otp', {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
        // Concatenated gzip members, which inflate to 600 MB.
        body: Buffer.concat(Array(600).fill(gzipSync(' '.repeat(MEGABYTE)))),
      }),
  ],
  [
    'a socket message',
    '100 KB',
    async () => (await connect()).sendText({ padding: 'x'.repeat(100 * KILOBYTE) }),
  ],
  [
    'a text message',
    '4,000 characters',
    async () => (await connect()).sendText({ body: 'ẹ̀'.repeat(4_001) }),
  ],
  [
    'a note',
    '140 characters',
    ({ owner, order }) => owner.attempt(routes.shipOrder, { id: order.id, note: '👍🏾'.repeat(141) }),
  ],
  [
    'a name',
    '60 characters',
    ({ owner }) => owner.attempt(routes.updateMe, { displayName: 'ọ́'.repeat(61) }),
  ],
  [
    'a name of stacked accents',
    '60 characters',
    ({ owner }) => owner.attempt(routes.updateMe, { displayName: `o${'\u0301'.repeat(40_000)}` }),
  ],
  ['an upload', '10 MB', ({ owner }) => owner.attemptUpload(Buffer.alloc(10 * MEGABYTE + 1))],
  ['a photo', '50 megapixels', async ({ owner }) => owner.attemptUpload(await createPhoto(7_072))],
  [
    'a voice note',
    '5 minutes',
    async ({ owner }) => owner.attemptUpload(await readRecording('302-seconds.m4a')),
  ],
  [
    'a group',
    '256 members',
    ({ owner }) =>
      owner.attempt(routes.createConversation, {
        type: 'group',
        title: 'All',
        userIds: createIds(256),
      }),
  ],
  [
    'a room',
    '10,000 members',
    async ({ stranger, room }) => {
      await withConnection(server.cluster.databaseUrl, (client) =>
        client.query('update rooms set member_count = 10000 where id = $1', [room.id]),
      );
      return stranger.attempt(routes.joinRoom, { id: room.id });
    },
  ],
  [
    'an order',
    '50 lines',
    ({ member, shop }) => {
      const lines = createIds(51).map((itemId) => ({ itemId, qty: 1 }));
      return member.attempt(routes.placeOrder, { clientId: randomUUID(), shopId: shop.id, lines });
    },
  ],
  ['a contact request', '2,000 numbers', ({ owner }) => matchContacts(owner, 2_001)],
  [
    "a day's contacts",
    '10,000 contacts a day',
    async ({ member }) => {
      expect(tally(await inParallel(5, () => matchContacts(member, 2_000)))).toEqual({ ok: 5 });
      return matchContacts(member, 1);
    },
  ],
  ['a page', '100 rows', ({ owner }) => owner.attempt(routes.listPayments, { limit: 101 })],
];

test.for(LIMIT_CASES)('%s over %s is refused with that limit', async ([, limit, exceedLimit]) => {
  const { error } = await exceedLimit(server.scenario);
  expect(error?.message).toContain(limit);
});

test('every route that takes a body refuses one over 100 KB', async () => {
  const request = {
    headers: { 'content-type': 'application/json' },
    body: createJson(100 * KILOBYTE),
  };
  const writeRoutes = Object.values(routes).filter(({ method }) => method !== 'GET');

  for (const { method, path } of [...writeRoutes, { method: 'POST', path: WEBHOOK_PATH }]) {
    const { error } = await server.scenario.owner.request(path, { method, ...request });
    expect(error, `${method} ${path}`).toEqual({
      code: 'too_large',
      message: expect.stringContaining('100 KB'),
    });
  }
});

test('a socket frame of a megabyte closes the connection with status 1009', async () => {
  const { io } = await connect();
  io.emit('message:send', { body: 'x'.repeat(MEGABYTE) });

  const [, { context: closeEvent }] = await once(io, 'disconnect');
  expect(closeEvent.code).toBe(1009);
});

test("a socket's queue stops at 1 MB while the database is blocked", async () => {
  const { sendText } = await connect();

  const replies = await withConnection(server.cluster.databaseUrl, async (client) => {
    await client.query('begin; lock table messages');
    const pending = Array.from({ length: 30 }, () =>
      sendText({ padding: 'x'.repeat(99 * KILOBYTE) }),
    );
    await pending.at(-1);
    await client.query('commit');
    return Promise.all(pending);
  });

  expect(tally(replies)).toEqual({ ok: 10, rate_limited: 20 });
});

test('an eleventh parallel upload is refused until another is aborted', async () => {
  const { stranger } = server.scenario;
  const photo = await createPhoto();
  const getUploadError = async () => (await stranger.attemptUpload(photo)).error?.message;
  const headers = {
    authorization: `Bearer ${stranger.token}`,
    'content-type': 'multipart/form-data; boundary=x',
  };

  const stalledUploads = Array.from({ length: 11 }, () => {
    const upload = createRequest(`${server.url}/media`, { method: 'POST', headers }).on(
      'error',
      () => {},
    );
    upload.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nbytes');
    return upload;
  });
  await Promise.race(stalledUploads.map((upload) => once(upload, 'response')));
  expect(await getUploadError()).toContain('10 files at a time');

  for (const upload of stalledUploads) upload.destroy();
  await expect.poll(getUploadError, POLL_OPTIONS).toBeUndefined();
});

// Search indexes store text in decomposed form, in which these are several times as long.
test.for(['ﷺ', '힣', '𠀀'])(
  'searchable text at its limit is accepted when made of %s',
  async (character) => {
    const { call } = await server.scenario.createUser();
    const [name, title, description] = [60, 80, 500].map((count) => character.repeat(count));

    const shop = await call(routes.saveShop, { name, description: description.repeat(2) });
    const item = await call(routes.createItem, { title, priceKobo: PRICE_KOBO, stock: 1 });
    const room = await call(routes.createRoom, {
      name,
      description,
      category: 'other',
      feeKobo: 0,
    });

    expect([shop.name, item.title, room.description]).toEqual([name, title, description]);
  },
);

test('an order of the largest price, quantity and line count has an exact total', async () => {
  const { member, shop, createItem } = server.scenario;
  const items = await inParallel(50, () => createItem({ priceKobo: 500_000_000, stock: 9_999 }));
  const lines = items.map(({ id }) => ({ itemId: id, qty: 9_999 }));

  const order = await member.call(routes.placeOrder, {
    clientId: randomUUID(),
    shopId: shop.id,
    lines,
  });

  expect(order.totalKobo).toBe(249_975_000_000_000);
});
