import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { expect, onTestFinished, test } from 'vitest';
import { createSocketClient } from '../../../mobile/services/realtime/socket-client';

/** The app's socket, on a server that turns away one handshake for each of these refusals. */
async function connect(...refusals) {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const server = new Server(http).use((_, next) => {
    const data = refusals.shift();
    next(data && Object.assign(new Error(data.message), { data }));
  });
  const client = createSocketClient(`http://127.0.0.1:${http.address().port}`);
  const linked = () => new Promise((resolve) => client.onLinkChange((up) => up && resolve(up)));
  client.connect('token');
  onTestFinished(() => {
    client.disconnect();
    return server.close();
  });
  return { server, client, linked };
}

test('it tries again after a handshake that the server could not serve', async () => {
  const { server, linked } = await connect({ code: 'service_unavailable', message: 'Try again.' });

  await linked();

  expect((await server.fetchSockets()).map(({ handshake }) => handshake.auth)).toEqual([
    { token: 'token' },
  ]);
});

test('a handshake refused for an ended session says why', async () => {
  const { client } = await connect({ code: 'unauthenticated', message: 'Signed in elsewhere.' });

  expect(await new Promise(client.onEvent)).toEqual({
    name: 'session:ended',
    payload: { message: 'Signed in elsewhere.' },
  });
  await expect(client.emit('message:send', {})).rejects.toMatchObject({ code: 'offline' });
});

test('it comes back after the server closes the socket', async () => {
  const { server, client, linked } = await connect();
  await linked();

  server.disconnectSockets();
  await linked();
  server.emit('notice:new', { title: 'Hello' });

  expect(await new Promise(client.onEvent)).toEqual({
    name: 'notice:new',
    payload: { title: 'Hello' },
  });
});

test('a send that is never acknowledged times out, and a new link carries the next', async () => {
  const { server, client, linked } = await connect();
  await linked();
  server.on('connection', (socket) =>
    socket.on('message:send', (message, ack) => ack({ message })),
  );

  await expect(client.emit('message:send', { body: 'Hi' })).rejects.toMatchObject({
    code: 'timeout',
  });
  await linked();

  expect(await client.emit('message:send', { body: 'Hi' })).toEqual({ message: { body: 'Hi' } });
});
