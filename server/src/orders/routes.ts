import { routes } from '@zagaye/contract';
import type { PayingArea } from '../payments/purpose';
import { endpoint } from '../platform/endpoint';
import {
  askRefund,
  cancelOrder,
  chooseDelivery,
  confirmOrder,
  declineRefund,
  priceDelivery,
  shipOrder,
} from './actions';
import { auditOrders } from './audit';
import { orderDeadlines, readOrder } from './deadlines';
import { forgetOrdersOf, orderBlockers } from './deletion';
import { countOrders, listOrders } from './list';
import type { OrderListener } from './listener';
import { orderPayment } from './payment';
import { placeOrder } from './place';
import { presentOrder } from './record';
import { orderRefund } from './refund';

export const ordersArea = (listener: OrderListener): PayingArea => ({
  endpoints: [
    endpoint(routes.placeOrder, (ctx, { userId, input }) =>
      placeOrder(ctx, userId, input).then(presentOrder),
    ),
    endpoint(routes.listOrders, (ctx, { userId, input }) => listOrders(ctx, userId, input)),
    endpoint(routes.countOrders, (ctx, { userId, input }) => countOrders(ctx, userId, input.role)),
    endpoint(routes.getOrder, (ctx, { userId, input }) =>
      readOrder(ctx, listener, userId, input.id).then(presentOrder),
    ),
    endpoint(routes.chooseDelivery, (ctx, call) => chooseDelivery(ctx, call).then(presentOrder)),
    endpoint(routes.priceDelivery, (ctx, call) => priceDelivery(ctx, call).then(presentOrder)),
    endpoint(routes.shipOrder, (ctx, call) => shipOrder(ctx, call).then(presentOrder)),
    endpoint(routes.confirmOrder, (ctx, call) => confirmOrder(ctx, call).then(presentOrder)),
    endpoint(routes.cancelOrder, (ctx, call) =>
      cancelOrder(ctx, listener, call).then(presentOrder),
    ),
    endpoint(routes.askRefund, (ctx, call) => askRefund(ctx, call).then(presentOrder)),
    endpoint(routes.declineRefund, (ctx, call) => declineRefund(ctx, call).then(presentOrder)),
  ],
  purposes: [orderPayment(listener), orderRefund],
  sweeps: [orderDeadlines(listener)],
  audit: auditOrders,
  deletionBlockers: orderBlockers,
  forgetUser: forgetOrdersOf,
});
