import { randomUUID } from 'node:crypto';
import { ApiError, Message, routes } from '@zagaye/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { anyValue, corruptFile, FUZZ_OPTIONS, listFieldMutations } from './arbitraries';
import { useCappedServer } from './capped-server';
import { routeCases } from './cases';
import { createPhoto, readRecording } from './scenario';

const server = useCappedServer();

const assertForAll = ({ arbitrary, examples = [] }, check) =>
  fc.assert(fc.asyncProperty(arbitrary, check), {
    ...FUZZ_OPTIONS,
    examples: examples.map((example) => [example]),
  });
const encodeValue = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed(),
  );

/** Unlike the typed client, this encodes any value into a path or a query string. */
function sendUnchecked(caller, route, input, { rawQuery, rawBody } = {}) {
  // Empty and dot segments would address another route.
  const encodeSegment = (_, name) => encodeValue(input[name]).replace(/^\.*$/, '%20');
  const isGet = route.method === 'GET';
  const query = Object.entries(isGet ? input : {})
    .flatMap(([name, values]) => [values].flat().map((value) => `${name}=${encodeValue(value)}`))
    .join('&');
  return caller.request(`${route.path.replace(/:(\w+)/g, encodeSegment)}?${rawQuery ?? query}`, {
    method: route.method,
    headers: { 'content-type': 'application/json' },
    body: isGet ? undefined : (rawBody ?? JSON.stringify(input)),
  });
}

/** Replaces an unmutated key, whose repeat would return the first record and skip the handler. */
function renewKeys(mutated, valid) {
  const field = ['clientId', 'idempotencyKey'].find(
    (key) => key in valid && mutated?.[key] === valid[key],
  );
  return field ? { ...mutated, [field]: randomUUID() } : mutated;
}

function expectValidResponse(route, { status, body, error }) {
  expect(status, error?.message).toBeLessThan(500);
  if (status >= 400) expect(error, `the error body of a ${status}`).toBeDefined();
  else route.reply?.parse(body);
}

const MALFORMED_REQUESTS = [
  { rawQuery: '%', rawBody: '{"' },
  {
    rawQuery: 'limit[gt]=1&cursor[]=1&search[a][b]=1&__proto__[limit]=0',
    rawBody: '{"__proto__":{"pin":1}}',
  },
  { rawQuery: 'search=%ED%A0%80%00&limit=1e999', rawBody: '{"amountKobo":1e999}' },
  { rawQuery: 'limit=1&'.repeat(1_500), rawBody: '['.repeat(40_000) + ']'.repeat(40_000) },
];

test.for(routeCases)(
  '$title answers bad input without a server error',
  async ({ route, prepareRequest }) => {
    const { scenario } = server;
    const { caller, input } = await prepareRequest(scenario);
    const knownIds = [caller.id ?? scenario.owner.id, scenario.shop.id];

    const mutations = route.upload ? [] : listFieldMutations(input, knownIds);
    for (const [index] of mutations.entries()) {
      // An accepted write uses up its record, so each field starts from a new one.
      const request =
        route.method === 'GET' || index === 0 ? { caller, input } : await prepareRequest(scenario);
      await assertForAll(listFieldMutations(request.input, knownIds)[index], async (mutated) =>
        expectValidResponse(
          route,
          await sendUnchecked(request.caller, route, renewKeys(mutated, request.input)),
        ),
      );
    }
    for (const malformed of MALFORMED_REQUESTS) {
      expectValidResponse(route, await sendUnchecked(caller, route, input, malformed));
    }
  },
);

test.for([
  ...['jpeg', 'png', 'webp'].map((format) => [
    format,
    async () =>
      sharp(await createPhoto())
        .toFormat(format)
        .toBuffer(),
  ]),
  ['m4a', () => readRecording('3-seconds.m4a')],
  ['webm', () => readRecording('no-duration.webm')],
])('a corrupt %s upload causes no server error', async ([, createFile]) => {
  await assertForAll(
    { arbitrary: fc.array(corruptFile(await createFile()), { minLength: 4, maxLength: 4 }) },
    async (files) => {
      for (const file of files)
        expectValidResponse(routes.uploadMedia, await server.scenario.stranger.attemptUpload(file));
    },
  );
});

describe('the socket', () => {
  async function connect() {
    const socket = await server.scenario.owner.connect();
    onTestFinished(socket.close);
    return socket;
  }

  test.for([
    ['text', () => ({ body: 'Hello' })],
    ['photo', async ({ uploadPhoto }) => ({ body: 'Caption', mediaUrl: await uploadPhoto() })],
    [
      'voice',
      async ({ owner }) => ({
        durationSec: 3,
        mediaUrl: (await owner.upload(await readRecording('3-seconds.m4a'))).url,
      }),
    ],
  ])(
    'acknowledges any mutation of a %s message without a server error',
    async ([kind, getContent]) => {
      const { group, shop } = server.scenario;
      const { io } = await connect();
      const valid = {
        clientId: randomUUID(),
        conversationId: group.id,
        kind,
        ...(await getContent(server.scenario)),
      };

      for (const mutation of [{ arbitrary: anyValue }, ...listFieldMutations(valid, [shop.id])]) {
        await assertForAll(mutation, async (mutated) => {
          const { message, error } = await io.emitWithAck(
            'message:send',
            renewKeys(mutated, valid),
          );
          if (error) expect(ApiError.parse(error).code).not.toBe('server_error');
          else Message.parse(message);
        });
      }
    },
  );

  test.for([
    ['an unknown event', '2["payment:update",{}]'],
    ['a reserved event', '2["error",{}]'],
    ['an object as the event name', '2[{"toString":1}]'],
    ['no event name', '2[]'],
    ['invalid JSON', '2["message:send",{'],
    ['deep nesting', `21["message:send",${'['.repeat(40_000)}${']'.repeat(40_000)}]`],
    ['an unrequested acknowledgement', '399[]'],
    ['a huge attachment count', '5999999999-["message:send"]'],
    ['an unknown namespace', '0/admin,{}'],
    ['an unknown packet type', '9'],
    ['unannounced binary data', Buffer.from([0xff, 0])],
  ])('keeps serving after a packet with %s', async ([, packet]) => {
    const { group, sendMessage } = server.scenario;
    const { io } = await connect();

    io.io.engine.write(packet);
    // Settles once the server has read the packet, whether it answers or disconnects.
    await Promise.allSettled([io.emitWithAck('message:send', {})]);

    expect(await sendMessage(group.id)).toMatchObject({ status: 'sent' });
  });
});

test('the ledger agrees with the bank after all bad input', async () => {
  await server.cluster.drainDueJobs();
  expect(await server.cluster.audit()).toEqual([]);
});
