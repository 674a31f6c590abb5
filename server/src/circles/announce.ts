import type { CellState, RoundTally } from '@zagaye/contract';
import { and, eq, sql, type WithSubquery } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { emitToUsers } from '../platform/realtime';
import { given, inRound } from './access';
import { type CellRow, circleMembers, type CircleRow, circles, contributions } from './tables';

/** `ctes` run in the same statement, which saves a round trip under the circle's lock. */
function bumpVersion(db: Context['db'], ...ctes: WithSubquery[]) {
  const memberIds = db
    .select({ ids: sql`json_agg(${circleMembers.userId})` })
    .from(circleMembers)
    .where(eq(circleMembers.circleId, given.circleId));
  return db
    .with(...ctes)
    .update(circles)
    .set({ version: sql`${circles.version} + 1` })
    .where(eq(circles.id, given.circleId))
    .returning({ version: circles.version, memberIds: sql<string[]>`${memberIds}` });
}

const bump = statement((db) => bumpVersion(db));

const bumpWithCell = statement((db) => {
  const change = db
    .update(contributions)
    .set({
      paymentId: sql`${sql.placeholder('paymentId')}`,
      paidAt: sql`${sql.placeholder('paidAt')}`,
      mark: sql`${sql.placeholder('mark')}`,
    })
    .where(and(inRound(contributions, given), eq(contributions.userId, given.userId)));
  return bumpVersion(db, db.$with('cell').as(change));
});

/**
 * Has every member's phone fetch the circle again, and drop it for `formerIds`. Each change ends
 * here or in `changeCell`, under the circle's lock, so the versions have no gaps.
 */
export async function announce(tx: Tx, circleId: string, formerIds: string[] = []) {
  const { version, memberIds } = (await bump(tx, { circleId }))[0]!;
  emitToUsers(tx, [...memberIds, ...formerIds], 'circle:update', { circleId, version });
}

/** Saves a cell, and returns the function that sends it to every member's phone. */
export async function changeCell(tx: Tx, cell: CellRow) {
  const { version, memberIds } = (await bumpWithCell(tx, cell))[0]!;
  const { circleId, round, userId, mark } = cell;
  return (state: CellState, tally?: RoundTally) =>
    emitToUsers(tx, memberIds, 'circle:update', {
      circleId,
      version,
      cell: { round, userId, state, ...(mark && { mark }) },
      ...(tally && { tally }),
    });
}

/** A notice that opens the circle. It returns how many people had not had it yet. */
export const tell = (
  ctx: Context,
  circle: Pick<CircleRow, 'id' | 'name'>,
  people: { userId: string }[],
  body: string,
  onceKey?: string,
) =>
  notify(
    ctx,
    people.map(({ userId }) => userId),
    { title: circle.name, body, link: `circles/${circle.id}`, onceKey },
  );
