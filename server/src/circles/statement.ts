import {
  after,
  type CellMark,
  type CellState,
  type CirclePayout,
  HOUR_MS,
  lagosDay,
  unpaidLook,
} from '@zagaye/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { type CsvRow, nairaCell } from '../platform/csv';
import { enterCircle } from './access';
import { loadRecords } from './records';
import { circleRounds } from './tables';

const HEADINGS = [
  'Round',
  'Due date',
  'Member',
  'Entry',
  'Status',
  'Paid in (NGN)',
  'Paid out (NGN)',
  'Unpaid (NGN)',
  'Time (Lagos)',
  'Reference',
];

const STATUS: Record<CellState | CellMark | CirclePayout['state'], string> = {
  paid: 'Paid',
  paid_late: 'Paid late',
  refunded: 'Refunded',
  processing: 'Processing',
  due: 'Due',
  late: 'Late',
  sending: 'Processing',
  delayed: 'Delayed',
  reversed: 'Reversed',
};

const lagosTime = (instant: string) =>
  after(new Date(instant), HOUR_MS).toISOString().slice(0, 16).replace('T', ' ');

/** A row for each contribution that is paid or can be paid, and for each payment out of a pot. */
export async function circleStatement(
  ctx: Context,
  userId: string,
  circleId: string,
): Promise<CsvRow[]> {
  const { circle, members } = await enterCircle(ctx, circleId, userId);
  const rounds = await ctx.db
    .select()
    .from(circleRounds)
    .where(eq(circleRounds.circleId, circleId))
    .orderBy(circleRounds.round);
  const records = await loadRecords(ctx, circle, rounds);
  const names = new Map(members.map((member) => [member.userId, member.displayName]));
  const amount = nairaCell(circle.amountKobo);

  const rows = rounds.flatMap((round, index): CsvRow[] => {
    const { contributions, payouts } = records[index]!;
    const payable = unpaidLook(circle, round, lagosDay(ctx.clock.now())) !== 'upcoming';
    const lead = (memberId: string) => [round.round, round.dueDate, names.get(memberId)!];
    return [
      ...contributions
        .filter((cell) => payable || cell.paymentId)
        .map((cell) => [
          ...lead(cell.userId),
          'Contribution',
          STATUS[cell.mark ?? cell.state],
          cell.paidAt ? amount : null,
          null,
          cell.paidAt ? null : amount,
          cell.paidAt && lagosTime(cell.paidAt),
          cell.reference,
        ]),
      ...payouts.map((payout) => [
        ...lead(payout.userId),
        payout.kind === 'refund' ? 'Refund' : 'Payout',
        STATUS[payout.state],
        null,
        payout.state === 'paid' ? nairaCell(payout.amountKobo) : null,
        null,
        lagosTime(payout.at),
        payout.reference,
      ]),
    ];
  });
  return [HEADINGS, ...rows];
}
