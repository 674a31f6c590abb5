import { expect, it, vi } from 'vitest';
import { forEachDue } from '../../../server/src/platform/sweeps';

it("goes on past a row that fails, and doesn't count it as progress", async () => {
  const log = { error: vi.fn() };
  const done = [];

  const count = await forEachDue({ log }, ['bad', 'second', 'third'], async (row) => {
    if (row === 'bad') throw new Error('No such shop');
    done.push(row);
  });

  expect({ count, done }).toEqual({ count: 2, done: ['second', 'third'] });
  expect(log.error.mock.calls).toMatchObject([[{ row: 'bad' }, expect.any(String)]]);
});
