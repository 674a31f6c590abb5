import { sql } from 'drizzle-orm';
import { integer, pgTable } from 'drizzle-orm/pg-core';
import { beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { statement, transaction, violatesUnique } from '../../../server/src/platform/database';
import { useWorld } from '../../support/server';

const world = useWorld();
const samples = pgTable('samples', { id: integer().primaryKey() });

const createInsert = () =>
  statement((db) =>
    db
      .insert(samples)
      .values({ id: sql.placeholder('id') })
      .returning(),
  );
let insertSample;
const listIds = async (ctx = world.ctx) =>
  (await ctx.db.select().from(samples)).map(({ id }) => id);

/** Defers an insert for each of `valuesList` in one transaction. */
const deferInserts = (valuesList, onCommit?) =>
  transaction(world.ctx, async (tx) => {
    for (const values of valuesList) insertSample.defer(tx, values, onCommit);
  });

beforeAll(() => world.ctx.pool.query('create table samples (id int primary key)'));
beforeEach(async () => {
  // pg closes a prepared statement for good when it can't encode a value.
  insertSample = createInsert();
  await world.ctx.pool.query('delete from samples');
});

it('commits deferred writes', async () => {
  await deferInserts([{ id: 1 }, { id: 2 }]);
  expect(await listIds()).toEqual([1, 2]);
});

it('passes each result to onCommit, in order', async () => {
  const results = [];
  await deferInserts([{ id: 2 }, { id: 1 }], (rows) => results.push(rows));
  expect(results).toEqual([[{ id: 2 }], [{ id: 1 }]]);
});

it('shows a deferred write to the next statement', async () => {
  const ids = await transaction(world.ctx, (tx) => {
    insertSample.defer(tx, { id: 1 });
    return listIds(tx);
  });
  expect(ids).toEqual([1]);
});

it.for([
  ['PostgreSQL rejects one', { id: 1 }],
  ['one lacks a value', {}],
  ['the driver cannot encode one', { id: { unserialisable: 1n } }],
])('commits no write if %s', async ([, failingValues]) => {
  const onCommit = vi.fn();

  await expect(deferInserts([{ id: 1 }, failingValues, { id: 3 }], onCommit)).rejects.toThrow();

  expect(await listIds()).toEqual([]);
  expect(onCommit).not.toHaveBeenCalled();
});

it("rejects with the deferred write's error, not that of a later statement", async () => {
  const error = await transaction(world.ctx, (tx) => {
    insertSample.defer(tx, { id: 1 });
    insertSample.defer(tx, { id: 1 });
    return listIds(tx);
  }).catch((thrown) => thrown);

  expect(violatesUnique(error, 'samples_pkey')).toBe(true);
});

it('can run a statement whose first use was in an aborted transaction', async () => {
  const unpreparedInsert = createInsert();
  const aborted = transaction(world.ctx, async (tx) => {
    insertSample.defer(tx, { id: null });
    unpreparedInsert.defer(tx, { id: 1 });
    unpreparedInsert.defer(tx, { id: 2 });
  });
  await expect(aborted).rejects.toThrow();

  // The pool hands out the connection that was released last.
  await unpreparedInsert(world.ctx, { id: 3 });

  expect(await listIds()).toEqual([3]);
});

it('rolls deferred writes back if the work throws', async () => {
  const failing = transaction(world.ctx, async (tx) => {
    insertSample.defer(tx, { id: 1 });
    throw new Error('Refused');
  });

  await expect(failing).rejects.toThrow('Refused');
  expect(await listIds()).toEqual([]);
});
