import { LIMITS, RoomRole } from '@zagaye/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { addMembers, removeMembers } from '../chat/membership';
import type { Context, Tx } from '../platform/context';
import { notFound, Refusal } from '../platform/refusal';
import { type RoomRow, rooms, type Seat, seats } from './tables';

export const isSeated = inArray(seats.standing, RoomRole.options);

export const seatOf = (roomId: string, userId: string) =>
  and(eq(seats.roomId, roomId), eq(seats.userId, userId));

/** Every change to a room's seats is made under this lock. */
export async function loadRoom(ctx: Context, roomId: string, lock: boolean): Promise<RoomRow> {
  const query = ctx.db.select().from(rooms).where(eq(rooms.id, roomId));
  const [room] = await (lock ? query.for('no key update') : query);
  if (!room) throw notFound('room');
  return room;
}

export const lockRoom = (tx: Tx, roomId: string) => loadRoom(tx, roomId, true);

export function requireOwner(room: RoomRow, userId: string) {
  if (room.ownerId !== userId) throw new Refusal('forbidden', "Only the room's owner can do that.");
}

export async function findSeat(ctx: Context, roomId: string, userId: string) {
  const [seat] = await ctx.db.select().from(seats).where(seatOf(roomId, userId));
  return seat;
}

/** Refuses a newcomer whom the room can't take, whether she would pay or not. */
export async function requireVacancy(ctx: Context, room: RoomRow, seat: Seat | undefined) {
  if (room.memberCount === 0) throw notFound('room');
  if (seat?.standing === 'removed') {
    throw new Refusal(
      'forbidden',
      'You were removed from this room. Only its owner can allow you back.',
    );
  }
  if (seat?.standing === 'joining') {
    throw new Refusal(
      'already_paid',
      "Your fee is still processing. You'll be let in as soon as it lands.",
    );
  }
  // A fee in flight keeps its place, so nobody pays for a room that then turns out full.
  const joining = await ctx.db.$count(
    seats,
    and(eq(seats.roomId, room.id), eq(seats.standing, 'joining')),
  );
  if (room.memberCount + joining >= LIMITS.roomMembers) {
    throw new Refusal(
      'limit_exceeded',
      `This room is full. A room can have ${LIMITS.roomMembers.toLocaleString('en')} members at most.`,
    );
  }
}

const countMembers = (tx: Tx, room: RoomRow, change: 1 | -1) =>
  tx.db
    .update(rooms)
    .set({ memberCount: sql`${rooms.memberCount} + ${change}` })
    .where(eq(rooms.id, room.id));

export async function admit(tx: Tx, room: RoomRow, userId: string, role: RoomRole = 'member') {
  const membership = { standing: role, joinedAt: tx.clock.now() };
  await tx.db
    .insert(seats)
    .values({ roomId: room.id, userId, ...membership })
    .onConflictDoUpdate({ target: [seats.roomId, seats.userId], set: membership });
  await countMembers(tx, room, 1);
  await addMembers(tx, room.conversationId, [userId]);
}

/** Ends a membership. Someone who was removed keeps a seat that bars her from coming back. */
export async function dismiss(tx: Tx, room: RoomRow, userId: string, how: 'left' | 'removed') {
  if (how === 'left') await tx.db.delete(seats).where(seatOf(room.id, userId));
  else await tx.db.update(seats).set({ standing: 'removed' }).where(seatOf(room.id, userId));
  await countMembers(tx, room, -1);
  await removeMembers(tx, room.conversationId, [userId]);
}
