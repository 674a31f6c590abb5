import { expect, it, onTestFinished } from 'vitest';
import { withConnection } from '../../../dev/server/database';
import { createPool } from '../../../server/src/platform/pool';
import { createSweeper, wake } from '../../../server/src/platform/sweeps';
import { useWorld } from '../../support/server';

const world = useWorld();
const PATIENCE = { timeout: 30_000 };

const cutRelay = () =>
  withConnection(world.databaseUrl, async (client) => {
    const { rowCount } = await client.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'LISTEN "socket.io%'`);
    return rowCount;
  });

it('has sockets catch up after each gap in the relay, and outlasts its pool', async () => {
  const ada = await world.signUp();

  for (let cuts = 0; cuts < 4; cuts++) {
    const { io } = await ada.connect();
    const closed = new Promise((resolve) => io.once('disconnect', resolve));
    await expect.poll(cutRelay, PATIENCE).toBe(1);
    // The reason for which a client connects again by itself.
    expect(await closed).toBe('transport close');
  }

  const socket = await ada.connect();
  await world.fund(ada, 5_000);
  expect(await socket.next('payment:update')).toMatchObject({ amountKobo: 5_000 });
});

it('keeps sweeping when the connection is lost just as a sweep ends', async () => {
  const pool = createPool(world.databaseUrl, world.ctx.log, 4);
  const hangUp = (client) => void client.end();
  let runs = 0;
  async function run() {
    if (++runs === 1) pool.on('acquire', hangUp);
    return 0;
  }
  const stop = await createSweeper(world.ctx, [{ name: 'probe', run }]).start(pool);
  onTestFinished(() => stop().then(() => pool.end()));

  wake(world.ctx, 'probe');
  await expect
    .poll(() => world.logs.map(({ msg }) => msg), PATIENCE)
    .toContain('the sweeps are stopped');
  pool.off('acquire', hangUp);
  const runsBefore = runs;
  wake(world.ctx, 'probe');

  await expect.poll(() => runs, PATIENCE).toBeGreaterThan(runsBefore);
});
