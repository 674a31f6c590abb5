import type { DeliveryAddress } from '@zagaye/contract';
import { Button } from '@/components/ui';
import { useChooseDeliveryMutation } from '@/store/orders/api';
import { AddressSheet } from './AddressSheet';
import type { OrderSheetProps } from './FormSheet';

export function ChooseDeliverySheet({ order, onClose }: OrderSheetProps) {
  const [chooseDelivery, { error, isLoading }] = useChooseDeliveryMutation();

  async function save(deliverTo: DeliveryAddress | null) {
    if ((await chooseDelivery({ id: order.id, deliverTo })).data) onClose();
  }

  return (
    <AddressSheet
      current={order.deliverTo}
      error={error}
      onSave={save}
      onClose={onClose}
      alternative={
        order.deliverTo && (
          <Button
            small
            variant="ghost"
            label="Pick it up instead"
            disabled={isLoading}
            onPress={() => save(null)}
          />
        )
      }
    />
  );
}
