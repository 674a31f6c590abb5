import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, socketConnected } from '../connection';
import { prefillFromList } from '../prefill';
import type { StoreArea } from '../types';
import { walletApi } from './api';
import { attemptsSlice } from './attempts';
import { balanceVisibilitySlice } from './balance-visibility';
import { cachePayment } from './cache';
import { lookUpAttempts } from './paying';

export {
  useGetPaymentQuery,
  useGetWalletQuery,
  useListBanksQuery,
  useListPaymentsInfiniteQuery,
  useQuotePaymentQuery,
} from './api';
export { attemptClosed, attemptSaved, selectAttempts } from './attempts';
export { balanceToggled, selectBalanceHidden } from './balance-visibility';
export { lookUpAttempts, sendPayment } from './paying';

const { getWallet, listPayments, getPayment, listBanks } = walletApi.endpoints;

export const walletStore: StoreArea = {
  savedQueries: [getWallet, listPayments, getPayment, listBanks],
  persistedSlices: [attemptsSlice, balanceVisibilitySlice],
  listen({ onEvent, startListening }) {
    prefillFromList(startListening, getPayment, listPayments);
    onEvent('payment:update', (payment, { dispatch }) => dispatch(cachePayment(payment)));
    startListening({
      matcher: isAnyOf(socketConnected, appForegrounded),
      effect: (_, { dispatch }) => dispatch(lookUpAttempts()),
    });
  },
};
