import type { IncomingHttpHeaders } from 'node:http';
import type { Bank, BankAccount } from '@zagaye/contract';
import type { IdentityVerdict } from './identity';

/** A time-out, a 5xx, a 429, a duplicate reference and any unlisted answer are all `unknown`. */
export type TransferStatus = 'succeeded' | 'pending' | 'failed' | 'reversed' | 'unknown';

export interface TransferOrder {
  /** 16 to 30 lower-case letters and digits. The partner carries out a reference at most once. */
  reference: string;
  fromAccountRef: string;
  to: { accountRef: string } | BankAccount;
  amountKobo: number;
  narration: string;
}

export type AccountOpening =
  | { status: 'open'; accountRef: string; accountNumber: string; bankName: string }
  | { status: 'pending' };

/** Money that moved at the partner, told by a webhook or a line of the statement. */
export type Movement =
  | { type: 'transfer'; reference: string; status: TransferStatus }
  /** From another bank. The account gains `amountKobo - feeKobo`. */
  | {
      type: 'inflow';
      id: string;
      status: 'pending' | 'succeeded' | 'reversed';
      accountRef: string;
      amountKobo: number;
      feeKobo: number;
      senderName: string;
    }
  /** A debit that the partner made by itself, such as stamp duty. */
  | { type: 'charge'; id: string; accountRef: string; amountKobo: number; description: string };

/** A line that the adapter can't read is handed on as it came, and never fails its page. */
export type StatementLine = Movement | { type: 'unreadable'; given: unknown };

export type PartnerEvent =
  | Movement
  | { type: 'account'; reference: string; opening: AccountOpening }
  | { type: 'identity'; reference: string; verdict: IdentityVerdict };

/**
 * The licensed institution that holds the money. Every call ends within 8 seconds. The two
 * transfer calls never reject; the others reject when they get no clear answer.
 */
export interface Partner {
  /** The account that collects service fees. */
  readonly platformAccountRef: string;

  /** False while the partner is known to be down. It costs nothing while calls succeed. */
  isAvailable(): Promise<boolean>;

  /** A repeated reference returns the same account. Without `personRef` it is the platform's: a pot. */
  openAccount(request: {
    reference: string;
    name: string;
    personRef?: string;
  }): Promise<AccountOpening>;

  transfer(order: TransferOrder): Promise<TransferStatus>;
  findTransfer(reference: string): Promise<TransferStatus | 'not_found'>;

  listBanks(): Promise<Bank[]>;
  /** The name on an account at another bank, or null if there is no such account. */
  findAccountName(account: BankAccount): Promise<string | null>;

  /**
   * Settled movements on all our accounts, oldest first. No line ever appears behind a cursor
   * already given. An empty page is the end.
   */
  readStatement(cursor: string | null): Promise<{ lines: StatementLine[]; cursor: string | null }>;
  /** Kobo by account, for up to 500 accounts. A forced debit can leave one below zero. */
  readBalances(accountRefs: string[]): Promise<Record<string, number>>;

  /** The event in a webhook, or null unless the partner signed exactly these bytes. */
  readWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): PartnerEvent | null;
}
