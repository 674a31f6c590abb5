import type { StormContext } from '../context';
import type { PaymentAttempt } from '../journal';
import { calculateFee } from '../limits';

interface PaymentRow {
  id: string;
  key: string;
  payerId: string;
  receiverId: string | null;
  purpose: string;
  amountKobo: number;
  feeKobo: number;
  state: string;
  reference: string;
  lagosDay: string;
  bankStatus: string | null;
  toRef: string | null;
}

/** A journalled payment that the server stored, with its final status at the bank. */
export type PaymentOutcome = PaymentAttempt &
  Pick<PaymentRow, 'feeKobo' | 'lagosDay' | 'bankStatus' | 'toRef'>;

const SELECT_USER_PAYMENTS = `
  select p.id, split_part(p.scoped_key, ':', 2) as key, p.from_user_id as "payerId",
    p.to_user_id as "receiverId", p.purpose, p.amount_kobo as "amountKobo", p.fee_kobo as "feeKobo",
    p.state, p.provider_ref as reference, m.status as "bankStatus", m.to_ref as "toRef",
    (p.created_at at time zone 'Africa/Lagos')::date::text as "lagosDay"
  from payments p left join practice_bank.movements m on m.reference = p.provider_ref
  where p.started_by = 'user'`;

/** By acknowledged state. */
const ALLOWED_FINAL_STATES = {
  processing: ['succeeded', 'failed', 'reversed'],
  succeeded: ['succeeded', 'reversed'],
  failed: ['failed'],
  reversed: ['reversed'],
};

export const filterByBankStatus = (outcomes: PaymentOutcome[], status: string) =>
  outcomes.filter(({ bankStatus }) => bankStatus === status);

const getExpectedFee = ({ purpose, amountKobo }: PaymentAttempt) =>
  ['order', 'refund', 'room_fee'].includes(purpose) ? calculateFee(amountKobo) : 0;

function getAllowedRowCounts({ acknowledgements, hasUnansweredRequest }: PaymentAttempt) {
  if (acknowledgements.length > 0) return [1];
  return hasUnansweredRequest ? [0, 1] : [0];
}

function* findMismatches(attempt: PaymentAttempt, row: PaymentRow) {
  const receiverId = attempt.receiverId ?? null;
  const expected = { ...attempt, receiverId, feeKobo: getExpectedFee(attempt) };
  for (const field of ['payerId', 'receiverId', 'purpose', 'amountKobo', 'feeKobo'] as const) {
    if (row[field] !== expected[field]) {
      yield `Payment ${row.id} has ${field} ${row[field]}, expected ${expected[field]}`;
    }
  }
  if (row.state !== row.bankStatus) {
    yield `Payment ${row.id} is ${row.state}, but ${row.bankStatus ?? 'unknown'} at the bank`;
  }
  for (const { id, providerRef, state } of attempt.acknowledgements) {
    const isSamePayment = id === row.id && providerRef === row.reference;
    if (!isSamePayment || !ALLOWED_FINAL_STATES[state].includes(row.state)) {
      yield `Key ${row.key} was acknowledged as ${providerRef} (${state}), but is stored as ${row.reference} (${row.state})`;
    }
  }
}

/** An acknowledged payment is stored exactly once, as requested. A refused one is not stored. */
export async function checkPayments({ queryRows, journal }: StormContext) {
  const violations: string[] = [];
  const rowsByKey = new Map<string, PaymentRow[]>();
  for (const row of await queryRows<PaymentRow>(SELECT_USER_PAYMENTS)) {
    rowsByKey.set(row.key, [...(rowsByKey.get(row.key) ?? []), row]);
    if (!journal.payments.has(row.key)) violations.push(`No client requested payment ${row.id}`);
  }

  const outcomes: PaymentOutcome[] = [];
  for (const [key, attempt] of journal.payments) {
    const rows = rowsByKey.get(key) ?? [];
    const allowedCounts = getAllowedRowCounts(attempt);
    if (!allowedCounts.includes(rows.length)) {
      violations.push(
        `Key ${key} has ${rows.length} payments, expected ${allowedCounts.join(' or ')}`,
      );
    }
    for (const row of rows) violations.push(...findMismatches(attempt, row));
    if (!rows[0]) continue;
    const { lagosDay, bankStatus, toRef } = rows[0];
    outcomes.push({ ...attempt, lagosDay, bankStatus, toRef, feeKobo: getExpectedFee(attempt) });
  }
  return { outcomes, violations };
}
