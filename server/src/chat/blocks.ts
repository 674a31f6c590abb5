import type { CheckedInput, routes } from '@zagaye/contract';
import { and, desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { findPerson, personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { createLookup } from '../platform/lookup';
import { olderThan, toPage } from '../platform/paging';
import { notFound, Refusal } from '../platform/refusal';
import { blocks } from './tables';

/** Matches a block in either direction. */
export const blockBetween = (one: SQLWrapper, other: SQLWrapper) =>
  sql`(${blocks.blockerId}, ${blocks.blockedId}) in ((${one}, ${other}), (${other}, ${one}))`;

const findBlocks = createLookup((db) =>
  db
    .select({ blockerId: blocks.blockerId })
    .from(blocks)
    .where(blockBetween(sql.placeholder('userId'), sql.placeholder('otherId'))),
);

/** Refuses if either has blocked the other. Only the blocker is told that it is a block. */
export async function refuseIfBlocked(ctx: Context, userId: string, otherId: string) {
  const found = await findBlocks(ctx, { userId, otherId });
  if (found.length === 0) return;
  throw new Refusal(
    'forbidden',
    found.some((block) => block.blockerId === userId)
      ? 'You have blocked this person. Unblock them first.'
      : "You can't reach this person on Zagaye.",
  );
}

export async function blockUser(ctx: Context, blockerId: string, blockedId: string) {
  if (blockerId === blockedId) throw new Refusal('invalid_input', "You can't block yourself.");
  if (!(await findPerson(ctx, blockedId))) throw notFound('person');
  await ctx.db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
}

export async function unblockUser(ctx: Context, blockerId: string, blockedId: string) {
  await ctx.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export async function listBlocked(
  ctx: Context,
  userId: string,
  { cursor, limit }: CheckedInput<typeof routes.listBlocked>,
) {
  const rows = await ctx.db
    .select({ serial: blocks.serial, person: personColumns })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, userId), olderThan(blocks.serial, cursor)))
    .orderBy(desc(blocks.serial))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.serial,
    (row) => row.person,
  );
}
