import {
  dueDateOf,
  formatDueDate,
  isLateOn,
  lagosDay,
  type RoundTally,
  takesContributions,
  unpaidLook,
} from '@zagaye/contract';
import { and, eq, isNull, min } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { postLine } from '../chat/cards';
import { openPot } from '../ledger/pots';
import type { PayablePurpose } from '../payments/purpose';
import type { PaymentRow } from '../payments/tables';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { enterCircle, given, inRound, loadCircle, loadRound } from './access';
import { changeCell } from './announce';
import { unpaidState } from './cells';
import { emptyPot, type RoundRef } from './pot';
import { releaseRound } from './release';
import { type CellRow, circleRounds, type CircleRow, contributions } from './tables';
import { selectTally } from './tally';

// Not `limit(1)`: Drizzle binds the limit, and PostgreSQL then plans the query on every call.
const selectOldestUnpaid = statement((db) => {
  const isOwnCell = and(
    eq(contributions.userId, given.userId),
    eq(contributions.circleId, given.circleId),
  );
  const oldestRound = db
    .select({ round: min(contributions.round) })
    .from(contributions)
    .where(and(isOwnCell, isNull(contributions.paidAt)));
  return db
    .select({
      round: circleRounds,
      paymentId: contributions.paymentId,
      collectorName: users.displayName,
    })
    .from(contributions)
    .innerJoin(circleRounds, inRound(circleRounds, contributions))
    .innerJoin(users, eq(users.id, circleRounds.collectorId))
    .where(and(isOwnCell, eq(contributions.round, oldestRound)));
});

const selectTalliedRound = statement((db) => {
  const tally = selectTally(db, given).as('tally');
  return db
    .select({ round: circleRounds, paidCount: tally.paidCount, waitingFor: tally.waitingFor })
    .from(circleRounds)
    .crossJoin(tally)
    .where(inRound(circleRounds, given));
});

const potName = (circle: CircleRow, round: number) => `${circle.name}, round ${round} pot`;

/** The payer's oldest unpaid cell, if that is the one asked for and it is open. One read if so. */
async function payableCell(ctx: Context, circle: CircleRow, payerId: string, asked: number) {
  const [oldest] = await selectOldestUnpaid(ctx, { circleId: circle.id, userId: payerId });
  const isNext = oldest?.round.round === asked && !oldest.paymentId;
  if (isNext && unpaidLook(circle, oldest.round, lagosDay(ctx.clock.now())) !== 'upcoming')
    return oldest;

  await enterCircle(ctx, circle.id, payerId);
  if (!takesContributions(circle)) {
    throw new Refusal(
      'wrong_state',
      circle.state === 'forming' ? "This circle hasn't started yet." : 'This circle was cancelled.',
    );
  }
  const { dueDate } = await loadRound(ctx, circle.id, asked);
  if (isNext) {
    throw new Refusal(
      'wrong_state',
      `Round ${asked} opens on ${formatDueDate(dueDate)}, or once round ${asked - 1} is released.`,
    );
  }
  if (oldest && oldest.round.round < asked) {
    const first = oldest.round.round;
    throw new Refusal(
      'wrong_state',
      oldest.paymentId
        ? `Wait for your payment for round ${first} to go through.`
        : `Pay round ${first} first.`,
    );
  }
  throw new Refusal(
    'already_paid',
    oldest?.round.round === asked
      ? `Your payment for round ${asked} is already on its way.`
      : `You have already paid round ${asked}.`,
  );
}

function cellFor(
  { id, state, createdAt }: PaymentRow,
  dueDate: string,
): Pick<CellRow, 'paymentId' | 'paidAt' | 'mark'> {
  if (state === 'processing') return { paymentId: id, paidAt: null, mark: 'processing' };
  if (state !== 'succeeded') return { paymentId: null, paidAt: null, mark: null };
  return {
    paymentId: id,
    paidAt: createdAt,
    mark: isLateOn(dueDate, lagosDay(createdAt)) ? 'paid_late' : null,
  };
}

/** Makes the cell show its payment as that now stands. What it returns tells the members. */
async function mirrorPayment(tx: Tx, payment: PaymentRow, circle: CircleRow) {
  const { circleId, round } = payment.recipient as RoundRef;
  const dueDate = dueDateOf(circle, round);
  const cell = { circleId, round, userId: payment.fromUserId!, ...cellFor(payment, dueDate) };
  const send = await changeCell(tx, cell);
  return (tally?: RoundTally) =>
    send(cell.paidAt ? 'paid' : unpaidState(tx, circle, { round, dueDate }), tally);
}

async function mirrorUnpaid(tx: Tx, payment: PaymentRow, circle: CircleRow) {
  const tellMembers = await mirrorPayment(tx, payment, circle);
  tellMembers();
}

/** For a payment that changes how many have paid its round. */
async function mirrorAndRecount(tx: Tx, payment: PaymentRow, circle: CircleRow) {
  const tellMembers = await mirrorPayment(tx, payment, circle);
  const { round, ...tally } = (await selectTalliedRound(tx, payment.recipient))[0]!;
  tellMembers(tally);
  return { round, isFull: tally.paidCount === circle.memberCount };
}

export const contribution: PayablePurpose<RoundRef, CircleRow> = {
  name: 'ajo_contribution',
  shownAs: 'ajo_contribution',
  load: loadCircle,

  async resolve(ctx, payerId, asked) {
    const circle = await loadCircle(ctx, asked, false);
    const { round } = await payableCell(ctx, circle, payerId, asked.round);
    await openPot(ctx, round.potId, potName(circle, asked.round));
    return asked;
  },

  async quote(ctx, { payerId, recipient, subject: circle }) {
    const { round, collectorName } = await payableCell(ctx, circle, payerId, recipient.round);
    const collector = round.collectorId === payerId ? 'you' : collectorName;
    return {
      amountKobo: circle.amountKobo,
      feeKobo: 0,
      to: { accountId: round.potId, name: potName(circle, round.round) },
      toLabel: circle.name,
      description: `Round ${round.round}`,
      detail: round.release ? `Arrears for ${collector}` : `Collected by ${collector}`,
      conversationId: circle.conversationId,
      slot: `cell:${circle.id}:${round.round}:${payerId}`,
    };
  },

  reserve: mirrorUnpaid,
  release: mirrorUnpaid,

  async settle(tx, payment, circle) {
    const { round, isFull } = await mirrorAndRecount(tx, payment, circle);
    await postLine(
      tx,
      circle.conversationId,
      `${payment.fromLabel} paid round ${round.round}`,
      payment.fromUserId!,
    );

    const completes = circle.state === 'running' && !round.release && isFull;
    await (completes ? releaseRound(tx, circle, round, 'full') : emptyPot(tx, circle, round));
  },

  async reverse(tx, payment, circle) {
    await mirrorAndRecount(tx, payment, circle);
    const line = `The bank reversed ${payment.fromLabel}'s payment for round ${payment.recipient.round}`;
    await postLine(tx, circle.conversationId, line, payment.fromUserId!);
  },
};
