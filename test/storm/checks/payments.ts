import type { PaymentTry } from '../journal';
import { feeOn, TIERS, type Town } from '../town';

interface Stored {
  id: string;
  key: string;
  payerId: string;
  receiverId: string | null;
  purpose: string;
  amountKobo: number;
  feeKobo: number;
  state: string;
  reference: string;
  day: string;
  atBank: string | null;
  toRef: string | null;
}

/** A payment that a client asked for, with the bank's last word on it. */
export type Outcome = PaymentTry & Pick<Stored, 'feeKobo' | 'day' | 'atBank' | 'toRef'>;

const USERS_PAYMENTS = `
  select p.id, split_part(p.scoped_key, ':', 2) as key, p.from_user_id as "payerId",
    p.to_user_id as "receiverId", p.purpose, p.amount_kobo as "amountKobo", p.fee_kobo as "feeKobo",
    p.state, p.provider_ref as reference, m.status as "atBank", m.to_ref as "toRef",
    (p.created_at at time zone 'Africa/Lagos')::date::text as day
  from payments p left join practice_bank.movements m on m.reference = p.provider_ref
  where p.started_by = 'user'`;

const CAN_BECOME = {
  processing: ['succeeded', 'failed', 'reversed'],
  succeeded: ['succeeded', 'reversed'],
  failed: ['failed'],
  reversed: ['reversed'],
};

const feeOf = ({ purpose, amountKobo }: PaymentTry) =>
  ['order', 'refund', 'room_fee'].includes(purpose) ? feeOn(amountKobo) : 0;

function* compare(key: string, tried: PaymentTry, rows: Stored[]) {
  const allowed = tried.acknowledged.length > 0 ? [1] : tried.unsure ? [0, 1] : [0];
  if (!allowed.includes(rows.length)) {
    yield `Key ${key} has ${rows.length} payments, and should have ${allowed.join(' or ')}`;
  }
  for (const row of rows) {
    const asked = { ...tried, receiverId: tried.receiverId ?? null, feeKobo: feeOf(tried) };
    for (const field of ['payerId', 'receiverId', 'purpose', 'amountKobo', 'feeKobo'] as const) {
      if (row[field] !== asked[field]) {
        yield `Payment ${row.id} has ${field} ${row[field]}, not ${asked[field]}`;
      }
    }
    if (row.state !== row.atBank) {
      yield `Payment ${row.id} is ${row.state}, but ${row.atBank ?? 'unknown'} at the bank`;
    }
    for (const told of tried.acknowledged) {
      const isSame = told.id === row.id && told.providerRef === row.reference;
      if (!isSame || !CAN_BECOME[told.state].includes(row.state)) {
        yield `A client was told that ${told.providerRef} was ${told.state}, but its key ended as ${row.reference}, ${row.state}`;
      }
    }
  }
}

function* breachedLimits(town: Town, outcomes: Outcome[]) {
  const sent = new Map<string, number>();
  for (const { payerId, purpose, amountKobo, day, atBank } of outcomes) {
    if (purpose === 'refund') continue;
    const { perPaymentKobo, dailyKobo } = TIERS[town.person(payerId).tier];
    if (amountKobo > perPaymentKobo) yield `${payerId} sent ${amountKobo} kobo in one payment`;
    if (atBank !== 'succeeded') continue;
    const kobo = (sent.get(payerId + day) ?? 0) + amountKobo;
    sent.set(payerId + day, kobo);
    if (kobo > dailyKobo) yield `${payerId} passed the daily limit on ${day}, with ${kobo} kobo`;
  }
}

/** Each acknowledged payment exists once, as it was asked for. A refused one doesn't exist. */
export async function checkPayments(town: Town) {
  const byKey = new Map<string, Stored[]>();
  for (const row of await town.query<Stored>(USERS_PAYMENTS)) {
    byKey.set(row.key, [...(byKey.get(row.key) ?? []), row]);
  }
  const problems: string[] = [];
  const outcomes: Outcome[] = [];
  for (const [key, tried] of town.journal.payments) {
    const rows = byKey.get(key) ?? [];
    byKey.delete(key);
    problems.push(...compare(key, tried, rows));
    if (rows[0])
      outcomes.push({ ...rows[0], receiverId: undefined, ...tried, feeKobo: feeOf(tried) });
  }
  for (const key of byKey.keys()) problems.push(`No client asked for the payment with key ${key}`);
  return { outcomes, problems: [...problems, ...breachedLimits(town, outcomes)] };
}
