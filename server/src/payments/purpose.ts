import type { PaymentPurpose, PaymentRecipient } from '@zagaye/contract';
import type { Area } from '../platform/area';
import type { Context, Tx } from '../platform/context';
import type { PaymentRow } from './tables';

/** What a purpose asks the engine to move. */
export interface Terms {
  amountKobo: number;
  /** Borne by the receiver and paid to the platform. In a refund the platform gives it back. */
  feeKobo: number;
  /** A user's wallet, or a ledger account: a pot, or `OUTSIDE` for the recipient's bank account. */
  to: { userId: string } | { accountId: string; name: string };
  /** The receiver as the payer knows them. A user's display name if left out. */
  toLabel?: string;
  /** The payer as the receiver knows them. Their display name if left out. */
  fromLabel?: string;
  /** Such as "Order #148". */
  description: string;
  /** Shown beside the receiver's name on Payment Confirm. */
  detail?: string;
  conversationId?: string;
  /** Names the thing paid for, such as `order:<id>`. It has at most one live payment. */
  slot?: string;
  /** The payment being given back. A refund is outside the sending limits and the balance cap. */
  refundOf?: string;
}

/**
 * One reason for money to move. `Subject` is its own record, such as an order. Each step runs at
 * most once a payment, in the engine's transaction, with the subject and the wallets locked.
 */
export interface Purpose<Recipient extends PaymentRecipient = PaymentRecipient, Subject = unknown> {
  /** Stored with each payment, so it can never change. Clients ask for a payable purpose by it. */
  name: string;
  shownAs: PaymentPurpose;
  /** Reads the subject; with `lock`, `for('no key update')`. It is the first lock taken. */
  load(ctx: Context, recipient: Recipient, lock: boolean, payerId: string | null): Promise<Subject>;
  /** The money arrived. */
  settle?(tx: Tx, payment: PaymentRow, subject: Subject): Promise<void>;
  /** No money moved: give back what `reserve` took. */
  release?(tx: Tx, payment: PaymentRow, subject: Subject): Promise<void>;
  /** The partner took a success back: undo `settle`. */
  reverse?(tx: Tx, payment: PaymentRow, subject: Subject): Promise<void>;
  /** The partner refused a payment that the server started. It will be tried again; this can repeat. */
  delay?(tx: Tx, payment: PaymentRow, subject: Subject): Promise<void>;
}

/** A purpose that a user pays for, with a PIN. */
export interface PayablePurpose<
  Recipient extends PaymentRecipient = PaymentRecipient,
  Subject = unknown,
  Asked extends object = Recipient,
> extends Purpose<Recipient, Subject> {
  /** True if the receiver is never a wallet, so that the payer's can be locked before the quote. */
  paysIntoPot?: boolean;
  /** The id of the subject, if many users pay it at once. Their transactions then queue by it. */
  getQueueKey?(recipient: Recipient): string;
  /** Turns what the client named into what is stored. No transaction is open: it may call out. */
  resolve?(ctx: Context, payerId: string, asked: Asked): Promise<Recipient>;
  /** The terms as they stand now, or a refusal. It changes nothing. */
  quote(
    ctx: Context,
    request: { payerId: string; recipient: Recipient; subject: Subject; amountKobo?: number },
  ): Promise<Terms>;
  /** Takes what the payment needs (stock, a cell) and shows it as processing, or refuses. */
  reserve?(tx: Tx, payment: PaymentRow, subject: Subject): Promise<void>;
}

export interface PayingArea extends Area {
  purposes?: Purpose[];
}
