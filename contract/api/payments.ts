import { z } from 'zod';
import { ApiError } from './errors';
import { byId, id, instant, kobo, note, pageOf, PageQuery, phone, pin } from './fields';
import type { Routes } from './route';

export const PaymentPurpose = z.enum([
  'transfer',
  'order',
  'room_fee',
  'ajo_contribution',
  'ajo_payout',
  'funding',
  'withdrawal',
  'refund',
  'charge',
]);
export type PaymentPurpose = z.infer<typeof PaymentPurpose>;

/** What a payment is about. The fields that are set depend on its purpose. */
const Recipient = z
  .object({
    userId: id,
    orderId: id,
    roomId: id,
    circleId: id,
    round: z.int(),
    bankCode: z.string(),
    bankName: z.string(),
    accountNumber: z.string(),
    accountName: z.string(),
  })
  .partial();
export type PaymentRecipient = z.infer<typeof Recipient>;

export const Payment = z
  .object({
    id,
    fromUserId: id.nullable().describe('Null for money from a bank or a pot.'),
    toUserId: id.nullable().describe('Null for money to a bank or a pot.'),
    purpose: PaymentPurpose,
    amountKobo: kobo,
    feeKobo: kobo,
    debitKobo: kobo.describe('What leaves the payer: the amount, less the fee in a refund.'),
    netKobo: kobo.describe('What reaches the receiver: the amount less the fee, all of a refund.'),
    state: z.enum(['processing', 'succeeded', 'failed', 'reversed']),
    providerRef: z.string(),
    idempotencyKey: z.string(),
    recipient: Recipient,
    conversationId: id.nullable().describe('The chat that shows it.'),
    fromLabel: z.string().describe('The payer as the receiver knows them.'),
    toLabel: z.string().describe('The receiver as the payer knows them.'),
    senderName: z.string().describe('The legal name on the paying account.'),
    recipientName: z.string().describe('The legal name on the receiving account.'),
    description: z.string().describe('What it was for, such as "Order #148".'),
    note: z.string().nullable(),
    createdAt: instant,
    settledAt: instant.nullable(),
    reversedAt: instant.nullable(),
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof Payment>;

export const Quote = z
  .object({
    amountKobo: kobo,
    feeKobo: kobo,
    totalKobo: kobo.describe('What the payer pays.'),
    netKobo: kobo.describe('What the receiver gets.'),
    recipientName: z.string().describe('The verified legal name.'),
    toLabel: z.string(),
    description: z.string(),
    detail: z
      .string()
      .nullable()
      .describe('A fact to help decide, such as "132 orders completed".'),
    balanceAfterKobo: kobo,
    obstacle: ApiError.nullable().describe(
      "The refusal that the payer's own limits or balance would bring.",
    ),
  })
  .meta({ id: 'Quote' });
export type Quote = z.infer<typeof Quote>;

export const Wallet = z
  .object({
    userId: id,
    status: z.enum(['none', 'pending', 'open', 'frozen']),
    providerAccountRef: z.string().nullable(),
    accountNumber: z.string().nullable(),
    accountName: z.string().nullable(),
    bankName: z.string().nullable(),
    balanceKobo: kobo.describe('What can be spent.'),
    heldKobo: kobo.describe('Money above the balance cap.'),
    owedKobo: kobo.describe(
      'A bank debit that the wallet could not cover. The next credit repays it.',
    ),
    tier: z.literal([0, 1, 2]),
    limits: z.object({
      perPaymentKobo: kobo,
      dailyKobo: kobo,
      leftTodayKobo: kobo,
      balanceCapKobo: kobo.nullable(),
    }),
    asOf: instant,
  })
  .meta({ id: 'Wallet' });
export type Wallet = z.infer<typeof Wallet>;

export const Bank = z.object({ code: z.string(), name: z.string() }).meta({ id: 'Bank' });
export type Bank = z.infer<typeof Bank>;

export const BankAccount = z.object({
  bankCode: z.string('Choose a bank').regex(/^\d{3,6}$/, 'Choose a bank'),
  accountNumber: z
    .string('An account number has 10 digits')
    .overwrite((typed) => typed.replace(/[\s\u200b-\u200f\u202a-\u202e-]/g, ''))
    .regex(/^\d{10}$/, 'An account number has 10 digits'),
});
export type BankAccount = z.infer<typeof BankAccount>;

const amountKobo = z
  .int('Enter the amount in whole kobo')
  .positive('The amount must be more than ₦0');

const UserOrPhone = z
  .object({ userId: id.optional(), phone: phone.optional() })
  .refine((given) => !given.userId !== !given.phone, 'Choose one person to send to');

const byPurpose = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.discriminatedUnion('purpose', [
    z.object({ ...shape, purpose: z.literal('transfer'), recipient: UserOrPhone }),
    z.object({ ...shape, purpose: z.literal('order'), recipient: z.object({ orderId: id }) }),
    z.object({ ...shape, purpose: z.literal('room_fee'), recipient: z.object({ roomId: id }) }),
    z.object({
      ...shape,
      purpose: z.literal('ajo_contribution'),
      recipient: z.object({ circleId: id, round: z.int32().positive() }),
    }),
    z.object({ ...shape, purpose: z.literal('withdrawal'), recipient: BankAccount }),
  ]);

export const QuoteRequest = byPurpose({ amountKobo: amountKobo.optional() });
export type QuoteRequest = z.input<typeof QuoteRequest>;

export const PaymentRequest = byPurpose({
  amountKobo,
  pin,
  idempotencyKey: id,
  note: note.optional(),
});
export type PaymentRequest = z.input<typeof PaymentRequest>;

const Purposes = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(PaymentPurpose))
  .describe('One purpose, or several with commas between.');

export const paymentRoutes = {
  getWallet: { method: 'GET', path: '/wallet', summary: 'Read my wallet', reply: Wallet },
  quotePayment: {
    method: 'POST',
    path: '/payments/quote',
    summary: 'Price a payment',
    input: QuoteRequest,
    reply: Quote,
  },
  pay: {
    method: 'POST',
    path: '/payments',
    summary: 'Pay; a repeated key returns the first Payment',
    input: PaymentRequest,
    reply: Payment,
  },
  listPayments: {
    method: 'GET',
    path: '/payments',
    summary: 'List payments that I sent or received',
    input: PageQuery.extend({ purpose: Purposes.optional(), idempotencyKey: id.optional() }),
    reply: pageOf(Payment),
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'Read a payment',
    params: byId,
    reply: Payment,
  },
  listBanks: {
    method: 'GET',
    path: '/banks',
    summary: 'List the banks to withdraw to',
    reply: pageOf(Bank),
  },
} as const satisfies Routes;

export interface PaymentEvents {
  'payment:update': (payment: Payment) => void;
}
