import { and, eq, sql } from 'drizzle-orm';
import { unreserve } from '../ledger/book';
import type { Tx } from '../platform/context';
import { statement } from '../platform/database';
import { wake } from '../platform/sweeps';
import { feeRoute, queueOwedLeg, SEND_LEGS } from './legs';
import { type Leg, legs, type PaymentRow } from './tables';

const moveWaitingLeg = statement((db) =>
  db
    .update(legs)
    .set({ state: sql`${sql.placeholder('state')}` })
    .where(and(eq(legs.paymentId, sql.placeholder('paymentId')), sql`${legs.state} = 'waiting'`))
    .returning({ fromAccountId: legs.fromAccountId, amountKobo: legs.amountKobo }),
);

/** The main leg succeeded, so the fee may follow. */
export function sendFee(tx: Tx, payment: PaymentRow) {
  if (payment.feeKobo === 0) return;
  moveWaitingLeg.defer(tx, { paymentId: payment.id, state: 'sending' }, ([fee]) => {
    if (fee) wake(tx, SEND_LEGS);
  });
}

/** The main leg moved nothing, so no fee is due. */
export async function dropFee(tx: Tx, payment: PaymentRow) {
  const [fee] = await moveWaitingLeg(tx, { paymentId: payment.id, state: 'dropped' });
  if (fee) unreserve(tx, fee);
}

/**
 * After a leg has ended, queues whatever brings the fee to where it belongs: moved if the payment
 * stands, back where it began if not. One rule covers a refused, a reversed and an overtaken fee.
 */
export async function realignFee(tx: Tx, payment: PaymentRow, ended: Leg) {
  if (payment.feeKobo === 0 || payment.startedBy === 'partner') return;
  const route = feeRoute(payment);
  const direction = (leg: Leg) => (leg.fromAccountId === route.fromAccountId ? 1 : -1);
  const wanted = payment.state === 'succeeded' ? 1 : 0;
  if (wanted === 1 && ended.state === 'succeeded' && direction(ended) === 1) return;

  const fees = await tx.db
    .select()
    .from(legs)
    .where(and(eq(legs.paymentId, payment.id), eq(legs.role, 'fee')));
  if (fees.some((leg) => leg.state === 'sending')) return;

  const moved = fees
    .filter((leg) => leg.state === 'succeeded')
    .reduce((sum, leg) => sum + direction(leg), 0);
  if (moved === wanted) return;

  queueOwedLeg(tx, {
    ...(moved < wanted
      ? route
      : { fromAccountId: route.toAccountId, toAccountId: route.fromAccountId }),
    paymentId: payment.id,
    role: 'fee',
    amountKobo: payment.feeKobo,
    refusals: ended.role === 'fee' && ended.state !== 'succeeded' ? ended.refusals + 1 : 0,
  });
}
