import { routes } from '@zagaye/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { databaseName, siblingDatabase, withConnection } from '../../../dev/server/database';
import { startDevServer } from '../../../dev/server/dev-server';
import journal from '../../../server/migrations/meta/_journal.json';
import { useWorld } from '../../support/server';
import { createScratchDatabase } from '../../support/server/world';
import { inParallel } from '../accounts/steps';
import { transferTo, twoUsers } from '../payments/support';
import { blockCalls, POLL_OPTIONS } from './blocked-calls';

const world = useWorld();
const getStatus = async (route) => (await world.guest.attempt(route)).status;

async function setBankDown() {
  await world.console('POST', '/bank/down', { down: true });
  onTestFinished(() => world.console('POST', '/bank/down', { down: false }));
}

test('servers that start together on an empty database apply each migration once', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const { log, clock } = world.ctx;

  const servers = await inParallel(3, () =>
    startDevServer({
      databaseUrl: database.url,
      standInsUrl: world.consoleUrl,
      log,
      ports: { clock },
    }),
  );
  const { rowCount } = await servers[0].ctx.pool.query('select from drizzle.__drizzle_migrations');
  await Promise.all(servers.map((server) => server.close()));

  expect(rowCount).toBe(journal.entries.length);
});

test("a line that a handler logs carries the response's request id", async () => {
  const ada = await world.signUp({ tier: 0 });
  await setBankDown();

  const { headers } = await ada.attempt(routes.listBanks);

  expect(world.logs).toContainEqual(
    expect.objectContaining({
      msg: 'an outside service failed',
      reqId: headers.get('x-request-id'),
    }),
  );
});

test('the job worker has the audit on its schedule', async () => {
  const listScheduledTasks = async () =>
    (await world.ctx.pool.query('select identifier from graphile_worker._private_known_crontabs'))
      .rows;
  await expect.poll(listScheduledTasks, POLL_OPTIONS).toContainEqual({ identifier: 'audit' });
});

describe('while the bank is down', () => {
  test('chat works although more payments wait for it than the pool has connections', async () => {
    const [ada, bola] = await twoUsers(world);
    const paymentCount = 2 * world.ctx.pool.options.max;
    const transfers = blockCalls(world.ctx.partner, 'transfer');
    const payments = inParallel(paymentCount, () => ada.pay(transferTo(bola, 1)));
    await transfers.waitForCalls(paymentCount);

    const { id } = await ada.call(routes.createConversation, { type: 'direct', userId: bola.id });
    const [sender, receiver] = [await ada.connect(), await bola.connect()];
    await sender.send({ conversationId: id, kind: 'text', body: 'Has it come?' });
    const received = await receiver.next('message:new', ({ kind }) => kind === 'text');
    transfers.release();
    await payments;

    expect(received.body).toBe('Has it come?');
  });

  test('a payment is refused in plain words, and takes nothing', async () => {
    const [ada, bola] = await twoUsers(world);
    const balanceKobo = await ada.balance();
    await setBankDown();
    // The statement sweep is the first call to fail.
    await world.settle();

    expect((await ada.attemptPay(transferTo(bola, 100))).error).toEqual({
      code: 'service_unavailable',
      message: "The bank isn't answering right now. Nothing was taken. Try again soon.",
    });
    expect(await ada.balance()).toBe(balanceKobo);
  });
});

test('/health follows the database, and /live does not', async () => {
  const name = databaseName(world.databaseUrl);
  const statusesDuringOutage = await withConnection(
    siblingDatabase(world.databaseUrl, 'postgres'),
    async (client) => {
      await client.query(`alter database ${name} allow_connections false`);
      await client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
      await expect.poll(() => getStatus(routes.health), POLL_OPTIONS).not.toBe(200);
      const statuses = {
        health: await getStatus(routes.health),
        live: await getStatus(routes.live),
      };
      await client.query(`alter database ${name} allow_connections true`);
      return statuses;
    },
  );

  expect(statusesDuringOutage).toEqual({ health: 503, live: 200 });
  await expect.poll(() => getStatus(routes.health), POLL_OPTIONS).toBe(200);
});
