import { formatNaira, potKoboOf } from '@zagaye/contract';
import { and, eq } from 'drizzle-orm';
import { postLine } from '../chat/cards';
import { addMembers, removeMembers } from '../chat/membership';
import type { Context } from '../platform/context';
import { transaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { lockAsMember, saveCircle } from './access';
import { announce, tell } from './announce';
import { refuseUnlessEligible } from './eligibility';
import { seatMembers } from './roster';
import { startIfAgreed } from './start';
import { circleMembers } from './tables';

export const acceptInvitation = (
  ctx: Context,
  userId: string,
  circleId: string,
  termsVersion: number,
) =>
  transaction(ctx, async (tx) => {
    const { circle, me } = await lockAsMember(tx, circleId, userId);
    if (circle.state === 'cancelled')
      throw new Refusal('wrong_state', 'This circle was cancelled.');
    if (termsVersion !== circle.termsVersion)
      throw new Refusal(
        'wrong_state',
        'The terms have changed. Read them again before you accept.',
      );
    if (me.accepted) return;
    await refuseUnlessEligible(tx, userId, circle.amountKobo);

    await tx.db
      .update(circleMembers)
      .set({ accepted: true })
      .where(and(eq(circleMembers.circleId, circleId), eq(circleMembers.userId, userId)));
    await addMembers(tx, circle.conversationId, [userId]);
    postLine(tx, circle.conversationId, `${me.displayName} accepted the terms`, userId);
    await startIfAgreed(tx, circle);
    await announce(tx, circleId);
  });

/** Declining and leaving are one act: the member goes, and those behind her move up a turn. */
export const leaveCircle = (ctx: Context, userId: string, circleId: string) =>
  transaction(ctx, async (tx) => {
    const { circle: was, members, me } = await lockAsMember(tx, circleId, userId);
    if (was.state !== 'forming')
      throw new Refusal('wrong_state', 'You can only leave a circle before it starts.');
    if (was.organiserId === userId)
      throw new Refusal('wrong_state', "The organiser can't leave. Cancel the circle instead.");

    const staying = members.filter((member) => member !== me);
    const circle = await saveCircle(tx, circleId, {
      memberCount: staying.length,
      termsVersion: was.termsVersion + 1,
    });
    await seatMembers(
      tx,
      circleId,
      staying.map((member) => member.userId),
      staying.filter((member) => member.accepted).map((member) => member.userId),
    );
    await removeMembers(tx, circle.conversationId, [userId]);

    const line = `${me.displayName} ${me.accepted ? 'left' : 'declined'}. The pot is now ${formatNaira(potKoboOf(circle))}.`;
    postLine(tx, circle.conversationId, line, userId);
    await tell(
      tx,
      circle,
      staying.filter((member) => member.accepted),
      line,
    );
    await startIfAgreed(tx, circle);
    await announce(tx, circleId, [userId]);
  });
