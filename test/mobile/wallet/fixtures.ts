import { randomUUID } from 'node:crypto';
import { naira, type Payment, type Quote, type Wallet } from '@zagaye/contract';

const CREATED_AT = '2027-01-04T09:00:00.000Z';
const RECIPIENT_ID = randomUUID();

export const TRANSFER_REQUEST = {
  purpose: 'transfer',
  recipient: { userId: RECIPIENT_ID },
  amountKobo: naira(2_500),
} as const;

export const buildWallet = (overrides: Partial<Wallet> = {}): Wallet => ({
  userId: randomUUID(),
  status: 'open',
  providerAccountRef: 'account-1',
  accountNumber: '9012345678',
  accountName: 'ADA OBI',
  bankName: 'Partner Bank',
  balanceKobo: naira(10_000),
  heldKobo: 0,
  owedKobo: 0,
  tier: 1,
  limits: {
    perPaymentKobo: naira(50_000),
    dailyKobo: naira(300_000),
    leftTodayKobo: naira(300_000),
    balanceCapKobo: naira(300_000),
  },
  asOf: CREATED_AT,
  ...overrides,
});

export const buildQuote = (overrides: Partial<Quote> = {}): Quote => ({
  amountKobo: TRANSFER_REQUEST.amountKobo,
  feeKobo: 0,
  totalKobo: TRANSFER_REQUEST.amountKobo,
  netKobo: TRANSFER_REQUEST.amountKobo,
  recipientName: 'BOLANLE COLE',
  toLabel: 'Bola',
  description: 'Transfer',
  detail: null,
  balanceAfterKobo: naira(7_500),
  obstacle: null,
  ...overrides,
});

export const buildTransfer = (fromUserId: string, overrides: Partial<Payment> = {}): Payment => ({
  ...TRANSFER_REQUEST,
  id: randomUUID(),
  fromUserId,
  toUserId: RECIPIENT_ID,
  feeKobo: 0,
  debitKobo: TRANSFER_REQUEST.amountKobo,
  netKobo: TRANSFER_REQUEST.amountKobo,
  state: 'succeeded',
  providerRef: 'abcd1234abcd1234',
  idempotencyKey: randomUUID(),
  conversationId: null,
  fromLabel: 'Ada Obi',
  toLabel: 'Bola',
  senderName: 'ADA OBI',
  recipientName: 'BOLANLE COLE',
  description: 'Transfer',
  note: null,
  createdAt: CREATED_AT,
  settledAt: CREATED_AT,
  reversedAt: null,
  ...overrides,
});
