import {
  getNextOrderAction,
  orderActions,
  orderName,
  orderPartyOf,
  type Order,
  type OrderAction,
} from '@zagaye/contract';
import { useState, type ComponentType } from 'react';
import { useConfirm } from '@/components/shared';
import { useToast } from '@/components/ui';
import { useAppNavigation, useMe, useNow } from '@/hooks';
import {
  useCancelOrderMutation,
  useConfirmOrderMutation,
  useDeclineRefundMutation,
} from '@/store/orders/api';
import { errorText } from '@/utils/errors';
import { AskRefundSheet } from './sheets/AskRefundSheet';
import { ChooseDeliverySheet } from './sheets/ChooseDeliverySheet';
import { DeliveryChargeSheet } from './sheets/DeliveryChargeSheet';
import type { OrderSheetProps } from './sheets/FormSheet';
import { RefundSheet } from './sheets/RefundSheet';
import { ShipSheet } from './sheets/ShipSheet';

const SHEETS = {
  chooseDelivery: ChooseDeliverySheet,
  priceDelivery: DeliveryChargeSheet,
  ship: ShipSheet,
  askRefund: AskRefundSheet,
  refund: RefundSheet,
} satisfies Partial<Record<OrderAction, ComponentType<OrderSheetProps>>>;

/** What the user may do to an order, and the way to start each. Draw `sheet` beside the buttons. */
export function useOrderControls(order: Order) {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const now = useNow();
  const party = orderPartyOf(order, useMe().id);
  const [open, setOpen] = useState<keyof typeof SHEETS>();
  const [cancelOrder, cancelling] = useCancelOrderMutation();
  const [confirmOrder, confirming] = useConfirmOrderMutation();
  const [declineRefund, declining] = useDeclineRefundMutation();

  async function askThen(
    send: (input: { id: string }) => Promise<{ error?: unknown }>,
    question: Parameters<typeof confirm>[0],
  ) {
    if (!(await confirm(question))) return;
    const { error } = await send({ id: order.id });
    if (error) toast.error(errorText(error));
  }

  function start(action: OrderAction) {
    switch (action) {
      case 'pay':
        return navigation.navigate('PaymentConfirm', {
          request: { purpose: 'order', recipient: { orderId: order.id } },
        });
      case 'cancel':
        return askThen(cancelOrder, {
          title: `Cancel ${orderName(order)}?`,
          message: "Nothing has been paid. This can't be undone.",
          confirmLabel: 'Cancel order',
          cancelLabel: 'Keep it',
          destructive: true,
        });
      case 'confirm':
        return askThen(confirmOrder, {
          title: 'Do you have your order?',
          message: `This tells ${order.shopName} that ${orderName(order)} reached you.`,
          confirmLabel: 'Yes, I have it',
          cancelLabel: 'Not yet',
        });
      case 'declineRefund':
        return askThen(declineRefund, {
          title: 'Decline the refund?',
          message: `${order.buyer.displayName} will be told. You can still refund it later.`,
          confirmLabel: 'Decline',
        });
      default:
        return setOpen(action);
    }
  }

  const OpenSheet = open && SHEETS[open];
  return {
    party,
    allowed: orderActions(order, party, now),
    next: getNextOrderAction(order, party, now),
    busy: cancelling.isLoading || confirming.isLoading || declining.isLoading,
    start,
    sheet: OpenSheet && <OpenSheet order={order} onClose={() => setOpen(undefined)} />,
  };
}

export type OrderControls = ReturnType<typeof useOrderControls>;
