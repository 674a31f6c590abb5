import { routes } from '@zagaye/contract';
import { isOutcomeUnknown, type Failure } from '@/utils/errors';
import { api } from '../api';
import { mutation, pagedQuery, query } from '../endpoints';

// A reply carries the order. Only a failure can mean that the copy on screen is out of date.
const onOrder = {
  invalidatesTags: (_order: unknown, error: Failure | undefined, { id }: { id: string }) =>
    error && (['wrong_state', 'invalid_input'].includes(error.code) || isOutcomeUnknown(error))
      ? [{ type: 'Order' as const, id }]
      : [],
};

export const ordersApi = api
  .enhanceEndpoints({ addTagTypes: ['Order', 'Orders', 'OrderCounts', 'Takings'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getOrder: query(build, routes.getOrder, {
        providesTags: (_order, _error, { id }) => [{ type: 'Order', id }],
        // On a slow network a reply can arrive after the event that overtook it.
        merge: (held, arrived) => (arrived.version >= held.version ? arrived : held),
      }),
      listOrders: pagedQuery(build, routes.listOrders, { providesTags: ['Orders'] }),
      countOrders: query(build, routes.countOrders, { providesTags: ['OrderCounts'] }),
      placeOrder: mutation(build, routes.placeOrder),
      chooseDelivery: mutation(build, routes.chooseDelivery, onOrder),
      priceDelivery: mutation(build, routes.priceDelivery, onOrder),
      shipOrder: mutation(build, routes.shipOrder, onOrder),
      confirmOrder: mutation(build, routes.confirmOrder, onOrder),
      cancelOrder: mutation(build, routes.cancelOrder, onOrder),
      askRefund: mutation(build, routes.askRefund, onOrder),
      declineRefund: mutation(build, routes.declineRefund, onOrder),
      getSalesSummary: query(build, routes.getSalesSummary, { providesTags: ['Takings'] }),
      exportSales: build.mutation<string, { from: string; to: string }>({
        query: (period) => (client) => client.fetchText(routes.exportSales, period),
      }),
    }),
  });

export const {
  useAskRefundMutation,
  useCancelOrderMutation,
  useChooseDeliveryMutation,
  useConfirmOrderMutation,
  useCountOrdersQuery,
  useDeclineRefundMutation,
  useExportSalesMutation,
  useGetOrderQuery,
  useGetSalesSummaryQuery,
  useListOrdersInfiniteQuery,
  usePlaceOrderMutation,
  usePriceDeliveryMutation,
  useShipOrderMutation,
} = ordersApi;
