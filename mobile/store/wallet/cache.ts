import type { Payment } from '@zagaye/contract';
import { insertItem, itemsOf, replaceItem } from '../pages';
import type { AppThunk } from '../types';
import { ALL_PAYMENTS_TAG, BALANCE_TAG, FILTERED_PAYMENTS_TAG, walletApi } from './api';

const { endpoints, util } = walletApi;

const STATE_RANK: Record<Payment['state'], number> = {
  processing: 0,
  succeeded: 1,
  failed: 1,
  reversed: 2,
};

const supersedes = (payment: Payment, cached: Payment | undefined) =>
  !cached || STATE_RANK[payment.state] > STATE_RANK[cached.state];

/** The Wallet tab keeps the unfiltered list mounted, and a refetch would load every page of it. */
const updateHistory =
  (payment: Payment): AppThunk =>
  (dispatch, getState) => {
    const { data, isSuccess } = endpoints.listPayments.select({})(getState());
    // A reply in flight may predate the payment, and would overwrite a patch.
    if (!isSuccess) {
      dispatch(util.invalidateTags([ALL_PAYMENTS_TAG]));
      return;
    }
    if (
      !supersedes(
        payment,
        itemsOf(data).find(({ id }) => id === payment.id),
      )
    )
      return;
    dispatch(
      util.updateQueryData('listPayments', {}, (list) => {
        if (!replaceItem(list, payment)) insertItem(list, payment);
      }),
    );
  };

/** Caches a payment from a reply or an event. They can arrive in any order. */
export const cachePayment =
  (payment: Payment): AppThunk =>
  (dispatch, getState) => {
    dispatch(updateHistory(payment));
    const arg = { id: payment.id };
    if (!supersedes(payment, endpoints.getPayment.select(arg)(getState()).data)) return;
    dispatch(util.upsertQueryEntries([{ endpointName: 'getPayment', arg, value: payment }]));
    dispatch(util.invalidateTags([BALANCE_TAG, FILTERED_PAYMENTS_TAG]));
  };
