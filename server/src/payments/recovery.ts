import { MINUTE_MS } from '@zagaye/contract';
import { and, eq, getTableColumns, inArray, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../platform/context';
import { type Sweep, wake } from '../platform/sweeps';
import { SEND_LEGS } from './legs';
import { CALL_LEASE_MS } from './record';
import { selectPartnerRefs, sendLeg } from './send';
import { type PurposeNamed, settleLeg } from './settle';
import { legs, payments } from './tables';

const BATCH = 16;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

/** Takes up due legs by pushing their next try back, so that no other process takes them too. */
function takeDueLegs(ctx: Context) {
  const now = ctx.clock.now();
  const originalFee = alias(legs, 'original_fee');
  // The platform gives a fee back only once it has had it.
  const originalFeeIsOwed = ctx.db
    .select({ reference: originalFee.reference })
    .from(payments)
    .innerJoin(originalFee, eq(originalFee.paymentId, payments.refundOf))
    .where(
      and(eq(legs.role, 'fee'), eq(payments.id, legs.paymentId), eq(originalFee.state, 'sending')),
    );

  const due = ctx.db.$with('due').as(
    ctx.db
      .select({ reference: legs.reference })
      .from(legs)
      .where(and(eq(legs.state, 'sending'), lte(legs.nextTryAt, now), notExists(originalFeeIsOwed)))
      .orderBy(legs.nextTryAt)
      .limit(BATCH)
      .for('no key update', { skipLocked: true }),
  );

  const waitMs = sql`least(${CALL_LEASE_MS} * (${legs.tries} + 1)::bigint, ${LONGEST_WAIT_MS})`;
  return ctx.db
    .with(due)
    .update(legs)
    .set({
      tries: sql`${legs.tries} + 1`,
      nextTryAt: sql`${now}::timestamptz + ${waitMs} * interval '1 ms'`,
    })
    .from(payments)
    .where(and(inArray(legs.reference, ctx.db.select().from(due)), eq(payments.id, legs.paymentId)))
    .returning({
      ...getTableColumns(legs),
      ...selectPartnerRefs(legs),
      recipient: payments.recipient,
      description: payments.description,
    });
}

/**
 * Sends what the server owes (fees, payouts), and finds out what became of any transfer left
 * without an answer. Only the partner's own word ever ends a leg.
 */
export const sendDueLegs = (purposeNamed: PurposeNamed): Sweep => ({
  name: SEND_LEGS,
  async run(ctx) {
    const due = await takeDueLegs(ctx);
    const pursue = async (leg: (typeof due)[number]) => {
      const known = leg.tries > 1 ? await ctx.partner.findTransfer(leg.reference) : 'not_found';
      const status = known === 'not_found' ? await sendLeg(ctx, leg, leg) : known;
      const settled = await settleLeg(ctx, purposeNamed, leg.reference, status);
      if (!settled) wake(ctx, SEND_LEGS, leg.nextTryAt);
    };
    await Promise.all(
      due.map((leg) =>
        pursue(leg).catch((err) =>
          ctx.log.error({ err, reference: leg.reference }, 'could not settle a transfer'),
        ),
      ),
    );
    return due.length;
  },
});
