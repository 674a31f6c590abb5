import { routes } from '@zagaye/contract';
import type { ScenarioContext } from '../context';
import { sendPayment } from '../payments';

/** A member leaves the room. A non-member pays to join, sometimes under two keys concurrently. */
export async function toggleRoomMembership(context: ScenarioContext) {
  const { random, rooms, users } = context;
  const { id, ownerId, feeKobo } = random.pickOne(rooms);
  const user = random.pickOne(users.filter((user) => user.id !== ownerId));
  const isMember = (await user.callOrThrow(routes.getRoom, { id })).myStanding === 'member';
  const payFee = () =>
    sendPayment(context, 'room fee', user, {
      purpose: 'room_fee',
      recipient: { roomId: id },
      receiverId: ownerId,
      amountKobo: feeKobo,
    });

  if (!isMember) await Promise.all([payFee(), random.nextBoolean(0.25) && payFee()]);
  if (isMember || random.nextBoolean(0.3)) {
    await user.runOperation('leave room', routes.removeRoomMember, { id, userId: user.id });
  }
}
