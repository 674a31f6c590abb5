import { and, count, eq, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { ledgerAccounts } from '../ledger/tables';
import { payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { inRound } from './access';
import { circlePayouts, circleRounds, circles, contributions } from './tables';

/** Each live contribution fills one cell, and each filled cell has a live payment of its member. */
async function auditCells(ctx: Context) {
  const live = ctx.db
    .select({ id: payments.id, payerId: payments.fromUserId, state: payments.state })
    .from(payments)
    .where(
      and(
        eq(payments.purpose, 'ajo_contribution'),
        sql`${payments.state} in ('processing', 'succeeded')`,
      ),
    )
    .as('live');
  const wrong = await ctx.db
    .select({ paymentId: sql<string>`coalesce(${live.id}, ${contributions.paymentId})` })
    .from(contributions)
    .fullJoin(live, eq(live.id, contributions.paymentId))
    .where(
      or(
        sql`${live.id} is distinct from ${contributions.paymentId}`,
        ne(live.payerId, contributions.userId),
        sql`(${live.state} = 'succeeded') <> (${contributions.paidAt} is not null)`,
      ),
    );
  return wrong.map(({ paymentId }) => `Contribution ${paymentId} does not match its cell`);
}

/** Each paid cell is in its pot or has left it once, and nothing sits in a pot that should empty. */
async function auditPots(ctx: Context) {
  const refunded = alias(payments, 'refunded');
  const cells = ctx.db
    .select({ paid: count(contributions.paidAt).as('paid_cells') })
    .from(contributions)
    .where(inRound(contributions, circleRounds))
    .as('cells');
  const outflow = ctx.db
    .select({
      kobo: sql`coalesce(sum(${payments.amountKobo})
        filter (where ${refunded.state} is distinct from 'reversed'), 0)`.as('out_kobo'),
      // The engine takes these back, and the pot is short by them until it has.
      doubledKobo: sql`coalesce(sum(${payments.amountKobo})
        filter (where ${refunded.state} = 'reversed'), 0)`.as('doubled_kobo'),
    })
    .from(circlePayouts)
    .innerJoin(
      payments,
      and(eq(payments.id, circlePayouts.paymentId), eq(payments.state, 'succeeded')),
    )
    .leftJoin(refunded, eq(refunded.id, payments.refundOf))
    .where(inRound(circlePayouts, circleRounds))
    .as('outflow');

  const expected = sql`(${cells.paid} * ${circles.amountKobo} - ${outflow.kobo})`;
  const emptying = sql`(${circleRounds.release} is not null or ${circles.state} = 'cancelled')`;
  const fault = sql<string>`case
    when ${ledgerAccounts.netKobo} not between ${expected} - ${outflow.doubledKobo} and ${expected}
      then 'does not hold what was paid in less what was paid out'
    when ${emptying} and ${circleRounds.retryAt} is null
      and ${ledgerAccounts.netKobo} > ${ledgerAccounts.reservedKobo}
      then 'holds money that nobody is sending on'
    when not ${emptying} and ${outflow.kobo} > 0 then 'paid out before its release'
    when not ${emptying} and ${cells.paid} = ${circles.memberCount} then 'is full but not released'
  end`;

  const wrong = await ctx.db
    .select({ circleId: circles.id, round: circleRounds.round, fault })
    .from(circleRounds)
    .innerJoin(circles, eq(circles.id, circleRounds.circleId))
    .innerJoin(ledgerAccounts, eq(ledgerAccounts.id, circleRounds.potId))
    .crossJoinLateral(cells)
    .crossJoinLateral(outflow)
    .where(sql`${fault} is not null`);
  return wrong.map((pot) => `The pot of round ${pot.round} in circle ${pot.circleId} ${pot.fault}`);
}

export const auditCircles = async (ctx: Context) => [
  ...(await auditCells(ctx)),
  ...(await auditPots(ctx)),
];
