import { itemsOf } from '../pages';
import type { StoreArea } from '../types';
import { ordersApi } from './api';
import { lastAddressSlice } from './last-address';
import { cacheOrders, orderChanged } from './live';

const { getOrder, listOrders, countOrders, getSalesSummary } = ordersApi.endpoints;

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
  },
};
