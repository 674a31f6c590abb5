import type { Bid, Message, Order, Payment, PaymentRecipient } from '@zagaye/contract';
import { type Counts, incrementCount } from './counts';

/** A run fails unless each of these succeeds at least once. */
const OPERATION_KINDS = [
  'transfer',
  'transfer near a limit',
  'transfer near a cap',
  'withdrawal',
  'duplicate payment',
  'inflow',
  'charge',
  'reversal',
  'place order',
  'pay order',
  'cancel order',
  'ship order',
  'confirm order',
  'refund order',
  'room fee',
  'leave room',
  'start auction',
  'bid',
  'pay auction',
  'create circle',
  'accept circle',
  'contribution',
  'release early',
  'cancel circle',
  'message',
] as const;

export type OperationKind = (typeof OPERATION_KINDS)[number];

export interface PaymentAttempt {
  payerId: string;
  /** Undefined when the money goes to a pot or another bank. */
  receiverId?: string;
  purpose: Payment['purpose'];
  recipient: PaymentRecipient;
  amountKobo: number;
  acknowledgements: Payment[];
  /** A request without a response may still commit after a retry has been refused. */
  hasUnansweredRequest: boolean;
}

/** The clients' record of their requests and responses. Nothing in it comes from the database. */
export function createJournal() {
  const outcomes = new Map(OPERATION_KINDS.map((kind) => [kind, new Map() as Counts]));
  const journal = {
    operationCount: 0,
    outcomes,
    serverFaults: new Map() as Counts,
    bankFaults: new Map() as Counts,
    /** By cause. */
    retries: new Map() as Counts,
    /** By idempotency key. */
    payments: new Map<string, PaymentAttempt>(),
    /** The expected balance change of each inflow and charge, by bank reference. */
    postings: new Map<string, { accountRef: string; kobo: number }>(),
    messages: [] as Message[],
    items: [] as { id: string; initialStock: number }[],
    orders: [] as Order[],
    bids: [] as Bid[],
    circles: [] as { id: string; organiserId: string }[],
    /** `outcome` is 'succeeded', another payment state or an error code. */
    recordOutcome(kind: OperationKind, outcome: string) {
      incrementCount(outcomes.get(kind)!, outcome);
      journal.operationCount++;
    },
    listUncoveredKinds: () =>
      OPERATION_KINDS.filter((kind) => !outcomes.get(kind)!.has('succeeded')),
  };
  return journal;
}
