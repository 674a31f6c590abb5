import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { transaction } from '../../../server/src/platform/database';
import { createLookup } from '../../../server/src/platform/lookup';
import { useWorld } from '../../support/server';

const world = useWorld();

const selectQuotient = createLookup((db) =>
  db
    .select({
      quotient: sql`12 / ${sql.placeholder('divisor')}::int`,
      backendPid: sql`pg_backend_pid()`,
    })
    .from(sql`generate_series(1, 1)`),
);

const divideBy = async (divisor, ctx = world.ctx) => (await selectQuotient(ctx, { divisor }))[0];

it('gives each concurrent lookup its own result', async () => {
  const rows = await Promise.all([divideBy(2), divideBy(3), divideBy(4)]);
  expect(rows.map(({ quotient }) => quotient)).toEqual([6, 4, 3]);
});

it('runs concurrent lookups on one connection', async () => {
  const [first, second] = await Promise.all([divideBy(2), divideBy(3)]);
  expect(second.backendPid).toBe(first.backendPid);
});

it('rejects only the lookup that failed', async () => {
  const results = await Promise.allSettled([divideBy(0), divideBy(3)]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: { quotient: 4 } }]);
});

it("runs on the caller's connection in a transaction", async () => {
  await transaction(world.ctx, async (tx) => {
    const { rows } = await tx.db.execute('select pg_backend_pid() pid');
    expect(await divideBy(2, tx)).toMatchObject({ backendPid: rows[0].pid });
  });
});
