import { type CheckedInput, type Room, type routes } from '@zagaye/contract';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import { personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { notFound } from '../platform/refusal';
import { hasWords } from '../shops/word-search';
import { isSeated } from './seats';
import { rooms, seats } from './tables';

const selectOpenRooms = (ctx: Context, userId: string, condition: SQL | undefined) =>
  ctx.db
    .select({ room: rooms, owner: personColumns, seat: seats })
    .from(rooms)
    .innerJoin(users, eq(users.id, rooms.ownerId))
    .leftJoin(seats, and(eq(seats.roomId, rooms.id), eq(seats.userId, userId)))
    .where(and(gt(rooms.memberCount, 0), condition));

type Row = Awaited<ReturnType<typeof selectOpenRooms>>[number];

const presentRoom = ({ room, owner, seat }: Row): Room => ({
  id: room.id,
  conversationId: room.conversationId,
  ownerId: room.ownerId,
  owner,
  name: room.name,
  description: room.description,
  category: room.category,
  feeKobo: room.feeKobo,
  photoUrl: room.photoUrl,
  memberCount: room.memberCount,
  myStanding: seat?.standing ?? null,
});

export async function readRoom(ctx: Context, userId: string, roomId: string) {
  const [row] = await selectOpenRooms(ctx, userId, eq(rooms.id, roomId));
  if (!row) throw notFound('room');
  return presentRoom(row);
}

export async function listRooms(
  ctx: Context,
  userId: string,
  { scope, search, category, cursor, limit }: CheckedInput<typeof routes.listRooms>,
) {
  const mine = scope === 'mine';
  const serial = mine ? seats.serial : rooms.serial;
  const rows = await selectOpenRooms(
    ctx,
    userId,
    and(
      mine ? isSeated : undefined,
      category && eq(rooms.category, category),
      search ? hasWords(rooms.words, search) : undefined,
      olderThan(serial, cursor),
    ),
  )
    .orderBy(desc(serial))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => (mine ? row.seat : row.room)?.serial, presentRoom);
}
