import { formatNaira } from '@zagaye/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context, Tx } from '../platform/context';
import { arrearsOf } from './eligibility';
import { leaveCircle } from './invitations';
import { circleMembers, circles } from './tables';

const openCirclesOf = (ctx: Context, userId: string) =>
  ctx.db
    .select({
      circle: {
        id: circles.id,
        name: circles.name,
        state: circles.state,
        organiserId: circles.organiserId,
      },
      accepted: circleMembers.accepted,
    })
    .from(circleMembers)
    .innerJoin(circles, eq(circles.id, circleMembers.circleId))
    .where(and(eq(circleMembers.userId, userId), inArray(circles.state, ['forming', 'running'])))
    .orderBy(circles.serial);

export async function deletionBlockers(ctx: Context, userId: string): Promise<string[]> {
  const joined = (await openCirclesOf(ctx, userId)).filter(({ accepted }) => accepted);
  const arrears = await arrearsOf(ctx, userId);
  return [
    ...joined.map(({ circle }) =>
      circle.state === 'running'
        ? `Your circle ${circle.name} is still running.`
        : `Your circle ${circle.name} is forming. ${circle.organiserId === userId ? 'Cancel' : 'Leave'} it first.`,
    ),
    ...arrears.map(
      ({ name, owedKobo }) => `You owe ${formatNaira(owedKobo)} in the circle ${name}.`,
    ),
  ];
}

/** Declines the invitations that she never answered, so that those circles can start. */
export async function forgetUser(tx: Tx, userId: string) {
  for (const { circle } of await openCirclesOf(tx, userId))
    await leaveCircle(tx, userId, circle.id);
}
