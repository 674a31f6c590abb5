import type { StormContext } from '../context';
import { type Counts, incrementCount } from '../counts';
import { TIER_1_CAP_KOBO, TIER_LIMITS } from '../limits';
import type { PaymentOutcome } from './payments';

// The bank inserts an account's statement lines under that account's lock, so ids give their order.
const SELECT_PEAK_BALANCE = `
  select max(balance) as kobo from (
    select sum(m.amount_kobo
      * case when m.to_ref = $1 then 1 else -1 end
      * case when s.line ->> 'status' = 'reversed' then -1 else 1 end) over (order by s.id) as balance
    from practice_bank.statement s
    join practice_bank.movements m on m.reference = coalesce(s.line ->> 'reference', s.line ->> 'id')
    where $1 in (m.from_ref, m.to_ref)
  ) history`;

/** Checks the per-payment limit, the daily limit and the tier 1 balance cap. */
export async function checkLimits(context: StormContext, outcomes: PaymentOutcome[]) {
  const { getUser, queryRows, cappedUser } = context;
  const violations: string[] = [];
  const dailyTotals: Counts = new Map();
  for (const { payerId, purpose, amountKobo, lagosDay, bankStatus } of outcomes) {
    if (purpose === 'refund') continue;
    const { perPaymentKobo, dailyKobo } = TIER_LIMITS[getUser(payerId).tier];
    if (amountKobo > perPaymentKobo) {
      violations.push(`User ${payerId} sent ${amountKobo} kobo at once, limit ${perPaymentKobo}`);
    }
    if (bankStatus !== 'succeeded') continue;
    const totalKobo = incrementCount(dailyTotals, `${payerId}:${lagosDay}`, amountKobo);
    if (totalKobo > dailyKobo) {
      violations.push(`User ${payerId} sent ${totalKobo} kobo on ${lagosDay}, limit ${dailyKobo}`);
    }
  }

  const [peak] = await queryRows<{ kobo: number }>(SELECT_PEAK_BALANCE, cappedUser.accountRef);
  if (peak!.kobo > TIER_1_CAP_KOBO) {
    violations.push(`User ${cappedUser.id} held ${peak!.kobo} kobo, cap ${TIER_1_CAP_KOBO}`);
  }
  return violations;
}
