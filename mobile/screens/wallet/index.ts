import type { Screens, Tab } from '@/navigation/types';
import { AddMoneyScreen } from './AddMoneyScreen';
import type { WalletParams } from './params';
import { PaymentConfirmScreen } from './PaymentConfirmScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { SendScreen } from './SendScreen';
import { TransactionsScreen } from './TransactionsScreen';
import { WalletScreen } from './WalletScreen';
import { WithdrawScreen } from './WithdrawScreen';

export const walletScreens: Screens<WalletParams> = {
  PaymentConfirm: PaymentConfirmScreen,
  Receipt: ReceiptScreen,
  Send: SendScreen,
  AddMoney: AddMoneyScreen,
  Withdraw: WithdrawScreen,
  Transactions: TransactionsScreen,
};

export const walletTab: Tab<'Wallet'> = { screen: WalletScreen };
