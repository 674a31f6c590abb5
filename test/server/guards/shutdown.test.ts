import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { connect as connectTcp } from 'node:net';
import { routes } from '@zagaye/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../../dev/server/client/member';
import { withConnection } from '../../../dev/server/database';
import { startDevServer } from '../../../dev/server/dev-server';
import { useWorld } from '../../support/server';
import { transferTo, twoUsers } from '../payments/support';
import { blockCalls } from './blocked-calls';

// Under the 30 s for which `ws` waits for a close frame, so that waiting for one fails the test.
const CLOSE_TIMEOUT_MS = 25_000;

const world = useWorld();

/** Starts a second server for the test to close. The world's own keeps running. */
function startSecondServer() {
  const { databaseUrl, consoleUrl: standInsUrl, ctx } = world;
  return startDevServer({ databaseUrl, standInsUrl, log: ctx.log, ports: { clock: ctx.clock } });
}

/** Starts a transfer on a second server, and returns while it waits for the partner. */
async function startBlockedPayment(signal = undefined) {
  const [payer, receiver] = await twoUsers(world);
  const server = await startSecondServer();
  const transfers = blockCalls(server.ctx.partner, 'transfer');
  const response = createClient(server.url, payer.token).request('/payments', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      ...transferTo(receiver, 100),
      pin: payer.pin,
      idempotencyKey: randomUUID(),
    }),
    signal,
  });
  await transfers.waitForCalls(1);
  return { server, receiver, response, releasePartner: transfers.release };
}

test('a payment in flight gets its reply, which tells the client to reconnect', async () => {
  const { server, response, releasePartner } = await startBlockedPayment();

  const closed = server.close();
  releasePartner();
  await closed;

  const { body, headers } = await response;
  expect([body.state, headers.get('connection')]).toEqual(['succeeded', 'close']);
});

test('a closing server accepts no new connection', async () => {
  const { server, response, releasePartner } = await startBlockedPayment();

  const closed = server.close();
  const error = await fetch(`${server.url}/health`).catch((thrown) => thrown);
  releasePartner();
  await Promise.all([closed, response]);

  expect(error).toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

test('a payment whose client has disconnected is still settled', async () => {
  const abort = new AbortController();
  const { server, receiver, response, releasePartner } = await startBlockedPayment(abort.signal);
  abort.abort();
  await expect(response).rejects.toThrow('aborted');

  const closed = server.close();
  // Gives a close that ignores the handler the time to end the pool.
  await world.settle();
  releasePartner();
  await closed;

  expect((await receiver.call(routes.listPayments, { purpose: 'transfer' })).items).toMatchObject([
    { state: 'succeeded' },
  ]);
});

test("the events of a closing server's last payment reach sockets on another server", async () => {
  const { server, receiver, response, releasePartner } = await startBlockedPayment();
  const socket = await receiver.connect();

  const closed = server.close();
  await world.settle();
  releasePartner();
  await Promise.all([closed, response]);

  expect(await socket.next('payment:update')).toMatchObject({ state: 'succeeded' });
  expect(await socket.next('notice:new')).toMatchObject({ title: 'You received ₦100' });
});

test('messages that a socket has queued are stored', async () => {
  const [ada, bola] = await twoUsers(world);
  const { id } = await ada.call(routes.createConversation, { type: 'direct', userId: bola.id });
  const server = await startSecondServer();
  const { io } = await createClient(server.url, ada.token).connect();

  await withConnection(world.databaseUrl, async (client) => {
    await client.query('begin; lock table messages');
    for (const body of ['First', 'Second']) {
      io.emit('message:send', { clientId: randomUUID(), conversationId: id, kind: 'text', body });
    }
    // An invalid message is refused without queueing, which shows that the others have arrived.
    await io.emitWithAck('message:send', {});
    const closed = server.close();
    await once(io, 'disconnect');
    await client.query('commit');
    await closed;
  });

  expect((await bola.call(routes.listMessages, { id })).items).toMatchObject([
    { body: 'Second' },
    { body: 'First' },
  ]);
});

test(
  'a connection that never sent a request does not block it',
  { timeout: CLOSE_TIMEOUT_MS },
  async () => {
    const server = await startSecondServer();
    const connection = connectTcp(server.port, '127.0.0.1');
    await once(connection, 'connect');
    // Connections are accepted in order, so the server has accepted the first by this reply.
    await fetch(`${server.url}/live`);

    await Promise.all([server.close(), once(connection, 'close')]);

    expect(server.ctx.pool.ended).toBe(true);
  },
);

test(
  'a WebSocket whose peer never answers does not block it',
  { timeout: CLOSE_TIMEOUT_MS },
  async () => {
    const server = await startSecondServer();
    const headers = {
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': 13,
      'sec-websocket-key': randomBytes(16).toString('base64'),
    };
    const handshake = createRequest(`${server.url}/socket.io/?EIO=4&transport=websocket`, {
      headers,
    });
    const [, connection] = await once(handshake.end(), 'upgrade');
    onTestFinished(() => void connection.destroy());

    await server.close();

    expect(server.ctx.pool.ended).toBe(true);
  },
);
