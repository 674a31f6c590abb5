import { type PaymentRecipient, type Quote, splitAtCap } from '@zagaye/contract';
import type { Context } from '../platform/context';
import { findPayerObstacle, requireWallet, sumSentTodayKobo } from './payer';
import { debitOf, netOf } from './present';
import type { PayablePurpose } from './purpose';
import { findReceiver, tellReceiverAndRethrow } from './receiver';

export type AnyPayable = PayablePurpose<PaymentRecipient, unknown, object>;

export interface Asking<Recipient = object> {
  payerId: string;
  recipient: Recipient;
  amountKobo?: number;
}

/** The same request, with its recipient as the purpose stores it. */
export async function resolveRecipient<Request extends Asking>(
  ctx: Context,
  purpose: AnyPayable,
  request: Request,
) {
  const recipient: PaymentRecipient =
    (await purpose.resolve?.(ctx, request.payerId, request.recipient)) ?? request.recipient;
  return { ...request, recipient };
}

export async function readTerms(
  ctx: Context,
  purpose: AnyPayable,
  { payerId, recipient, amountKobo }: Asking<PaymentRecipient>,
  lock: boolean,
) {
  const subject = await purpose.load(ctx, recipient, lock, payerId);
  const terms = await purpose.quote(ctx, { payerId, recipient, subject, amountKobo });
  return { subject, terms, receiver: await findReceiver(ctx, terms) };
}

/** Prices a payment. It never looks at the receiver's cap, which would reveal a balance. */
export async function quote(ctx: Context, purpose: AnyPayable, asking: Asking): Promise<Quote> {
  const payer = await requireWallet(ctx, asking.payerId);
  const request = await resolveRecipient(ctx, purpose, asking);
  const { terms, receiver } = await readTerms(ctx, purpose, request, false).catch((error) =>
    tellReceiverAndRethrow(ctx, error),
  );
  const sentTodayKobo = await sumSentTodayKobo(ctx, payer.userId);
  return {
    amountKobo: terms.amountKobo,
    feeKobo: terms.feeKobo,
    totalKobo: debitOf(terms),
    netKobo: netOf(terms),
    recipientName: receiver.name,
    toLabel: receiver.label,
    description: terms.description,
    detail: terms.detail ?? null,
    balanceAfterKobo: splitAtCap(payer.balanceKobo + payer.heldKobo - debitOf(terms), payer.tier)
      .balanceKobo,
    obstacle: findPayerObstacle(ctx, payer, sentTodayKobo, terms)?.body ?? null,
  };
}
