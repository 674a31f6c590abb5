import {
  AUTO_RELEASE_DAYS,
  canReleaseEarly,
  formatDueDate,
  formatNaira,
  lagosDay,
  lateDateOf,
} from '@zagaye/contract';
import { and, eq, isNull, lte, min } from 'drizzle-orm';
import { checkPin } from '../accounts/pin';
import { postLine } from '../chat/cards';
import type { Context, Tx } from '../platform/context';
import { transaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Sweep } from '../platform/sweeps';
import {
  enterCircle,
  inRound,
  loadMembers,
  loadRound,
  requireOrganiser,
  saveCircle,
  saveRound,
} from './access';
import { announce, tell } from './announce';
import { forDueRounds } from './due-rounds';
import { emptyPot, finishIfPaidOut, type RoundRef } from './pot';
import { circleRounds, type CircleRow, contributions, type RoundRow } from './tables';

export async function releaseRound(
  tx: Tx,
  circle: CircleRow,
  round: RoundRow,
  release: NonNullable<RoundRow['release']>,
) {
  const released = await saveRound(tx, round, {
    release,
    releasedAt: tx.clock.now(),
    autoReleaseOn: null,
  });
  const [next] = await tx.db
    .select({ round: min(circleRounds.round) })
    .from(circleRounds)
    .where(and(eq(circleRounds.circleId, circle.id), isNull(circleRounds.release)));
  await saveCircle(tx, circle.id, { currentRound: next?.round ?? circle.memberCount });
  await emptyPot(tx, circle, released);
  await finishIfPaidOut(tx, circle);
  await announce(tx, circle.id);
}

/** Releases a round that is not fully paid, and tells everyone how short it is. */
async function releaseShort(
  tx: Tx,
  circle: CircleRow,
  round: RoundRow,
  release: 'early' | 'automatic',
) {
  const members = await loadMembers(tx, circle.id);
  const organiser =
    release === 'early' ? members.find(({ userId }) => userId === circle.organiserId) : undefined;
  const unpaid = await tx.db.$count(
    contributions,
    and(inRound(contributions, round), isNull(contributions.paidAt)),
  );
  const cause = organiser
    ? `${organiser.displayName} released round ${round.round} early`
    : `Round ${round.round} was released after ${AUTO_RELEASE_DAYS} days late`;
  const line = `${cause}, ${formatNaira(unpaid * circle.amountKobo)} short.`;
  postLine(tx, circle.conversationId, line, organiser?.userId);
  await tell(tx, circle, members, line);
  await releaseRound(tx, circle, round, release);
}

async function findReleasable(ctx: Context, userId: string, ref: RoundRef, lock: boolean) {
  const { circle } = await enterCircle(ctx, ref.circleId, userId, lock);
  requireOrganiser(circle, userId, 'release a round early');
  if (circle.state !== 'running') throw new Refusal('wrong_state', "This circle isn't running.");

  const round = await loadRound(ctx, circle.id, ref.round);
  if (round.release)
    throw new Refusal('wrong_state', `Round ${round.round} has already been released.`);
  if (!canReleaseEarly(circle, round, lagosDay(ctx.clock.now()))) {
    throw new Refusal(
      'wrong_state',
      round.round === circle.currentRound
        ? `You can release this round from ${formatDueDate(lateDateOf(round.dueDate))}, when those who have not paid are late.`
        : `Round ${circle.currentRound} has to be released first.`,
    );
  }
  return { circle, round };
}

export async function releaseEarly(ctx: Context, userId: string, ref: RoundRef, pin: string) {
  // Checked first too, so that a release that can't happen costs no PIN try.
  await findReleasable(ctx, userId, ref, false);
  await checkPin(ctx, userId, pin);
  await transaction(ctx, async (tx) => {
    const { circle, round } = await findReleasable(tx, userId, ref, true);
    await releaseShort(tx, circle, round, 'early');
  });
}

export const releaseOverdueRounds: Sweep = {
  name: 'release_rounds',
  run: (ctx) =>
    forDueRounds(
      ctx,
      lte(circleRounds.autoReleaseOn, lagosDay(ctx.clock.now())),
      (tx, circle, round) => releaseShort(tx, circle, round, 'automatic'),
    ),
};
