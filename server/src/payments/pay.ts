import { createHash } from 'node:crypto';
import { and, eq, isNotNull, notExists, sql } from 'drizzle-orm';
import { checkPin } from '../accounts/pin';
import type { Context } from '../platform/context';
import { statement, transaction, violatesUnique } from '../platform/database';
import { createKeyedQueue } from '../platform/keyed-queue';
import { createLookup } from '../platform/lookup';
import { Refusal } from '../platform/refusal';
import { wake } from '../platform/sweeps';
import { wallets } from '../wallets/tables';
import { claim } from './claim';
import { SEND_LEGS } from './legs';
import { requireWallet } from './payer';
import { announce, scopeKey } from './present';
import { type AnyPayable, type Asking, resolveRecipient } from './quote';
import { tellReceiverAndRethrow } from './receiver';
import { sendLeg } from './send';
import { settleLeg } from './settle';
import { type PaymentRow, payments } from './tables';

export const BANK_IS_DOWN =
  "The bank isn't answering right now. Nothing was taken. Try again soon.";

interface PayRequest extends Asking {
  pin: string;
  idempotencyKey: string;
  note?: string;
}

const hasScopedKey = eq(payments.scopedKey, sql.placeholder('scopedKey'));

const selectByKey = statement((db) => db.select().from(payments).where(hasScopedKey));

/** Returns a row in the usual case: the payer's wallet is open, and `scopedKey` is new. */
const selectPayerOfNewPayment = createLookup((db) =>
  db
    .select({ userId: wallets.userId })
    .from(wallets)
    .where(
      and(
        eq(wallets.userId, sql.placeholder('payerId')),
        isNotNull(wallets.accountNumber),
        notExists(db.select().from(payments).where(hasScopedKey)),
      ),
    ),
);

// Waiting here for a busy subject, and not on its row lock, leaves the pool to other requests.
const claimQueue = createKeyedQueue();
const settlementQueue = createKeyedQueue();

const runQueued = <Result>(
  queue: typeof claimQueue,
  key: string | undefined,
  runTask: () => Promise<Result>,
) => (key === undefined ? runTask() : queue(key, runTask));

function identify(
  purpose: AnyPayable,
  { payerId, idempotencyKey, recipient, amountKobo, note }: PayRequest,
) {
  const details = JSON.stringify([purpose.name, recipient, amountKobo, note || null]);
  return {
    scopedKey: scopeKey(payerId, idempotencyKey),
    fingerprint: createHash('sha256').update(details).digest('base64url'),
  };
}

async function findEarlier(ctx: Context, identity: ReturnType<typeof identify>) {
  const [earlier] = await selectByKey(ctx, identity);
  if (earlier && earlier.fingerprint !== identity.fingerprint) {
    throw new Refusal(
      'key_reused',
      'This request was already used for another payment. Start again.',
    );
  }
  return earlier;
}

/**
 * Carries a user's payment through: check, claim, call the partner, settle. Whatever stops it
 * after the claim, recovery finishes it from its rows.
 */
export async function pay(
  ctx: Context,
  purpose: AnyPayable,
  request: PayRequest,
): Promise<PaymentRow> {
  const identity = identify(purpose, request);
  const [payer] = await selectPayerOfNewPayment(ctx, { payerId: request.payerId, ...identity });
  if (!payer) {
    const earlier = await findEarlier(ctx, identity);
    if (earlier) return earlier;
    await requireWallet(ctx, request.payerId);
  }

  let claimed;
  try {
    await checkPin(ctx, request.payerId, request.pin, request.idempotencyKey);
    if (!(await ctx.partner.isAvailable())) throw new Refusal('service_unavailable', BANK_IS_DOWN);
    const resolved = await resolveRecipient(ctx, purpose, { ...request, ...identity });
    claimed = await runQueued(claimQueue, purpose.getQueueKey?.(resolved.recipient), () =>
      transaction(ctx, (tx) => claim(tx, purpose, resolved)),
    );
  } catch (error) {
    // A twin request may have claimed the key meanwhile, and caused this very refusal.
    const twin = await findEarlier(ctx, identity);
    if (twin) return twin;
    if (violatesUnique(error, 'one_live_payment'))
      throw new Refusal('already_paid', 'This has already been paid for.');
    return tellReceiverAndRethrow(ctx, error);
  }

  const { payment, main } = claimed;
  const status = await sendLeg(ctx, main, payment);
  const settled = await runQueued(settlementQueue, purpose.getQueueKey?.(payment.recipient), () =>
    settleLeg(ctx, () => purpose, main.reference, status),
  );
  if (settled) return settled;

  wake(ctx, SEND_LEGS, main.nextTryAt);
  // Read again: its webhook may have settled it while the call hung.
  const latest = (await findEarlier(ctx, identity))!;
  if (latest.state === 'processing') announce(ctx, latest);
  return latest;
}
