import { randomUUID } from 'node:crypto';
import type { CheckedInput, routes } from '@zagaye/contract';
import { and, eq, gt } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { createConversation, describeConversation } from '../chat/conversations';
import { publishPhotos } from '../media/publish';
import type { Context } from '../platform/context';
import { transaction, violatesUnique } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { searchWords } from '../shops/word-search';
import { readRoom } from './directory';
import { admit, lockRoom, requireOwner } from './seats';
import { ROOM_CREATED_ONCE, rooms } from './tables';

type NewRoom = CheckedInput<typeof routes.createRoom>;

const wordsOf = ({ name, description = '' }: Pick<NewRoom, 'name' | 'description'>) =>
  searchWords(`${name} ${description}`);

async function acceptDetails(
  ctx: Context,
  ownerId: string,
  { feeKobo, photoUrl }: Partial<NewRoom>,
) {
  if (feeKobo && !(await ctx.db.$count(users, and(eq(users.id, ownerId), gt(users.tier, 0))))) {
    throw new Refusal('verification_required', 'Verify your account before you charge a fee.', {
      field: 'feeKobo',
    });
  }
  if (photoUrl) await publishPhotos(ctx, ownerId, [photoUrl]);
}

const insertRoom = (ctx: Context, ownerId: string, details: NewRoom) =>
  transaction(ctx, async (tx) => {
    await acceptDetails(tx, ownerId, details);
    const id = randomUUID();
    const conversationId = await createConversation(tx, {
      type: 'room',
      title: details.name,
      createdBy: ownerId,
      memberIds: [],
      roomId: id,
    });
    await describeConversation(tx, conversationId, { photoUrl: details.photoUrl });
    const [room] = await tx.db
      .insert(rooms)
      .values({ ...details, id, conversationId, ownerId, words: wordsOf(details), memberCount: 0 })
      .returning();
    await admit(tx, room!, ownerId, 'owner');
    return id;
  });

export async function createRoom(ctx: Context, ownerId: string, details: NewRoom) {
  const roomId = await insertRoom(ctx, ownerId, details).catch(async (error: unknown) => {
    if (!violatesUnique(error, ROOM_CREATED_ONCE)) throw error;
    const [first] = await ctx.db
      .select({ id: rooms.id })
      .from(rooms)
      .where(and(eq(rooms.ownerId, ownerId), eq(rooms.clientId, details.clientId!)));
    return first!.id;
  });
  return readRoom(ctx, ownerId, roomId);
}

export const updateRoom = (
  ctx: Context,
  ownerId: string,
  { id, ...changes }: CheckedInput<typeof routes.updateRoom>,
) =>
  transaction(ctx, async (tx) => {
    const room = await lockRoom(tx, id);
    requireOwner(room, ownerId);
    await acceptDetails(tx, ownerId, changes);
    await tx.db
      .update(rooms)
      .set({ ...changes, words: wordsOf({ ...room, ...changes }) })
      .where(eq(rooms.id, id));
    await describeConversation(tx, room.conversationId, {
      title: changes.name,
      photoUrl: changes.photoUrl,
    });
    return readRoom(tx, ownerId, id);
  });
