import { addLagosDays, formatNaira, GRACE_DAYS, lagosDay, TIER_LIMITS } from '@zagaye/contract';
import { and, count, eq, isNull, lte, ne } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { inRound } from './access';
import { circleRounds, circles, contributions } from './tables';

/** The circles in which a user has late cells, with what she owes in each. */
export async function arrearsOf(ctx: Context, userId: string) {
  const lastLateDueDate = addLagosDays(lagosDay(ctx.clock.now()), -GRACE_DAYS);
  const rows = await ctx.db
    .select({ name: circles.name, amountKobo: circles.amountKobo, cells: count() })
    .from(contributions)
    .innerJoin(circleRounds, inRound(circleRounds, contributions))
    .innerJoin(circles, eq(circles.id, contributions.circleId))
    .where(
      and(
        eq(contributions.userId, userId),
        isNull(contributions.paidAt),
        lte(circleRounds.dueDate, lastLateDueDate),
        ne(circles.state, 'cancelled'),
      ),
    )
    .groupBy(circles.id)
    .orderBy(circles.serial);
  return rows.map(({ name, amountKobo, cells }) => ({ name, owedKobo: amountKobo * cells }));
}

export async function refuseAboveLimit(ctx: Context, userId: string, amountKobo: number) {
  const [user] = await ctx.db.select({ tier: users.tier }).from(users).where(eq(users.id, userId));
  if (!user?.tier)
    throw new Refusal('verification_required', 'Verify your BVN before you join a circle.');

  const limitKobo = TIER_LIMITS[user.tier].perPaymentKobo;
  if (amountKobo > limitKobo) {
    throw new Refusal(
      'limit_exceeded',
      `This contribution is above your limit of ${formatNaira(limitKobo)} a payment.`,
      { limitKobo, field: 'amountKobo' },
    );
  }
}

/** The gate for starting a circle and for accepting an invitation. */
export async function refuseUnlessEligible(ctx: Context, userId: string, amountKobo: number) {
  await refuseAboveLimit(ctx, userId, amountKobo);
  const [late] = await arrearsOf(ctx, userId);
  if (late) {
    throw new Refusal(
      'wrong_state',
      `Pay the ${formatNaira(late.owedKobo)} that is late in ${late.name} before you join another circle.`,
    );
  }
}
