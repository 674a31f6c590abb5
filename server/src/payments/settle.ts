import { formatNaira } from '@zagaye/contract';
import { eq, sql } from 'drizzle-orm';
import { type UserRow, users } from '../accounts/tables';
import { post, postReversal, unreserve } from '../ledger/book';
import { freeKobo } from '../ledger/pots';
import { notify } from '../notifications/notify';
import type { Context, Tx } from '../platform/context';
import { statement, transaction } from '../platform/database';
import type { TransferStatus } from '../ports/partner';
import { correctDoubleReturn, returnsAReversal, takeBack } from './correction';
import { dropFee, realignFee, sendFee } from './fee';
import { queueOwedLeg } from './legs';
import { announce, partiesOf } from './present';
import type { Purpose } from './purpose';
import { warnIfNearCap } from './receiver';
import { CALL_LEASE_MS } from './record';
import { type Leg, legs, type PaymentRow, payments } from './tables';

export type PurposeNamed = (name: string) => Purpose;

interface Settling {
  purpose: Purpose;
  payment: PaymentRow;
  leg: Leg;
  subject: unknown;
  /** Null unless the payment is to a user. */
  receiver: Pick<UserRow, 'id' | 'tier'> | null;
}

const lockLeg = statement((db) =>
  db
    .select({ leg: legs, payment: payments, receiver: { id: users.id, tier: users.tier } })
    .from(legs)
    .innerJoin(payments, eq(payments.id, legs.paymentId))
    .leftJoin(users, eq(users.id, payments.toUserId))
    .where(eq(legs.reference, sql.placeholder('reference')))
    .for('no key update', { of: [legs, payments] }),
);

const saveLegState = statement((db) =>
  db
    .update(legs)
    .set({ state: sql`${sql.placeholder('state')}` })
    .where(eq(legs.reference, sql.placeholder('reference'))),
);

const savePayment = statement((db) =>
  db
    .update(payments)
    .set({
      state: sql`${sql.placeholder('state')}`,
      providerRef: sql`${sql.placeholder('providerRef')}`,
      settledAt: sql`${sql.placeholder('settledAt')}`,
      reversedAt: sql`${sql.placeholder('reversedAt')}`,
    })
    .where(eq(payments.id, sql.placeholder('id'))),
);

function change(
  tx: Tx,
  payment: PaymentRow,
  changes: Partial<Pick<PaymentRow, 'state' | 'providerRef' | 'settledAt' | 'reversedAt'>>,
) {
  const changed = { ...payment, ...changes };
  savePayment.defer(tx, changed);
  announce(tx, changed);
  return changed;
}

async function succeed(tx: Tx, { purpose, leg, subject, ...given }: Settling) {
  const payment = change(tx, given.payment, {
    state: 'succeeded',
    settledAt: tx.clock.now(),
  });
  sendFee(tx, payment);
  post(tx, leg);
  if (await returnsAReversal(tx, payment)) takeBack(tx, payment);
  await purpose.settle?.(tx, payment, subject);
  if (given.receiver) await warnIfNearCap(tx, given.receiver);
  return payment;
}

/** What the server started stays owed, unless a reversal has since taken its reason or its money. */
async function isStillOwed(tx: Tx, { purpose, payment }: Settling) {
  if (payment.startedBy !== 'server') return false;
  if (payment.refundOf || payment.correctionOf) return !(await returnsAReversal(tx, payment));
  return !purpose.release || (await freeKobo(tx, payment.fromAccountId)) >= payment.amountKobo;
}

async function fail(tx: Tx, settling: Settling) {
  const { purpose, leg, subject } = settling;
  unreserve(tx, leg);

  if (await isStillOwed(tx, settling)) {
    const providerRef = queueOwedLeg(tx, { ...leg, refusals: leg.refusals + 1 });
    const payment = change(tx, settling.payment, { providerRef });
    await purpose.delay?.(tx, payment, subject);
    return payment;
  }

  // A reversal can be the first that we hear of a transfer. It nets to nothing, like a failure.
  const now = tx.clock.now();
  const payment = change(
    tx,
    settling.payment,
    leg.state === 'reversed' ? { state: 'reversed', reversedAt: now } : { state: 'failed' },
  );
  await dropFee(tx, payment);
  await purpose.release?.(tx, payment, subject);

  const payerHasLeft = now.getTime() - payment.createdAt.getTime() >= CALL_LEASE_MS;
  if (payment.fromUserId && payerHasLeft) {
    await notify(tx, [payment.fromUserId], {
      title: "A payment didn't go through",
      body: `${formatNaira(payment.amountKobo)} to ${payment.toLabel} was not paid. The money is in your wallet.`,
      link: `payments/${payment.id}`,
    });
  }
  return payment;
}

async function reverse(tx: Tx, { purpose, leg, subject, ...given }: Settling) {
  const payment = change(tx, given.payment, {
    state: 'reversed',
    reversedAt: tx.clock.now(),
  });
  postReversal(tx, leg);
  await realignFee(tx, payment, leg);
  await correctDoubleReturn(tx, payment);
  await purpose.reverse?.(tx, payment, subject);
  await notify(tx, partiesOf(payment), {
    title: 'The bank reversed a payment',
    body: `${payment.description}: ${formatNaira(payment.amountKobo)} went back to ${payment.senderName}.`,
    link: `payments/${payment.id}`,
  });
  return payment;
}

const TRANSITIONS = {
  'sending:succeeded': { main: succeed, fee: post },
  'sending:failed': { main: fail, fee: unreserve },
  'sending:reversed': { main: fail, fee: unreserve },
  'succeeded:reversed': { main: reverse, fee: postReversal },
};

/**
 * Applies the partner's word on a leg. Its reply, its webhooks, its statement and recovery all
 * come here, in any order and any number of times; each transition happens once. Returns the
 * payment as it then stands, or nothing if the word is not final or the reference is not ours.
 */
export async function settleLeg(
  ctx: Context,
  purposeNamed: PurposeNamed,
  reference: string,
  status: TransferStatus,
) {
  if (status === 'pending' || status === 'unknown') return undefined;

  return transaction(ctx, async (tx): Promise<PaymentRow | undefined> => {
    const [found] = await lockLeg(tx, { reference });
    if (!found) return undefined;
    const { payment, receiver } = found;
    const step = `${found.leg.state}:${status}`;
    // Its reservation is gone and it may have been paid again, so only a person can put it right.
    if (step === 'failed:succeeded') throw new Error(`${reference} was paid after it had failed`);
    if (!(step in TRANSITIONS)) return payment;

    const transition = TRANSITIONS[step as keyof typeof TRANSITIONS];
    const leg = { ...found.leg, state: status };
    saveLegState.defer(tx, leg);

    if (leg.role === 'fee') {
      transition.fee(tx, leg);
      await realignFee(tx, payment, leg);
      // A fee given back changes a balance after its payment has ended.
      if (payment.refundOf || payment.state === 'reversed') announce(tx, payment);
      return payment;
    }

    const purpose = purposeNamed(payment.handler);
    const subject = await purpose.load(tx, payment.recipient, true, payment.fromUserId);
    return transition.main(tx, { purpose, payment, leg, subject, receiver });
  });
}
