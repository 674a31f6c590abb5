import { routes } from '@zagaye/contract';
import { PLATFORM_REF } from '../bank';
import type { StormContext } from '../context';
import { type Counts, incrementCount } from '../counts';
import { TIER_1_CAP_KOBO } from '../limits';
import type { PotOutflow } from './circles';
import { filterByBankStatus, type PaymentOutcome } from './payments';

/** Computes each account's balance, by bank account reference, without reading the ledger. */
async function computeExpectedBalances(
  { queryRows, journal, getUser }: StormContext,
  outcomes: PaymentOutcome[],
  outflows: PotOutflow[],
) {
  const balances: Counts = new Map();
  const addKobo = (accountRef: string, kobo: number) => incrementCount(balances, accountRef, kobo);
  const getAccountRef = (userId: string) => getUser(userId).accountRef;

  const movements = await queryRows<{ reference: string }>(
    `select reference from practice_bank.movements where status = 'succeeded'`,
  );
  for (const { reference } of movements) {
    const posting = journal.postings.get(reference);
    if (posting) addKobo(posting.accountRef, posting.kobo);
  }

  const payments = filterByBankStatus(outcomes, 'succeeded');
  const paidOrderIds = new Set(
    payments.filter(({ purpose }) => purpose === 'order').map(({ recipient }) => recipient.orderId),
  );
  for (const { purpose, recipient, payerId, receiverId, toRef, amountKobo, feeKobo } of payments) {
    // If the bank also reversed the order's payment, a correction must have undone the refund.
    if (purpose === 'refund' && !paidOrderIds.has(recipient.orderId)) continue;
    const debitKobo = purpose === 'refund' ? amountKobo - feeKobo : amountKobo;
    const creditKobo = purpose === 'refund' ? amountKobo : amountKobo - feeKobo;
    addKobo(getAccountRef(payerId), -debitKobo);
    addKobo(PLATFORM_REF, debitKobo - creditKobo);
    if (purpose === 'withdrawal') continue;
    addKobo(receiverId ? getAccountRef(receiverId) : toRef!, creditKobo);
  }

  for (const { potRef, userId, kobo } of outflows) {
    addKobo(potRef, -kobo);
    addKobo(getAccountRef(userId), kobo);
  }
  return balances;
}

/** The journal, the bank and each user's GET /wallet must agree on every balance. */
export async function checkBalances(
  context: StormContext,
  outcomes: PaymentOutcome[],
  outflows: PotOutflow[],
) {
  const violations: string[] = [];
  const expectedBalances = await computeExpectedBalances(context, outcomes, outflows);
  const accounts = await context.queryRows<{ ref: string; name: string; kobo: number }>(
    'select ref, name, balance_kobo as kobo from practice_bank.accounts',
  );
  for (const { ref, name, kobo } of accounts) {
    const prefix = `${name} (${ref}) has ${kobo} kobo at the bank`;
    const expectedKobo = expectedBalances.get(ref) ?? 0;
    if (kobo !== expectedKobo) violations.push(`${prefix}, expected ${expectedKobo}`);

    const owner = context.allUsers.find(({ accountRef }) => accountRef === ref);
    if (!owner) continue;
    const { balanceKobo, heldKobo, owedKobo } = await owner.callOrThrow(routes.getWallet, {});
    const capKobo = owner.tier === 1 ? TIER_1_CAP_KOBO : Infinity;
    const spendableKobo = Math.min(Math.max(kobo, 0), capKobo);
    if (balanceKobo !== spendableKobo || balanceKobo + heldKobo - owedKobo !== kobo) {
      const wallet = JSON.stringify({ balanceKobo, heldKobo, owedKobo });
      violations.push(`${prefix}, but GET /wallet returns ${wallet}`);
    }
  }
  return violations;
}
