import { routes } from '@zagaye/contract';
import { api } from '../api';
import { mutation, pagedQuery, query } from '../endpoints';

export const walletApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWallet: query(build, routes.getWallet, { providesTags: ['Wallet'] }),
    listPayments: pagedQuery(build, routes.listPayments, { providesTags: ['Wallet'] }),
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
