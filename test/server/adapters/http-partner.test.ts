import { expect, onTestFinished, test } from 'vitest';
import { BANK_CREDENTIALS } from '../../../dev/server/bank/terms';
import { createHttpPartner } from '../../../server/src/adapters/http-partner';
import { serveLocally } from '../../support/server/local-http';

const ORDER = {
  reference: 'a'.repeat(16),
  fromAccountRef: 'a',
  to: { accountRef: 'b' },
  amountKobo: 1,
  narration: '',
};

async function partnerAnswering(status, body) {
  const requests = [];
  const server = await serveLocally((request, response) => {
    requests.push({ path: request.url, connection: request.socket.remotePort });
    response.writeHead(status, { location: '/elsewhere' }).end(body);
  });
  onTestFinished(server.close);
  return { partner: createHttpPartner({ url: server.url, ...BANK_CREDENTIALS }), requests, server };
}

test.for([
  [200, '{"status":"queued"}'],
  [200, '<html>Maintenance</html>'],
  [200, ''],
  [307, ''],
  [400, '{"status":"failed"}'],
  [404, '{"status":"not_found"}'],
  [500, '{"status":"failed"}'],
])('%i %s leaves a transfer unknown', async ([status, body]) => {
  const { partner, requests } = await partnerAnswering(status, body);
  expect(await partner.transfer(ORDER)).toBe('unknown');
  expect(await partner.findTransfer(ORDER.reference)).toBe('unknown');
  expect(requests).toHaveLength(2);
});

test('while calls succeed, nothing is probed and connections are reused', async () => {
  const { partner, requests } = await partnerAnswering(200, '{"status":"succeeded"}');
  for (let count = 0; count < 10; count++) {
    expect(await partner.isAvailable()).toBe(true);
    await partner.transfer(ORDER);
  }
  expect(requests.map(({ path }) => path)).toEqual(Array(10).fill('/transfers'));
  expect(new Set(requests.map(({ connection }) => connection)).size).toBeLessThan(5);
});

test('a partner that refuses connections is unavailable', async () => {
  const { partner, server } = await partnerAnswering(200, '{}');
  server.close();
  expect(await partner.transfer(ORDER)).toBe('unknown');
  expect(await partner.isAvailable()).toBe(false);
});

test('a balance that is not whole kobo is refused', async () => {
  const { partner } = await partnerAnswering(200, '{"balances":{"a":10.5}}');
  await expect(partner.readBalances(['a'])).rejects.toThrow();
});

test('a response body that never ends times out, and leaves a transfer unknown', async () => {
  const server = await serveLocally((_request, response) => response.write('{"status":"failed"}'));
  onTestFinished(server.close);
  const partner = createHttpPartner({ url: server.url, ...BANK_CREDENTIALS });

  expect(await partner.transfer(ORDER)).toBe('unknown');
});
