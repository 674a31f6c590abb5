import { Receipt } from '@/components/payments/Receipt';
import { Button } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>) {
  return (
    <Receipt
      paymentId={route.params.paymentId}
      nextSteps={({ recipient: { orderId, circleId, roomId } }) => {
        if (orderId)
          return (
            <Button label="See order" onPress={() => navigation.popTo('Order', { orderId })} />
          );
        if (circleId)
          return (
            <Button
              label="See circle"
              onPress={() => navigation.popTo('CircleDetail', { circleId })}
            />
          );
        if (roomId)
          return <Button label="See room" onPress={() => navigation.popTo('Room', { roomId })} />;
        return <Button label="Done" onPress={navigation.goBack} />;
      }}
    />
  );
}
