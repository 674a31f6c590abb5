import { eq } from 'drizzle-orm';
import { postLine } from '../chat/cards';
import type { Context } from '../platform/context';
import { transaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { lockAsMember, requireOrganiser, saveCircle } from './access';
import { announce, tell } from './announce';
import { emptyPot } from './pot';
import { circleRounds } from './tables';

export const cancelCircle = (ctx: Context, userId: string, circleId: string) =>
  transaction(ctx, async (tx) => {
    const { circle: was, members, me } = await lockAsMember(tx, circleId, userId);
    requireOrganiser(was, userId, 'cancel the circle');
    if (was.state === 'cancelled') return;

    const rounds = await tx.db
      .update(circleRounds)
      .set({ autoReleaseOn: null, remindOn: null })
      .where(eq(circleRounds.circleId, circleId))
      .returning();
    if (rounds.some((round) => round.release))
      throw new Refusal(
        'wrong_state',
        "A circle can't be cancelled once a round has been released.",
      );

    const circle = await saveCircle(tx, circleId, { state: 'cancelled' });
    for (const round of rounds) await emptyPot(tx, circle, round);

    const line = `${me.displayName} cancelled the circle.${was.state === 'running' ? ' Every contribution goes back to its payer.' : ''}`;
    postLine(tx, circle.conversationId, line, userId);
    await tell(
      tx,
      circle,
      members.filter((member) => member !== me),
      line,
    );
    await announce(tx, circleId);
  });
