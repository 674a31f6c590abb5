import type { Screens, Tab } from '@/navigation/types';
import type { WalletParams } from './params';

export const walletScreens: Screens<WalletParams> = {
  PaymentConfirm: () => null,
  Receipt: () => null,
  Send: () => null,
  AddMoney: () => null,
  Withdraw: () => null,
  Transactions: () => null,
};

export const walletTab: Tab<'Wallet'> = { screen: () => null };
