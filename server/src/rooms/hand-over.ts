import { isRoomMember } from '@zagaye/contract';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { describeConversation } from '../chat/conversations';
import type { Tx } from '../platform/context';
import { tellAboutRoom } from './membership';
import { dismiss, findSeat, isSeated, seatOf } from './seats';
import { type RoomRow, rooms, seats } from './tables';

/** Passes a room to its longest-standing admin, or else member. With nobody left, it stays closed. */
async function handOver(tx: Tx, room: RoomRow) {
  const [heir] = await tx.db
    .select({ userId: seats.userId })
    .from(seats)
    .where(and(eq(seats.roomId, room.id), isSeated))
    .orderBy(desc(eq(seats.standing, 'admin')), seats.joinedAt, seats.serial)
    .limit(1);

  // The photo was the old owner's upload, and is erased with her account.
  await tx.db
    .update(rooms)
    .set({ ownerId: heir?.userId, clientId: null, feeKobo: 0, photoUrl: null })
    .where(eq(rooms.id, room.id));
  await describeConversation(tx, room.conversationId, { photoUrl: null });
  if (!heir) return;

  await tx.db.update(seats).set({ standing: 'owner' }).where(seatOf(room.id, heir.userId));
  await tellAboutRoom(
    tx,
    room,
    heir.userId,
    'Its owner has left Zagaye, so this room is now yours. It is free to join.',
  );
}

export async function leaveEveryRoom(tx: Tx, userId: string) {
  const herRooms = await tx.db
    .select()
    .from(rooms)
    .where(
      inArray(
        rooms.id,
        tx.db.select({ id: seats.roomId }).from(seats).where(eq(seats.userId, userId)),
      ),
    )
    .orderBy(rooms.id)
    .for('no key update');

  for (const room of herRooms) {
    const seat = await findSeat(tx, room.id, userId);
    if (isRoomMember(seat?.standing)) await dismiss(tx, room, userId, 'left');
    if (room.ownerId === userId) await handOver(tx, room);
  }
  await tx.db.delete(seats).where(eq(seats.userId, userId));
}
