import { routes } from '@zagaye/contract';
import { api } from '../api';
import { mutation, pagedQuery, query } from '../endpoints';

export const BALANCE_TAG = { type: 'Wallet', id: 'balance' } as const;
export const ALL_PAYMENTS_TAG = { type: 'Wallet', id: 'allPayments' } as const;
export const FILTERED_PAYMENTS_TAG = { type: 'Wallet', id: 'filteredPayments' } as const;

export const walletApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWallet: query(build, routes.getWallet, { providesTags: [BALANCE_TAG] }),
    listPayments: pagedQuery(build, routes.listPayments, {
      providesTags: (_pages, _error, filter) => [
        filter?.purpose ? FILTERED_PAYMENTS_TAG : ALL_PAYMENTS_TAG,
      ],
    }),
    getPayment: query(build, routes.getPayment),
    listBanks: query(build, routes.listBanks),
    // An old price must never be shown as the one to confirm.
    quotePayment: query(build, routes.quotePayment, { keepUnusedDataFor: 0 }),
    pay: mutation(build, routes.pay),
  }),
});

export const {
  useGetWalletQuery,
  useListPaymentsInfiniteQuery,
  useGetPaymentQuery,
  useListBanksQuery,
  useQuotePaymentQuery,
} = walletApi;
