import { once } from 'node:events';
import { createServer } from 'node:http';
import { routes } from '@zagaye/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createAxiosClient } from '../../../mobile/services/api/axios-client';
import { createServerClock } from '../../../mobile/services/api/server-clock';
import { useWorld } from '../../support/server';

const world = useWorld();

const clientOf = (url, token = null, clock = createServerClock()) =>
  createAxiosClient(url, { current: () => token }, clock);

async function serve(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

test('the app’s client calls as its user, and learns the server’s time', async () => {
  const ada = await world.signUp();
  const clock = createServerClock();

  const me = await clientOf(world.url, ada.token, clock).call(routes.getMe);

  expect(me.id).toBe(ada.id);
  expect(clock.now().toDateString()).toBe(world.now().toDateString());
});

test('a refusal arrives as the server worded it, also in place of a file', async () => {
  const refusal = { code: 'unauthenticated', message: 'Sign in to continue.' };

  await expect(clientOf(world.url).call(routes.getMe)).rejects.toEqual(refusal);
  await expect(clientOf(world.url).fetchText(routes.exportSales, {})).rejects.toEqual(refusal);
});

test('a spreadsheet keeps its one byte order mark', async () => {
  const ada = await world.signUp();
  await ada.call(routes.saveShop, { name: 'Ada Stores', description: '' });

  expect(await clientOf(world.url, ada.token).fetchText(routes.exportSales, {})).toMatch(
    /^\ufeff[^\ufeff]/,
  );
});

test.each([
  ['a dropped connection', (request) => request.destroy()],
  ['a carrier’s own page', (_, response) => response.end('<h1>Buy more data</h1>')],
  ['a gateway’s 401', (_, response) => response.writeHead(401).end('Unauthorized')],
])('%s is no answer, neither a reply nor a refusal', async (_, answer) => {
  const call = clientOf(await serve(answer)).call(routes.getMe);

  await expect(call).rejects.toMatchObject({ code: 'offline' });
});

test('a media path can’t lead the token to another host', () => {
  for (const path of [
    'https://elsewhere.invalid/a',
    '//elsewhere.invalid/a',
    '@elsewhere.invalid',
  ]) {
    expect(new URL(clientOf(world.url, 'token').mediaSource(path).uri).origin).toBe(world.url);
  }
});
