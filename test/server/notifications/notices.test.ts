import { routes } from '@zagaye/contract';
import { expect, test, vi } from 'vitest';
import { notify } from '../../../server/src/notifications/notify';
import { transaction } from '../../../server/src/platform/database';
import { useWorld } from '../../support/server';

const push = { send: vi.fn(async () => {}) };
const world = useWorld({ ports: { push } });
const signUp = () => world.signUp({ tier: 0 });
const titled = (title: string) => ({ title, body: 'Pay ₦5,000 today.', link: 'wallet' });

test('a notice is stored, sent to the socket and pushed, for its user alone', async () => {
  const [ada, bayo] = [await signUp(), await signUp()];
  const socket = await ada.connect();
  await notify(world.ctx, [ada.id], titled('Due today'));

  const notice = await socket.next('notice:new');
  expect(notice).toMatchObject({ ...titled('Due today'), read: false });
  expect((await ada.call(routes.listNotices, {})).items).toEqual([notice]);
  expect(push.send).toHaveBeenCalledWith(ada.id, titled('Due today'));
  expect((await bayo.call(routes.listNotices, {})).items).toEqual([]);
});

test('a key gives each user one notice', async () => {
  const [ada, bayo] = [await signUp(), await signUp()];
  const reminder = { ...titled('Late'), onceKey: 'round-4' };
  expect(await notify(world.ctx, [ada.id, ada.id], reminder)).toBe(1);
  expect(await notify(world.ctx, [ada.id, bayo.id], reminder)).toBe(1);
  expect(await ada.call(routes.countUnreadNotices)).toEqual({ count: 1 });
});

test('a transaction that rolls back tells nobody', async () => {
  const ada = await signUp();
  const failing = transaction(world.ctx, async (tx) => {
    await notify(tx, [ada.id], titled('Never'));
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  expect(await ada.call(routes.countUnreadNotices)).toEqual({ count: 0 });
  expect(push.send).not.toHaveBeenCalledWith(ada.id, titled('Never'));
});

test('notices page newest first, and reading leaves a newer one unread', async () => {
  const ada = await signUp();
  for (const title of ['One', 'Two', 'Three']) await notify(world.ctx, [ada.id], titled(title));
  const first = await ada.call(routes.listNotices, { limit: 2 });
  const second = await ada.call(routes.listNotices, { limit: 2, cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual([
    'Three',
    'Two',
    'One',
  ]);
  expect(second.nextCursor).toBeNull();

  expect(await ada.call(routes.markNoticesRead, { upToId: first.items[1]!.id })).toEqual({
    count: 1,
  });
  expect(await ada.call(routes.markNoticesRead, {})).toEqual({ count: 0 });
});
