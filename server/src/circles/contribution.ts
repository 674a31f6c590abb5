import {
  dueDateOf,
  formatDueDate,
  lagosDay,
  type RoundTally,
  takesContributions,
  unpaidLook,
} from '@zagaye/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { postLine } from '../chat/cards';
import { openPot } from '../ledger/pots';
import type { PayablePurpose } from '../payments/purpose';
import type { PaymentRow } from '../payments/tables';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { enterCircle, given, inRound, loadCircle, loadRound } from './access';
import { announce } from './announce';
import { cellReader } from './cells';
import { emptyPot, type RoundRef } from './pot';
import { releaseRound } from './release';
import { circleRounds, type CircleRow, contributions } from './tables';
import { selectTally } from './tally';

const selectOldestUnpaid = statement((db) =>
  db
    .select({
      round: circleRounds,
      paymentId: contributions.paymentId,
      collectorName: users.displayName,
    })
    .from(contributions)
    .innerJoin(circleRounds, inRound(circleRounds, contributions))
    .innerJoin(users, eq(users.id, circleRounds.collectorId))
    .where(
      and(
        eq(contributions.userId, given.userId),
        eq(contributions.circleId, given.circleId),
        isNull(contributions.paidAt),
      ),
    )
    .orderBy(contributions.round)
    .limit(1),
);

const updateCell = statement((db) =>
  db
    .update(contributions)
    .set({
      paymentId: sql`${sql.placeholder('paymentId')}`,
      paidAt: sql`${sql.placeholder('paidAt')}`,
      refunded: false,
    })
    .where(and(inRound(contributions, given), eq(contributions.userId, given.userId))),
);

const readTally = statement((db) => selectTally(db, given));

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

/** Makes the cell show its payment as that now stands, and tells every member's phone. */
async function mirrorPayment(
  tx: Tx,
  payment: PaymentRow,
  circle: CircleRow,
): Promise<RoundTally | undefined> {
  const { round } = payment.recipient as RoundRef;
  const key = { circleId: circle.id, round, userId: payment.fromUserId! };
  const paid = payment.state === 'succeeded';
  const stored = {
    paymentId: paid || payment.state === 'processing' ? payment.id : null,
    paidAt: paid ? payment.createdAt : null,
    refunded: false,
  };
  await updateCell(tx, { ...key, ...stored });

  const [tally] = payment.settledAt ? await readTally(tx, key) : [];
  const { state, mark } = cellReader(
    circle,
    { round, dueDate: dueDateOf(circle, round) },
    tx.clock.now(),
  )(stored);
  await announce(tx, circle.id, {
    cell: { round, userId: key.userId, state, ...(mark && { mark }) },
    tally,
  });
  return tally;
}

const mirror = async (tx: Tx, payment: PaymentRow, circle: CircleRow) =>
  void (await mirrorPayment(tx, payment, circle));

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

  reserve: mirror,
  release: mirror,

  async settle(tx, payment, circle) {
    const tally = await mirrorPayment(tx, payment, circle);
    const round = await loadRound(tx, circle.id, (payment.recipient as RoundRef).round);
    await postLine(
      tx,
      circle.conversationId,
      `${payment.fromLabel} paid round ${round.round}`,
      payment.fromUserId!,
    );

    const completes =
      circle.state === 'running' && !round.release && tally?.paidCount === circle.memberCount;
    await (completes ? releaseRound(tx, circle, round, 'full') : emptyPot(tx, circle, round));
  },

  async reverse(tx, payment, circle) {
    await mirrorPayment(tx, payment, circle);
    const line = `The bank reversed ${payment.fromLabel}'s payment for round ${payment.recipient.round}`;
    await postLine(tx, circle.conversationId, line, payment.fromUserId!);
  },
};
