import { isLateOn, lagosDay } from '@zagaye/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import { postLine } from '../chat/cards';
import { openPot } from '../ledger/pots';
import { ledgerAccounts } from '../ledger/tables';
import type { PayablePurpose } from '../payments/purpose';
import type { PaymentRow } from '../payments/tables';
import type { Tx } from '../platform/context';
import { createLookup } from '../platform/lookup';
import { given, inRound } from './access';
import { changeCell } from './announce';
import { unpaidState } from './cells';
import { loadPayableRound, type PayableRound, refuseUnlessPayable } from './payable-round';
import { emptyPot, type RoundRef } from './pot';
import { releaseRound } from './release';
import { type CellRow, circleRounds } from './tables';

const selectLinkedPot = createLookup((db) =>
  db
    .select({ id: ledgerAccounts.id })
    .from(circleRounds)
    .innerJoin(ledgerAccounts, eq(ledgerAccounts.id, circleRounds.potId))
    .where(and(inRound(circleRounds, given), isNotNull(ledgerAccounts.partnerRef))),
);

const getPotName = ({ circle, round }: PayableRound) => `${circle.name}, round ${round.round} pot`;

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

/** Makes the cell show its payment as that now stands. */
function mirrorPayment(tx: Tx, payment: PaymentRow, { circle, round }: PayableRound) {
  const cell = {
    circleId: circle.id,
    round: round.round,
    userId: payment.fromUserId!,
    ...cellFor(payment, round.dueDate),
  };
  // The tally changes on a success, and on the reversal of one.
  changeCell(tx, cell, cell.paidAt ? 'paid' : unpaidState(tx, circle, round), {
    includeTally: payment.settledAt !== null,
  });
}

export const contribution: PayablePurpose<RoundRef, PayableRound> = {
  name: 'ajo_contribution',
  shownAs: 'ajo_contribution',
  paysIntoPot: true,
  getQueueKey: ({ circleId }) => circleId,
  load: (ctx, ref, lock, payerId) => loadPayableRound(ctx, ref, lock, payerId!),

  async resolve(ctx, payerId, ref) {
    const [linkedPot] = await selectLinkedPot(ctx, { ...ref });
    if (linkedPot) return ref;
    const payable = await loadPayableRound(ctx, ref, false, payerId);
    await refuseUnlessPayable(ctx, payable, payerId);
    await openPot(ctx, payable.round.potId, getPotName(payable));
    return ref;
  },

  async quote(ctx, { payerId, subject }) {
    await refuseUnlessPayable(ctx, subject, payerId);
    const { circle, round, collectorName } = subject;
    const collector = round.collectorId === payerId ? 'you' : collectorName;
    return {
      amountKobo: circle.amountKobo,
      feeKobo: 0,
      to: { accountId: round.potId, name: getPotName(subject) },
      toLabel: circle.name,
      description: `Round ${round.round}`,
      detail: round.release ? `Arrears for ${collector}` : `Collected by ${collector}`,
      conversationId: circle.conversationId,
      slot: `cell:${circle.id}:${round.round}:${payerId}`,
    };
  },

  reserve: async (tx, payment, payable) => mirrorPayment(tx, payment, payable),
  release: async (tx, payment, payable) => mirrorPayment(tx, payment, payable),

  async settle(tx, payment, payable) {
    const { circle, round, haveOthersPaid } = payable;
    mirrorPayment(tx, payment, payable);
    const line = `${payment.fromLabel} paid round ${round.round}`;
    postLine(tx, circle.conversationId, line, payment.fromUserId!);

    const completes = circle.state === 'running' && !round.release && haveOthersPaid;
    await (completes ? releaseRound(tx, circle, round, 'full') : emptyPot(tx, circle, round));
  },

  async reverse(tx, payment, payable) {
    mirrorPayment(tx, payment, payable);
    const line = `The bank reversed ${payment.fromLabel}'s payment for round ${payable.round.round}`;
    postLine(tx, payable.circle.conversationId, line, payment.fromUserId!);
  },
};
