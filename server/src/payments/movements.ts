import { formatNaira } from '@zagaye/contract';
import { eq } from 'drizzle-orm';
import { findAccountId, OUTSIDE, PLATFORM } from '../ledger/accounts';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import { transaction, violatesUnique } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Movement } from '../ports/partner';
import { readWalletOfAccount } from '../wallets/read';
import { netOf, partiesOf, scopeKey } from './present';
import type { Purpose } from './purpose';
import { type Draft, recordPayment } from './record';
import { refillPot } from './refill';
import { type PurposeNamed, settleLeg } from './settle';
import { legs } from './tables';

export const funding: Purpose = {
  name: 'funding',
  shownAs: 'funding',
  load: async () => null,
  async settle(tx, payment) {
    await notify(tx, partiesOf(payment), {
      title: `${formatNaira(netOf(payment))} added to your wallet`,
      body: `Bank transfer from ${payment.senderName}.`,
      link: `payments/${payment.id}`,
    });
  },
};

export const charge: Purpose = {
  name: 'charge',
  shownAs: 'charge',
  load: async () => null,
  async settle(tx, payment) {
    const isOnPot = !payment.fromUserId && payment.fromAccountId !== PLATFORM;
    if (isOnPot) refillPot(tx, payment.fromAccountId, payment);
    await notify(tx, partiesOf(payment), {
      title: `The bank charged you ${formatNaira(payment.amountKobo)}`,
      body: payment.description,
      link: `payments/${payment.id}`,
    });
  },
};

/** Expected while an opening is unconfirmed. It gives a webhook a 503, so the partner retries. */
export class UnlinkedAccountError extends Refusal {
  constructor(accountRef: string) {
    super('service_unavailable', `No ledger account is linked to accountRef ${accountRef} yet.`);
  }
}

type PartnerMovement = Exclude<Movement, { type: 'transfer' }>;

// The dash keeps the partner's own ids apart from our references.
const referenceOf = (movement: PartnerMovement) =>
  `${movement.type === 'inflow' ? 'in' : 'ch'}-${movement.id}`;

async function describe(
  ctx: Context,
  movement: PartnerMovement,
  accountId: string,
): Promise<Draft> {
  const wallet = await readWalletOfAccount(ctx, accountId);
  const { userId, displayName = 'Zagaye', legalName = 'Zagaye' } = wallet ?? {};
  const common = {
    startedBy: 'partner',
    scopedKey: scopeKey('partner', referenceOf(movement)),
    amountKobo: movement.amountKobo,
    recipient: {},
  } as const;

  if (movement.type === 'inflow') {
    const from = {
      fromAccountId: OUTSIDE,
      fromLabel: 'Bank transfer',
      senderName: movement.senderName,
    };
    const to = {
      toAccountId: accountId,
      toUserId: userId,
      toLabel: displayName,
      recipientName: legalName,
    };
    return { ...common, ...from, ...to, feeKobo: movement.feeKobo, description: 'Added money' };
  }
  const from = {
    fromAccountId: accountId,
    fromUserId: userId,
    fromLabel: displayName,
    senderName: legalName,
  };
  const to = {
    toAccountId: OUTSIDE,
    toLabel: 'Bank charge',
    recipientName: wallet?.bankName ?? 'The bank',
  };
  return { ...common, ...from, ...to, feeKobo: 0, description: movement.description };
}

/** Books a partner-initiated movement exactly once. */
async function bookPartnerMovement(
  ctx: Context,
  movement: PartnerMovement,
  status: 'succeeded' | 'reversed',
) {
  const providerRef = referenceOf(movement);
  if ((await ctx.db.$count(legs, eq(legs.reference, providerRef))) > 0) return;

  const accountId = await findAccountId(ctx, movement.accountRef);
  if (!accountId) throw new UnlinkedAccountError(movement.accountRef);

  const purpose = movement.type === 'inflow' ? funding : charge;
  const draft = await describe(ctx, movement, accountId);
  try {
    await transaction(ctx, async (tx) => {
      recordPayment(tx, purpose, draft, { forced: true, providerRef });
      await settleLeg(tx, () => purpose, providerRef, status);
    });
  } catch (error) {
    // Another delivery of the same webhook got there first.
    if (!violatesUnique(error, 'one_payment_a_key')) throw error;
  }
}

/** Books what a webhook or a line of the statement says. */
export async function bookMovement(ctx: Context, purposeNamed: PurposeNamed, movement: Movement) {
  if (movement.type === 'transfer') {
    await settleLeg(ctx, purposeNamed, movement.reference, movement.status);
    return;
  }
  const status = movement.type === 'inflow' ? movement.status : 'succeeded';
  if (status === 'pending') return;
  await bookPartnerMovement(ctx, movement, status);
  if (status === 'reversed') await settleLeg(ctx, purposeNamed, referenceOf(movement), status);
}
