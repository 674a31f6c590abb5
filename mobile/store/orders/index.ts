import { itemsOf } from '../pages';
import type { StoreArea } from '../types';
import { walletApi } from '../wallet/api';
import { ordersApi } from './api';
import { lastAddressSlice } from './last-address';
import { cacheOrders, orderChanged } from './live';

const { getOrder, listOrders, countOrders, getSalesSummary } = ordersApi.endpoints;

const EVENT_WAIT_MS = 2_000;

const REPLY_WITH_THE_ORDER = [
  'placeOrder',
  'chooseDelivery',
  'priceDelivery',
  'shipOrder',
  'confirmOrder',
  'cancelOrder',
  'askRefund',
  'declineRefund',
] as const;

export const ordersStore: StoreArea = {
  savedQueries: [getOrder, listOrders, countOrders, getSalesSummary],
  persistedSlices: [lastAddressSlice],
  listen({ onEvent, startListening }) {
    onEvent('order:update', (order, { dispatch }) => dispatch(orderChanged(order)));
    for (const name of REPLY_WITH_THE_ORDER) {
      startListening({
        matcher: ordersApi.endpoints[name].matchFulfilled,
        effect: ({ payload }, { dispatch }) => dispatch(orderChanged(payload)),
      });
    }
    startListening({
      matcher: listOrders.matchFulfilled,
      effect({ meta }, { dispatch, getState }) {
        const { data } = listOrders.select(meta.arg.originalArgs)(getState());
        dispatch(cacheOrders(itemsOf(data)));
      },
    });
    // A socket can die silently, and a buyer who has paid must never go back to "Awaiting payment".
    startListening({
      matcher: walletApi.endpoints.pay.matchFulfilled,
      async effect({ payload: payment }, { dispatch, getState, delay }) {
        const id = payment.recipient.orderId;
        if (!id) return;
        await delay(EVENT_WAIT_MS);
        if (getOrder.select({ id })(getState()).data?.state !== 'pending') return;
        dispatch(ordersApi.util.invalidateTags([{ type: 'Order', id }, 'Orders']));
      },
    });
  },
};
