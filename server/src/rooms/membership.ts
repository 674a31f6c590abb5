import {
  type CheckedInput,
  formatNaira,
  isRoomMember,
  mayRemoveFromRoom,
  type routes,
} from '@zagaye/contract';
import { and, eq } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import type { Context, Tx } from '../platform/context';
import { transaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { readMember } from './roster';
import { admit, dismiss, findSeat, lockRoom, requireOwner, requireVacancy, seatOf } from './seats';
import { type RoomRow, seats } from './tables';

type Target = CheckedInput<typeof routes.removeRoomMember>;

export const tellAboutRoom = (tx: Tx, room: RoomRow, userId: string, body: string) =>
  notify(tx, [userId], { title: room.name, body, link: `rooms/${room.id}` });

export const joinFreeRoom = (ctx: Context, userId: string, roomId: string) =>
  transaction(ctx, async (tx) => {
    const room = await lockRoom(tx, roomId);
    const seat = await findSeat(tx, roomId, userId);
    if (!isRoomMember(seat?.standing)) {
      await requireVacancy(tx, room, seat);
      if (room.feeKobo > 0) {
        throw new Refusal('wrong_state', `This room costs ${formatNaira(room.feeKobo)} to join.`, {
          amountKobo: room.feeKobo,
        });
      }
      await admit(tx, room, userId);
    }
    return readMember(tx, roomId, userId);
  });

export const leaveRoom = (ctx: Context, userId: string, roomId: string) =>
  transaction(ctx, async (tx) => {
    const room = await lockRoom(tx, roomId);
    const member = await readMember(tx, roomId, userId, 'room');
    if (member.role === 'owner')
      throw new Refusal('wrong_state', "You can't leave a room that you own.");
    await dismiss(tx, room, userId, 'left');
    return member;
  });

export const removeMember = (ctx: Context, removerId: string, { id, userId }: Target) =>
  transaction(ctx, async (tx) => {
    const room = await lockRoom(tx, id);
    const remover = await readMember(tx, id, removerId, 'room');
    // So that a fee never lands for a room that has already shut its payer out.
    if ((await findSeat(tx, id, userId))?.standing === 'joining') {
      throw new Refusal(
        'wrong_state',
        'Their fee is still processing. Try again once it has landed.',
      );
    }
    const member = await readMember(tx, id, userId);
    if (!mayRemoveFromRoom(remover.role, member.role)) {
      throw new Refusal('forbidden', "Your role in this room doesn't let you remove them.");
    }
    await dismiss(tx, room, userId, 'removed');
    await tellAboutRoom(tx, room, userId, 'You were removed from this room.');
    return member;
  });

export const allowBack = (ctx: Context, ownerId: string, { id, userId }: Target) =>
  transaction(ctx, async (tx) => {
    const room = await lockRoom(tx, id);
    requireOwner(room, ownerId);
    const { rowCount } = await tx.db
      .delete(seats)
      .where(and(seatOf(id, userId), eq(seats.standing, 'removed')));
    if (rowCount) await tellAboutRoom(tx, room, userId, 'You can join this room again.');
  });

export const setRole = (
  ctx: Context,
  ownerId: string,
  { id, userId, role }: CheckedInput<typeof routes.setRoomRole>,
) =>
  transaction(ctx, async (tx) => {
    const room = await lockRoom(tx, id);
    requireOwner(room, ownerId);
    const member = await readMember(tx, id, userId);
    if (member.role === 'owner') throw new Refusal('wrong_state', "The owner's role can't change.");
    if (member.role !== role) {
      await tx.db.update(seats).set({ standing: role }).where(seatOf(id, userId));
      await tellAboutRoom(
        tx,
        room,
        userId,
        `You are ${role === 'admin' ? 'now' : 'no longer'} an admin of this room.`,
      );
    }
    return { ...member, role };
  });
