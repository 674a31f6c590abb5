import { randomUUID } from 'node:crypto';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { lockConversation } from '../../../server/src/chat/membership';
import { createMessageStore } from '../../../server/src/chat/send';
import { transaction } from '../../../server/src/platform/database';
import { useWorld } from '../../support/server';
import { group } from './helpers';

const world = useWorld();
let sender, receiver, storeMessage;

beforeAll(async () => {
  [sender, receiver] = await Promise.all([world.signUp({ tier: 0 }), world.signUp({ tier: 0 })]);
  storeMessage = createMessageStore(world.ctx);
});

const createGroups = (length) =>
  Promise.all(Array.from({ length }, () => group(sender, [receiver])));

async function storeText(conversationId, body, clientId = randomUUID()) {
  const { message } = await storeMessage(sender.id, {
    conversationId,
    clientId,
    kind: 'text',
    body,
  });
  return message;
}

test('concurrent messages to different conversations share one commit', async () => {
  const ids = await createGroups(3);

  await Promise.all(ids.map((id) => storeText(id, 'Batched')));

  const { rows } = await world.ctx.pool.query(
    `select count(*)::int from messages where body = 'Batched' group by xmin::text`,
  );
  expect(rows).toEqual([{ count: 3 }]);
});

test("each message of a batch gets its own conversation's number", async () => {
  const [olderId, newerId] = await createGroups(2);
  await storeText(olderId, 'Earlier');

  const stored = await Promise.all([storeText(olderId, 'A'), storeText(newerId, 'B')]);

  expect(stored).toMatchObject([
    { conversationId: olderId, body: 'A', seq: 2 },
    { conversationId: newerId, body: 'B', seq: 1 },
  ]);
});

test('concurrent messages to one conversation are numbered in order of arrival', async () => {
  const [id] = await createGroups(1);

  const stored = await Promise.all(['A', 'B', 'C'].map((body) => storeText(id, body)));

  expect(stored.map(({ seq }) => seq)).toEqual([1, 2, 3]);
});

test('a locked conversation delays only its own message', async () => {
  const [lockedId, unlockedId] = await createGroups(2);
  let delayed;

  await transaction(world.ctx, async (tx) => {
    await lockConversation(tx, lockedId);
    delayed = storeText(lockedId, 'Delayed');
    expect(await storeText(unlockedId, 'Prompt')).toMatchObject({ body: 'Prompt' });
  });

  expect(await delayed).toMatchObject({ body: 'Delayed', seq: 1 });
});

test('a refused message does not affect the rest of its batch', async () => {
  const [id] = await createGroups(1);

  const results = await Promise.allSettled([storeText(randomUUID(), 'A'), storeText(id, 'B')]);

  expect(results).toMatchObject([
    { reason: { body: { code: 'not_found' } } },
    { value: { body: 'B' } },
  ]);
});

test('a database error in one message does not affect the rest of its batch', async () => {
  const ids = await createGroups(2);
  const { pool } = world.ctx;
  await pool.query(`alter table messages add constraint test_check check (body <> 'Invalid')`);
  onTestFinished(
    async () => void (await pool.query('alter table messages drop constraint test_check')),
  );

  const results = await Promise.allSettled([
    storeText(ids[0], 'Invalid'),
    storeText(ids[1], 'Valid'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: { body: 'Valid', seq: 1 } }]);
});

test('a clientId that repeats within a batch is stored once', async () => {
  const ids = await createGroups(2);
  const clientId = randomUUID();

  const [first, second] = await Promise.all(ids.map((id) => storeText(id, 'Repeated', clientId)));

  expect(second.id).toBe(first.id);
});
