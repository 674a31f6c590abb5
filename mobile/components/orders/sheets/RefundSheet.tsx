import { formatNaira, orderName } from '@zagaye/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { PinSheet } from '@/components/profile';
import { Sheet } from '@/components/shared';
import { Button, Card, DetailRow, Text, useToast } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useCancelOrderMutation } from '@/store/orders/api';
import { toFailure } from '@/utils/errors';
import type { OrderSheetProps } from './FormSheet';

export function RefundSheet({ order, onClose }: OrderSheetProps) {
  const navigation = useAppNavigation();
  const [cancelOrder] = useCancelOrderMutation();
  const toast = useToast();
  // One key while the sheet is open: after a time-out, the PIN again asks after the same refund.
  const [idempotencyKey] = useState(() => randomUUID());
  const [shortfallKobo, setShortfallKobo] = useState<number>();
  const total = formatNaira(order.totalKobo);
  const net = formatNaira(order.totalKobo - order.feeKobo);

  async function refund(pin: string) {
    const { data: outcome, error } = await cancelOrder({ id: order.id, pin, idempotencyKey });
    if (!outcome) {
      const failure = toFailure(error);
      if (failure.code !== 'insufficient_funds') throw failure;
      setShortfallKobo(failure.shortfallKobo);
      return;
    }
    onClose();
    if (outcome.state === 'refunded')
      toast.success(`${total} refunded to ${order.buyer.displayName}`);
  }

  if (shortfallKobo) {
    const addMoney = () => {
      onClose();
      navigation.navigate('AddMoney', { shortfallKobo });
    };
    return (
      <Sheet
        visible
        title={`Add ${formatNaira(shortfallKobo)} to refund`}
        onClose={onClose}
        footer={<Button label="Add money" onPress={addMoney} />}
      >
        <Text>
          This refund takes {net} from your wallet, and your balance is too low. Nothing has
          changed.
        </Text>
      </Sheet>
    );
  }

  return (
    <PinSheet visible title={`Refund ${orderName(order)}`} onSubmit={refund} onClose={onClose}>
      <Card>
        <DetailRow label="From your wallet" value={net} />
        <DetailRow label="Fee, returned by Zagaye" value={formatNaira(order.feeKobo)} />
        <DetailRow strong label={`${order.buyer.displayName} gets`} value={total} />
      </Card>
    </PinSheet>
  );
}
