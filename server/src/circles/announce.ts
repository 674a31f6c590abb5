import type { CellState, RoundTally } from '@zagaye/contract';
import { and, eq, sql, type WithSubquery } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { emitToUsers } from '../platform/realtime';
import { given, inRound } from './access';
import { type CellRow, circleMembers, type CircleRow, circles, contributions } from './tables';
import { selectTally } from './tally';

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

const readTally = statement((db) => selectTally(db, given));

/** Saves a cell and emits it to every member. */
export function changeCell(
  tx: Tx,
  cell: CellRow,
  state: CellState,
  { includeTally }: { includeTally: boolean },
) {
  const { circleId, round, userId, mark } = cell;
  let circle: { version: number; memberIds: string[] };
  let tally: RoundTally | undefined;
  bumpWithCell.defer(tx, cell, ([row]) => (circle = row!));
  if (includeTally) readTally.defer(tx, cell, ([row]) => (tally = row));

  tx.afterCommit(() =>
    emitToUsers(tx, circle.memberIds, 'circle:update', {
      circleId,
      version: circle.version,
      cell: { round, userId, state, ...(mark && { mark }) },
      ...(tally && { tally }),
    }),
  );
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
