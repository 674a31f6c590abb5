import {
  addLagosDays,
  debtsOf,
  formatDueDate,
  formatNaira,
  lagosDay,
  lagosHour,
  lateDateOf,
  startOfLagosDay,
} from '@zagaye/contract';
import { and, isNull, lte } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { Sweep } from '../platform/sweeps';
import { inRound, saveRound } from './access';
import { tell } from './announce';
import { forDueRounds } from './due-rounds';
import { readCircle } from './grid';
import { circleRounds, type CircleRow, contributions, type RoundRow } from './tables';

const WAKING_HOURS = { from: 8, until: 20 };

/** Only the reminder that is true today goes out, so downtime never sends a stale one. */
function reminderFor(dueDate: string, today: string) {
  const lateDate = lateDateOf(dueDate);
  if (today < dueDate) return { stage: 'eve', standing: 'is due tomorrow', next: dueDate };
  if (today >= lateDate)
    return {
      stage: 'late',
      standing: `is late. It was due on ${formatDueDate(dueDate)}`,
      next: null,
    };
  return {
    stage: 'due',
    standing: today === dueDate ? 'is due today' : 'was due yesterday',
    next: lateDate,
  };
}

async function remindRound(tx: Tx, circle: CircleRow, round: RoundRow) {
  const { stage, standing, next } = reminderFor(round.dueDate, lagosDay(tx.clock.now()));
  const unpaid = await tx.db
    .select({ userId: contributions.userId })
    .from(contributions)
    .where(and(inRound(contributions, round), isNull(contributions.paymentId)));
  const body = `Your ${formatNaira(circle.amountKobo)} for round ${round.round} ${standing}.`;
  await tell(tx, circle, unpaid, body, `circle:${circle.id}:${round.round}:${stage}`);
  await saveRound(tx, round, { remindOn: next });
}

export const sendReminders: Sweep = {
  name: 'remind_members',
  async run(ctx) {
    const now = ctx.clock.now();
    if (lagosHour(now) < WAKING_HOURS.from || lagosHour(now) >= WAKING_HOURS.until) return 0;
    return forDueRounds(ctx, lte(circleRounds.remindOn, lagosDay(now)), remindRound);
  },
};

export async function remindMember(
  ctx: Context,
  senderId: string,
  circleId: string,
  userId: string,
) {
  const circle = await readCircle(ctx, senderId, circleId);
  if (userId === senderId) throw new Refusal('invalid_input', 'Choose another member to remind.');
  const today = lagosDay(ctx.clock.now());
  const lateRounds = debtsOf(circle, today).filter((debt) => debt.debtorId === userId).length;
  if (lateRounds === 0) throw new Refusal('wrong_state', 'Only a late member can be reminded.');

  const sender = circle.members.find((member) => member.userId === senderId)!;
  const body = `${sender.displayName} reminds you that ${formatNaira(lateRounds * circle.amountKobo)} is late.`;
  const sent = await tell(
    ctx,
    circle,
    [{ userId }],
    body,
    `circle:${circleId}:from:${senderId}:${today}`,
  );
  if (sent === 0) {
    throw new Refusal('rate_limited', 'You can remind a member once a day.', {
      until: startOfLagosDay(addLagosDays(today, 1)).toISOString(),
    });
  }
}
