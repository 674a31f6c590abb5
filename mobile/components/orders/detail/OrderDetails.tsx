import type { Order, OrderAction } from '@zagaye/contract';
import { ActionGroup, ActionRow } from '@/components/shared';
import { Banner, Card, Divider, Pill, Row, Stack, Text, type IconName } from '@/components/ui';
import { useAppNavigation, useOnline } from '@/hooks';
import { getOrderRemark } from '../remark';
import type { OrderControls } from '../useOrderControls';
import { actionLabel, countItems, getOrderStatus } from '../wording';
import { DeliveryDetails } from './DeliveryDetails';
import { OrderLines } from './OrderLines';
import { OrderSteps } from './OrderSteps';
import { OrderSums } from './OrderSums';
import { OrderTimeline } from './OrderTimeline';

const ICONS: Record<OrderAction, IconName> = {
  pay: 'wallet-outline',
  chooseDelivery: 'bicycle-outline',
  priceDelivery: 'bicycle-outline',
  cancel: 'close-circle-outline',
  ship: 'cube-outline',
  confirm: 'checkmark-circle-outline',
  askRefund: 'arrow-undo-outline',
  refund: 'arrow-undo-outline',
  declineRefund: 'hand-left-outline',
};

interface OrderDetailsProps {
  order: Order;
  controls: OrderControls;
}

/** The whole of an order, with every action but the next one. */
export function OrderDetails({ order, controls }: OrderDetailsProps) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const remark = getOrderRemark(order, controls.party);
  const receipts = Object.entries({
    'Payment receipt': order.paymentId,
    'Refund receipt': order.refundId,
  });
  const others = controls.allowed.filter((action) => action !== controls.next);

  return (
    <>
      {remark && <Banner {...remark} />}
      <Card label="Summary">
        <Row>
          <Stack fill>
            {' '}
            <Text variant="overline" tone="secondary">
              {countItems(order.lines)} · {order.fulfilment === 'pickup' ? 'Pickup' : 'Delivery'}
            </Text>
          </Stack>
          <Pill {...getOrderStatus(order)} />
        </Row>
        <OrderLines lines={order.lines} />
        <Divider />
        <OrderSums order={order} party={controls.party} />
        <OrderSteps state={order.state} />
      </Card>
      <DeliveryDetails order={order} />
      {(order.paymentId || others.length > 0) && (
        <ActionGroup>
          {receipts.map(
            ([label, paymentId]) =>
              paymentId && (
                <ActionRow
                  key={label}
                  chevron
                  icon="receipt-outline"
                  label={label}
                  onPress={() => navigation.navigate('Receipt', { paymentId })}
                />
              ),
          )}
          {others.map((action) => (
            <ActionRow
              key={action}
              icon={ICONS[action]}
              label={actionLabel(order, action)}
              destructive={action === 'cancel' || action === 'refund'}
              disabled={!online || controls.busy}
              onPress={() => controls.start(action)}
            />
          ))}
        </ActionGroup>
      )}
      <OrderTimeline order={order} />
    </>
  );
}
