import type { Payment } from '@zagaye/contract';
import type { AppThunk } from '../types';
import { walletApi } from './api';

const STAGE: Record<Payment['state'], number> = {
  processing: 0,
  succeeded: 1,
  failed: 1,
  reversed: 2,
};

/** Takes in a payment from a reply or an event. They can cross, so it never goes back a stage. */
export const paymentHeard =
  (payment: Payment): AppThunk =>
  (dispatch, getState) => {
    const arg = { id: payment.id };
    const known = walletApi.endpoints.getPayment.select(arg)(getState()).data;
    if (known && STAGE[known.state] >= STAGE[payment.state]) return;
    dispatch(
      walletApi.util.upsertQueryEntries([{ endpointName: 'getPayment', arg, value: payment }]),
    );
    dispatch(walletApi.util.invalidateTags(['Wallet']));
  };
