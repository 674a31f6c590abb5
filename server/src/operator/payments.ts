import { after, id, MINUTE_MS } from '@zagaye/contract';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { postings } from '../ledger/tables';
import { presentPayment } from '../payments/present';
import { legs, payments } from '../payments/tables';
import type { Context } from '../platform/context';
import { notFound } from '../platform/refusal';

const STUCK_AFTER_MS = 10 * MINUTE_MS;

/** Oldest first. A fee can be stuck behind a payment that succeeded, so it lists legs. */
export const listStuckTransfers = (ctx: Context) =>
  ctx.db
    .select({
      reference: legs.reference,
      purpose: payments.purpose,
      role: legs.role,
      amountKobo: legs.amountKobo,
      since: payments.createdAt,
      tries: legs.tries,
      refusals: legs.refusals,
      nextTryAt: legs.nextTryAt,
    })
    .from(legs)
    .innerJoin(payments, eq(payments.id, legs.paymentId))
    .where(
      and(
        eq(legs.state, 'sending'),
        lte(payments.createdAt, after(ctx.clock.now(), -STUCK_AFTER_MS)),
      ),
    )
    .orderBy(payments.createdAt);

async function findPaymentId(ctx: Context, typed: string) {
  // A receipt prints a reference in groups of capitals, and without the mark of its kind.
  const forms = [typed, typed.replace(/[\s-]/g, '').toLowerCase()];
  const references = forms.flatMap((form) => [form, `in-${form}`, `ch-${form}`]);
  const [leg] = await ctx.db.select().from(legs).where(inArray(legs.reference, references));
  return leg?.paymentId ?? id.safeParse(typed).data;
}

/** Everything recorded of a payment, from its id or the reference of any of its transfers. */
export async function tracePayment(ctx: Context, typed: string) {
  const paymentId = await findPaymentId(ctx, typed);
  const [payment] = paymentId
    ? await ctx.db.select().from(payments).where(eq(payments.id, paymentId))
    : [];
  if (!payment) throw notFound('reference');

  const transfers = await ctx.db
    .select()
    .from(legs)
    .where(eq(legs.paymentId, payment.id))
    .orderBy(legs.nextTryAt);
  const detailed = transfers.map(async (leg) => ({
    ...leg,
    atPartner:
      payment.startedBy === 'partner' ? undefined : await ctx.partner.findTransfer(leg.reference),
    postings: await ctx.db.select().from(postings).where(eq(postings.reference, leg.reference)),
  }));
  return { payment: presentPayment(payment), transfers: await Promise.all(detailed) };
}
