import { and, eq, inArray, sql } from 'drizzle-orm';
import { isSignedUp } from '../accounts/people';
import { users } from '../accounts/tables';
import { blockBetween } from '../chat/blocks';
import { blocks } from '../chat/tables';
import type { Context, Tx } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { circleMembers } from './tables';

const badMembers = (message: string) =>
  new Refusal('invalid_input', message, { field: 'memberIds' });

/** Checks a payout order, and the people in it who have not been invited before. */
export async function checkRoster(
  ctx: Context,
  organiserId: string,
  memberIds: string[],
  inviteeIds: string[],
) {
  if (!memberIds.includes(organiserId)) throw badMembers('The organiser must have a turn too');

  const invitees = await ctx.db
    .selectDistinctOn([users.id], { name: users.displayName, blockerId: blocks.blockerId })
    .from(users)
    .leftJoin(blocks, blockBetween(sql`${organiserId}`, users.id))
    .where(and(inArray(users.id, inviteeIds), isSignedUp));
  if (invitees.length < inviteeIds.length)
    throw badMembers('Everyone you invite needs a Zagaye account');

  const blocked = invitees.find(({ blockerId }) => blockerId);
  if (blocked)
    throw new Refusal('forbidden', `You can't invite ${blocked.name}`, { field: 'memberIds' });
}

/** Writes the whole payout order afresh, so that positions always run from 1 without a gap. */
export async function seatMembers(
  tx: Tx,
  circleId: string,
  memberIds: string[],
  acceptedIds: string[],
) {
  await tx.db.delete(circleMembers).where(eq(circleMembers.circleId, circleId));
  await tx.db.insert(circleMembers).values(
    memberIds.map((userId, index) => ({
      circleId,
      userId,
      position: index + 1,
      accepted: acceptedIds.includes(userId),
    })),
  );
}
