import type { Person, QuoteRequest } from '@zagaye/contract';

export type WalletParams = {
  PaymentConfirm: { request: QuoteRequest; note?: string };
  Receipt: { paymentId: string };
  Send: { person?: Person } | undefined;
  AddMoney: { shortfallKobo?: number } | undefined;
  Withdraw: undefined;
  Transactions: undefined;
};
