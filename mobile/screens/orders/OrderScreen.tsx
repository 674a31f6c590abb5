import { orderName, type Order } from '@zagaye/contract';
import { NextActionButton, OrderDetails, otherSideOf, useOrderControls } from '@/components/orders';
import { OfflineNotice } from '@/components/shell';
import { Header, IconButton, QueryState, Screen } from '@/components/ui';
import { useAppNavigation, useRefresh } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { useGetOrderQuery } from '@/store/orders/api';

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const query = useGetOrderQuery({ id: route.params.orderId });
  if (query.currentData) return <LoadedOrder order={query.currentData} />;
  return (
    <Screen header={<Header title="Order" />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function LoadedOrder({ order }: { order: Order }) {
  const navigation = useAppNavigation();
  const query = useGetOrderQuery({ id: order.id });
  const controls = useOrderControls(order);
  const { conversationId } = order;

  return (
    <Screen
      scroll
      {...useRefresh(query)}
      header={
        <>
          <Header
            title={orderName(order)}
            subtitle={otherSideOf(order, controls.party)}
            actions={
              <IconButton
                icon="chatbubble-outline"
                tone="accent"
                label="Open chat"
                onPress={() =>
                  navigation.navigate('Conversation', { conversationId }, { pop: true })
                }
              />
            }
          />
          <OfflineNotice query={query} />
        </>
      }
      footer={controls.next && <NextActionButton order={order} controls={controls} />}
    >
      <OrderDetails order={order} controls={controls} />
      {controls.sheet}
    </Screen>
  );
}
