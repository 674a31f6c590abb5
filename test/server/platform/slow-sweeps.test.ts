import { expect, it, onTestFinished, vi } from 'vitest';
import { createPool } from '../../../server/src/platform/pool';
import { createSweeper } from '../../../server/src/platform/sweeps';
import { useWorld } from '../../support/server';

const world = useWorld();
const POLL_OPTIONS = { timeout: 30_000 };
const SLOW_JOB_COUNT = 10;

const addJob = (name) => world.ctx.pool.query('select graphile_worker.add_job($1)', [name]);

async function countJobs(name) {
  const query = 'select from graphile_worker.jobs where task_identifier = $1';
  return (await world.ctx.pool.query(query, [name])).rowCount;
}

/** Starts a worker whose `slow` sweep is in progress until `unblock` is called. */
async function startBlockedSweeper() {
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = () => resolve(0)));
  const slow = { name: 'slow', run: vi.fn(() => unblocked) };
  const fast = { name: 'fast', run: vi.fn(async () => 0) };
  const pool = createPool(world.databaseUrl, world.ctx.log, 4);
  const stop = await createSweeper(world.ctx, [slow, fast]).start(pool);
  onTestFinished(async () => {
    unblock();
    await stop();
    await pool.end();
  });

  await addJob('slow');
  await expect.poll(() => slow.run, POLL_OPTIONS).toHaveBeenCalled();
  return { slow, fast, unblock, stop, pool };
}

it('runs other sweeps while one is blocked and has more jobs queued', async () => {
  const { fast } = await startBlockedSweeper();
  for (let index = 0; index < SLOW_JOB_COUNT; index++) await addJob('slow');

  await addJob('fast');

  await expect.poll(() => fast.run, POLL_OPTIONS).toHaveBeenCalled();
});

it('merges the jobs that arrive during a run into one further run', async () => {
  const { slow, unblock, stop } = await startBlockedSweeper();
  for (let index = 0; index < SLOW_JOB_COUNT; index++) await addJob('slow');
  await expect.poll(() => countJobs('slow'), POLL_OPTIONS).toBe(0);

  unblock();
  await expect.poll(() => slow.run.mock.calls.length, POLL_OPTIONS).toBeGreaterThan(1);
  await stop();

  expect(slow.run).toHaveBeenCalledTimes(2);
});

it('waits for the batch in progress when it stops', async () => {
  const { unblock, stop, pool } = await startBlockedSweeper();
  const events = [];

  const stopped = stop().then(() => events.push('stopped'));
  // The job worker has shut down once it holds no connection.
  await expect.poll(() => pool.totalCount - pool.idleCount, POLL_OPTIONS).toBe(0);
  events.push('unblocked');
  unblock();
  await stopped;

  expect(events).toEqual(['unblocked', 'stopped']);
});
