import { expect, onTestFinished, test, vi } from 'vitest';
import { withConnection } from '../../../dev/server/database';
import { prepareDatabase } from '../../../dev/server/prepare-database';
import { serveLocally } from '../../support/server/local-http';
import { createScratchDatabase, startWorld } from '../../support/server/world';

async function scratch() {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return { ...database, run: (sql) => withConnection(database.url, (client) => client.query(sql)) };
}

test('a missing database is created, and seeded once even by two runs at a time', async () => {
  const { url, drop, run } = await scratch();
  await drop();
  expect(await prepareDatabase(url)).toBe(false);
  const seed = vi.fn(() => run('create table sample ()'));
  expect(await Promise.all([1, 2].map(() => prepareDatabase(url, seed)))).toEqual([true, true]);
  expect(seed).toHaveBeenCalledOnce();
});

test('what an interrupted seed left is thrown away', async () => {
  const { url, run } = await scratch();
  const seed = () => run('create table sample ()');
  const interrupted = () => seed().then(() => Promise.reject(new Error('Ctrl-C')));
  await expect(prepareDatabase(url, interrupted)).rejects.toThrow('Ctrl-C');

  expect(await prepareDatabase(url)).toBe(false);
  await expect(run('table sample')).rejects.toThrow('does not exist');
  expect(await prepareDatabase(url, seed)).toBe(true);
});

test('a database where someone has signed up is not seeded', async () => {
  const world = await startWorld();
  onTestFinished(world.stop);
  await world.signUp({ tier: 0 });
  const seed = vi.fn();
  expect(await prepareDatabase(world.databaseUrl, seed)).toBe(false);
  expect(seed).not.toHaveBeenCalled();
});

test("someone else's database is refused and left alone", async () => {
  const { url, run } = await scratch();
  await run('create table savings as select 1');
  await expect(prepareDatabase(url, vi.fn())).rejects.toThrow("tables that a dev run didn't make");
  expect((await run('table savings')).rowCount).toBe(1);
});

test('without PostgreSQL it says so, and keeps the password to itself', async () => {
  const gone = await serveLocally(() => {});
  gone.close();
  const { host } = new URL(gone.url);
  const { message } = await prepareDatabase(`postgresql://ada:hunter2@${host}/db`).catch(
    (error) => error,
  );
  expect(message).toContain(`PostgreSQL isn't answering at ${host}`);
  expect(message).not.toContain('hunter2');
});
