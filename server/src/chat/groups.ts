import {
  type CheckedInput,
  GROUP_IS_FULL,
  LIMITS,
  type NewGroup,
  type routes,
} from '@zagaye/contract';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { findPerson, isSignedUp, personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context, Tx } from '../platform/context';
import { transaction, violatesUnique } from '../platform/database';
import { olderThan, toPage } from '../platform/paging';
import { notFound, Refusal } from '../platform/refusal';
import { blockBetween } from './blocks';
import { postLine } from './cards';
import { announceChange, createConversation } from './conversations';
import { addMembers, lockConversation, removeMembers, requireMember } from './membership';
import { blocks, conversations, GROUP_CLIENT_ID_INDEX, members } from './tables';

/** Refuses unless each has an account, with no block between them and the one who adds them. */
async function requireAddable(ctx: Context, adderId: string, userIds: string[]) {
  const found = await ctx.db
    .select({ ...personColumns, blockerId: blocks.blockerId })
    .from(users)
    .leftJoin(blocks, blockBetween(users.id, sql.param(adderId)))
    .where(and(inArray(users.id, userIds), isSignedUp));
  const barred = found.find((person) => person.blockerId);
  if (barred) throw new Refusal('forbidden', `You can't add ${barred.displayName} to a group.`);
  if (found.length < new Set(userIds).size) throw notFound('person');
  return new Map(found.map((person) => [person.id, person.displayName]));
}

function refuseIfOverfull(memberCount: number) {
  if (memberCount > LIMITS.groupMembers) {
    throw new Refusal('invalid_input', GROUP_IS_FULL, { field: 'userIds' });
  }
}

/** Returns the group's id. A repeated `clientId` returns the id of the existing group. */
export async function createGroup(
  ctx: Context,
  userId: string,
  { title, userIds, clientId }: NewGroup,
) {
  const memberIds = [...new Set([userId, ...userIds])];
  refuseIfOverfull(memberIds.length);
  await requireAddable(ctx, userId, memberIds);
  try {
    return await transaction(ctx, (tx) =>
      createConversation(tx, { type: 'group', title, createdBy: userId, clientId, memberIds }),
    );
  } catch (error) {
    if (!clientId || !violatesUnique(error, GROUP_CLIENT_ID_INDEX)) throw error;
    const [existingGroup] = await ctx.db
      .select({ id: conversations.id })
      .from(conversations)
      .where(and(eq(conversations.createdBy, userId), eq(conversations.clientId, clientId)));
    return existingGroup!.id;
  }
}

async function lockGroup(tx: Tx, userId: string, groupId: string) {
  const group = await lockConversation(tx, groupId);
  await requireMember(tx, userId, groupId);
  if (group.type === 'direct') throw new Refusal('wrong_state', 'This chat is not a group.');
  if (!group.adminId) {
    const owner = group.roomId ? 'room' : 'circle';
    throw new Refusal(
      'wrong_state',
      `This chat has the members of its ${owner}. Change them there.`,
    );
  }
  return group;
}

const onlyAdmin = (action: string) =>
  new Refusal('forbidden', `Only the group's admin can ${action} people.`);

export const addToGroup = (ctx: Context, userId: string, groupId: string, userIds: string[]) =>
  transaction(ctx, async (tx) => {
    const group = await lockGroup(tx, userId, groupId);
    if (group.adminId !== userId) throw onlyAdmin('add');
    const names = await requireAddable(tx, userId, userIds);
    const [first, ...others] = await addMembers(tx, groupId, userIds);
    if (!first) return;

    refuseIfOverfull(group.memberCount + 1 + others.length);
    if (others.length > 0) postLine(tx, groupId, `${others.length + 1} people were added`);
    else postLine(tx, groupId, `${names.get(first)} was added`, first);
    announceChange(tx, groupId);
  });

export const removeFromGroup = (ctx: Context, userId: string, groupId: string, memberId: string) =>
  transaction(ctx, async (tx) => {
    const group = await lockGroup(tx, userId, groupId);
    const leaving = memberId === userId;
    if (!leaving && group.adminId !== userId) throw onlyAdmin('remove');
    const member = await findPerson(tx, memberId);
    const [removed] = await removeMembers(tx, groupId, [memberId]);
    if (!member || !removed) throw notFound('member');

    await handGroupsOn(tx, memberId, [groupId]);
    postLine(tx, groupId, `${member.displayName} ${leaving ? 'left' : 'was removed'}`, memberId);
    announceChange(tx, groupId);
  });

/** Those of these groups that she managed before she left pass to their longest-standing member. */
export async function handGroupsOn(tx: Tx, formerMemberId: string, groupIds: string[]) {
  const successor = tx.db
    .select({ userId: members.userId })
    .from(members)
    .where(eq(members.conversationId, conversations.id))
    .orderBy(members.serial)
    .limit(1);
  await tx.db
    .update(conversations)
    .set({ adminId: sql`${successor}` })
    .where(and(inArray(conversations.id, groupIds), eq(conversations.adminId, formerMemberId)));
}

export async function listMembers(
  ctx: Context,
  userId: string,
  { id, cursor, limit }: CheckedInput<typeof routes.listGroupMembers>,
) {
  await requireMember(ctx, userId, id);
  const rows = await ctx.db
    .select({ serial: members.serial, person: personColumns })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.conversationId, id), olderThan(members.serial, cursor)))
    .orderBy(desc(members.serial))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.serial,
    (row) => row.person,
  );
}
