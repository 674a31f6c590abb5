import { awaitsRefundAnswer, type Order, type OrderQuery, type OrderRole } from '@zagaye/contract';
import type { Pages } from '../endpoints';
import { insertItem, itemsOf, replaceItem } from '../pages';
import { selectUser } from '../session';
import type { AppThunk } from '../types';
import { ordersApi } from './api';

const { endpoints, util } = ordersApi;

/** Lets each order's card and screen draw without a request of their own. */
export const cacheOrders = (orders: Order[]) =>
  util.upsertQueryEntries(
    orders.map((order) => ({ endpointName: 'getOrder', arg: { id: order.id }, value: order })),
  );

/** Inserts, replaces or removes `order`, so that `list` matches what a refetch would return. */
function updateOrderList(list: Pages<Order>, { state, search }: Partial<OrderQuery>, order: Order) {
  const listed = itemsOf(list).find(({ id }) => id === order.id);
  if (listed && listed.version > order.version) return;

  const belongs =
    state === 'refund_asked' ? awaitsRefundAnswer(order) : !state || state === order.state;
  if (!belongs) {
    if (listed)
      for (const page of list.pages) page.items = page.items.filter(({ id }) => id !== order.id);
    return;
  }
  // Only the server knows what a search matches.
  if (!replaceItem(list, order) && !search) insertItem(list, order);
}

/** Brings everything that shows an order up to date, from an event or a reply. */
export const orderChanged =
  (order: Order): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const held = endpoints.getOrder.select({ id: order.id })(state).data;
    const latest = held && held.version > order.version ? held : order;
    const role: OrderRole = selectUser(state)?.id === order.sellerId ? 'selling' : 'buying';
    dispatch(cacheOrders([latest]));

    for (const filter of util.selectCachedArgsForQuery(state, 'listOrders')) {
      if (!filter || filter.role !== role) continue;
      dispatch(
        util.updateQueryData('listOrders', filter, (list) => updateOrderList(list, filter, latest)),
      );
      // A reply already on its way may be older than this change.
      if (endpoints.listOrders.select(filter)(state).isLoading) {
        dispatch(util.invalidateTags(['Orders']));
      }
    }

    if (role === 'selling' && !order.processing) {
      dispatch(util.invalidateTags(order.paymentId ? ['OrderCounts', 'Takings'] : ['OrderCounts']));
    }
  };
