import { formatNaira, isRoomMember, serviceFeeKobo } from '@zagaye/contract';
import { and, eq, ne, or } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import { netOf } from '../payments/present';
import type { PayablePurpose } from '../payments/purpose';
import { freeSlot } from '../payments/slots';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { admit, dismiss, findSeat, isSeated, loadRoom, requireVacancy, seatOf } from './seats';
import { type RoomRow, seats } from './tables';

const slotOf = (room: RoomRow, userId: string) => `room:${room.id}:${userId}`;

export const roomFee: PayablePurpose<{ roomId: string }, RoomRow> = {
  name: 'room_fee',
  shownAs: 'room_fee',
  load: (ctx, { roomId }, lock) => loadRoom(ctx, roomId, lock),

  async quote(ctx, { payerId, subject: room }) {
    const seat = await findSeat(ctx, room.id, payerId);
    if (isRoomMember(seat?.standing)) {
      throw new Refusal(
        seat.paymentId ? 'already_paid' : 'wrong_state',
        'You are already in this room.',
      );
    }
    await requireVacancy(ctx, room, seat);
    if (room.feeKobo === 0)
      throw new Refusal('wrong_state', 'This room is free. Join it without paying.');
    return {
      amountKobo: room.feeKobo,
      feeKobo: serviceFeeKobo(room.feeKobo),
      to: { userId: room.ownerId },
      description: `Joining ${room.name}`,
      slot: slotOf(room, payerId),
    };
  },

  async reserve(tx, payment, room) {
    await tx.db.insert(seats).values({
      roomId: room.id,
      userId: payment.fromUserId!,
      standing: 'joining',
      joinedAt: payment.createdAt,
      paymentId: payment.id,
    });
  },

  async settle(tx, payment, room) {
    // From here the seat bars a second fee. Freeing the slot on leaving instead would lock the
    // payment after the room, the opposite order to a reversal's.
    await freeSlot(tx, slotOf(room, payment.fromUserId!));
    await admit(tx, room, payment.fromUserId!);
    await notify(tx, [payment.toUserId!], {
      title: `You received ${formatNaira(netOf(payment))}`,
      body: `${payment.fromLabel} paid to join ${room.name}.`,
      link: `payments/${payment.id}`,
    });
  },

  async release(tx, payment, room) {
    await tx.db.delete(seats).where(seatOf(room.id, payment.fromUserId!));
  },

  async reverse(tx, payment, room) {
    const seat = await findSeat(tx, room.id, payment.fromUserId!);
    // She may since have paid again, been removed, or inherited the room.
    if (seat?.paymentId !== payment.id || seat.standing === 'removed' || seat.standing === 'owner')
      return;
    await dismiss(tx, room, seat.userId, 'left');
  },
};

export async function auditRoomFees(ctx: Context) {
  const wrong = await ctx.db
    .select({ seat: seats, state: payments.state })
    .from(seats)
    .innerJoin(payments, eq(payments.id, seats.paymentId))
    .where(
      or(
        and(eq(seats.standing, 'joining'), ne(payments.state, 'processing')),
        and(isSeated, ne(seats.standing, 'owner'), ne(payments.state, 'succeeded')),
      ),
    );
  return wrong.map(
    ({ seat, state }) =>
      `Room ${seat.roomId} has ${seat.userId} as ${seat.standing} on a ${state} payment`,
  );
}
