import { type CircleMember } from '@zagaye/contract';
import { and, type Column, eq, type Placeholder, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { notFound, Refusal } from '../platform/refusal';
import { circleMembers, circleRounds, type CircleRow, circles, type RoundRow } from './tables';

interface RoundKey<Id, Round> {
  circleId: Id;
  round: Round;
}

/** Matches a table's rows to one round, given as values, placeholders or another table. */
export const inRound = (
  table: RoundKey<Column, Column>,
  key: RoundKey<string | Column | Placeholder, number | Column | Placeholder>,
) => and(eq(table.circleId, key.circleId), eq(table.round, key.round));

/** The placeholders of this area's prepared statements. */
export const given = {
  circleId: sql.placeholder('circleId'),
  round: sql.placeholder('round'),
  userId: sql.placeholder('userId'),
};

const selectCircle = (db: Context['db']) =>
  db.select().from(circles).where(eq(circles.id, given.circleId));
const plainCircle = statement(selectCircle);
const lockedCircle = statement((db) => selectCircle(db).for('no key update'));

export async function loadCircle(
  ctx: Context,
  { circleId }: { circleId: string },
  lock: boolean,
): Promise<CircleRow> {
  const [circle] = await (lock ? lockedCircle : plainCircle)(ctx, { circleId });
  if (!circle) throw notFound('circle');
  return circle;
}

const selectRound = statement((db) =>
  db.select().from(circleRounds).where(inRound(circleRounds, given)),
);

export async function loadRound(ctx: Context, circleId: string, round: number) {
  const [row] = await selectRound(ctx, { circleId, round });
  if (!row) throw notFound('round');
  return row;
}

const selectMembers = statement((db) =>
  db
    .select({
      circleId: circleMembers.circleId,
      userId: circleMembers.userId,
      accepted: circleMembers.accepted,
      position: circleMembers.position,
      displayName: users.displayName,
      photoUrl: users.photoUrl,
    })
    .from(circleMembers)
    .innerJoin(users, eq(users.id, circleMembers.userId))
    .where(eq(circleMembers.circleId, given.circleId))
    .orderBy(circleMembers.position),
);

/** In payout order. */
export const loadMembers = (ctx: Context, circleId: string): Promise<CircleMember[]> =>
  selectMembers(ctx, { circleId });

/** A circle as one of its members or invitees finds it. To anyone else it does not exist. */
export async function enterCircle(ctx: Context, circleId: string, userId: string, lock = false) {
  const circle = await loadCircle(ctx, { circleId }, lock);
  const members = await loadMembers(ctx, circleId);
  const me = members.find((member) => member.userId === userId);
  if (!me) throw notFound('circle');
  return { circle, members, me };
}

export const lockAsMember = (tx: Tx, circleId: string, userId: string) =>
  enterCircle(tx, circleId, userId, true);

export function requireOrganiser(circle: CircleRow, userId: string, action: string) {
  if (circle.organiserId !== userId)
    throw new Refusal('forbidden', `Only the organiser can ${action}.`);
}

export async function saveCircle(tx: Tx, circleId: string, changes: Partial<CircleRow>) {
  const [circle] = await tx.db
    .update(circles)
    .set(changes)
    .where(eq(circles.id, circleId))
    .returning();
  return circle!;
}

export async function saveRound(tx: Tx, round: RoundRow, changes: Partial<RoundRow>) {
  const [saved] = await tx.db
    .update(circleRounds)
    .set(changes)
    .where(inRound(circleRounds, round))
    .returning();
  return saved!;
}
