import type { Bid, Message, Order, Payment, PaymentRecipient } from '@zagaye/contract';

/** A run fails unless each of these succeeds at least once. */
const KINDS = [
  'transfer',
  'transfer near a limit',
  'transfer near a cap',
  'withdrawal',
  'double tap',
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

export type Kind = (typeof KINDS)[number];

export interface PaymentTry {
  payerId: string;
  /** The user who should get the money. Missing for a pot or another bank. */
  receiverId?: string;
  purpose: Payment['purpose'];
  recipient: PaymentRecipient;
  amountKobo: number;
  acknowledged: Payment[];
  /** A request went unanswered, so a later refusal doesn't prove that nothing was paid. */
  unsure: boolean;
}

/** What the clients did and were told. Nothing in it is read from the server's tables. */
export function createJournal() {
  const outcomes = new Map(KINDS.map((kind) => [kind, new Map<string, number>()]));
  const journal = {
    operations: 0,
    outcomes,
    /** By idempotency key. */
    payments: new Map<string, PaymentTry>(),
    /** Inflows and charges, by the bank's reference: which account should bear how much. */
    postings: new Map<string, { accountRef: string; kobo: number }>(),
    messages: [] as Message[],
    orders: [] as Order[],
    bids: [] as Bid[],
    circles: [] as { id: string; organiserId: string }[],
    count(kind: Kind, outcome: string) {
      const counts = outcomes.get(kind)!;
      counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
      journal.operations++;
    },
    neverSucceeded: () => KINDS.filter((kind) => !outcomes.get(kind)!.has('succeeded')),
  };
  return journal;
}

export type Journal = ReturnType<typeof createJournal>;
